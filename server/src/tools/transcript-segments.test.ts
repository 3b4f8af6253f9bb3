import { expect, test } from 'vitest';
import { segmentsOf } from './transcript-segments.ts';

/** Words of a second each, split at `|`. */
const said = (text, { from = 0, speaker = 1 } = {}) =>
  text.split('|').map((word, index) => ({
    text: word,
    start: from + index,
    end: from + index + 1,
    speaker,
  }));
const linesOf = (...words) => segmentsOf(words.flat()).map(({ text }) => text);

test('a line has the times of its first and last words', () => {
  expect(segmentsOf(said('Good |morning. ', { from: 5 }))).toEqual([
    { start: 5, end: 7, speaker: 1, text: 'Good morning.' },
  ]);
});

test.each([
  ['It |is |late. |Go |home. ', ['It is late.', 'Go home.']],
  ['薬|を|飲みます。|水|です。', ['薬を飲みます。', '水です。']],
  ['متى |يبدأ |الدرس؟ |غدًا. ', ['متى يبدأ الدرس؟', 'غدًا.']],
  ['पानी |गरम |है। |पियो। ', ['पानी गरम है।', 'पियो।']],
])('a line of %s ends with its sentence', (text, lines) => {
  expect(linesOf(said(text))).toEqual(lines);
});

test('a very short sentence shares its line with the next', () => {
  expect(linesOf(said('Yes. |It |is. '))).toEqual(['Yes. It is.']);
});

test('another speaker starts a line', () => {
  expect(linesOf(said('So '), said('No ', { from: 1, speaker: 2 }))).toEqual(['So', 'No']);
});

test('a pause starts a line', () => {
  expect(linesOf(said('So '), said('then ', { from: 3 }))).toEqual(['So', 'then']);
});

test('speech with no punctuation still comes in short lines', () => {
  const lines = segmentsOf(said('and |'.repeat(59) + 'so'));

  expect(lines.map(({ start, end }) => end - start)).toEqual([12, 12, 12, 12, 12]);
});
