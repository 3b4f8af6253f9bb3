import { JobEvent } from '@multitool/contract';
import { expect, test } from 'vitest';
import { heldChat, question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

test('every event fits the contract', async () => {
  const chat = await (await server.subscriber()).streamJob('chat', question());

  await chat.ended();

  expect(chat.events.map((event) => JobEvent.parse(event))).toEqual(chat.events);
});

test('text arrives while the answer is still being written', async () => {
  const chat = await heldChat(server, await server.subscriber());

  chat.call.say('Light');

  expect(await chat.next('text')).toEqual({ type: 'text', text: 'Light' });
});

test('a lost connection cancels nothing', async () => {
  const user = await server.subscriber();
  const chat = await heldChat(server, user);

  chat.disconnect();
  const again = await user.watchJob(chat.id);
  chat.call.say('Light scatters');
  chat.call.finish();

  expect(await again.ended()).toMatchObject({ status: 'succeeded', output: 'Light scatters' });
});

test('a reader who comes back gets the text so far and then the rest, each piece once', async () => {
  const user = await server.subscriber();
  const chat = await heldChat(server, user);
  chat.call.say('Tip 1. ');

  const again = await user.watchJob(chat.id);
  await again.next('text');
  chat.call.say('Tip 2.');
  chat.call.finish();
  await again.ended();

  expect(again.text()).toBe('Tip 1. Tip 2.');
});

test('the events of a finished job give its whole text', async () => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());

  const replay = await user.watchJob(job.id);
  await replay.ended();

  expect(replay.events).toMatchObject([{ type: 'start' }, { text: job.output }, { job }]);
});

test('polling a running job shows its text so far', async () => {
  const user = await server.subscriber();
  const chat = await heldChat(server, user);

  chat.call.say('Light');

  expect(await user.job(chat.id)).toMatchObject({ status: 'running', output: 'Light' });
});

test('a refusal to start is plain JSON, also for a reader of events', async () => {
  const user = await server.newUser();

  await expect(user.streamJob('chat', question())).rejects.toThrow(
    '{"error":{"code":"subscription_required"',
  );
});
