import { expect, test } from 'vitest';
import { characterCount, firstCharacters, userText } from './text.ts';

test('a character outside the basic plane counts once', () => {
  expect(characterCount('𠮷野家😀')).toBe(4);
});

test('a limit counts characters as the counter does', () => {
  expect(userText(4).safeParse('𠮷野家😀').success).toBe(true);
});

test('shortening a text never splits a character', () => {
  expect(firstCharacters('a😀😀', 2)).toBe('a😀');
});

test.each([
  ['Windows line endings', 'café\r\nnoir'],
  ['a byte order mark', '\uFEFFcafé\nnoir'],
  ['decomposed accents', 'cafe\u0301\nnoir'],
  ["Apple's line separator", 'café\u2028noir'],
  ["Word's line break", 'café\vnoir'],
  ['a soft hyphen', 'ca\u00ADfé\nnoir'],
  ['the sign that a picture leaves behind', 'café\uFFFC\nnoir'],
  ['a null character', 'café\n\0noir'],
])('text pasted with %s equals the same text typed', (_, pasted) => {
  expect(userText(100).parse(pasted)).toBe('café\nnoir');
});

test('a text of only invisible characters is empty', () => {
  expect(userText(100).parse('\u200B \u200F')).toBe('');
});

test('a letter under a pile of accents keeps them all', () => {
  const piled = 'x' + '\u0301\u0316'.repeat(100);

  expect(userText(1000).parse(piled)).toHaveLength(piled.length);
});
