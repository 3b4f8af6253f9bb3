import { LedgerPage } from '@multitool/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { AppError } from '../errors.ts';
import { endJob } from '../jobs/end-job.ts';
import { openJob } from '../jobs/open-job.ts';

const server = serverForFile();

async function wholeLedger(user, cursor = '') {
  const page = LedgerPage.parse((await user.request('GET', `/v1/ledger?cursor=${cursor}`)).body);
  return [...page.entries, ...(page.nextCursor ? await wholeLedger(user, page.nextCursor) : [])];
}

/** Things that can happen to a wallet. Each takes a number from 1 to 400 to vary it. */
const STEPS = {
  async spend(user, costCredits, jobs) {
    const job = newJob(user, { costCredits });
    await openJob(server.services, job).then(
      () => jobs.push(job),
      (refusal) => expect(refusal).toBeInstanceOf(AppError),
    );
  },
  async fail(_, n, jobs) {
    if (jobs.length > 0) await endJob(server.services, jobs[n % jobs.length], { status: 'failed' });
  },
  wait: (_, n) => server.clock.advance({ days: n % 45 }),
  subscribe: (user, n) => user.billing('subscribe', { plan: n % 2 ? 'monthly' : 'yearly' }),
  changePlan: (user, n) => user.billing(['renew', 'grace', 'expire', 'cancel'][n % 4]),
  buyPack: (user) => user.billing('buy-pack', { credits: 300 }),
  refundPack: (user) => user.request('POST', '/dev/billing', { action: 'refund-pack' }),
};

test('the ledger sums to the balance through any spends, refunds, grants and packs', async () => {
  const names = fc.constantFrom('spend', 'spend', 'fail', ...Object.keys(STEPS));
  const histories = fc.array(fc.tuple(names, fc.integer({ min: 1, max: 400 })), { minLength: 15 });

  const sumsToBalance = fc.asyncProperty(histories, async (history) => {
    const user = await server.subscriber();
    const jobs = [];
    for (const [name, n] of history) await STEPS[name](user, n, jobs);

    const sum = (await wholeLedger(user)).reduce((total, { amount }) => total + amount, 0);
    expect(sum).toBe(await user.credits());
  });
  await fc.assert(sumsToBalance, { seed: 500, numRuns: 30 });
}, 120_000);

test('the pages of a long ledger give every entry once, newest first', async () => {
  const user = await server.subscriber();
  const jobIds = [];
  for (let count = 0; count < 60; count++) {
    jobIds.unshift((await user.putJob('chat', question())).body.id);
  }

  expect((await wholeLedger(user)).map(({ jobId }) => jobId)).toEqual([...jobIds, null]);
});

test('many readers at an anniversary make one grant', async () => {
  const user = await server.subscriber({ plan: 'yearly' });
  server.clock.advance({ months: 1 });

  await Promise.all(Array.from({ length: 20 }, user.account));

  expect((await user.ledger()).map(({ type }) => type)).toEqual(['grant', 'expire', 'grant']);
});

test.each(['abc', '-1', '9'.repeat(19)])('the cursor %s is refused', async (cursor) => {
  const user = await server.newUser();

  expect((await user.request('GET', `/v1/ledger?cursor=${cursor}`)).status).toBe(400);
});
