import { startedMinutes } from '@multitool/contract';
import type { LocalJob } from '../../jobs/local-job.ts';

/** A recording that was longer than the balance has been paid for in several of these. */
export type Piece = LocalJob<'transcribe'>;

export const linesOf = (piece: Piece) => piece.result?.output?.segments ?? [];

export const paidPieces = (jobs: Piece[]) => jobs.filter((job) => job.result?.output);

/** Where the paid minutes end, and how many are left. */
export function restOf(seconds: number, jobs: Piece[]): { fromMinute: number; minutes: number } {
  const fromMinute = paidPieces(jobs).reduce((sum, { input }) => sum + input.minutes, 0);
  return { fromMinute, minutes: startedMinutes(seconds) - fromMinute };
}
