import { describe, expect, test } from 'vitest';
import { dial, heldCall } from '../../../test/support/calls.ts';
import { instanceBeside, serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

async function talkingOn(instance, wallet) {
  const user = await server.subscriber(wallet);
  const call = await heldCall(instance, user);
  return { user, call, id: call.id, turn: await call.exchange('A private matter', 'Go on') };
}

async function dropped(wallet) {
  const talk = await talkingOn(server, wallet);
  talk.call.drop();
  await expect.poll(() => talk.call.model.signal.aborted).toBe(true);
  return talk;
}

describe('a dropped phone', () => {
  test('rejoins on another instance with its transcript intact', async () => {
    const { user, id, turn } = await dropped();

    const again = await heldCall(await instanceBeside(server), user, { id });

    expect(again.earlierTurns).toEqual([turn]);
    expect(again.model.request.earlierTurns).toEqual([turn]);
  });

  test('gets the rest of its paid minute, even with no credit left', async () => {
    const { user, id } = await dropped({ allowanceRemaining: 1 });
    server.clock.advance({ seconds: 30 });

    const again = await heldCall(server, user, { id });

    expect(await again.hangUp()).toMatchObject({ reason: 'hung_up', costCredits: 1 });
  });

  test('begins a whole new minute if the paid one ran out meanwhile', async () => {
    const { user, id } = await dropped();
    server.clock.advance({ seconds: 100 });
    const again = await heldCall(server, user, { id });
    await again.exchange();

    again.goOnAfter({ seconds: 59 });

    expect(await again.hangUp()).toMatchObject({ costCredits: 2 });
  });

  async function stayedAway() {
    const { user, id } = await dropped();
    server.clock.advance({ minutes: 2 });
    await expect.poll(async () => (await user.job(id)).status).toBe('succeeded');
    return { user, id };
  }

  test('that stays away pays for no further minute', async () => {
    const { user } = await stayedAway();

    expect(await user.credits()).toBe(499);
  });

  test('that comes back too late learns why the call ended', async () => {
    const { user, id } = await stayedAway();

    const late = await dial(server, user, { id });

    expect(await late.next('ended')).toMatchObject({ reason: 'disconnected' });
  });
});

describe('the socket that a call has left', () => {
  test('is closed, with its connection to the model', async () => {
    const { user, call, id } = await talkingOn(server);

    await heldCall(server, user, { id });
    await call.closed;

    expect(call.model.signal.aborted).toBe(true);
  });

  test('can no longer end the call', async () => {
    const { user, call, id } = await talkingOn(server);
    await heldCall(server, user, { id });

    call.model.fail(new Error('The provider hung up'));
    await call.closed;

    expect((await user.job(id)).status).toBe('running');
  });
});

describe('an instance that drains', () => {
  async function drained() {
    const leaving = await instanceBeside(server);
    const talk = await talkingOn(leaving);
    await leaving.stop();
    return talk;
  }

  test('hands its calls over at no charge', async () => {
    const { user, id, turn } = await drained();

    const again = await heldCall(server, user, { id });

    expect(await again.hangUp()).toMatchObject({ costCredits: 1, turns: [turn] });
  });

  test('leaves a call that nobody takes up to be refunded', async () => {
    const { user } = await drained();

    server.clock.advance({ seconds: 30 });
    await server.sweep('jobs');

    expect(await user.credits()).toBe(500);
  });
});

test('canceling the job ends its call', async () => {
  const { user, call, id } = await talkingOn(server);

  await user.cancel(id);

  expect(await call.next('ended')).toMatchObject({ reason: 'hung_up', refundedCredits: 0 });
});

test('no transcript is in the logs, or in the database once the phone has it', async () => {
  const { user, call, id } = await talkingOn(server);
  call.model.fail(new Error('Could not translate "A private matter"'));
  await call.next('ended');

  await user.received(id);

  const row = await server.db.selectFrom('jobs').selectAll().where('id', '=', id).execute();
  expect(JSON.stringify([row, server.logs])).not.toContain('private matter');
});

test("a call's tokens are logged as one sum", async () => {
  const { call, id } = await talkingOn(server);
  call.model.reportUsage({ model: 'live', inputTokens: 200, outputTokens: 30 });
  call.model.reportUsage({ model: 'live', inputTokens: 300, outputTokens: 40 });

  await call.hangUp();

  const line = server.logs.find(({ jobId, msg }) => jobId === id && msg === 'job ended');
  expect(line.usage).toEqual([{ model: 'live', inputTokens: 500, outputTokens: 70 }]);
});
