import { sql } from 'kysely';
import type { Database, Trx } from '../db/database.ts';
import { AppError } from '../errors.ts';
import { settleAllowance } from './allowance.ts';
import { savingWallets } from './saving-wallets.ts';
import type { Wallet, WalletRow } from './wallet.ts';

const WALLET_COLUMNS = [
  'wallets.id',
  'plan',
  'status',
  'periodStart',
  'periodEnd',
  'willRenew',
  'sandbox',
  'allowanceId',
  'grantedFor',
  'allowanceRemaining',
  'allowanceWithheld',
  'packRemaining',
  'packDebt',
  'tallies',
  'suspendedAt',
  'updatedAt',
] as const;

/** A user's wallet, settled, and locked until the transaction ends. Lock it before any job row. */
export async function lockWallet(trx: Trx, userId: string, now: Date): Promise<Wallet> {
  const query = walletOf(trx, userId).forUpdate();
  // A Restore that held the lock first may have merged this wallet into another.
  return settled(
    (await query.executeTakeFirst()) ?? (await query.executeTakeFirstOrThrow(gone)),
    now,
  );
}

export async function lockWalletById(trx: Trx, id: string, now: Date): Promise<Wallet> {
  const query = selectWallets(trx).where('id', '=', id).forUpdate();
  return settled(await query.executeTakeFirstOrThrow(gone), now);
}

/** A user's wallet for showing. It is locked only if a grant or a lapse has to be written. */
export async function readWallet(db: Database, userId: string, now: Date): Promise<Wallet> {
  const wallet = settled(await walletOf(db, userId).executeTakeFirstOrThrow(gone), now);
  if (wallet.newEntries.length === 0) return wallet;
  return db.transaction().execute(async (trx) => {
    const locked = await lockWallet(trx, userId, now);
    await saveWallet(trx, locked);
    return locked;
  });
}

/** Saves a wallet that this transaction has locked. */
export async function saveWallet(trx: Trx, wallet: Wallet): Promise<void> {
  const { rows } = await sql`${savingWallets([wallet])} select place from saved`.execute(trx);
  if (rows.length === 0) throw gone();
}

export function selectWallets(db: Database) {
  const version = sql<string>`wallets.xmin`.as('version');
  return db.selectFrom('wallets').select(WALLET_COLUMNS).select(version);
}

export function settled(row: WalletRow, now: Date): Wallet {
  const wallet: Wallet = { ...row, now, newEntries: [] };
  settleAllowance(wallet);
  return wallet;
}

function walletOf(db: Database, userId: string) {
  const walletId = db.selectFrom('users').select('walletId').where('id', '=', userId);
  return selectWallets(db).where('id', '=', walletId);
}

function gone(): AppError {
  return new AppError('busy', 'The account has just changed');
}
