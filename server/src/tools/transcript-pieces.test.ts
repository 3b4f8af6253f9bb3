import { describe, expect, test } from 'vitest';
import { SPEAKER_LIMIT_SECONDS } from '../models/speech-models.ts';
import { keptWords, piecesOf } from './transcript-pieces.ts';

const WHOLE = { start: 0, end: Infinity };

/** What is kept of each piece's words, which are given as `{ text: time in the recording }`. */
function textsKept(span, ...heard) {
  const pieces = piecesOf(span, 1200).map(({ kept, heard: { start: startsAt } }, index) => {
    const words = Object.entries(heard[index]).map(([text, time]) => ({
      text,
      start: time - startsAt,
      end: time - startsAt + 0.4,
    }));
    return { kept, startsAt, words };
  });
  return keptWords(pieces).flatMap((words) => words.map(({ text }) => text));
}

describe.each([1, 840.05, 843, 844, 3600, 28_800])('in a recording of %d seconds', (seconds) => {
  const heard = piecesOf(WHOLE, seconds).map((piece) => piece.heard);

  test('no piece is too long to tell speakers apart', () => {
    expect(heard.filter(({ start, end }) => end - start > SPEAKER_LIMIT_SECONDS)).toEqual([]);
  });

  test('the last piece hears the end', () => {
    expect(heard.at(-1).end).toBe(seconds);
  });
});

test.each([
  [839.75, 839.85],
  [839.85, 839.75],
])('a word on the cut, timed at %d and at %d, is there once', (first, second) => {
  const texts = textsKept(
    WHOLE,
    { before: 839, on: first, after: 841 },
    { before: 839, on: second, after: 841 },
  );

  expect(texts).toEqual(['before', 'on', 'after']);
});

test('words in the margins of the paid minutes are left out', () => {
  expect(textsKept({ start: 60, end: 120 }, { early: 58, paid: 90, late: 121 })).toEqual(['paid']);
});
