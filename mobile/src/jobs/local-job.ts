import type {
  ErrorCode,
  ErrorDetails,
  JobRequest,
  JobStatus,
  JobTool,
  MediaPath,
  ToolOutputs,
} from '@multitool/contract';
import { itemFolder } from '../storage/folders.ts';
import type { LocalInputs } from './handlers.ts';
import type { StartedJob } from './tool-handler.ts';

export interface Failure extends ErrorDetails {
  /** `expired` is a job, or its file, that the server no longer has. */
  code: ErrorCode | 'upload_failed' | 'expired';
}

/** Ends a job on the phone. After any other error the tracker tries again. */
export class GivingUp extends Error {
  override readonly name = 'GivingUp';
  /** Null when it was the user who gave up. */
  readonly failure: Failure | null;

  constructor(failure: Failure | null) {
    super(failure?.code);
    this.failure = failure;
  }
}

export interface JobResult<Output = unknown> {
  status: JobStatus;
  /** A failed or canceled job may have part of one. */
  output: Output | null;
  cutOff: boolean;
  costCredits: number;
  refundedCredits: number;
  failure: Failure | null;
}

/** A job as the phone keeps it, from before it is sent until its item is deleted. */
export interface LocalJob<Name extends JobTool = JobTool> extends StartedJob<LocalInputs[Name]> {
  tool: Name;
  /** The route that shows the job, which Home links to. Null keeps it off Home. */
  screen: string | null;
  createdAt: string;
  /** Kept from the first attempt until the server accepts it, so that a resend is the same. */
  request: JobRequest | null;
  accepted: 0 | 1;
  cancelRequested: 0 | 1;
  /** Null until the job has ended and its output is on the phone. */
  result: JobResult<ToolOutputs[Name]> | null;
  seenAt: string | null;
}

/** Where one of a job's files is kept on the phone. */
export function outputFile(job: Pick<LocalJob, 'id' | 'itemId'>, media: MediaPath): string {
  return `${itemFolder(job.itemId)}/${job.id}-${media.slice(media.lastIndexOf('/') + 1)}`;
}
