// Accents, Arabic vowel signs and stretching, Hindi's nukta, and invisible joiners and marks:
// what people leave out when they type a search. Hindi's vowel signs and kana's voicing stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036F]|[\u064B-\u065F]|[\u00AD\u061C\u0640\u200B-\u200F]|\u0670|\u093C|\uFE0F|\0/g;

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

/** A GLOB pattern that finds the query anywhere, with its own wildcards taken literally. */
export function containsPattern(query: string): string {
  return `*${searchForm(query).replace(/[*?[]/g, '[$&]')}*`;
}
