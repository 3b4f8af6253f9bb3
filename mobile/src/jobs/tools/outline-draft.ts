import type { OutlineSlide } from '@multitool/contract';
import { draft } from '../../storage/drafts.ts';

interface OutlineDraft {
  /** Null before there is an outline, and once it has become a deck. */
  outline: OutlineSlide[] | null;
  /** The job that is to write the outline or make its deck. No other job changes the draft. */
  jobId: string | null;
}

export const OUTLINE_DRAFT = draft<OutlineDraft>('outline', { outline: null, jobId: null });
