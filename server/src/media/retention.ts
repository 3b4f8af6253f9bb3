import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Database, Trx } from '../db/database.ts';
import { unsettled, type MediaContext } from './files.ts';
import { sweepIncoming } from './incoming.ts';

export const KEEP_HOURS = {
  upload: 24,
  /** No job lasts this long, and its end decides which of its files are its result. */
  unfinishedOutput: 1,
  waitingOutput: 30 * 24,
  receivedOutput: 24,
};
const SWEEP_BATCH = 50;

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

/** Deletes expired files, files that have lost their owner, and what broken writes left behind. */
export async function sweepMedia(context: MediaContext): Promise<void> {
  await sweepIncoming(context.media.incomingFolder);
  let batch;
  do {
    batch = await claimDueFiles(context.db, context.now());
    await Promise.all(batch.map(({ id }) => deleteFile(context, id)));
  } while (batch.length === SWEEP_BATCH);
}

/** The row goes last, so that a file that the store would not delete is not forgotten. */
export async function deleteFile({ db, media }: MediaContext, id: string): Promise<void> {
  await media.store.remove(id);
  await db.deleteFrom('files').where('id', '=', id).execute();
}

/** Other instances leave a claimed file alone, until it comes due again because deleting failed. */
function claimDueFiles(db: Database, now: Date) {
  return db
    .with('due', (query) =>
      query
        .selectFrom('files')
        .select('id')
        .where((eb) =>
          eb('expiresAt', '<=', now).or(eb('userId', 'is', null).and('kept', '=', true)),
        )
        .limit(SWEEP_BATCH)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('files')
    .set(unsettled(now))
    .where('id', 'in', (eb) => eb.selectFrom('due').select('id'))
    .returning('id')
    .execute();
}
