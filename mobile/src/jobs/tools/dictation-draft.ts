import { draft } from '../../storage/drafts.ts';

/** What has been said and has not become text yet. Its jobs have its id as their item's. */
export interface Said {
  id: string;
  path: string;
  seconds: number | null;
}

export const DICTATION = draft<{ said: Said | null }>('dictation', { said: null });
