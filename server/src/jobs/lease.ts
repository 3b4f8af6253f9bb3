import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { toJson, type JobRow } from './job-rows.ts';

export const RENEW_EVERY_MS = 1000;

// Long enough to sit out a database failover, and short enough for a prompt refund after a crash.
const LEASE_MS = 20_000;
const BATCH_MS = 100;

type Context = Pick<Services, 'db' | 'now'>;
type Renewal = Pick<JobRow, 'id' | 'stage' | 'output'>;
type Standing = 'held' | 'cancel_requested' | 'ended';

/** Saves a job's work so far, vouches for it anew, and learns what other instances did to it. */
export type RenewLease = (renewal: Renewal) => Promise<Standing>;

export function leaseFrom(now: Date): Date {
  return new Date(now.getTime() + LEASE_MS);
}

/** Renewals share statements, or a thousand streams would keep new jobs waiting for the pool. */
export function leaseRenewer(context: Context): RenewLease {
  const batches = new DataLoader((renewals: readonly Renewal[]) => renewAll(context, renewals), {
    cache: false,
    batchScheduleFn: (send) => setTimeout(send, BATCH_MS),
  });
  return (renewal) => batches.load(renewal);
}

/** A locked row is left until its next renewal, so that it holds up no other and cannot deadlock. */
async function renewAll({ db, now }: Context, renewals: readonly Renewal[]): Promise<Standing[]> {
  const ids = renewals.map(({ id }) => id);
  const stages = renewals.map(({ stage }) => stage);
  const outputs = renewals.map(({ output }) => toJson(output));
  const { rows } = await sql<{ id: string; standing: Standing }>`
    with unlocked as (
      select id from jobs where id = any(${ids}) and finished_at is null
      for no key update skip locked
    ), saved as (
      update jobs
      set stage = work.stage, output = work.output, lease_expires_at = ${leaseFrom(now())}
      from unnest(${ids}::uuid[], ${stages}::text[], ${outputs}::json[]) as work (id, stage, output)
      where jobs.id = work.id and jobs.id = any(array(select id from unlocked))
    )
    select id, case when cancel_requested then 'cancel_requested' else 'held' end as standing
    from jobs where id = any(${ids}) and finished_at is null`.execute(db);

  const standings = new Map(rows.map(({ id, standing }) => [id, standing]));
  return ids.map((id) => standings.get(id) ?? 'ended');
}
