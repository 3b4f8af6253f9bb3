import { sql } from 'kysely';
import { spend } from '../credits/spending.ts';
import { lockWallet, savingWallet, settled } from '../credits/wallet-store.ts';
import type { Wallet, WalletRow } from '../credits/wallet.ts';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared.ts';
import type { Services } from '../services.ts';
import { admitJob, countSandboxSpend } from './job-limits.ts';
import { noSuchJob, toJson, type JobRow } from './job-rows.ts';
import { leaseFrom } from './lease.ts';

const UNIQUE_VIOLATION = '23505';
const NOTHING_YET = {
  stage: null,
  output: null,
  cutOff: false,
  errorCode: null,
  refundedCredits: 0,
  finishedAt: null,
};

interface NewJob extends Pick<JobRow, 'id' | 'userId' | 'tool' | 'language' | 'costCredits'> {
  /** A running job is leased to the caller, who must renew the lease or end the job. */
  status: 'queued' | 'running';
  input?: unknown;
  deadlineAt?: Date;
}

/**
 * Checks, charges, stores and enqueues a job: all of that or none. An id that is taken throws
 * `not_found`, so after any refusal the caller looks for an earlier copy of the same job.
 */
export function openJob({ db, queue, limits, now }: Services, job: NewJob): Promise<JobRow> {
  return db.transaction().execute(async (trx) => {
    const wallet = await lockWallet(trx, job.userId, now());
    admitJob(wallet, job, limits.jobs);
    await countSandboxSpend(trx, wallet, job.costCredits);
    const row = await chargeAndStore(trx, wallet, job);
    if (!row) throw new Error('A locked wallet has changed');
    if (job.status === 'queued') await queue.enqueue(trx, row.id);
    return row;
  });
}

/**
 * The same in one round trip instead of four, from the wallet that came with the token.
 * It falls back on the lock if that wallet has changed, or if other rows have to change with it.
 */
export async function openJobFrom(
  services: Services,
  job: NewJob,
  seen: WalletRow,
): Promise<JobRow> {
  if (job.status === 'queued' || seen.sandbox) return openJob(services, job);
  const wallet = settled(seen, services.now());
  admitJob(wallet, job, services.limits.jobs);
  return (await chargeAndStore(services.db, wallet, job)) ?? openJob(services, job);
}

/** Writes nothing, and returns nothing, if the wallet has changed since it was read. */
async function chargeAndStore(
  db: Database,
  wallet: Wallet,
  job: NewJob,
): Promise<JobRow | undefined> {
  const { userId, tool, status, language, costCredits, deadlineAt = null } = job;
  const reservation = spend(wallet, costCredits, job);
  const leaseExpiresAt = job.status === 'running' ? leaseFrom(wallet.now) : null;
  const statement = sql<{ id: string }>`
    ${savingWallet(wallet)}
    insert into jobs (
      id, user_id, tool, status, language, input,
      cost_credits, reservation, lease_expires_at, deadline_at, created_at
    )
    select
      ${job.id}, ${userId}, ${tool}, ${status}, ${language}, ${toJson(job.input)},
      ${costCredits}, ${reservation}, ${leaseExpiresAt}, ${deadlineAt}, ${wallet.now}
    from saved
    returning id ${PREPARED}`;
  try {
    const [stored] = (await statement.execute(db)).rows;
    const given = { userId, tool, status, language, costCredits, deadlineAt };
    return stored && { ...NOTHING_YET, ...given, id: stored.id, createdAt: wallet.now };
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === UNIQUE_VIOLATION ? noSuchJob() : error;
  }
}
