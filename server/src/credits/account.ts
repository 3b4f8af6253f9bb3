import type { Account, LedgerPage } from '@multitool/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';
import { entitlementOf } from './plan.ts';
import { readWallet } from './wallet-store.ts';

const PAGE_SIZE = 50;

export async function readAccount({ db, models, now }: Services, userId: string): Promise<Account> {
  // First, so that the balance holds every pack that is counted.
  const packsBought = await countPacks(db, userId);
  const wallet = await readWallet(db, userId, now());
  const { allowanceRemaining, packRemaining, updatedAt } = wallet;
  return {
    entitlement: entitlementOf(wallet),
    balance: { allowanceRemaining, packRemaining, updatedAt: updatedAt.toISOString() },
    packsBought,
    modelProviders: models.providers,
  };
}

async function countPacks(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('purchases')
    .innerJoin('users', 'users.walletId', 'purchases.walletId')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('users.id', '=', userId)
    .where(sql`state ->> 'kind'`, '=', 'pack')
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function readLedger(
  { db, now }: Services,
  userId: string,
  cursor: string | undefined,
): Promise<LedgerPage> {
  const wallet = await readWallet(db, userId, now());
  const newest = db
    .selectFrom('ledger')
    .select(['id', 'type', 'amount', 'tool', 'jobId', 'at'])
    .where('walletId', '=', wallet.id)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await (cursor ? newest.where('id', '<=', cursor) : newest).execute();
  return {
    entries: rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, at: row.at.toISOString() })),
    nextCursor: rows[PAGE_SIZE]?.id ?? null,
  };
}
