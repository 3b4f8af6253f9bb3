import type { Tool } from '@multitool/contract';
import type { Services } from '../services.ts';
import { TOOLS } from '../tools/tool-table.ts';
import { endJob } from './end-job.ts';
import { updateUnfinished } from './job-rows.ts';

/** Ends each job that no process vouches for, or puts it back in the queue if it can go on. */
export async function sweepJobs(services: Services): Promise<void> {
  const now = services.now();
  const abandoned = await services.db
    .selectFrom('jobs')
    .select(['id', 'userId', 'tool', 'deadlineAt'])
    .where('finishedAt', 'is', null)
    // A running job keeps its own deadline. One that waits in the queue has no lease.
    .where((eb) => eb(eb.fn.coalesce('leaseExpiresAt', 'deadlineAt'), '<=', now))
    .execute();

  for (const job of abandoned) {
    const isOverdue = job.deadlineAt !== null && job.deadlineAt <= now;
    if (isResumable(job.tool) && !isOverdue) await requeue(services, job.id, now);
    else
      await endJob(services, job, {
        status: 'failed',
        errorCode: isOverdue ? 'timeout' : 'failed',
      });
  }
}

function isResumable(tool: Tool): boolean {
  return tool !== 'voice' && tool !== 'interpret' && TOOLS[tool].mode === 'resumable';
}

async function requeue({ db, queue }: Services, jobId: string, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await updateUnfinished(trx, jobId)
      .where('leaseExpiresAt', '<=', now)
      .set({ leaseExpiresAt: null })
      .executeTakeFirst();
    if (numUpdatedRows > 0) await queue.enqueue(trx, jobId);
  });
}
