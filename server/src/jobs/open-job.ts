import { lockWallet, settled } from '../credits/wallet-store.ts';
import type { WalletRow } from '../credits/wallet.ts';
import { codeOf, FOREIGN_KEY_VIOLATION, UNIQUE_VIOLATION } from '../db/error-codes.ts';
import type { Services } from '../services.ts';
import { chargeJob, type NewJob } from './charge-job.ts';
import { admitJob, countSandboxSpend } from './job-limits.ts';
import { noSuchJob, type JobRow } from './job-rows.ts';

/**
 * Checks, charges, stores and enqueues a job: all of that or none. An id that is taken throws
 * `not_found`, so after any refusal the caller looks for an earlier copy of the same job.
 */
export function openJob({ db, queue, limits, now }: Services, job: NewJob): Promise<JobRow> {
  return db.transaction().execute(async (trx) => {
    const wallet = await lockWallet(trx, job.userId, now());
    admitJob(wallet, job, limits.jobs);
    await countSandboxSpend(trx, wallet, job.costCredits);
    const row = await chargeJob(trx, wallet, job).catch((error: unknown) => {
      throw codeOf(error) === UNIQUE_VIOLATION ? noSuchJob() : error;
    });
    if (!row) throw new Error('A locked wallet has changed');
    if (job.status === 'queued') await queue.enqueue(trx, row.id);
    return row;
  });
}

/**
 * The same in one shared statement instead of four, from the wallet that came with the token.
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
  const row = await chargeJob(services.db, wallet, job).catch((error: unknown) => {
    // One job's taken id or deleted user fails the whole statement, so each tries again alone.
    if (codeOf(error) !== UNIQUE_VIOLATION && codeOf(error) !== FOREIGN_KEY_VIOLATION) throw error;
    return undefined;
  });
  return row ?? openJob(services, job);
}
