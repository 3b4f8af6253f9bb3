import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { settleAllowance } from '../../server/src/credits/allowance.ts';
import { PLAN_MONTHS } from '../../server/src/credits/plan.ts';

/** A wallet in memory whose plan has just begun. */
export function subscribedWallet(plan = 'monthly', start = '2027-01-31T10:00:00Z') {
  const wallet = {
    id: 'wallet',
    plan,
    allowanceId: null,
    grantedFor: null,
    allowanceRemaining: 0,
    allowanceWithheld: 0,
    packRemaining: 0,
    packDebt: 0,
    tallies: {},
    suspendedAt: null,
    newEntries: [],
  };
  return beginPeriod(wallet, start);
}

export function beginPeriod(wallet, start) {
  wallet.status = 'active';
  wallet.willRenew = true;
  wallet.periodStart = new Date(start);
  wallet.periodEnd = addMonths(start, PLAN_MONTHS[wallet.plan], { in: utc });
  return readAt(wallet, start);
}

export function readAt(wallet, moment) {
  wallet.now = new Date(moment);
  settleAllowance(wallet);
  return wallet;
}

/** The ledger, oldest first, as in `['grant 500', 'spend -4']`. */
export const ledgerOf = (wallet) =>
  wallet.newEntries.map(({ type, amount }) => `${type} ${amount}`);
