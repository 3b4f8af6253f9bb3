import type { JobTool } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import { copyToFolder, itemFolder } from '../storage/folders.ts';
import { requiredContext } from '../ui/required-context.ts';
import { pause, type TrackerServices } from './attempt.ts';
import { isForLackOfSpace } from './download-output.ts';
import { finishJob } from './finish-job.ts';
import { HANDLERS } from './handlers.ts';
import { getJob, insertJob, pendingJobIds, requestCancel } from './job-rows.ts';
import type { LocalJob } from './local-job.ts';
import { createOutbox } from './outbox.ts';
import { createProgressBoard } from './progress.ts';
import { createUploads } from './uploads.ts';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** Without an `itemId`, the result becomes a new item. */
export type NewJob<Name extends JobTool> = Pick<LocalJob<Name>, 'tool' | 'input' | 'screen'> & {
  itemId?: string;
};

export type JobTracker = ReturnType<typeof createJobTracker>;

export const [JobTrackerContext, useJobTracker] = requiredContext<JobTracker>('The job tracker');

/** Sees every job through to History, whichever screen is open. */
export function createJobTracker(services: TrackerServices) {
  const { api, storage, refreshAccount } = services;
  const uploads = createUploads(api);
  const progress = createProgressBoard();
  const sendOutbox = createOutbox(services);
  const followed = new Map<string, { nudge: AbortController; canceled: AbortController }>();
  const endListeners = new Set<(job: LocalJob) => void>();

  async function follow(id: string) {
    if (followed.has(id)) return;
    const controls = { nudge: new AbortController(), canceled: new AbortController() };
    followed.set(id, controls);

    let job = await storage.read((sql) => getJob(sql, id));
    for (let wait = FIRST_RETRY_MS; job?.result === null && followed.has(id); wait *= 2) {
      const signals = { nudge: controls.nudge.signal, canceled: controls.canceled.signal };
      try {
        await finishJob(job, { ...services, ...signals, uploads, progress });
      } catch (error) {
        if (!signals.nudge.aborted) holdUp(id, error);
        await pause(Math.min(wait, LONGEST_RETRY_MS), signals.nudge);
      }
      controls.nudge = new AbortController();
      job = await readAgain(job);
    }

    followed.delete(id);
    progress.clear(id);
    if (job?.result) await announceEnd(job);
  }

  async function readAgain({ id, itemId }: LocalJob) {
    const job = await storage.read((sql) => getJob(sql, id));
    // Its item has been deleted, and a download may have landed since.
    if (!job) storage.files.remove(itemFolder(itemId));
    return job;
  }

  function holdUp(id: string, error: unknown) {
    progress.update(id, {
      waitingFor: isForLackOfSpace(error, storage.files) ? 'space' : 'connection',
    });
    refreshAccount();
  }

  async function announceEnd(job: LocalJob) {
    if (job.result?.status !== 'succeeded') refreshAccount();
    for (const listener of endListeners) listener(job);
    await sendOutbox();
  }

  return {
    progress,
    uploads,
    sendOutbox,

    /** Stores the job before anything is sent, so that no crash can lose it. */
    async start<Name extends JobTool>({
      tool,
      input,
      screen,
      itemId = randomUUID(),
    }: NewJob<Name>) {
      const { keepFiles, started } = HANDLERS[tool];
      const folder = itemFolder(itemId);
      const keep = async (path: string) =>
        path.startsWith(folder) ? path : copyToFolder(storage.files, path, folder);
      const job = {
        id: randomUUID(),
        itemId,
        tool,
        screen,
        input: keepFiles ? await keepFiles(input, keep) : input,
      };
      await storage.write(async (sql) => {
        await insertJob(sql, job);
        await started?.(sql, job);
      });
      void follow(job.id);
      return job;
    },

    async cancel(id: string) {
      await storage.write((sql) => requestCancel(sql, id));
      followed.get(id)?.canceled.abort();
      followed.get(id)?.nudge.abort();
    },

    /** Takes up whatever is unfinished, and lets go of jobs that have been deleted. */
    async resume() {
      const before = [...followed];
      const pending = await storage.read(pendingJobIds);
      for (const [id, { nudge, canceled }] of before) {
        if (!pending.includes(id)) canceled.abort();
        nudge.abort();
      }
      for (const id of pending) void follow(id);
      await sendOutbox();
    },

    /** Stops following. The jobs stay stored, and go on at the next `resume`. */
    close() {
      for (const { nudge } of followed.values()) nudge.abort();
      followed.clear();
    },

    onEnded(listener: (job: LocalJob) => void): () => void {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
