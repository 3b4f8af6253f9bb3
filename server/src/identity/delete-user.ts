import type { Database } from '../db/database.ts';
import { cancelJob } from '../jobs/cancel-job.ts';
import type { JobKey } from '../jobs/job-rows.ts';
import type { Runner } from '../jobs/runner.ts';
import type { Services } from '../services.ts';

/**
 * The user's jobs and reports go with the row, and their files at the next sweep. The wallet stays
 * for a later Restore, so unfinished jobs are canceled first, to give back what they reserved.
 */
export async function deleteUser(services: Services, runner: Runner, id: string): Promise<void> {
  let inTheWay;
  do {
    inTheWay = await deleteIfIdle(services.db, id);
    await Promise.all(inTheWay.map((job) => cancelJob(services, runner, job)));
  } while (inTheWay.length > 0);
}

/** Returns the user's unfinished jobs, and deletes the user if there are none. */
function deleteIfIdle(db: Database, userId: string): Promise<JobKey[]> {
  return db.transaction().execute(async (trx) => {
    // No job can be stored for a user whose row is locked.
    await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const unfinished = await trx
      .selectFrom('jobs')
      .select(['id', 'userId'])
      .where('userId', '=', userId)
      .where('finishedAt', 'is', null)
      .execute();
    if (unfinished.length === 0) await trx.deleteFrom('users').where('id', '=', userId).execute();
    return unfinished;
  });
}
