import * as z from 'zod';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const OTHER_LINE_END = /\r\n?|[\v\f\u2028\u2029]/g;
// A null, a soft hyphen, and the sign that stands for a picture in copied text.
const PASTED_LITTER = /[\0\u00AD\uFFFC]/g;
const VISIBLE = /[^\s\p{Cf}]/u;

// Normalizing sorts a letter's accents in quadratic time: 200,000 of them take a minute.
// No language puts 30 on one letter, so a longer run is normalized in pieces.
const PILE_OF_ACCENTS = /(\p{M}{30})/u;

/** Counts code points, as the schemas do, so that an emoji or a rare kanji is one character. */
export function characterCount(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** The start of a text, never cut inside a character. */
export function firstCharacters(text: string, count: number): string {
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}

/** Makes pasted text equal to the same text typed: one line ending, one form of each accent. */
export function cleanText(text: string): string {
  const clean = text
    .replace(OTHER_LINE_END, '\n')
    .replace(PASTED_LITTER, '')
    .split(PILE_OF_ACCENTS)
    .map((piece) => piece.normalize('NFC'))
    .join('')
    .trim();
  return VISIBLE.test(clean) ? clean : '';
}

export function userText(maxCharacters: number) {
  return z.string().overwrite(cleanText).max(maxCharacters);
}
