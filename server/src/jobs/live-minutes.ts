import { COSTS, type Language, type LiveTool } from '@multitool/contract';
import { spend } from '../credits/spending.ts';
import { lockWallet, saveWallet } from '../credits/wallet-store.ts';
import type { Services } from '../services.ts';
import { countSandboxSpend } from './job-limits.ts';
import { JOB_COLUMNS, requireJob, type JobKey, type JobRow } from './job-rows.ts';
import { openJob } from './open-job.ts';

/** Opens a call's job with its first minute paid. It is leased to the caller. */
export function openLiveJob(
  services: Services,
  call: JobKey & { tool: LiveTool; language: Language },
): Promise<JobRow> {
  return openJob(services, { ...call, status: 'running', costCredits: COSTS.livePerMinute });
}

/**
 * Pays for a call's minute, counted from 1, unless it is paid for or the call has ended.
 * From then on, a failure refunds that minute alone. Throws if the wallet may not pay.
 */
export function reserveMinute({ db, now }: Services, key: JobKey, minute: number): Promise<JobRow> {
  return db.transaction().execute(async (trx) => {
    const wallet = await lockWallet(trx, key.userId, now());
    // A call can end well without its wallet's lock, so its own row is held too.
    await trx.selectFrom('jobs').select('id').where('id', '=', key.id).forUpdate().execute();
    const job = await requireJob(trx, key);
    if (job.finishedAt || job.costCredits >= minute * COSTS.livePerMinute) return job;

    const reservation = spend(wallet, COSTS.livePerMinute, job);
    await countSandboxSpend(trx, wallet, COSTS.livePerMinute);
    await saveWallet(trx, wallet);
    return trx
      .updateTable('jobs')
      .set({ reservation, costCredits: job.costCredits + COSTS.livePerMinute })
      .where('id', '=', job.id)
      .returning(JOB_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}
