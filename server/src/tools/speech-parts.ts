// In UTF-8 bytes, which follow speaking time better than characters do: a kanji is a syllable or
// two. The first part is short so that sound starts soon, and each lasts while the next is made.
const OPENING_PART_BYTES = [160, 400, 800];
const PART_BYTES = 1200;

const AFTER_CLAUSE = /(?<=[,;:،؛]\s|[、，；：])/gu;
const SPEAKABLE = /[\p{L}\p{N}]/u;

/** Splits a text into the parts that are spoken one by one. */
export function speechParts(text: string): string[] {
  const parts: string[] = [];
  for (let rest = text; rest !== '';) {
    const room = new Uint8Array(OPENING_PART_BYTES[parts.length] ?? PART_BYTES);
    const fitting = rest.slice(0, new TextEncoder().encodeInto(rest, room).read);
    const end = fitting.length === rest.length ? rest.length : lastBreakIn(fitting);
    parts.push(rest.slice(0, end).trim());
    rest = rest.slice(end);
  }
  return parts.filter((part) => SPEAKABLE.test(part));
}

/** The end of the last whole sentence, or failing that of a clause, or of a word. */
function lastBreakIn(text: string): number {
  const lastStart = (granularity: 'sentence' | 'word') =>
    new Intl.Segmenter(undefined, { granularity }).segment(text).containing(text.length - 1)?.index;
  const lastClause = [...text.matchAll(AFTER_CLAUSE)].at(-1)?.index;
  return lastStart('sentence') || lastClause || lastStart('word') || text.length;
}
