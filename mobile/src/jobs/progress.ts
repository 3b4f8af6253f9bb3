import type { Stage } from '@multitool/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a running job has shown so far. It changes many times a second, so it is never stored. */
export interface Progress {
  stage: Stage | 'uploading' | 'queued' | 'downloading' | null;
  /** Why nothing is happening, if the job is held up on the phone. */
  waitingFor: 'connection' | 'space' | null;
  text: string;
  /** The paths, on the phone, of the files that have arrived. */
  parts: string[];
}

const NO_PROGRESS: Progress = { stage: null, waitingFor: null, text: '', parts: [] };

export type ProgressBoard = ReturnType<typeof createProgressBoard>;

export function createProgressBoard() {
  const store: StoreApi<Partial<Record<string, Progress>>> = createStore(() => ({}));
  const get = (jobId: string) => store.getState()[jobId] ?? NO_PROGRESS;
  return {
    subscribe: store.subscribe,
    get,
    update: (jobId: string, changes: Partial<Progress>) =>
      store.setState({ [jobId]: { ...get(jobId), ...changes } }),
    clear: (jobId: string) => store.setState({ [jobId]: undefined }),
  };
}
