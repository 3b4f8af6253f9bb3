import type { SlidesInput } from '@multitool/contract';
import { draft } from '../../storage/drafts.ts';

export type Brief = Pick<SlidesInput, 'notes' | 'tone'>;

/** What the outline was made from. Another tool may since have put new notes in the form. */
export const BRIEF_DRAFT = draft<Brief>('brief', { notes: '', tone: 'professional' });
