import { once } from 'node:events';
import type { JobRequest } from '@multitool/contract';
import type { Services } from '../services.ts';
import type { JobRow } from './job-rows.ts';
import { startRun, type Run } from './run.ts';

/** The jobs that this process is working on. */
export interface Runner {
  start: (job: JobRow, request: JobRequest) => Run;
  find: (jobId: string) => Run | undefined;
  /** Resolves once there are none. */
  idle: () => Promise<void>;
  giveUpAll: () => void;
}

export function createRunner(services: Services): Runner {
  const runs = new Map<string, Run>();
  return {
    start(job, request) {
      // After a long outage, the queue can offer a job back to the process that still has it.
      const run = runs.get(job.id) ?? startRun(services, job, request);
      runs.set(job.id, run);
      run.events.once('end', () => runs.delete(job.id));
      return run;
    },
    find: (jobId) => runs.get(jobId),
    async idle() {
      for (const run of runs.values()) await once(run.events, 'end');
    },
    giveUpAll() {
      for (const run of runs.values()) run.giveUp();
    },
  };
}
