// Accents, Arabic vowel signs and stretching, Hindi's nukta, and invisible joiners and marks:
// what people leave out when they type a search. Hindi's vowel signs and kana's voicing stay.
const OPTIONAL_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640|\u093C|\p{Cf}|\uFE0F|\0/gu;

const SAME_LETTER: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  œ: 'oe',
  æ: 'ae',
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
  '\u0901': '\u0902',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const VARIANT_LETTERS = new RegExp(Object.keys(SAME_LETTER).join('|'), 'g');

const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '०१२३४५६७८९';
const OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, 'g');

const ASCII_SIGNS = { first: 33, count: 94 };

/** The form in which texts and queries are compared. */
export function searchForm(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT_LETTERS, (letter) => SAME_LETTER[letter] ?? letter)
    .replace(OTHER_DIGIT, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10))
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .trim();
}

/**
 * A text with an ASCII sign in place of each other character, since SQLite's GLOB goes through
 * ASCII several times faster. Many characters share a sign, so a sketch can only rule a text out.
 */
export function sketchOf(text: string): string {
  return text.replace(/[^ -~]/g, (character) =>
    String.fromCharCode(ASCII_SIGNS.first + (character.charCodeAt(0) % ASCII_SIGNS.count)),
  );
}

/** A GLOB pattern that finds the text anywhere, with its own wildcards taken literally. */
export function containsPattern(text: string): string {
  return `*${text.replace(/[*?[]/g, '[$&]')}*`;
}
