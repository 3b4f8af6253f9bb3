export type Direction = 'ltr' | 'rtl';

const ADDRESS = /https?:\/\/\S+/g;
// Japanese and Chinese have no spaces, so two of their characters count as a word.
const WORD = /[\u3040-\u9FFF]{1,2}|\p{L}[\p{L}\p{M}]*/gu;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// Arabic prose borrows Latin names far more often than the reverse, so it needs no majority.
const SHARE_THAT_READS_RIGHT_TO_LEFT: Record<Direction, number> = { ltr: 0.4, rtl: 0.2 };

/**
 * The direction of a text's main script, whichever script it starts with. The direction of its
 * surroundings settles a text with no letters, and tips a mixed one.
 */
export function directionOf(text: string, surroundings: Direction = 'ltr'): Direction {
  const words = text.replace(ADDRESS, '').match(WORD);
  if (!words) return surroundings;
  const share = words.filter((word) => RIGHT_TO_LEFT_LETTER.test(word)).length / words.length;
  return share >= SHARE_THAT_READS_RIGHT_TO_LEFT[surroundings] ? 'rtl' : 'ltr';
}
