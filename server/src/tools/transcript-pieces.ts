import type { Span } from '../media/span-packets.ts';
import { SPEAKER_LIMIT_SECONDS, type Word } from '../models/speech-models.ts';

/** One request's share of a recording. The model hears more of it than is kept. */
interface Piece {
  heard: Span;
  kept: Span;
}

/** What the model made of a piece. Its words are timed from `startsAt`. */
interface HeardPiece {
  kept: Span;
  startsAt: number;
  words: Word[];
}

/** Leaves room for the margins, and for cuts that fall between packets. */
export const PIECE_SECONDS = SPEAKER_LIMIT_SECONDS - 60;
/** So that a word on the cut is heard whole. */
const MARGIN_SECONDS = 3;

export function piecesOf(span: Span, durationSeconds: number): Piece[] {
  const length = Math.min(span.end, durationSeconds) - span.start;
  const count = Math.max(1, Math.ceil((length - MARGIN_SECONDS) / PIECE_SECONDS));
  return Array.from({ length: count }, (_, index) => {
    const start = span.start + index * PIECE_SECONDS;
    const end = index === count - 1 ? span.end : start + PIECE_SECONDS;
    const heard = {
      start: Math.max(0, start - MARGIN_SECONDS),
      end: Math.min(durationSeconds, end + MARGIN_SECONDS),
    };
    // Two pieces may time the word on their cut differently, and neither must leave it to the other.
    return { heard, kept: { start: index === 0 ? start : heard.start, end } };
  });
}

/** The words that each piece adds to those before it, timed from the start of the recording. */
export function keptWords(pieces: HeardPiece[]): Word[][] {
  let saidUntil = 0;
  return pieces.map(({ kept, startsAt, words }) => {
    const timed = words.map((word) => ({
      ...word,
      start: startsAt + word.start,
      end: startsAt + word.end,
    }));
    const added = wordsWithin({ start: Math.max(kept.start, saidUntil), end: kept.end }, timed);
    saidUntil = added.at(-1)?.end ?? saidUntil;
    return added;
  });
}

/** A word on the edge belongs where its middle is. */
export function wordsWithin(span: Span, words: Word[]): Word[] {
  return words.filter(({ start, end }) => {
    const middle = (start + end) / 2;
    return span.start <= middle && middle < span.end;
  });
}
