import { MEGABYTE } from '@multitool/contract';
import { sql } from 'kysely';
import type { Trx } from '../db/database.ts';
import { AppError } from '../errors.ts';
import type { NewFile } from './files.ts';

/** Refuses a file that would take a user's files of the same purpose past the quota. */
export async function requireRoom(
  trx: Trx,
  { userId, purpose, size }: NewFile,
  quotaBytes: number,
  now: Date,
): Promise<void> {
  // The lock makes simultaneous uploads count each other.
  await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();

  // Counting back from the newest, the first file that leaves no room is the one to wait for.
  const inTheWay = await trx
    .with('held', (query) =>
      query
        .selectFrom('files')
        .select(['expiresAt', sql<number>`sum(size) over (order by expires_at desc)`.as('total')])
        .where('userId', '=', userId)
        .where('purpose', '=', purpose)
        .where((eb) => eb('expiresAt', '>', now).or('expiresAt', 'is', null)),
    )
    .selectFrom('held')
    .select('expiresAt')
    .where('total', '>', quotaBytes - size)
    .orderBy('total')
    .limit(1)
    .executeTakeFirst();
  if (!inTheWay) return;

  const message = `A user's uploads may take up ${quotaBytes / MEGABYTE} MB at a time`;
  throw new AppError('daily_limit', message, { retryAt: inTheWay.expiresAt?.toISOString() });
}
