import { expect, test } from 'vitest';
import { languageOf } from './languages.ts';

test.each([
  ['pt-BR', 'pt'],
  ['ar_EG', 'ar'],
  ['in-ID', 'id'],
  ['JA', 'ja'],
])('the tag %s means %s', (tag, language) => {
  expect(languageOf(tag)).toBe(language);
});

test('a tag of another language matches none of ours', () => {
  expect(languageOf('kok-IN')).toBeUndefined();
});
