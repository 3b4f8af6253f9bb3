import * as z from 'zod';
import { startedMinutes } from '../costs.ts';
import { LIMITS } from '../limits.ts';
import { userText } from '../text.ts';
import { MediaPath, UploadId } from '../uploads.ts';

export const Voice = z.enum(['clear', 'warm', 'bright', 'deep']);
export type Voice = z.infer<typeof Voice>;
export const DEFAULT_VOICE: Voice = 'clear';

export const ReadAloudInput = z.object({
  /** Markdown. The server removes the markup, and prices what is left. */
  text: userText(LIMITS.notesCharacters).min(1),
  voice: Voice.optional(),
});
export type ReadAloudInput = z.infer<typeof ReadAloudInput>;

/** Sound files to play one after another. */
export const ReadAloudOutput = z.object({ parts: z.array(MediaPath) });
export type ReadAloudOutput = z.infer<typeof ReadAloudOutput>;

export const TranscribeInput = z.object({
  uploadId: UploadId,
  /** Where to start and how much to take, for a recording that is paid for in pieces. */
  fromMinute: z.int().min(0).optional(),
  minutes: z.int().min(1).optional(),
});
export type TranscribeInput = z.infer<typeof TranscribeInput>;

/** The started minutes of a recording that a request covers. Zero if it starts past the end. */
export function minutesToTranscribe(
  durationSeconds: number,
  { fromMinute = 0, minutes = Infinity }: Omit<TranscribeInput, 'uploadId'>,
): number {
  return Math.max(0, Math.min(minutes, startedMinutes(durationSeconds) - fromMinute));
}

export const Segment = z.object({
  /** Seconds from the start of the recording. */
  start: z.number(),
  end: z.number(),
  speaker: z.int().nullable(),
  text: z.string(),
});
export type Segment = z.infer<typeof Segment>;

export const Transcript = z.object({ segments: z.array(Segment) });
export type Transcript = z.infer<typeof Transcript>;
