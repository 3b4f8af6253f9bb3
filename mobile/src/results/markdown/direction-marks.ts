import { directionOf, type Direction } from '@multitool/contract';
import { textOfInlines, type Inline } from '@multitool/contract/markdown';

export const MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };
const EMBEDDINGS: Record<Direction, string> = { ltr: '\u202A', rtl: '\u202B' };
const END_OF_EMBEDDING = '\u202C';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const END_OF_ISOLATE = '\u2069';

const invisible = (text: string): Inline => ({ type: 'text', text });

/**
 * A phone lays a line out in the direction of its first letter, or of the interface if it has none.
 * Only the lines where that would be wrong get a mark, so that copied text is mostly free of them.
 */
export function markLines(
  inlines: Inline[],
  direction: Direction,
  interfaceDirection: Direction,
): Inline[] {
  const lines: Inline[][] = [[]];
  for (const inline of inlines) {
    lines.at(-1)?.push(inline);
    if (inline.type === 'break') lines.push([]);
  }
  return lines.flatMap((line) => {
    const firstLetter = /\p{L}/u.exec(textOfInlines(line))?.[0] ?? '';
    const isRight = directionOf(firstLetter, interfaceDirection) === direction;
    return isRight ? line : [invisible(MARKS[direction]), ...line];
  });
}

/** For where a mark is not enough: Android lays every table cell out in the system's direction. */
export function embed(inlines: Inline[], direction: Direction): Inline[] {
  return [
    invisible(MARKS[direction] + EMBEDDINGS[direction]),
    ...inlines,
    invisible(END_OF_EMBEDDING),
  ];
}

/** Keeps the brackets and signs at the ends of code in place in a right-to-left line. */
export function isolateLeftToRight(inline: Inline): Inline[] {
  return [invisible(LEFT_TO_RIGHT_ISOLATE), inline, invisible(END_OF_ISOLATE)];
}
