import { randomUUID } from 'node:crypto';
import { allowsTools, MONTHLY_ALLOWANCE } from '@multitool/contract';
import { currentStatus, grantDates, isGranted } from './plan.ts';
import { record, type Wallet } from './wallet.ts';

// A store's clock may run a little ahead of ours, and a buyer should not wait for that.
const CLOCK_SKEW_MS = 60_000;

/** Applies the grant or the lapse that is due. A wallet is settled when read, so no timer is needed. */
export function settleAllowance(wallet: Wallet): void {
  if (!allowsTools(currentStatus(wallet))) {
    wallet.allowanceWithheld += wallet.allowanceRemaining;
    record(wallet, 'expire', { allowance: -wallet.allowanceRemaining });
    return;
  }

  const month = currentMonth(wallet);
  if (month && !isGranted(wallet, month)) {
    record(wallet, 'expire', { allowance: -wallet.allowanceRemaining });
    record(wallet, 'grant', { allowance: MONTHLY_ALLOWANCE });
    wallet.allowanceId = randomUUID();
    wallet.grantedFor = month;
  } else {
    record(wallet, 'grant', { allowance: wallet.allowanceWithheld });
  }
  wallet.allowanceWithheld = 0;
}

/** Undefined for a renewal that the store has charged ahead of its period. */
function currentMonth(wallet: Wallet): Date | undefined {
  return grantDates(wallet).findLast(
    (date, month) => date.getTime() <= wallet.now.getTime() + (month === 0 ? CLOCK_SKEW_MS : 0),
  );
}
