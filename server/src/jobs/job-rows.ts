import type { Job } from '@multitool/contract';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { JobsTable } from '../db/tables/jobs.ts';
import { AppError } from '../errors.ts';

/** Leaves out the input, which is large, and which only a worker needs. */
export const JOB_COLUMNS = [
  'id',
  'userId',
  'tool',
  'status',
  'stage',
  'costCredits',
  'refundedCredits',
  'language',
  'output',
  'cutOff',
  'errorCode',
  'deadlineAt',
  'createdAt',
  'finishedAt',
] as const;

export type JobRow = Pick<Selectable<JobsTable>, (typeof JOB_COLUMNS)[number]>;
export type JobKey = Pick<JobRow, 'id' | 'userId'>;

export function findJob(db: Database, { id, userId }: JobKey): Promise<JobRow | undefined> {
  return db
    .selectFrom('jobs')
    .select(JOB_COLUMNS)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function requireJob(db: Database, key: JobKey): Promise<JobRow> {
  const job = await findJob(db, key);
  if (!job) throw noSuchJob();
  return job;
}

export function noSuchJob(): AppError {
  return new AppError('not_found', 'No such job');
}

/** An update that leaves a job alone once it has ended. */
export function updateUnfinished(db: Database, id: string) {
  return db.updateTable('jobs').where('id', '=', id).where('finishedAt', 'is', null);
}

/** A value for a json column. Null clears the column, and undefined leaves it as it is. */
export function toJson(value: unknown): string | null | undefined {
  return value === null || value === undefined ? value : JSON.stringify(value);
}

/** The job as the phone sees it. */
export function describeJob(job: JobRow): Job {
  return {
    id: job.id,
    tool: job.tool,
    status: job.status,
    stage: job.stage,
    costCredits: job.costCredits,
    refundedCredits: job.refundedCredits,
    output: job.output,
    cutOff: job.cutOff,
    errorCode: job.errorCode,
    createdAt: job.createdAt.toISOString(),
    finishedAt: job.finishedAt?.toISOString() ?? null,
  };
}
