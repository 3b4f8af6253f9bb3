import { isSettled, pollInterval } from './pending-purchase.ts';

const pack = { product: { pack: 100 }, packCreditsBefore: 40, startedAt: 0 };
const account = (packRemaining) => ({
  entitlement: { status: 'active' },
  balance: { packRemaining },
});

test.each([
  [0, 5_000],
  [59_000, 5_000],
  [60_000, false],
])('%d ms after a purchase, the wait until the next poll is %s', (now, interval) => {
  expect(pollInterval(pack, now)).toBe(interval);
});

test('a pack is still pending 90 seconds on, if the balance has not moved', () => {
  expect(isSettled(pack, account(40), 90_000)).toBe(false);
});

test('a pack is settled when its credits are there', () => {
  expect(isSettled(pack, account(140), 1_000)).toBe(true);
});

test('a purchase that never arrives stops blocking others after an hour', () => {
  expect(isSettled(pack, account(40), 3_600_001)).toBe(true);
});
