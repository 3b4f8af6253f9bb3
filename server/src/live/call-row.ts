import { randomUUID } from 'node:crypto';
import type { CallOutput } from '@multitool/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import {
  JOB_COLUMNS,
  noSuchJob,
  toJson,
  updateUnfinished,
  type JobKey,
  type JobRow,
} from '../jobs/job-rows.ts';
import { leaseFrom } from '../jobs/lease.ts';
import type { Services } from '../services.ts';

/** What another instance needs to go on with a call. It is kept as the job's input. */
interface CallState {
  /** Names the socket that the call is on. Only it may write to the row. */
  holder: string;
  /** How many minutes have begun. */
  minutes: number;
  paidUntil: number;
  spokeAt: number;
}

export interface HeldCall {
  job: JobRow;
  state: CallState;
}

/** Takes a call over from whichever socket had it. One that has ended is only read. */
export function claimCall(
  { db, now }: Services,
  { id, userId, tool }: JobKey & Pick<JobRow, 'tool'>,
): Promise<HeldCall> {
  return db.transaction().execute(async (trx) => {
    const { input, ...job } = await trx
      .selectFrom('jobs')
      .select([...JOB_COLUMNS, 'input'])
      .where((eb) => eb.and({ id, userId, tool }))
      .forUpdate()
      .executeTakeFirstOrThrow(noSuchJob);
    const startedAt = job.createdAt.getTime();
    const first = { minutes: 1, paidUntil: startedAt + millisecondsInMinute, spokeAt: startedAt };
    const state = { ...((input as CallState | null) ?? first), holder: randomUUID() };
    await updateUnfinished(trx, id)
      .set({ input: toJson(state), leaseExpiresAt: leaseFrom(now()) })
      .execute();
    return { job, state };
  });
}

/** Saves a call and renews its lease. It is lost if it has ended, or moved to another socket. */
export async function saveCall(
  { db, now }: Services,
  { job, state }: HeldCall,
  output: CallOutput | undefined,
): Promise<'held' | 'cancel_requested' | 'lost'> {
  const row = await updateUnfinished(db, job.id)
    .where(sql`input ->> 'holder'`, '=', state.holder)
    .set({ input: toJson(state), output: toJson(output), leaseExpiresAt: leaseFrom(now()) })
    .returning('cancelRequested')
    .executeTakeFirst();
  if (!row) return 'lost';
  return row.cancelRequested ? 'cancel_requested' : 'held';
}
