import type { Span } from '../media/sound-track.ts';
import type { Word } from '../models/speech-models.ts';

/** One request's share of a recording. The model hears more of it than is kept. */
interface Piece {
  heard: Span;
  kept: Span;
}

// Together these stay under the length in which the provider tells speakers apart.
const KEPT_SECONDS = 12 * 60;
/** Heard twice, to learn which voice in one piece is which in the next. */
const OVERLAP_SECONDS = 150;
/** So that a word on the cut is heard whole. */
const MARGIN_SECONDS = 3;

export function piecesOf(span: Span, durationSeconds: number): Piece[] {
  const length = Math.min(span.end, durationSeconds) - span.start;
  const count = Math.max(1, Math.ceil((length - MARGIN_SECONDS) / KEPT_SECONDS));
  return Array.from({ length: count }, (_, index) => {
    const start = span.start + index * KEPT_SECONDS;
    const end = index === count - 1 ? span.end : start + KEPT_SECONDS;
    const heard = {
      start: Math.max(0, start - (index === 0 ? MARGIN_SECONDS : OVERLAP_SECONDS)),
      end: Math.min(durationSeconds, end + MARGIN_SECONDS),
    };
    // Two pieces may time the word on their cut differently, and neither must leave it to the other.
    return { heard, kept: { start: index === 0 ? start : start - MARGIN_SECONDS, end } };
  });
}

const middleOf = ({ start, end }: Word) => (start + end) / 2;

/** Adds a piece's words to those before it, each once, timed and numbered as they are. */
export function joinPiece(
  before: Word[],
  piece: { kept: Span; startsAt: number; words: Word[] },
): Word[] {
  const { startsAt, kept } = piece;
  const words = piece.words.map((word) => ({
    ...word,
    start: startsAt + word.start,
    end: startsAt + word.end,
  }));
  const lastEnd = before.at(-1)?.end ?? -Infinity;
  const isKept = (middle: number) => middle > lastEnd && middle >= kept.start && middle < kept.end;

  const numbers = sameSpeakers(before, words);
  let highest = before.reduce((most, { speaker }) => Math.max(most, speaker ?? 0), 0);
  const added = words
    .filter((word) => isKept(middleOf(word)))
    .map((word) => {
      // A voice that was silent in the overlap gets a new number, and never someone else's.
      if (word.speaker !== null && !numbers.has(word.speaker)) numbers.set(word.speaker, ++highest);
      return { ...word, speaker: numbers.get(word.speaker) ?? null };
    });
  return [...before, ...added];
}

type Speaker = Word['speaker'];

/** For each of a piece's speakers, the earlier speaker who said most of the same words. */
function sameSpeakers(before: Word[], words: Word[]): Map<Speaker, Speaker> {
  const overlap = before.filter(({ end }) => end >= (words[0]?.start ?? Infinity));
  const saidAt = (time: number) => overlap.find(({ start, end }) => start <= time && time <= end);

  const numbers = new Map<Speaker, Speaker>();
  for (const [speaker, said] of Map.groupBy(words, (word) => word.speaker)) {
    const earlier = said.flatMap((word) => saidAt(middleOf(word))?.speaker ?? []);
    const [most] = [...Map.groupBy(earlier, Number)].sort(([, a], [, b]) => b.length - a.length);
    if (speaker !== null && most) numbers.set(speaker, most[0]);
  }
  return numbers;
}
