import { expect, test } from 'vitest';
import { beginPeriod, ledgerOf, readAt, subscribedWallet } from '../../../test/support/wallets.ts';
import { spend } from './spending.ts';

function with120Left(plan, start) {
  const wallet = subscribedWallet(plan, start);
  spend(wallet, 380, { id: 'job', tool: 'chat' });
  return { ...wallet, newEntries: [] };
}

test('a grant expires what was unused, and sets the allowance to 500', () => {
  const wallet = beginPeriod(with120Left(), '2027-02-28T10:00Z');

  expect(ledgerOf(wallet)).toEqual(['expire -120', 'grant 500']);
});

test.each([
  ['2027-02-28T09:59:59.999Z', 120],
  ['2027-02-28T10:00:00.000Z', 500],
])('a yearly plan grants on its anniversary: at %s it holds %d', (moment, allowance) => {
  expect(readAt(with120Left('yearly'), moment).allowanceRemaining).toBe(allowance);
});

test('missed months do not add up', () => {
  expect(ledgerOf(readAt(with120Left('yearly'), '2027-09-15'))).toEqual([
    'expire -120',
    'grant 500',
  ]);
});

test('a monthly period that runs longer than a month still has one grant', () => {
  const wallet = { ...with120Left('monthly', '2027-02-28'), periodEnd: new Date('2027-03-31') };

  expect(readAt(wallet, '2027-03-30').allowanceRemaining).toBe(120);
});

test('grace keeps the allowance, and grants nothing', () => {
  expect(readAt(with120Left(), '2027-03-02').allowanceRemaining).toBe(120);
});

test('a renewal that is charged early grants when its period begins', () => {
  const period = { periodStart: new Date('2027-02-28T10:00Z'), periodEnd: new Date('2027-03-31') };
  const wallet = { ...with120Left(), ...period };

  expect(readAt(wallet, '2027-02-27T12:00Z').allowanceRemaining).toBe(120);
  expect(readAt(wallet, '2027-02-28T10:00Z').allowanceRemaining).toBe(500);
});

test('a lapse expires the allowance', () => {
  expect(ledgerOf(readAt(with120Left(), '2027-04-01'))).toEqual(['expire -120']);
});

test('a month that comes back into force gets back what it had left, and no more', () => {
  const refunded = readAt({ ...with120Left(), status: 'expired' }, '2027-02-10');

  const reversed = readAt({ ...refunded, status: 'active' }, '2027-02-11');

  expect(readAt(reversed, '2027-02-12').allowanceRemaining).toBe(120);
});
