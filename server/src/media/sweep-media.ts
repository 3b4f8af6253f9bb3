import type { Database } from '../db/database.ts';
import { deleteFile, unsettled, type MediaContext } from './files.ts';
import { sweepIncoming } from './incoming.ts';

const SWEEP_BATCH = 50;

/** Deletes expired files, files that have lost their owner, and what broken writes left behind. */
export async function sweepMedia(context: MediaContext): Promise<void> {
  await sweepIncoming(context.media.incomingFolder);
  let batch;
  do {
    batch = await claimDueFiles(context.db, context.now());
    await Promise.all(batch.map(({ id }) => deleteFile(context, id)));
  } while (batch.length === SWEEP_BATCH);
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
