import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Database, Trx } from '../db/database.ts';

export const KEEP_HOURS = {
  upload: 24,
  /** No job lasts this long, and its end decides which of its files are its result. */
  unfinishedOutput: 1,
  waitingOutput: 30 * 24,
  receivedOutput: 24,
};

const NAME_IN_MEDIA_PATH = /(?<="\/media\/[\w-]{36}\/)[\w.-]+/g;

/** The names of the files that an output points to, whatever its shape. */
export function filesNamedIn(output: unknown): string[] {
  return JSON.stringify(output ?? null).match(NAME_IN_MEDIA_PATH) ?? [];
}

/** Keeps the files of an ended job's output for its phone. Its other files go at the next sweep. */
export async function settleOutputs(
  trx: Trx,
  job: { id: string; output: unknown },
  now: Date,
): Promise<void> {
  const isNamed = sql<boolean>`name = any(${filesNamedIn(job.output)})`;
  const expiresAt = addHours(now, KEEP_HOURS.waitingOutput);
  const files = trx.updateTable('files').where('jobId', '=', job.id);
  await files.set({ expiresAt }).where(isNamed).where('kept', '=', true).execute();
  await files
    .set({ userId: null })
    .where((eb) => eb.not(isNamed))
    .execute();
}

/** Starts the last day of a job's files. Saying it again does not move that day. */
export async function outputsReceived(db: Database, jobId: string, now: Date): Promise<void> {
  const expiresAt = addHours(now, KEEP_HOURS.receivedOutput);
  await db
    .updateTable('files')
    .set({ expiresAt })
    .where('jobId', '=', jobId)
    .where('expiresAt', '>', expiresAt)
    .execute();
}
