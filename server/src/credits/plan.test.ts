import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readAt, subscribedWallet } from '../../../test/support/wallets.ts';
import { currentStatus, entitlementOf, grantDates } from './plan.ts';

test('a yearly plan from 31 January grants on 28 February and on 31 March', () => {
  const dates = grantDates(subscribedWallet('yearly', '2027-01-31T10:00:00Z'));

  expect(dates.slice(1, 3)).toEqual([new Date('2027-02-28T10:00Z'), new Date('2027-03-31T10:00Z')]);
});

test.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  "on a server in %s, a year's twelve grants keep the start's UTC day, or the month's last",
  (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => vi.unstubAllEnvs());
    const starts = fc.date({ min: new Date('2027'), max: new Date('2037'), noInvalidDate: true });

    const keepsTheDay = fc.property(starts, (start) => {
      const anniversaries = Array.from({ length: 12 }, (_, index) => {
        const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + index];
        const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
        const day = Math.min(start.getUTCDate(), lastDay);
        return new Date(new Date(start).setUTCFullYear(year, month, day));
      });
      expect(grantDates(subscribedWallet('yearly', start))).toEqual(anniversaries);
    });
    fc.assert(keepsTheDay, { seed: 31, numRuns: 500 });
  },
);

test.each([
  ['2027-02-28T09:59:59Z', 'active'],
  ['2027-02-28T10:00:00Z', 'grace'],
  ['2027-03-03T09:59:59Z', 'grace'],
  ['2027-03-03T10:00:00Z', 'expired'],
])('with no news of its renewal, a plan at %s is %s', (moment, status) => {
  expect(currentStatus(readAt(subscribedWallet(), moment))).toBe(status);
});

test('a canceled plan ends with its period, without grace', () => {
  const wallet = { ...subscribedWallet(), willRenew: false };

  expect(currentStatus(readAt(wallet, wallet.periodEnd))).toBe('expired');
});

test("a yearly plan's next grant is its next anniversary", () => {
  const wallet = readAt(subscribedWallet('yearly'), '2027-03-01');

  expect(entitlementOf(wallet).nextGrantAt).toBe('2027-03-31T10:00:00.000Z');
});

test('a canceled monthly plan has no next grant', () => {
  expect(entitlementOf({ ...subscribedWallet(), willRenew: false }).nextGrantAt).toBeNull();
});
