import { CALL, MEGABYTE } from '@multitool/contract';
import { describe, expect, test } from 'vitest';
import { dial, heldCall, openSocket, sound } from '../../../test/support/calls.ts';
import { heldChat } from '../../../test/support/held-text.ts';
import { instanceBeside, serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

const refusalOf = async (phone) => (await phone.next('error')).error.code;
const inCall = async () => heldCall(server, await server.subscriber());

describe('joining', () => {
  test('an unknown token is refused', async () => {
    expect(await refusalOf(await dial(server, { token: 'guess' }))).toBe('unauthorized');
  });

  test("another user's call cannot be joined", async () => {
    const { id } = await inCall();

    expect(await refusalOf(await dial(server, await server.subscriber(), { id }))).toBe(
      'not_found',
    );
  });

  test('a job of another tool cannot be joined as a call', async () => {
    const user = await server.subscriber();
    const { id } = await heldChat(server, user);

    expect(await refusalOf(await dial(server, user, { id }))).toBe('not_found');
  });

  test('Interpret needs two different languages', async () => {
    const setup = { tool: 'interpret', languages: ['ja', 'ja'] };

    const call = await dial(server, await server.subscriber(), { setup });

    expect(await refusalOf(call)).toBe('invalid_input');
  });

  test('rejoining is rate-limited', async () => {
    const strict = await instanceBeside(server, { limits: { jobs: { max: 1, windowMs: 60_000 } } });
    const user = await server.subscriber();
    const { id } = await heldCall(strict, user);

    expect(await refusalOf(await dial(strict, user, { id }))).toBe('busy');
  });

  test('a socket that never starts a call is closed', async () => {
    expect(await (await openSocket(server)).closed).toBe(1008);
  });
});

describe('bad messages', () => {
  test.each([
    ['text that is not JSON', '{"type":', 'invalid_input'],
    ['a message of no known type', '{"type":"dance"}', 'invalid_input'],
    ['deeply nested JSON', '['.repeat(1000) + ']'.repeat(1000), 'invalid_input'],
    ['oversized text', '['.repeat(CALL.textBytes + 1), 'too_large'],
    ['half a sample', Buffer.alloc(3), 'invalid_input'],
  ])('%s is refused', async (_, data, code) => {
    const call = await inCall();

    call.socket.send(data);

    expect([await refusalOf(call), await call.closed]).toEqual([code, 1008]);
  });

  test('a call that one ends before anything was said costs nothing', async () => {
    const user = await server.subscriber();
    const call = await heldCall(server, user);

    call.send({ type: 'dance' });

    await expect.poll(user.credits).toBe(500);
  });

  test('sound before the start is refused', async () => {
    const phone = await openSocket(server);

    phone.send(sound(20));

    expect(await refusalOf(phone)).toBe('invalid_input');
  });

  test('an oversized frame closes the socket as too big', async () => {
    const call = await inCall();

    call.send(Buffer.alloc(CALL.soundBytes + 2));

    expect(await call.closed).toBe(1009);
  });
});

describe('pace', () => {
  test('sound that comes faster than real time is cut off', async () => {
    const call = await inCall();

    for (let second = 0; second < 10; second++) call.send(sound(1000));
    await expect.poll(() => call.model.signal.aborted).toBe(true);

    expect(call.model.received).toHaveLength(1);
  });

  test('a flood of empty messages is cut off', async () => {
    const call = await inCall();

    for (let count = 0; count < 1000; count++) call.send({ type: 'pause' });

    expect(await call.closed).toBe(1008);
  });

  test('sound that a stalled network delivers at once is taken', async () => {
    const call = await inCall();
    server.clock.advance({ seconds: 10 });

    for (let second = 0; second < 10; second++) call.send(sound(1000));

    await expect.poll(() => call.model.received.length).toBe(10);
  });

  test('a phone that never reads is dropped before its sound piles up', async () => {
    const call = await inCall();
    call.socket.pause();

    const pcm = Buffer.alloc(MEGABYTE);
    for (let count = 0; count < 64; count++) {
      call.model.emit({ type: 'heard', text: 'More' });
      call.model.emit({ type: 'sound', pcm });
    }

    await expect.poll(() => call.model.signal.aborted).toBe(true);
  });
});
