import { addHours } from 'date-fns/addHours';
import type { Database } from '../db/database.ts';
import { unsettled, type MediaContext } from './files.ts';
import { sweepIncoming } from './incoming.ts';

export const KEEP_HOURS = { upload: 24, receivedOutput: 24, waitingOutput: 30 * 24 };
const SWEEP_BATCH = 50;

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

/** Deletes expired files, deleted users' files, and what broken writes left behind. */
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
