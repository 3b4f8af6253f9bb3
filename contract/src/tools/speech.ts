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

/** Some seconds of a recording in which one speaker talks. */
const VoiceSample = z
  .object({ speaker: z.int32().min(1), start: z.number().min(0), end: z.number() })
  .refine(({ start, end }) => start <= end, 'A sample cannot end before it starts');
export type VoiceSample = z.infer<typeof VoiceSample>;

export const TranscribeInput = z.object({
  uploadId: UploadId,
  /** Where to start and how much to take, for a recording that is paid for in pieces. */
  fromMinute: z.int().min(0).optional(),
  minutes: z.int().min(1).optional(),
  /** The speakers of the minutes before, so that they keep their numbers. */
  voices: z.array(VoiceSample).max(500).optional(),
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

/** The longest line of each speaker, in the order that they first speak. */
export function voiceSamples(lines: Segment[]): VoiceSample[] {
  const samples = new Map<number, VoiceSample>();
  for (const { speaker, start, end } of lines) {
    if (speaker === null) continue;
    const longest = samples.get(speaker);
    if (!longest || end - start > longest.end - longest.start) {
      samples.set(speaker, { speaker, start, end });
    }
  }
  return [...samples.values()];
}
