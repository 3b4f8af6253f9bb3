import { beforeEach, expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { endJob } from './end-job.ts';
import { openJob } from './open-job.ts';

const server = serverForFile();

beforeEach(() => server.clock.advance({ days: 1 }));

const OUTLINE = { tool: 'slides', costCredits: 0 };
const DECK = { tool: 'slides', costCredits: 8 };
const costing = (costCredits) => ({ tool: 'transcribe', costCredits });

const CANCELED = { status: 'canceled' };
const DAMAGED = { status: 'failed', errorCode: 'unsupported_media' };
const REFUSED = { status: 'failed', errorCode: 'refused' };
const OUR_FAILURE = { status: 'failed', errorCode: 'failed' };

/** Opens a job and ends it. Returns the ended job, or the error that kept it from starting. */
async function attempt(user, priced, outcome = { status: 'succeeded' }) {
  const job = newJob(user, priced);
  return openJob(server.services, job).then(
    () => endJob(server.services, job, outcome),
    (refusal) => refusal,
  );
}

async function withOutlinesUsedUp() {
  const user = await server.subscriber();
  for (let count = 0; count < 3; count++) await attempt(user, OUTLINE);
  return user;
}

async function tester() {
  const user = await server.subscriber({ packRemaining: 1000 });
  const walletId = server.db.selectFrom('users').select('walletId').where('id', '=', user.id);
  await server.db
    .updateTable('wallets')
    .set({ sandbox: true })
    .where('id', '=', walletId)
    .execute();
  return user;
}

test.each([CANCELED, REFUSED, DAMAGED])(
  'past 150 credits refunded as %j, jobs wait',
  async (outcome) => {
    const user = await server.subscriber();

    await attempt(user, costing(151), outcome);

    expect((await attempt(user, costing(1))).code).toBe('daily_limit');
  },
);

test('the refund that passes the limit is still paid', async () => {
  const user = await server.subscriber();
  await attempt(user, costing(150), CANCELED);

  expect((await attempt(user, costing(30), CANCELED)).refundedCredits).toBe(30);
});

test('jobs start again at the time that the refusal gives', async () => {
  const user = await server.subscriber();
  await attempt(user, costing(151), CANCELED);

  server.clock.set((await attempt(user, costing(1))).details.retryAt);

  expect((await attempt(user, costing(1))).status).toBe('succeeded');
});

test('our own failures do not count towards the limit on refunds', async () => {
  const user = await server.subscriber();

  await attempt(user, costing(400), OUR_FAILURE);

  expect((await attempt(user, costing(1))).status).toBe('succeeded');
});

test('an outline needs the balance for its deck', async () => {
  const user = await server.subscriber({ allowanceRemaining: 7 });

  expect((await attempt(user, OUTLINE)).code).toBe('not_enough_credits');
});

test("a day's fourth outline waits", async () => {
  expect((await attempt(await withOutlinesUsedUp(), OUTLINE)).code).toBe('daily_limit');
});

test('a paid deck allows one more outline', async () => {
  const user = await withOutlinesUsedUp();

  await attempt(user, DECK);

  expect((await attempt(user, OUTLINE)).status).toBe('succeeded');
  expect((await attempt(user, OUTLINE)).code).toBe('daily_limit');
});

test('a refunded deck allows no more outlines', async () => {
  const user = await withOutlinesUsedUp();

  await attempt(user, DECK, CANCELED);

  expect((await attempt(user, OUTLINE)).code).toBe('daily_limit');
});

test('outlines that we failed do not count', async () => {
  const user = await server.subscriber();

  for (let count = 0; count < 3; count++) await attempt(user, OUTLINE, OUR_FAILURE);

  expect((await attempt(user, OUTLINE)).status).toBe('succeeded');
});

test('a wallet of test purchases spends at most 500 credits a day', async () => {
  const user = await tester();

  expect((await attempt(user, costing(500))).status).toBe('succeeded');
  expect((await user.putJob('chat', question())).body.error.code).toBe('daily_limit');
});

test('all test purchases together spend at most 5,000 credits a day', async () => {
  for (let count = 0; count < 10; count++) await attempt(await tester(), costing(500));

  expect((await attempt(await tester(), costing(1))).code).toBe('daily_limit');
});

test('real purchases have no daily cap', async () => {
  const user = await server.subscriber({ packRemaining: 6000 });

  expect((await attempt(user, costing(6000))).status).toBe('succeeded');
});
