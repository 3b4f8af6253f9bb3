import { CHARACTERS_PER_WORD, languageOf, wordCount } from '@multitool/contract';

/** Japanese and Chinese are measured in characters, and other languages in words. */
interface Length {
  unit: 'words' | 'characters';
  count: number;
}

const KANA_OR_KANJI = /[\u3041-\u9FFF]/;
// Such a text may spell its names in Latin letters, so its own need no majority.
const SHARE_OF_OWN_LETTERS = 0.2;
const SAMPLE_CHARACTERS = 1000;
// Full-width punctuation counts, as it does on squared paper. Markdown's signs do not.
const COUNTED = /[\p{L}\p{N}\u3001-\u30FF\uFF01-\uFF65]/gu;

/** Undefined for a text with no letters. */
function isInCharacters(text: string): boolean | undefined {
  const letters = text.slice(0, SAMPLE_CHARACTERS).match(/\p{L}/gu);
  if (!letters) return undefined;
  const own = letters.filter((letter) => KANA_OR_KANJI.test(letter));
  return own.length / letters.length >= SHARE_OF_OWN_LETTERS;
}

/** The length of a document to come, which will be in the language of its notes. */
export function askedLength(input: { notes: string; words: number }, locale: string): Length {
  return (isInCharacters(input.notes) ?? languageOf(locale) === 'ja')
    ? { unit: 'characters', count: input.words * CHARACTERS_PER_WORD }
    : { unit: 'words', count: input.words };
}

export function writtenLength(text: string): Length {
  return isInCharacters(text)
    ? { unit: 'characters', count: text.match(COUNTED)?.length ?? 0 }
    : { unit: 'words', count: wordCount(text) };
}
