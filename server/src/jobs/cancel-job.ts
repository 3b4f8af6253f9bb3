import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';
import { endJob } from './end-job.ts';
import { requireJob, updateUnfinished, type JobKey, type JobRow } from './job-rows.ts';
import { RENEW_EVERY_MS } from './lease.ts';
import type { Runner } from './runner.ts';

const POLL_MS = 100;
const PATIENCE_MS = 4 * RENEW_EVERY_MS;

/**
 * Only the process that runs a job knows its latest text, which decides the refund. So that
 * process is asked to end the job, and it is ended from its row only if nobody answers.
 */
export async function cancelJob(services: Services, runner: Runner, key: JobKey): Promise<JobRow> {
  const { db, now } = services;
  const asked = await updateUnfinished(db, key.id)
    .where('userId', '=', key.userId)
    .set({ cancelRequested: true })
    .returning(['id', 'leaseExpiresAt'])
    .executeTakeFirst();
  if (!asked) return requireJob(db, key);

  const run = runner.find(asked.id);
  if (run) {
    run.cancel();
    await once(run.events, 'end');
  } else if (asked.leaseExpiresAt && asked.leaseExpiresAt > now()) {
    await waitForEnd(db, key);
  }
  return endJob(services, key, { status: 'canceled' });
}

async function waitForEnd(db: Database, key: JobKey): Promise<void> {
  for (let waited = 0; waited < PATIENCE_MS; waited += POLL_MS) {
    await sleep(POLL_MS);
    if ((await requireJob(db, key)).finishedAt) return;
  }
}
