import type { Segment } from '@multitool/contract';

const ENDS_IN_UNSPACED_SCRIPT = /[\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFF60]$/;

/** Segments as running text. */
export function wordsOf(segments: Pick<Segment, 'text'>[]): string {
  return segments
    .map(({ text }) => (ENDS_IN_UNSPACED_SCRIPT.test(text) ? text : `${text} `))
    .join('')
    .trimEnd();
}
