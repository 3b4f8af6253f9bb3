import { allowsTools } from '@multitool/contract';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import * as z from 'zod';
import { currentStatus } from '../credits/plan.ts';
import type { Wallet } from '../credits/wallet.ts';
import type { Database } from '../db/database.ts';

const AHEAD_OF_ROUTINE_READS = new Date(0);
const RETRY_MS = millisecondsInMinute;
const SHORTEST_WAIT_MS = 15 * millisecondsInMinute;

/** One reading of a customer from the provider. Of two, the higher number began later. */
export interface Read {
  customerId: string;
  number: number;
  newsAt: Date;
}

/** The provider also has ids of its own making, which were never ours. */
export function ourIds(customerIds: string[]): string[] {
  return [...new Set(customerIds)].filter((id) => z.regexes.guid.test(id));
}

/** Marks customers to be read at once. The mark stays until a read that began after it succeeds. */
export async function noteNews(db: Database, ids: string[], now: Date): Promise<void> {
  if (ids.length === 0) return;
  const news = { newsAt: now, syncDueAt: AHEAD_OF_ROUTINE_READS, readNumber: null };
  const users = await db
    .selectFrom('users')
    .select(['id', 'walletId'])
    .where('id', 'in', ids)
    .execute();
  for (const user of users) {
    await db
      .insertInto('customers')
      .values({ ...user, ...news })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await db.updateTable('customers').set(news).where('id', 'in', ids).execute();
}

export function beginRead(db: Database, customerId: string, now: Date): Promise<Read | undefined> {
  return beginningRead(db, now).where('id', '=', customerId).executeTakeFirst();
}

export function beginDueRead(db: Database, now: Date): Promise<Read | undefined> {
  const longestDue = db
    .selectFrom('customers')
    .select('id')
    .where('syncDueAt', '<=', now)
    .orderBy('syncDueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return beginningRead(db, now).where('id', '=', longestDue).executeTakeFirst();
}

/** The retry is booked first, so that it also follows a crash. */
function beginningRead(db: Database, now: Date) {
  return db
    .updateTable('customers')
    .set({
      readNumber: sql`nextval('billing_reads')`,
      syncDueAt: new Date(now.getTime() + RETRY_MS),
    })
    .returning(['id as customerId', 'readNumber as number', 'newsAt'])
    .$narrowType<{ number: number }>();
}

export async function finishRead(db: Database, read: Read, wallet: Wallet): Promise<void> {
  await db
    .updateTable('customers')
    .set({ syncDueAt: nextRoutineRead(wallet, read.newsAt) })
    .where('id', '=', read.customerId)
    .where('readNumber', '=', read.number)
    .execute();
}

/**
 * Routine reads make up for lost events. The wait doubles from the latest news or the period's end,
 * and a subscriber is also read daily and as the period ends.
 */
function nextRoutineRead(wallet: Wallet, newsAt: Date): Date {
  const now = wallet.now.getTime();
  const periodEnd = wallet.periodEnd?.getTime() ?? 0;
  const quietSince = Math.max(newsAt.getTime(), periodEnd <= now ? periodEnd : 0);
  const doubled = now + Math.max(SHORTEST_WAIT_MS, now - quietSince);
  if (!allowsTools(currentStatus(wallet))) return new Date(doubled);
  return new Date(
    Math.min(doubled, now + millisecondsInDay, periodEnd > now ? periodEnd : Infinity),
  );
}
