import { describe, expect, test } from 'vitest';
import { subscriptionRecord } from '../../../../test/support/loopback-revenuecat.ts';
import { readAt, subscribedWallet } from '../../../../test/support/wallets.ts';
import { currentStatus } from '../../credits/plan.ts';
import { spend } from '../../credits/spending.ts';
import { applyPurchases } from '../apply-purchases.ts';
import { subscriptionOf } from './records.ts';

function applyRecord(wallet, status, [start, end]) {
  const record = subscriptionRecord({
    status,
    current_period_starts_at: Date.parse(start),
    current_period_ends_at: Date.parse(end),
  });
  applyPurchases(wallet, [], [subscriptionOf(record, 'plan_monthly')]);
  return wallet;
}

/** A wallet with 120 credits left, whose renewal on 10 February has just failed. */
function walletInGrace(period) {
  const wallet = subscribedWallet('monthly', '2027-01-10');
  spend(wallet, 380, { id: 'job', tool: 'chat' });
  return applyRecord(readAt(wallet, '2027-02-10'), 'in_grace_period', period);
}

describe.each([
  ['added to the paid period', ['2027-01-10', '2027-02-26']],
  ['shown as a period of their own', ['2027-02-10', '2027-02-26']],
])("with a store's 16 days of grace %s", (_, period) => {
  test('nothing is granted', () => {
    expect(walletInGrace(period).allowanceRemaining).toBe(120);
  });

  test.each([
    ['2027-02-12', 'grace'],
    ['2027-02-13', 'expired'],
  ])('our grace lasts three days: on %s the status is %s', (day, status) => {
    expect(currentStatus(readAt(walletInGrace(period), day))).toBe(status);
  });

  test('the late payment grants', () => {
    const wallet = applyRecord(walletInGrace(period), 'active', ['2027-02-10', '2027-03-10']);

    expect(wallet.allowanceRemaining).toBe(500);
  });
});
