import { expect, test, vi } from 'vitest';
import { AppError } from './errors.ts';
import { createLog } from './log.ts';
import { runSweeps } from './sweeps.ts';

async function reportsOfSweepFailingWith(error) {
  const stop = new AbortController();
  const captureError = vi.fn();
  async function run() {
    stop.abort();
    throw error;
  }
  const services = { log: createLog('silent'), monitoring: { captureError } };
  await runSweeps(services, { failing: { everyMs: 1000, run } }, stop.signal);
  return captureError.mock.calls;
}

test('a sweep that fails is reported', async () => {
  expect(await reportsOfSweepFailingWith(new AppError('failed', 'A wrong key'))).toHaveLength(1);
});

test('a sweep that finds its provider busy is not reported', async () => {
  expect(await reportsOfSweepFailingWith(new AppError('busy', 'An outage'))).toEqual([]);
});
