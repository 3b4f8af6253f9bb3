import type { ErrorCode, JobStatus, Language, Stage, Tool } from '@multitool/contract';
import type { ColumnType, Generated } from 'kysely';

/** Read as a value, and written as JSON text, since the driver would not quote a string. */
type Json = ColumnType<unknown, string | null | undefined, string | null>;

/** Where a spend came from, and so where its refund goes. */
export interface Reservation {
  allowanceId: string | null;
  allowance: number;
  pack: number;
}

export interface JobsTable {
  id: string;
  userId: string;
  tool: Tool;
  status: JobStatus;
  stage: Stage | null;
  costCredits: number;
  refundedCredits: Generated<number>;
  /** What a failure gives back: the whole cost, or the current minute of a live call. */
  reservation: Reservation;
  language: Language;
  /** A queued job's input, or a live call's meter. It is erased when the job ends. */
  input: Json;
  output: Json;
  cutOff: Generated<boolean>;
  errorCode: ErrorCode | null;
  cancelRequested: Generated<boolean>;
  /** Until when a process vouches for the job. Null while it waits in the queue. */
  leaseExpiresAt: Date | null;
  /** Null for a live call, which lasts as long as its credits. */
  deadlineAt: Date | null;
  createdAt: Date;
  finishedAt: Date | null;
  outputExpiresAt: Date | null;
}

/** Work at the provider, which a later attempt can take up. The row stays until it is discarded. */
interface OperationsTable {
  /** The provider's id. */
  id: string;
  /** Null once the job's user has deleted their data. */
  jobId: string | null;
  /** It is not discarded before this, nor before its job has ended. */
  discardAfter: Date;
}

export interface JobTables {
  jobs: JobsTable;
  operations: OperationsTable;
}
