import { setTimeout as sleep } from 'node:timers/promises';
import { syncDueCustomers } from './billing/sync.ts';
import { deleteOldCounters } from './db/counters.ts';
import { isPassingFault } from './db/passing-faults.ts';
import { isBusy } from './errors.ts';
import { eraseUncollectedOutputs } from './jobs/erase-output.ts';
import { discardEndedOperations } from './jobs/operations.ts';
import { sweepJobs } from './jobs/sweep-jobs.ts';
import { sweepMedia } from './media/sweep-media.ts';
import type { Services } from './services.ts';

export interface Sweep {
  everyMs: number;
  run: (services: Services) => Promise<void>;
}

/** Periodic work. Every instance runs all of it, so each sweep is safe to run twice at once. */
export const SWEEPS: Record<string, Sweep> = {
  jobs: { everyMs: 1000, run: sweepJobs },
  operations: { everyMs: 3000, run: discardEndedOperations },
  billing: { everyMs: 1000, run: syncDueCustomers },
  outputs: { everyMs: 60_000, run: eraseUncollectedOutputs },
  counters: { everyMs: 60_000, run: ({ db, now }) => deleteOldCounters(db, now()) },
  media: { everyMs: 60_000, run: sweepMedia },
};

/** Runs each sweep in a loop of its own, so that a slow one delays no other, until `signal`. */
export async function runSweeps(
  services: Services,
  sweeps: Record<string, Sweep>,
  signal: AbortSignal,
): Promise<void> {
  const loops = Object.entries(sweeps).map(async ([sweep, { everyMs, run }]) => {
    while (!signal.aborted) {
      await run(services).catch((error: unknown) => {
        services.log.error({ sweep, err: error }, 'sweep failed');
        if (!isBusy(error) && !isPassingFault(error)) services.monitoring.captureError(error);
      });
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  await Promise.all(loops);
}
