import pLimit from 'p-limit';
import type { Services } from '../services.ts';
import { endJob } from './end-job.ts';
import { updateUnfinished } from './job-rows.ts';
import { findOperation } from './operations.ts';

// More than one, so that a wallet that is locked holds up no other refund.
const AT_ONCE = 3;

/** Ends each job that no process vouches for, or puts it back in the queue if it can go on. */
export async function sweepJobs(services: Services): Promise<void> {
  const now = services.now();
  const abandoned = await services.db
    .selectFrom('jobs')
    .select(['id', 'userId', 'deadlineAt'])
    .where('finishedAt', 'is', null)
    // A running job keeps its own deadline. One that waits in the queue has no lease.
    .where((eb) => eb(eb.fn.coalesce('leaseExpiresAt', 'deadlineAt'), '<=', now))
    .execute();

  await pLimit(AT_ONCE).map(abandoned, async (job) => {
    const isOverdue = job.deadlineAt !== null && job.deadlineAt <= now;
    // A video with no stored id may have been bought all the same, so it is not started again.
    if (!isOverdue && (await findOperation(services.db, job.id))) {
      await requeue(services, job.id, now);
    } else {
      const errorCode = isOverdue ? 'timeout' : 'failed';
      await endJob(services, job, { status: 'failed', errorCode });
    }
  });
}

async function requeue({ db, queue }: Services, jobId: string, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await updateUnfinished(trx, jobId)
      .where('leaseExpiresAt', '<=', now)
      .set({ leaseExpiresAt: null })
      .executeTakeFirst();
    if (numUpdatedRows > 0) await queue.enqueueFirst(trx, jobId);
  });
}
