import { expect, test } from 'vitest';
import { SPEAKER_LIMIT_SECONDS } from '../models/speech-models.ts';
import { joinPiece, piecesOf } from './transcript-pieces.ts';

const WHOLE = { start: 0, end: Infinity };
const word = (text, start, speaker = 1) => ({ text, start, end: start + 0.4, speaker });

/** Joins the two pieces of 20 minutes, which meet at 720 s. Times are those of the recording. */
function joined(...heard) {
  return piecesOf(WHOLE, 1200).reduce((before, piece, index) => {
    const words = heard[index].map(({ text, start, speaker }) =>
      word(text, start - piece.heard.start, speaker),
    );
    return joinPiece(before, { ...piece, startsAt: piece.heard.start, words });
  }, []);
}

test.each([1, 720.05, 723, 724, 3600, 28_800])(
  'no piece of %d seconds is too long to tell speakers apart, and the last hears the end',
  (seconds) => {
    const heard = piecesOf(WHOLE, seconds).map((piece) => piece.heard);

    expect(heard.every(({ start, end }) => end - start <= SPEAKER_LIMIT_SECONDS)).toBe(true);
    expect(heard.at(-1).end).toBe(seconds);
  },
);

test.each([
  [719.75, 719.85],
  [719.85, 719.75],
])('a word on the cut, timed at %d and at %d, is there once', (first, second) => {
  const words = joined(
    [word('before', 719), word('on', first), word('after', 721)],
    [word('before', 719), word('on', second), word('after', 721)],
  );

  expect(words.map(({ text }) => text)).toEqual(['before', 'on', 'after']);
});

test('speakers keep their numbers when the next piece counts them the other way round', () => {
  const words = joined(
    [word('a', 10, 1), word('b', 600, 2), word('c', 700, 1)],
    [word('b', 600, 1), word('c', 700, 2), word('d', 800, 1), word('e', 900, 2)],
  );

  expect(words.map(({ speaker }) => speaker)).toEqual([1, 2, 1, 2, 1]);
});

test('a voice that was not heard in the overlap gets a number of its own', () => {
  const words = joined(
    [word('a', 10, 1), word('b', 700, 2)],
    [word('b', 700, 1), word('c', 800, 2)],
  );

  expect(words.at(-1).speaker).toBe(3);
});

test('words in the margins of the paid minutes are left out', () => {
  const [piece] = piecesOf({ start: 60, end: 120 }, 300);
  const words = [word('early', 1), word('paid', 30), word('late', 64)];

  expect(
    joinPiece([], { ...piece, startsAt: piece.heard.start, words }).map(({ text }) => text),
  ).toEqual(['paid']);
});
