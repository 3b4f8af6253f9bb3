import { setTimeout as sleep } from 'node:timers/promises';
import { deleteOldCounters } from './db/counters.ts';
import { isPassingFault } from './db/passing-faults.ts';
import type { Services } from './services.ts';

interface Sweep {
  everyMs: number;
  run: (services: Services) => Promise<void>;
}

/** Periodic work. Every instance runs all of it, so each sweep is safe to run twice at once. */
export const SWEEPS = {
  counters: { everyMs: 60_000, run: ({ db, now }) => deleteOldCounters(db, now()) },
} satisfies Record<string, Sweep>;

/** Runs each sweep in a loop of its own, so that a slow one delays no other, until `signal`. */
export async function runSweeps(services: Services, signal: AbortSignal): Promise<void> {
  const loops = Object.entries<Sweep>(SWEEPS).map(async ([sweep, { everyMs, run }]) => {
    while (!signal.aborted) {
      await run(services).catch((error: unknown) => {
        services.log.error({ sweep, err: error }, 'sweep failed');
        if (!isPassingFault(error)) services.monitoring.captureError(error, {});
      });
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  await Promise.all(loops);
}
