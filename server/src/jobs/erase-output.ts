import { outputsReceived } from '../media/retention.ts';
import type { Services } from '../services.ts';
import { JOB_COLUMNS, requireJob, type JobKey, type JobRow } from './job-rows.ts';

const ERASED = { output: null, outputExpiresAt: null };

/** Erases an output that the phone now holds. A job that is still going is left as it is. */
export async function markReceived({ db, now }: Services, key: JobKey): Promise<JobRow> {
  const job = await db
    .updateTable('jobs')
    .set(ERASED)
    .where('id', '=', key.id)
    .where('userId', '=', key.userId)
    .where('finishedAt', 'is not', null)
    .returning(JOB_COLUMNS)
    .executeTakeFirst();
  if (!job) return requireJob(db, key);
  await outputsReceived(db, job.id, now());
  return job;
}

export async function eraseUncollectedOutputs({ db, now }: Services): Promise<void> {
  await db.updateTable('jobs').set(ERASED).where('outputExpiresAt', '<=', now()).execute();
}
