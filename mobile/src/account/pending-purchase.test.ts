import { isSettled, pollInterval } from './pending-purchase.ts';

const pack = { product: { pack: 100 }, packsBefore: 2, startedAt: 0 };

test.each([
  [0, 5_000],
  [59_000, 5_000],
  [60_000, false],
])('%d ms after a purchase, the wait until the next poll is %s', (now, interval) => {
  expect(pollInterval(pack, now)).toBe(interval);
});

test('a pack is still pending 90 seconds on, if the server has not counted it', () => {
  expect(isSettled(pack, { packsBought: 2 }, 90_000)).toBe(false);
});

test('a pack is settled when the server has counted it', () => {
  expect(isSettled(pack, { packsBought: 3 }, 1_000)).toBe(true);
});

test('a purchase that never arrives stops blocking others after an hour', () => {
  expect(isSettled(pack, { packsBought: 2 }, 3_600_001)).toBe(true);
});
