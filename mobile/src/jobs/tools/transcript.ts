import type { Segment } from '@multitool/contract';

const ENDS_IN_SPACED_SCRIPT = /[^\s\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFF60]$/;

/** A text with the space that more words would need after it, which Japanese does not. */
export function readyForMore(text: string): string {
  return ENDS_IN_SPACED_SCRIPT.test(text) ? `${text} ` : text;
}

/** Segments as running text. */
export function wordsOf(segments: Pick<Segment, 'text'>[]): string {
  return segments
    .map(({ text }) => readyForMore(text))
    .join('')
    .trimEnd();
}
