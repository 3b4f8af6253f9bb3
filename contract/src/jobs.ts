import * as z from 'zod';
import { ReceivedErrorCode } from './errors.ts';
import { Tool } from './tools.ts';
import { MediaPath } from './uploads.ts';

export const JobStatus = z.enum(['queued', 'running', 'succeeded', 'failed', 'canceled']);
export type JobStatus = z.infer<typeof JobStatus>;

export const Stage = z.enum([
  'planning',
  'searching',
  'reading',
  'writing',
  'generating',
  'transcribing',
  'saving',
]);
export type Stage = z.infer<typeof Stage>;

export const Job = z.object({
  id: z.string(),
  tool: Tool,
  status: JobStatus,
  stage: Stage.nullable().catch(null),
  /** What was reserved. The user paid this less `refundedCredits`. */
  costCredits: z.int(),
  refundedCredits: z.int(),
  /**
   * The tool's output, or as much of it as a running, failed or canceled job has produced.
   * Null when there is none, and once the phone has said that it has it.
   */
  output: z.unknown(),
  /** The answer reached the length cap. */
  cutOff: z.boolean(),
  errorCode: ReceivedErrorCode.nullable(),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
});
export type Job = z.infer<typeof Job>;

/**
 * The `data` of each server-sent event. A stream opens with `start`, gives all progress so far
 * and then each addition, and closes with `end`, whose output replaces what was streamed.
 */
export const JobEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('start'), job: Job.omit({ output: true }) }),
  z.object({ type: z.literal('stage'), stage: Stage.nullable().catch(null) }),
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('part'), path: MediaPath }),
  z.object({ type: z.literal('end'), job: Job }),
]);
export type JobEvent = z.infer<typeof JobEvent>;

/** A quiet stream sends a comment this often, so that a dead connection can be told from it. */
export const STREAM_HEARTBEAT_MS = 10_000;

export function hasEnded(status: JobStatus): boolean {
  return status !== 'queued' && status !== 'running';
}
