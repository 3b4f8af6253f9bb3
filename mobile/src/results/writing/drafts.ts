import type { DocumentType, Tone } from '@multitool/contract';
import { draft } from '../../storage/drafts.ts';

export interface Notes {
  notes: string;
  /** False for an example or another tool's result, which can be had again. */
  typed: boolean;
}

export const DOCUMENT_DRAFT = draft<Notes & { type: DocumentType; words: number }>('document', {
  notes: '',
  typed: false,
  type: 'report',
  words: 1000,
});

export const SLIDES_DRAFT = draft<Notes & { tone: Tone; slideCount: number }>('slides', {
  notes: '',
  typed: false,
  tone: 'professional',
  slideCount: 8,
});
