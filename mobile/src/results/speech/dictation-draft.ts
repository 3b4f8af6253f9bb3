import { draft } from '../../storage/drafts.ts';
import type { Sound } from './keep-aac.ts';

/** What has been said and has not become text yet. Its jobs have its id as their item's. */
export const DICTATION = draft<{ said: (Sound & { id: string }) | null }>('dictation', {
  said: null,
});
