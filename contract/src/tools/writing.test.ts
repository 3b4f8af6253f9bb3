import { expect, test } from 'vitest';
import { wordCount } from './writing.ts';

test.each([
  ["## A well-known fact\n\n- It's **3.5** km", 6],
  ['المد والجزر يتكرران', 3],
  ['ज्वार दिन में दो बार', 5],
  ['밀물과 썰물', 2],
  ['潮は一日に、二度満ちる。', 6],
  ['AIの進歩だ', 3],
])('%j is %i words', (text, words) => {
  expect(wordCount(text)).toBe(words);
});
