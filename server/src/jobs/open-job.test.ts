import { describe, expect, test } from 'vitest';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { lockWallet } from '../credits/wallet-store.ts';
import { findUser } from '../identity/users.ts';
import { openJob, openJobFrom } from './open-job.ts';

const server = serverForFile();

/** A user's request for a job, as it stands once their token has been checked. */
async function requestBy(user, details) {
  const { wallet } = await findUser(server.db, user.token);
  return { wallet, job: newJob(user, details) };
}

const open = ({ job, wallet }) => openJobFrom(server.services, job, wallet);

/** Gives each job's status, or the code of its refusal. */
async function openTogether(...requests) {
  const outcomes = await Promise.allSettled(requests.map(open));
  return outcomes.map(({ value, reason }) => value?.status ?? reason.code);
}

describe('among jobs that are opened together', () => {
  test('each is charged to its own user', async () => {
    const [one, other] = [await server.subscriber(), await server.subscriber()];
    const [chat, solve] = [await requestBy(one), await requestBy(other, { costCredits: 2 })];

    await openTogether(chat, solve);

    expect((await one.ledger())[0]).toMatchObject({ amount: -1, jobId: chat.job.id });
    expect((await other.ledger())[0]).toMatchObject({ amount: -2, jobId: solve.job.id });
  });

  test("two of one user's are both paid for", async () => {
    const user = await server.subscriber();

    await openTogether(await requestBy(user), await requestBy(user, { costCredits: 2 }));

    expect(await user.credits()).toBe(497);
  });

  test("only one gets a user's last credit", async () => {
    const user = await server.subscriber({ allowanceRemaining: 1 });

    const outcomes = await openTogether(await requestBy(user), await requestBy(user));

    expect(outcomes.toSorted()).toEqual(['not_enough_credits', 'running']);
  });

  test('one whose id is taken fails no other', async () => {
    const [repeater, other] = [await server.subscriber(), await server.subscriber()];
    const { id } = await open(await requestBy(repeater));

    const outcomes = await openTogether(await requestBy(repeater, { id }), await requestBy(other));

    expect(outcomes).toEqual(['not_found', 'running']);
  });

  test('one whose id is taken makes no other pay twice', async () => {
    const [repeater, other] = [await server.subscriber(), await server.subscriber()];
    const { id } = await open(await requestBy(repeater));

    await openTogether(await requestBy(repeater, { id }), await requestBy(other));

    expect(await other.credits()).toBe(499);
  });

  test('one whose user has just gone fails no other', async () => {
    const [leaver, other] = [await server.subscriber(), await server.subscriber()];
    const orphan = await requestBy(leaver);
    await leaver.request('DELETE', '/v1/account');

    expect(await openTogether(orphan, await requestBy(other))).toEqual(['busy', 'running']);
  });

  test('one whose wallet is locked holds up no other', async () => {
    const waiting = await requestBy(await server.subscriber());
    const free = await requestBy(await server.subscriber());
    const lock = await server.db.startTransaction().execute();
    await lockWallet(lock, waiting.job.userId, server.clock.now());

    const openings = [open(waiting), open(free)];
    const first = await Promise.race(openings);
    await lock.commit().execute();
    await Promise.all(openings);

    expect(first.id).toBe(free.job.id);
  });
});

test('a plan that has ended since the token was checked starts no job', async () => {
  const user = await server.subscriber();
  const request = await requestBy(user);
  await user.billing('expire');

  await expect(open(request)).rejects.toMatchObject({ code: 'subscription_required' });
});

test.each(['NUL \0', 'half an emoji \ud83d', '"a\\b"'])(
  'the input %j is stored as it is',
  async (prompt) => {
    const { job } = await requestBy(await server.subscriber(), { input: { prompt } });

    await openJob(server.services, job);

    const stored = server.db.selectFrom('jobs').select('input').where('id', '=', job.id);
    expect(await stored.executeTakeFirst()).toEqual({ input: { prompt } });
  },
);
