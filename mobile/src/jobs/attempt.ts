import type { Api } from '../api/api.ts';
import type { Storage } from '../storage/storage.ts';
import type { ProgressBoard } from './progress.ts';
import type { Uploads } from './uploads.ts';

export interface TrackerServices {
  api: Api;
  storage: Storage;
  locale: () => string;
  /** Called when credits have moved, and when the backend could not be reached. */
  refreshAccount: () => void;
  reportError: (error: unknown) => void;
}

/** What one try at bringing a job to its end works with. */
export interface Attempt extends TrackerServices {
  uploads: Uploads;
  progress: ProgressBoard;
  /** Aborts when the attempt should stop waiting and look at the job afresh. */
  nudge: AbortSignal;
  /** Aborts when the user no longer wants the job. */
  canceled: AbortSignal;
}

export function whenAborted(signal: AbortSignal, listener: () => void): void {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
}

export function pause(milliseconds: number, nudge: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, milliseconds);
    function finish() {
      clearTimeout(timer);
      nudge.removeEventListener('abort', finish);
      resolve();
    }
    whenAborted(nudge, finish);
  });
}
