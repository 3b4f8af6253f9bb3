import { refund } from '../credits/spending.ts';
import { lockWallet, saveWallet } from '../credits/wallet-store.ts';
import type { Database, Trx } from '../db/database.ts';
import { filesNamedIn, settleOutputs } from '../media/retention.ts';
import type { Usage } from '../models/model-call.ts';
import type { Services } from '../services.ts';
import { countRefund } from './job-limits.ts';
import { requireJob, type JobKey, type JobRow } from './job-rows.ts';
import { markEnded, type Outcome } from './mark-ended.ts';

/**
 * The one way that a job ends, and the only code that refunds. A failure gets the job's
 * reservation back, and so does a cancel before any output. A job that has ended stays as it is.
 */
export async function endJob(
  { db, log, now }: Pick<Services, 'db' | 'log' | 'now'>,
  job: JobKey,
  outcome: Outcome,
  usage: Usage[] = [],
): Promise<JobRow> {
  const end = outcome.status === 'succeeded' ? markSucceeded : markEndedAndRefund;
  const ended = await end(db, job, outcome, now());
  if (!ended) return requireJob(db, job);

  const { id: jobId, tool, status, errorCode, costCredits, refundedCredits } = ended;
  const ms = now().getTime() - ended.createdAt.getTime();
  log.info(
    { jobId, tool, status, errorCode, costCredits, refundedCredits, ms, usage },
    'job ended',
  );
  return ended;
}

function markSucceeded(db: Database, job: JobKey, outcome: Outcome, now: Date) {
  if (filesNamedIn(outcome.output).length === 0) return markEnded(db, job.id, outcome, now);
  return db.transaction().execute((trx) => markEndedWithFiles(trx, job, outcome, now));
}

async function markEndedWithFiles(trx: Trx, job: JobKey, outcome: Outcome, now: Date) {
  const ended = await markEnded(trx, job.id, outcome, now);
  if (ended) await settleOutputs(trx, ended, now);
  return ended;
}

function markEndedAndRefund(db: Database, job: JobKey, outcome: Outcome, now: Date) {
  return db.transaction().execute(async (trx) => {
    const wallet = await lockWallet(trx, job.userId, now);
    const ended = await markEndedWithFiles(trx, job, outcome, now);
    if (!ended || (ended.status === 'canceled' && ended.output !== null)) return ended;

    const refundedCredits = ended.reservation.allowance + ended.reservation.pack;
    const refunded = { ...ended, refundedCredits };
    refund(wallet, ended.reservation, ended);
    countRefund(wallet, refunded);
    await saveWallet(trx, wallet);
    await trx.updateTable('jobs').set({ refundedCredits }).where('id', '=', job.id).execute();
    return refunded;
  });
}
