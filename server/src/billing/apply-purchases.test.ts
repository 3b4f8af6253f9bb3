import { expect, test } from 'vitest';
import { readAt, subscribedWallet } from '../../../test/support/wallets.ts';
import { spend } from '../credits/spending.ts';
import { applyPurchases } from './apply-purchases.ts';

const monthly = {
  kind: 'subscription',
  id: 'monthly',
  plan: 'monthly',
  status: 'active',
  periodStart: new Date('2027-03-01'),
  periodEnd: new Date('2027-04-01'),
  willRenew: true,
  paid: true,
  sandbox: false,
};
const yearlyFrom = (start) => ({
  ...monthly,
  id: 'yearly',
  plan: 'yearly',
  periodStart: new Date(start),
  periodEnd: new Date('2028-04-01'),
});
const pack = { kind: 'pack', id: 'pack', credits: 300, refunded: false, sandbox: false };

function emptyWalletAt(moment) {
  const wallet = subscribedWallet('monthly', monthly.periodStart);
  spend(wallet, 500, { id: 'job', tool: 'chat' });
  return readAt(wallet, moment);
}

test('a change of plan at renewal grants', () => {
  const wallet = emptyWalletAt('2027-04-01');

  applyPurchases(wallet, [monthly], [yearlyFrom('2027-04-01'), { ...monthly, status: 'expired' }]);

  expect(wallet).toMatchObject({ plan: 'yearly', allowanceRemaining: 500 });
});

test('an immediate change of plan grants if it was paid for', () => {
  const wallet = emptyWalletAt('2027-03-10');

  applyPurchases(wallet, [monthly], [yearlyFrom('2027-03-10')]);

  expect(wallet).toMatchObject({ plan: 'yearly', allowanceRemaining: 500 });
});

test('taking a canceled plan up again before it ends, which costs nothing, grants nothing', () => {
  const wallet = emptyWalletAt('2027-03-10');
  const again = { ...monthly, id: 'again', periodStart: new Date('2027-03-10'), paid: false };

  applyPurchases(wallet, [monthly], [again, { ...monthly, status: 'expired' }]);

  expect(wallet).toMatchObject({ status: 'active', allowanceRemaining: 0 });
});

test('a subscription that gives access wins over a later one that was refunded', () => {
  const wallet = emptyWalletAt('2027-03-20');

  applyPurchases(wallet, [monthly], [{ ...yearlyFrom('2027-03-10'), status: 'expired' }]);

  expect(wallet).toMatchObject({ plan: 'monthly', status: 'active' });
});

test('a reversed refund gives back what was left of the pack', () => {
  const wallet = emptyWalletAt('2027-03-10');
  const refunded = { ...pack, refunded: true };
  applyPurchases(wallet, [monthly], [pack]);
  spend(wallet, 100, { id: 'job', tool: 'chat' });

  applyPurchases(wallet, [monthly, pack], [refunded]);
  applyPurchases(wallet, [monthly, refunded], [pack]);

  expect(wallet).toMatchObject({ packRemaining: 200, packDebt: 0 });
});

test.each([
  ['a test plan', true, { ...monthly, sandbox: true }],
  ['a test pack', true, { ...pack, sandbox: true }],
  ['an old test plan', false, { ...yearlyFrom('2026-01-01'), status: 'expired', sandbox: true }],
])("with %s, whether a wallet's spending is capped is %s", (_, isCapped, purchase) => {
  const wallet = emptyWalletAt('2027-03-10');

  applyPurchases(wallet, [monthly], [purchase]);

  expect(wallet.sandbox).toBe(isCapped);
});
