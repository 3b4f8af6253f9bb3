import type { ErrorCode } from '@multitool/contract';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { batched, toRecords } from '../db/batch.ts';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared.ts';
import type { Reservation } from '../db/tables/jobs.ts';
import { KEEP_HOURS } from '../media/retention.ts';
import { JOB_COLUMNS, toJson, type JobRow } from './job-rows.ts';

const JOB_ROW = sql.join(JOB_COLUMNS.map((column) => sql.id('jobs', column)));

export interface Outcome {
  status: 'succeeded' | 'failed' | 'canceled';
  errorCode?: ErrorCode;
  /** If left out, what was last saved stays. */
  output?: unknown;
  cutOff?: boolean;
}

interface Ending extends Outcome {
  id: string;
  keepsOutput: boolean;
  finishedAt: Date;
  outputExpiresAt: Date;
}

type EndedJob = JobRow & { reservation: Reservation };

const storeEnding = batched(storeEndings);

/** Writes an outcome to a job's row, for `endJob`. It returns nothing if the job had ended. */
export function markEnded(
  db: Database,
  id: string,
  outcome: Outcome,
  now: Date,
): Promise<EndedJob | undefined> {
  const output = outcome.errorCode === 'refused' ? null : toJson(outcome.output);
  return storeEnding(db, {
    ...outcome,
    id,
    output,
    keepsOutput: output === undefined,
    finishedAt: now,
    outputExpiresAt: addHours(now, KEEP_HOURS.waitingOutput),
  });
}

async function storeEndings(db: Database, endings: readonly Ending[]) {
  const { rows } = await sql<EndedJob & { place: number }>`
    update jobs set
      status = ending.status,
      error_code = ending."errorCode",
      output = case when ending."keepsOutput" then jobs.output else ending.output::json end,
      cut_off = ending."cutOff" is true,
      input = null,
      stage = null,
      finished_at = ending."finishedAt",
      output_expires_at = ending."outputExpiresAt"
    from json_to_recordset(${toRecords(endings)}) as ending (
      place integer, id uuid, status text, "errorCode" text, output text, "keepsOutput" boolean,
      "cutOff" boolean, "finishedAt" timestamptz, "outputExpiresAt" timestamptz
    )
    where jobs.id = ending.id and jobs.finished_at is null
      and jobs.id = any(${endings.map(({ id }) => id)})
    returning ending.place, ${JOB_ROW}, jobs.reservation ${PREPARED}`.execute(db);

  const ended = new Map(rows.map((row) => [row.place, row]));
  return endings.map((_, place): EndedJob | undefined => ended.get(place));
}
