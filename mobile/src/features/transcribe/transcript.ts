import { startedMinutes, type Segment } from '@multitool/contract';
import type { LocalJob } from '../../jobs/local-job.ts';

/** A recording that was longer than the balance has been paid for in several of these. */
export type Piece = LocalJob<'transcribe'>;

const SAME_TURN_SECONDS = 1;

export const paidPieces = (jobs: Piece[]) => jobs.filter((job) => job.result?.output);

/** Where the paid minutes end, and how many are left. */
export function restOf(seconds: number, jobs: Piece[]): { fromMinute: number; minutes: number } {
  const fromMinute = paidPieces(jobs).reduce((sum, { input }) => sum + input.minutes, 0);
  return { fromMinute, minutes: startedMinutes(seconds) - fromMinute };
}

/**
 * Joins the pieces' lines. Each piece numbers its speakers afresh, so only a voice that talks
 * across the cut keeps its number. The others get new ones, and never someone else's.
 */
export function joinPieces(pieces: Segment[][]): Segment[] {
  return pieces.reduce((before, piece) => {
    const [last, first] = [before.at(-1), piece[0]];
    const numbers = new Map<Segment['speaker'], Segment['speaker']>();
    if (last && first && first.start - last.end < SAME_TURN_SECONDS) {
      numbers.set(first.speaker, last.speaker);
    }
    let highest = before.reduce((most, { speaker }) => Math.max(most, speaker ?? 0), 0);
    const renumbered = piece.map((line) => {
      if (line.speaker !== null && !numbers.has(line.speaker)) numbers.set(line.speaker, ++highest);
      return { ...line, speaker: numbers.get(line.speaker) ?? null };
    });
    return [...before, ...renumbered];
  }, []);
}
