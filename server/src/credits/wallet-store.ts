import { sql, type RawBuilder } from 'kysely';
import type { Database, Trx } from '../db/database.ts';
import { AppError } from '../errors.ts';
import { settleAllowance } from './allowance.ts';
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
  const { rows } = await sql`${savingWallet(wallet)} select id from saved`.execute(trx);
  if (rows.length === 0) throw gone();
}

/**
 * A `with` clause that saves a wallet and its new entries, unless its row has changed since it was
 * read. `saved` then has no row, so that the rest of the statement can write nothing either.
 */
export function savingWallet(wallet: Wallet): RawBuilder<unknown> {
  return sql`
    with saved as (
      update wallets set
        plan = ${wallet.plan},
        status = ${wallet.status},
        period_start = ${wallet.periodStart},
        period_end = ${wallet.periodEnd},
        will_renew = ${wallet.willRenew},
        sandbox = ${wallet.sandbox},
        allowance_id = ${wallet.allowanceId},
        granted_for = ${wallet.grantedFor},
        allowance_remaining = ${wallet.allowanceRemaining},
        allowance_withheld = ${wallet.allowanceWithheld},
        pack_remaining = ${wallet.packRemaining},
        pack_debt = ${wallet.packDebt},
        tallies = ${wallet.tallies},
        suspended_at = ${wallet.suspendedAt},
        updated_at = ${wallet.updatedAt}
      where id = ${wallet.id} and xmin = ${wallet.version}
      returning id
    ), entries as (
      insert into ledger (wallet_id, type, amount, tool, job_id, at)
      select saved.id, entry.*, ${wallet.now}
      from saved, json_to_recordset(${JSON.stringify(wallet.newEntries)})
        as entry (type text, amount integer, tool text, "jobId" uuid)
    )`;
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
