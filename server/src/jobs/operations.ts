import type { Database } from '../db/database.ts';
import { retryPassingFaults } from '../db/passing-faults.ts';
import type { Services } from '../services.ts';
import type { Operation } from '../tools/tool.ts';

const DISCARD_RETRY_MS = 20_000;

/** An id is stored even if its job has ended or gone, since the work must still be discarded. */
export function operationOf({ db, now }: Services, jobId: string): Operation {
  return {
    recall: async () => (await retryPassingFaults(() => findOperation(db, jobId)))?.id,
    async remember(id) {
      const job = db.selectFrom('jobs').select('id').where('id', '=', jobId);
      const insert = db
        .insertInto('operations')
        .values({ id, jobId: job, discardAfter: now() })
        .onConflict((conflict) => conflict.doNothing());
      await retryPassingFaults(() => insert.execute());
    },
  };
}

export function findOperation(db: Database, jobId: string) {
  return db.selectFrom('operations').select('id').where('jobId', '=', jobId).executeTakeFirst();
}

/** Deletes the photo, the prompt and the video that the provider holds for each ended Animate job. */
export async function discardEndedOperations({ db, models, now }: Services): Promise<void> {
  // Booking the retry first also keeps other instances from asking the provider at the same time.
  const ended = await db
    .updateTable('operations')
    .set({ discardAfter: new Date(now().getTime() + DISCARD_RETRY_MS) })
    .where('discardAfter', '<=', now())
    .where((eb) => {
      const job = eb.selectFrom('jobs').select('jobs.id').whereRef('jobs.id', '=', 'jobId');
      return eb.not(eb.exists(job.where('finishedAt', 'is', null)));
    })
    .returning('id')
    .execute();

  await Promise.all(
    ended.map(async ({ id }) => {
      await models.video.discard(id);
      await db.deleteFrom('operations').where('id', '=', id).execute();
    }),
  );
}
