import type { Insertable } from 'kysely';
import { spend } from '../credits/spending.ts';
import { lockWallet, savingWallet } from '../credits/wallet-store.ts';
import type { JobsTable } from '../db/tables/jobs.ts';
import type { Services } from '../services.ts';
import { admitJob, countSandboxSpend } from './job-limits.ts';
import { JOB_COLUMNS, noSuchJob, type JobRow } from './job-rows.ts';
import { leaseFrom } from './lease.ts';

export interface NewJob extends Pick<
  Insertable<JobsTable>,
  'id' | 'userId' | 'tool' | 'language' | 'costCredits' | 'input' | 'deadlineAt'
> {
  /** A running job is leased to the caller, who must renew the lease or end the job. */
  status: 'queued' | 'running';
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
    const reservation = spend(wallet, job.costCredits, job);

    const leaseExpiresAt = job.status === 'running' ? leaseFrom(now()) : null;
    const row = await savingWallet(trx, wallet)
      .insertInto('jobs')
      .values({ ...job, reservation, leaseExpiresAt, createdAt: wallet.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning(JOB_COLUMNS)
      .executeTakeFirstOrThrow(noSuchJob);
    if (job.status === 'queued') await queue.enqueue(trx, row.id);
    return row;
  });
}
