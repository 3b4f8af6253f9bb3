import { askedLength, writtenLength } from './document-length.ts';

test.each([
  ['# 潮\n\n**一日**に、二度満ちる。', 11, 'characters'],
  ['# Tides\n\nThe sign 潮 means tide.', 6, 'words'],
])('%j is %i %s long', (text, count, unit) => {
  expect(writtenLength(text)).toEqual({ count, unit });
});

test.each([
  ['React Nativeについて', 'en-US', 1000, 'characters'],
  ['About the tides', 'ja-JP', 500, 'words'],
  ['', 'ja-JP', 1000, 'characters'],
])('500 words from the notes %j, in %s, are shown as %i %s', (notes, locale, count, unit) => {
  expect(askedLength({ notes, words: 500 }, locale)).toEqual({ count, unit });
});
