import { describe, expect, test } from 'vitest';
import { dial, heldCall, INTERPRET } from '../../../test/support/calls.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { providerError } from '../models/provider-errors.ts';

const server = serverForFile();

async function talking(wallet, options) {
  const user = await server.subscriber(wallet);
  const call = await heldCall(server, user, { setup: INTERPRET, ...options });
  return { user, call, turn: await call.exchange() };
}

async function inSecondMinute(wallet) {
  const talk = await talking(wallet);
  talk.call.goOnAfter({ seconds: 60 });
  return { ...talk, meter: await talk.call.next('meter') };
}

describe('minutes', () => {
  test('with a balance of 1, Interpret stops as the second minute begins, with the transcript kept and the balance at 0', async () => {
    const { user, call, turn } = await talking({ allowanceRemaining: 1 });

    call.goOnAfter({ seconds: 60 });

    expect(await call.next('ended')).toMatchObject({ reason: 'not_enough_credits', turns: [turn] });
    expect(await user.credits()).toBe(0);
  });

  test('a paid minute runs to its end, even if the plan lapses', async () => {
    const { user, call } = await talking({ allowanceRemaining: 1 });
    await user.billing('expire');

    call.goOnAfter({ seconds: 59 });

    await expect.poll(() => call.model.received).toHaveLength(1);
  });

  test('sound reaches the model only in a minute that is paid for', async () => {
    const { call } = await talking({ allowanceRemaining: 1 });

    call.goOnAfter({ seconds: 60 });
    await call.next('ended');

    expect(call.model.received).toEqual([]);
  });

  test('as a minute begins the phone is told what is left, so that it can warn', async () => {
    const { meter } = await inSecondMinute({ allowanceRemaining: 3 });

    expect(meter).toMatchObject({ costCredits: 2, balance: { allowanceRemaining: 1 } });
  });

  test('a muted phone pays for its minutes', async () => {
    const { call } = await talking({}, { autoPong: true });

    server.clock.advance({ seconds: 60 });

    expect(await call.next('meter')).toMatchObject({ costCredits: 2 });
  });

  test('a pack bought in the last minute keeps the call going', async () => {
    const { user, call } = await talking({ allowanceRemaining: 1 });
    await user.billing('buy-pack', { credits: 100 });

    call.goOnAfter({ seconds: 60 });

    expect(await call.next('meter')).toMatchObject({ balance: { packRemaining: 99 } });
  });

  test('no minute begins on a connection that has died unnoticed', async () => {
    const { user, call } = await talking();

    server.clock.advance({ seconds: 90 });
    await call.next('heartbeat');
    await call.next('heartbeat');

    expect(await user.credits()).toBe(499);
  });

  test('hanging up as a minute runs out does not begin another', async () => {
    const { call } = await talking();

    server.clock.advance({ seconds: 60 });

    expect(await call.hangUp()).toMatchObject({ costCredits: 1, refundedCredits: 0 });
  });

  test.each([
    ['subscription_required', () => server.newUser()],
    ['not_enough_credits', () => server.subscriber({ allowanceRemaining: 0 })],
  ])('a call that cannot be paid for is refused with %s', async (code, makeUser) => {
    const call = await dial(server, await makeUser());

    expect(await call.next('error')).toMatchObject({ error: { code } });
  });
});

describe('refunds', () => {
  test('a minute cut short by our failure is refunded, and the ones before it are not', async () => {
    const { user, call } = await inSecondMinute();

    call.model.fail(providerError(500));

    expect(await call.next('ended')).toMatchObject({ reason: 'failed', refundedCredits: 1 });
    expect(await user.credits()).toBe(499);
  });

  test('a call that the provider is too busy to take costs nothing', async () => {
    server.useModels({ live: { connect: () => Promise.reject(providerError(429)) } });
    const call = await dial(server, await server.subscriber());

    expect(await call.next('ended')).toMatchObject({ reason: 'busy', refundedCredits: 1 });
  });

  test('a call that ends in a refusal is refunded its minute', async () => {
    const { call } = await talking();

    call.model.emit({ type: 'blocked' });

    expect(await call.next('ended')).toMatchObject({ reason: 'refused', refundedCredits: 1 });
  });

  test('hanging up before anything was said refunds the minute', async () => {
    const call = await heldCall(server, await server.subscriber());

    expect(await call.hangUp()).toMatchObject({ reason: 'hung_up', refundedCredits: 1 });
  });
});

describe('silence', () => {
  test('two minutes of silence end a call before a third minute is charged', async () => {
    const { call } = await inSecondMinute();

    call.goOnAfter({ seconds: 60 });

    expect(await call.next('ended')).toMatchObject({ reason: 'silence', costCredits: 2 });
  });

  test('speech starts the two minutes again', async () => {
    const { call } = await inSecondMinute();
    await call.exchange();

    call.goOnAfter({ seconds: 119 });

    expect(await call.next('meter')).toMatchObject({ costCredits: 3 });
  });

  test('hum is neither shown nor spoken, and counts as silence', async () => {
    const call = await heldCall(server, await server.subscriber(), { setup: INTERPRET });
    server.clock.advance({ seconds: 12 });

    call.model.emit({ type: 'heard', text: '<noise>' });
    call.model.emit({ type: 'reply', text: 'Pardon?' });
    call.model.emit({ type: 'sound', pcm: Buffer.alloc(2) });
    call.model.emit({ type: 'turn_end' });
    call.goOnAfter({ seconds: 108 });

    expect(await call.next('ended')).toMatchObject({ reason: 'silence', turns: [] });
    expect(call.sounds).toEqual([]);
  });
});
