import { expect, test } from 'vitest';
import { heldChat, question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

test('an answer is erased once the phone has it', async () => {
  const user = await server.subscriber();
  const { id } = await user.runJob('chat', question());

  await user.received(id);

  expect(await user.job(id)).toMatchObject({ status: 'succeeded', output: null });
});

test('a job that is still running cannot be received', async () => {
  const user = await server.subscriber();
  const chat = await heldChat(server, user);
  chat.call.say('Light');

  await user.received(chat.id);
  chat.call.finish();

  expect((await chat.ended()).output).toBe('Light');
});

test.each([
  [29, expect.any(String)],
  [30, null],
])('an uncollected answer waits 30 days: day %d', async (days, output) => {
  const user = await server.subscriber();
  const { id } = await user.runJob('chat', question());

  server.clock.advance({ days });
  await server.sweep('outputs');

  expect((await user.job(id)).output).toEqual(output);
});
