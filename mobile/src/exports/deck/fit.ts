export const LINE_HEIGHT = 1.3;
/** In ems, like the gaps between paragraphs. */
export const BULLET_INDENT = 1.1;

const GAP = { least: 0.35, most: 0.9 };
const BOLD_WIDENING = 1.08;
const SIZE_STEP = 0.25;
const SMALLEST_SIZE = 3;

// Nothing can measure text for a file that opens elsewhere, in another system's fonts. These widths,
// in ems, err on the wide side for Arial, Roboto, and the usual fonts of the other scripts.
const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ .,:;!'|ijlıI]/, 0.28],
  [/[frt()]/, 0.35],
  [/[MWmw@%&ÆŒæœ—…]/, 1],
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/\p{Lu}/u, 0.8],
  [/[ -\u024F]/, 0.58],
  [/[\u0633-\u0636]/, 1],
  [/[\u0622-\u0627\u0644]/, 0.4],
  [/[\u0600-\u06FF]/, 0.62],
  [/\p{Mc}/u, 0.35],
  [/[\u0250-\u097F]/, 0.8],
  [/[\u3000-\uD7AF\uFF00-\uFFEF]/, 1.03],
];
const WIDTH_OF_ANY_OTHER = 1.4;

// A line can break after a space or a CJK character, but not before closing marks and small kana.
const UNBREAKABLE =
  /[「『（]*[\u3040-\u9FFF][、。」』）！？ーゃゅょっャュョッ]* ?|[^ \u3040-\u9FFF]+ ?/gu;

function widthOf(text: string): number {
  return Array.from(text)
    .map((character) => WIDTHS.find(([characters]) => characters.test(character))?.[1])
    .reduce<number>((sum, ems) => sum + (ems ?? WIDTH_OF_ANY_OTHER), 0);
}

function lineCount(wordWidths: number[], lineWidth: number): number {
  // A word that is longer than the line is cut between letters, which can waste one a line.
  const cutWidth = lineWidth - WIDTH_OF_ANY_OTHER;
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
