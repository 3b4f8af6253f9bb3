import { WIDEST_CHARACTER, widthOf } from '../text-width.ts';

export const LINE_HEIGHT = 1.3;
/** In ems, like the gaps between paragraphs. */
export const BULLET_INDENT = 1.1;

const GAP = { least: 0.35, most: 0.9 };
const BOLD_WIDENING = 1.08;
const SIZE_STEP = 0.25;
const SMALLEST_SIZE = 3;

// A line can break after a space or a CJK character, but not before closing marks and small kana.
const UNBREAKABLE =
  /[「『（]*[\u3040-\u9FFF][、。」』）！？ーゃゅょっャュョッ]* ?|[^ \u3040-\u9FFF]+ ?/gu;

function lineCount(wordWidths: number[], lineWidth: number): number {
  // A word that is longer than the line is cut between letters, which can waste one a line.
  const cutWidth = lineWidth - WIDEST_CHARACTER;
  let lines = 0;
  let used = Infinity;
  for (const width of wordWidths) {
    if (used + width <= lineWidth) {
      used += width;
    } else {
      const fullLines = width > lineWidth ? Math.floor(width / cutWidth) : 0;
      lines += fullLines + 1;
      used = width - fullLines * cutWidth;
    }
  }
  return lines;
}

export interface TextSpace {
  width: number;
  height: number;
  largestSize: number;
  bold: boolean;
  bullets: boolean;
}

/** In points. */
export interface Fit {
  size: number;
  gap: number;
}

/** The largest type at which the paragraphs stay in their space. Spare room widens their gaps. */
export function fit(paragraphs: string[], space: TextSpace): Fit {
  const widening = space.bold ? BOLD_WIDENING : 1;
  const wordWidths = paragraphs.map((text) =>
    (text.match(UNBREAKABLE) ?? []).map((word) => widthOf(word) * widening),
  );
  const gaps = Math.max(0, paragraphs.length - 1);
  const roomLeftAt = (size: number) => {
    const lineWidth = space.width / size - (space.bullets ? BULLET_INDENT : 0);
    const lines = wordWidths.reduce((sum, widths) => sum + lineCount(widths, lineWidth), 0);
    return space.height - lines * size * LINE_HEIGHT;
  };

  let size = space.largestSize;
  while (size > SMALLEST_SIZE && roomLeftAt(size) < gaps * size * GAP.least) size -= SIZE_STEP;
  return { size, gap: gaps > 0 ? Math.min(size * GAP.most, roomLeftAt(size) / gaps) : 0 };
}
