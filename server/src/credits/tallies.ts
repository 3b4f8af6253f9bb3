import { millisecondsInDay } from 'date-fns/constants';
import { windowEnd } from '../db/counters.ts';
import type { TallyName } from '../db/tables/credits.ts';
import type { Wallet } from './wallet.ts';

/** A count for the current window. It is kept in the wallet's row, so it costs a job no query. */
export function tally({ tallies, now }: Wallet, name: TallyName): number {
  const kept = tallies[name];
  return kept && now.getTime() < kept.resetsAt ? kept.count : 0;
}

/** Returns the new count. */
export function addToTally(
  wallet: Wallet,
  name: TallyName,
  amount: number,
  windowMs = millisecondsInDay,
): number {
  const count = tally(wallet, name) + amount;
  const resetsAt = windowEnd(wallet.now, windowMs).getTime();
  wallet.tallies = { ...wallet.tallies, [name]: { count, resetsAt } };
  return count;
}
