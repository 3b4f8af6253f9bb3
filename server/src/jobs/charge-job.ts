import { sql } from 'kysely';
import { savingWallets } from '../credits/saving-wallets.ts';
import { spend } from '../credits/spending.ts';
import type { Wallet } from '../credits/wallet.ts';
import { batched, toRecords } from '../db/batch.ts';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared.ts';
import type { Reservation } from '../db/tables/jobs.ts';
import { toJson, type JobRow } from './job-rows.ts';
import { leaseFrom } from './lease.ts';

const NOTHING_YET = {
  stage: null,
  output: null,
  cutOff: false,
  errorCode: null,
  refundedCredits: 0,
  finishedAt: null,
};

export interface NewJob extends Pick<
  JobRow,
  'id' | 'userId' | 'tool' | 'language' | 'costCredits'
> {
  /** A running job is leased to the caller, who must renew the lease or end the job. */
  status: 'queued' | 'running';
  input?: unknown;
  deadlineAt?: Date;
}

interface Charge {
  wallet: Wallet;
  job: NewJob & { reservation: Reservation; leaseExpiresAt: Date | null };
}

const storeCharge = batched(storeCharges);

/**
 * Spends a job's cost, and stores the wallet and the job in one statement. It writes nothing, and
 * returns nothing, if the wallet has changed since it was read or someone else has locked it.
 */
export async function chargeJob(
  db: Database,
  wallet: Wallet,
  { input, ...job }: NewJob,
): Promise<JobRow | undefined> {
  const reservation = spend(wallet, job.costCredits, job);
  const leaseExpiresAt = job.status === 'running' ? leaseFrom(wallet.now) : null;
  const charge = { wallet, job: { ...job, input: toJson(input), reservation, leaseExpiresAt } };
  if (!(await storeCharge(db, charge))) return undefined;
  return { ...NOTHING_YET, ...job, deadlineAt: job.deadlineAt ?? null, createdAt: wallet.now };
}

async function storeCharges(db: Database, charges: readonly Charge[]): Promise<boolean[]> {
  const { rows } = await sql<{ place: number }>`
    ${savingWallets(charges.map(({ wallet }) => wallet))}, stored as (
      insert into jobs (
        id, user_id, tool, status, language, input,
        cost_credits, reservation, lease_expires_at, deadline_at, created_at
      )
      select
        job.id, "userId", tool, status, language, input::json,
        "costCredits", reservation, "leaseExpiresAt", "deadlineAt", saved.now
      from saved join json_to_recordset(${toRecords(charges.map(({ job }) => job))}) as job (
        place integer, id uuid, "userId" uuid, tool text, status text, language text, input text,
        "costCredits" integer, reservation jsonb,
        "leaseExpiresAt" timestamptz, "deadlineAt" timestamptz
      ) using (place)
    )
    select place from saved ${PREPARED}`.execute(db);

  const stored = new Set(rows.map(({ place }) => place));
  return charges.map((_, place) => stored.has(place));
}
