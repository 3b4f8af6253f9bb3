/** An opening or a closing, against a section of the body. */
const END_WEIGHT = 0.6;

/** However far the total has drifted, one section stays in proportion to the others. */
const STRETCH = { least: 0.5, most: 2.5 };

export interface WrittenSection {
  askedWords: number;
  words: number;
}

export function sectionCount(words: number): number {
  return 3 + Math.floor(words / 1000);
}

/**
 * The length to ask of the next section. A model misses a length by a steady share, which differs
 * by language, so each request makes up for the words that are missing and for the miss to come.
 */
export function wordsToAsk(totalWords: number, written: WrittenSection[]): number {
  const sections = sectionCount(totalWords);
  const weightOf = (index: number) => (index === 0 || index === sections - 1 ? END_WEIGHT : 1);
  const weights = Array.from({ length: sections }, (_, index) => weightOf(index));
  const weight = weightOf(written.length);

  const wordsSoFar = sum(written.map(({ words }) => words));
  const askedSoFar = sum(written.map(({ askedWords }) => askedWords));
  const planned = (totalWords * weight) / sum(weights);
  const needed = ((totalWords - wordsSoFar) * weight) / sum(weights.slice(written.length));
  const corrected = wordsSoFar === 0 ? needed : (needed * askedSoFar) / wordsSoFar;
  return Math.round(Math.min(Math.max(corrected, planned * STRETCH.least), planned * STRETCH.most));
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
