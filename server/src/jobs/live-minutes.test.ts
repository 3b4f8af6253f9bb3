import { expect, test } from 'vitest';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { endJob } from './end-job.ts';
import { renewLease } from './lease.ts';
import { openLiveJob, reserveMinute } from './live-minutes.ts';

const server = serverForFile();

async function inSecondMinute(wallet) {
  const user = await server.subscriber(wallet);
  const call = newJob(user, { tool: 'voice' });
  await openLiveJob(server.services, call);
  await reserveMinute(server.services, call, 2);
  return { user, call };
}

test('a minute that is reserved twice is paid for once', async () => {
  const { user, call } = await inSecondMinute();

  await reserveMinute(server.services, call, 2);

  expect(await user.credits()).toBe(498);
});

test('no minute begins once the balance is 0', async () => {
  const { call } = await inSecondMinute({ allowanceRemaining: 2 });

  await expect(reserveMinute(server.services, call, 3)).rejects.toMatchObject({
    code: 'not_enough_credits',
  });
});

test('a call that has ended is charged no more', async () => {
  const { user, call } = await inSecondMinute();
  await endJob(server.services, call, { status: 'succeeded' });

  await reserveMinute(server.services, call, 3);

  expect(await user.credits()).toBe(498);
});

/** A call in its second minute, whose process saved a transcript and then died. */
async function sweptCall(output) {
  const { user, call } = await inSecondMinute();
  await renewLease(server.services, { id: call.id, output });
  server.clock.advance({ seconds: 20 });
  await server.sweep('jobs');
  return user.job(call.id);
}

test('a call whose process died gets its last minute back', async () => {
  expect(await sweptCall({ turns: [] })).toMatchObject({ costCredits: 2, refundedCredits: 1 });
});

test('a call whose process died keeps its transcript', async () => {
  expect((await sweptCall({ turns: ['Hello'] })).output).toEqual({ turns: ['Hello'] });
});
