import { COSTS, type ErrorCode } from '@multitool/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { requireCredits } from '../credits/spending.ts';
import { addToTally, tally } from '../credits/tallies.ts';
import type { Wallet } from '../credits/wallet.ts';
import { countUp, windowEnd } from '../db/counters.ts';
import type { Trx } from '../db/database.ts';
import { AppError } from '../errors.ts';
import type { RateLimit } from '../limits.ts';
import type { JobRow } from './job-rows.ts';

/** Bounds on work that costs us money and earns none. */
const DAILY = {
  refundedCredits: 150,
  outlinesBeyondDecks: 3,
  sandboxCredits: 500,
  sandboxCreditsInAll: 5_000,
};

const CAUSED_BY_INPUT = new Set<ErrorCode | null>(['refused', 'unreadable', 'unsupported_media']);

type PricedJob = Pick<JobRow, 'tool' | 'costCredits'>;

/** Counts a new job against the wallet's limits, and throws if it may not start. */
export function admitJob(wallet: Wallet, job: PricedJob, rate: RateLimit): void {
  // An outline is free, but only to someone who could pay for its deck.
  requireCredits(wallet, job.tool === 'slides' ? COSTS.slides : job.costCredits);

  if (addToTally(wallet, 'jobs', 1, rate.windowMs) > rate.max) {
    const retryAt = windowEnd(wallet.now, rate.windowMs).toISOString();
    throw new AppError('busy', 'Too many jobs', { retryAt });
  }
  if (tally(wallet, 'refunds') > DAILY.refundedCredits) {
    throw dailyLimit(wallet, 'Too many jobs were refused or canceled today');
  }
  if (job.tool === 'slides') {
    const outlines = addToTally(wallet, 'outlines', isOutline(job) ? 1 : -1);
    if (isOutline(job) && outlines > DAILY.outlinesBeyondDecks) {
      throw dailyLimit(wallet, "Today's free outlines are used up");
    }
  }
}

export async function countSandboxSpend(trx: Trx, wallet: Wallet, credits: number): Promise<void> {
  if (!wallet.sandbox) return;
  const resetsAt = windowEnd(wallet.now, millisecondsInDay);
  const own = addToTally(wallet, 'sandbox', credits);
  const inAll = await countUp(trx, { name: 'sandbox', amount: credits, resetsAt });
  if (own > DAILY.sandboxCredits || inAll > DAILY.sandboxCreditsInAll) {
    throw dailyLimit(wallet, "Test purchases have spent today's share");
  }
}

export function countRefund(wallet: Wallet, job: JobRow): void {
  const isUsersDoing = job.status === 'canceled' || CAUSED_BY_INPUT.has(job.errorCode);
  if (isUsersDoing) addToTally(wallet, 'refunds', job.refundedCredits);

  if (job.tool !== 'slides') return;
  // A refunded deck earns no outline, and an outline that we failed uses none up.
  if (!isOutline(job)) addToTally(wallet, 'outlines', 1);
  else if (!isUsersDoing) addToTally(wallet, 'outlines', -1);
}

function isOutline({ tool, costCredits }: PricedJob): boolean {
  return tool === 'slides' && costCredits === 0;
}

function dailyLimit({ now }: Wallet, cause: string): AppError {
  const retryAt = windowEnd(now, millisecondsInDay).toISOString();
  return new AppError('daily_limit', `${cause}. Try again at ${retryAt}`, { retryAt });
}
