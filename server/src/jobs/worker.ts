import { JobRequest } from '@multitool/contract';
import type { Services } from '../services.ts';
import { JOB_COLUMNS, updateUnfinished } from './job-rows.ts';
import type { Runner } from './runner.ts';

// Shorter than a lease, since a video whose claim is lost may have waited out a whole one already.
const CLAIM_MS = 10_000;

/** Runs queued jobs, `concurrency` at most. Returns a function that stops it from taking more. */
export async function startWorker(
  services: Services,
  runner: Runner,
  concurrency: number,
): Promise<() => Promise<void>> {
  let running = 0;
  let isStopping = false;
  let onRoom: (() => void) | undefined;

  await services.queue.work(async (jobId) => {
    const job = await claim(services, jobId);
    if (!job) return;
    runner.start(job, JobRequest.parse(job)).events.once('end', () => {
      running--;
      onRoom?.();
    });
    running++;
    // The queue offers this process nothing more until we return, so others get the next jobs.
    if (running >= concurrency && !isStopping) {
      await new Promise<void>((resolve) => (onRoom = resolve));
    }
  });

  return () => {
    isStopping = true;
    onRoom?.();
    return services.queue.stopWorking();
  };
}

/** Finds nothing if the job was canceled while it waited, or was offered twice. */
function claim({ db, now }: Services, jobId: string) {
  return updateUnfinished(db, jobId)
    .where('leaseExpiresAt', 'is', null)
    .set({ status: 'running', leaseExpiresAt: new Date(now().getTime() + CLAIM_MS) })
    .returning([...JOB_COLUMNS, 'input'])
    .executeTakeFirst();
}
