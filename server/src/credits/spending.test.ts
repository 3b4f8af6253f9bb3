import { expect, test } from 'vitest';
import { beginPeriod, ledgerOf, readAt, subscribedWallet } from '../../../test/support/wallets.ts';
import { addPack, removePack } from './packs.ts';
import { refund, spend } from './spending.ts';

const job = { id: 'job', tool: 'research' };

/** Six credits spent from an allowance of 2 and a pack of 100. */
function afterSplitSpend() {
  const wallet = subscribedWallet();
  spend(wallet, 498, job);
  addPack(wallet, 100);
  return { wallet, reservation: spend(wallet, 6, job) };
}

test('a refund goes to the buckets that it came from', () => {
  const { wallet, reservation } = afterSplitSpend();

  refund(wallet, reservation, job);

  expect(wallet).toMatchObject({ allowanceRemaining: 2, packRemaining: 100 });
});

test("after a renewal, the old allowance's share is refunded and expired", () => {
  const { wallet, reservation } = afterSplitSpend();
  beginPeriod(wallet, wallet.periodEnd);

  refund(wallet, reservation, job);

  expect(ledgerOf(wallet).slice(-2)).toEqual(['refund 6', 'expire -2']);
});

test("after a lapse, only the pack's share of a refund stays", () => {
  const { wallet, reservation } = afterSplitSpend();

  refund(readAt(wallet, '2027-06-01'), reservation, job);

  expect(wallet).toMatchObject({ allowanceRemaining: 0, packRemaining: 100 });
});

test('what was spent of a refunded pack comes out of the next one', () => {
  const { wallet } = afterSplitSpend();
  removePack(wallet, 100);

  addPack(wallet, 300);

  expect(wallet.packRemaining).toBe(296);
});

test("a job's refund does not bring back a pack that the store has refunded", () => {
  const { wallet, reservation } = afterSplitSpend();
  removePack(wallet, 100);

  refund(wallet, reservation, job);

  expect(wallet).toMatchObject({ packRemaining: 0, packDebt: 0 });
});
