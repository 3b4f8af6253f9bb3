import { sql } from 'kysely';
import { batched, toRecords } from '../db/batch.ts';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';
import { toJson, type JobRow } from './job-rows.ts';

export const RENEW_EVERY_MS = 1000;

// Long enough to sit out a database failover, and short enough for a prompt refund after a crash.
const LEASE_MS = 20_000;
const BATCH_MS = 100;

type Work = Pick<JobRow, 'id' | 'stage' | 'output'>;
type Renewal = Work & { leaseExpiresAt: Date };
type Standing = 'held' | 'cancel_requested' | 'ended';

// Renewals wait for each other, or a thousand streams would keep new jobs waiting for the pool.
const storeRenewal = batched(storeRenewals, (send) => setTimeout(send, BATCH_MS));

export function leaseFrom(now: Date): Date {
  return new Date(now.getTime() + LEASE_MS);
}

/** Saves a job's work so far, vouches for it anew, and learns what other instances did to it. */
export function renewLease(
  { db, now }: Pick<Services, 'db' | 'now'>,
  work: Work,
): Promise<Standing> {
  return storeRenewal(db, {
    ...work,
    output: toJson(work.output),
    leaseExpiresAt: leaseFrom(now()),
  });
}

/** A locked row is left until its next renewal, so that it holds up no other and cannot deadlock. */
async function storeRenewals(db: Database, renewals: readonly Renewal[]): Promise<Standing[]> {
  const ids = renewals.map(({ id }) => id);
  const { rows } = await sql<{ id: string; standing: Standing }>`
    with unlocked as (
      select id from jobs where id = any(${ids}) and finished_at is null
      for no key update skip locked
    ), saved as (
      update jobs set
        stage = renewal.stage,
        output = renewal.output::json,
        lease_expires_at = renewal."leaseExpiresAt"
      from json_to_recordset(${toRecords(renewals)})
        as renewal (id uuid, stage text, output text, "leaseExpiresAt" timestamptz)
      where jobs.id = renewal.id and jobs.id = any(array(select id from unlocked))
    )
    select id, case when cancel_requested then 'cancel_requested' else 'held' end as standing
    from jobs where id = any(${ids}) and finished_at is null`.execute(db);

  const standings = new Map(rows.map(({ id, standing }) => [id, standing]));
  return ids.map((id) => standings.get(id) ?? 'ended');
}
