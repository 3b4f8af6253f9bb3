import { sql, type Selectable } from 'kysely';
import type { Database, Trx } from '../db/database.ts';
import type { WalletsTable } from '../db/tables/credits.ts';
import { AppError } from '../errors.ts';
import { settleAllowance } from './allowance.ts';
import type { Wallet } from './wallet.ts';

/** A user's wallet, settled, and locked until the transaction ends. Lock it before any job row. */
export async function lockWallet(trx: Trx, userId: string, now: Date): Promise<Wallet> {
  const query = walletOf(trx, userId).forUpdate();
  // A Restore that held the lock first may have merged this wallet into another.
  return settled((await query.executeTakeFirst()) ?? (await query.executeTakeFirst()), now);
}

export async function lockWalletById(trx: Trx, id: string, now: Date): Promise<Wallet> {
  const query = trx.selectFrom('wallets').selectAll().where('id', '=', id).forUpdate();
  return settled(await query.executeTakeFirst(), now);
}

/** A user's wallet for showing. It is locked only if a grant or a lapse has to be written. */
export async function readWallet(db: Database, userId: string, now: Date): Promise<Wallet> {
  const wallet = settled(await walletOf(db, userId).executeTakeFirst(), now);
  if (wallet.newEntries.length === 0) return wallet;
  return db.transaction().execute(async (trx) => {
    const locked = await lockWallet(trx, userId, now);
    await saveWallet(trx, locked);
    return locked;
  });
}

export async function saveWallet(trx: Trx, wallet: Wallet): Promise<void> {
  await savingWallet(trx, wallet)
    .selectNoFrom(sql`1`.as('done'))
    .execute();
}

/** Begins a statement that also saves the wallet and its new entries, in the same round trip. */
export function savingWallet(trx: Trx, { id, newEntries, now: _, ...columns }: Wallet) {
  const saving = trx.with('wallet', (query) =>
    query.updateTable('wallets').set(columns).where('id', '=', id),
  );
  if (newEntries.length === 0) return saving;
  return saving.with('entries', (query) => query.insertInto('ledger').values(newEntries));
}

function walletOf(db: Database, userId: string) {
  return db
    .selectFrom('wallets')
    .selectAll()
    .where('id', '=', (eb) => eb.selectFrom('users').select('walletId').where('id', '=', userId));
}

function settled(row: Selectable<WalletsTable> | undefined, now: Date): Wallet {
  if (!row) throw new AppError('busy', 'The account has just changed');
  const wallet: Wallet = { ...row, now, newEntries: [] };
  settleAllowance(wallet);
  return wallet;
}
