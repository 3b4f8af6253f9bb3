import { allowsTools, totalCredits } from '@multitool/contract';
import type { Reservation } from '../db/tables/jobs.ts';
import { AppError } from '../errors.ts';
import { settleAllowance } from './allowance.ts';
import { collectPackDebt } from './packs.ts';
import { currentStatus } from './plan.ts';
import { record, type PaidJob, type Wallet } from './wallet.ts';

export function requireCredits(wallet: Wallet, credits: number): void {
  if (wallet.suspendedAt) throw new AppError('suspended', 'This account is suspended');
  if (!allowsTools(currentStatus(wallet))) {
    throw new AppError('subscription_required', 'AI tools need an active subscription');
  }
  if (totalCredits(wallet) < credits) {
    throw new AppError('not_enough_credits', `Not enough credits: this needs ${credits}`);
  }
}

export function spend(wallet: Wallet, credits: number, job: PaidJob): Reservation {
  requireCredits(wallet, credits);
  const allowance = Math.min(credits, wallet.allowanceRemaining);
  const pack = credits - allowance;
  record(wallet, 'spend', { allowance: -allowance, pack: -pack }, job);
  return { allowanceId: wallet.allowanceId, allowance, pack };
}

export function refund(wallet: Wallet, reservation: Reservation, job: PaidJob): void {
  record(wallet, 'refund', reservation, job);
  const hasRenewed = reservation.allowanceId !== wallet.allowanceId;
  if (hasRenewed) record(wallet, 'expire', { allowance: -reservation.allowance });
  settleAllowance(wallet);
  collectPackDebt(wallet);
}
