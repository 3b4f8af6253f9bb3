import { expect, test } from 'vitest';
import { heldChat, question } from '../../../test/support/held-text.ts';
import { heldTool } from '../../../test/support/held-tool.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { scriptedText } from '../../../test/support/tool-context.ts';
import { endJob } from './end-job.ts';

const server = serverForFile();

async function answering(text, wallet) {
  const user = await server.subscriber(wallet);
  const chat = await heldChat(server, user);
  chat.call.say(text);
  return { user, chat };
}

test.each([
  ['#fail', 'failed'],
  ['#refuse', 'refused'],
  ['#busy', 'busy'],
])('a job that meets %s ends as %s, and is refunded', async (mark, errorCode) => {
  const user = await server.subscriber();

  const job = await user.runJob('chat', question(mark));

  expect(job).toMatchObject({ status: 'failed', errorCode, refundedCredits: 1 });
  expect(await user.credits()).toBe(500);
});

test('a failure after some text is refunded, and keeps the text', async () => {
  const { chat } = await answering('Light scatters');

  chat.call.fail();

  expect(await chat.ended()).toMatchObject({ output: 'Light scatters', refundedCredits: 1 });
});

test('a refusal withdraws the text', async () => {
  const { chat } = await answering('Well,');

  chat.call.finish('blocked');

  expect(await chat.ended()).toMatchObject({ errorCode: 'refused', output: null });
});

test('an answer cut off by the length cap is charged, and says so', async () => {
  const { chat } = await answering('It is');

  chat.call.finish('length');

  expect(await chat.ended()).toMatchObject({ cutOff: true, refundedCredits: 0 });
});

test('a chat that takes 60 seconds times out, and is refunded', async () => {
  const { chat } = await answering('Hmm');

  server.clock.advance({ seconds: 60 });

  expect(await chat.ended()).toMatchObject({ errorCode: 'timeout', refundedCredits: 1 });
});

test.each(['', ' \n'])('a cancel after no more than %j is refunded', async (text) => {
  const { user, chat } = await answering(text);

  expect(await user.cancel(chat.id)).toMatchObject({ status: 'canceled', refundedCredits: 1 });
});

test('a cancel after some text keeps the charge and the text', async () => {
  const { user, chat } = await answering('Light scatters');

  const job = await user.cancel(chat.id);

  expect(job).toMatchObject({ status: 'canceled', output: 'Light scatters', refundedCredits: 0 });
});

test('a cancel after some sound keeps the charge and the sound', async () => {
  const [user, tool] = [await server.subscriber(), heldTool('tts')];
  const { id } = await user.streamJob('tts', { text: 'Boil the water.' });
  const parts = [`/media/${id}/part-1.wav`];

  (await tool.nextCall()).progress.part(parts[0]);

  expect(await user.cancel(id)).toMatchObject({ output: { parts }, refundedCredits: 0 });
});

test("a cancel stops the model's work", async () => {
  const { user, chat } = await answering('Light');

  await user.cancel(chat.id);

  expect(chat.call.signal.aborted).toBe(true);
});

test('canceling a finished job changes nothing', async () => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());

  expect(await user.cancel(job.id)).toEqual(job);
});

test('a job that is canceled and failed many times at once is refunded once', async () => {
  const { user, chat } = await answering('');
  const fail = () =>
    endJob(server.services, { id: chat.id, userId: user.id }, { status: 'failed' });

  await Promise.all([fail(), user.cancel(chat.id), fail(), user.cancel(chat.id), fail()]);

  expect((await user.ledger()).map(({ type }) => type)).toEqual(['refund', 'spend', 'grant']);
});

test('jobs that end together each keep their own answer', async () => {
  const answers = [await answering('Light scatters'), await answering('The Moon pulls')];

  for (const { chat } of answers) chat.call.finish();

  const jobs = await Promise.all(answers.map(({ chat }) => chat.ended()));
  expect(jobs.map(({ output }) => output)).toEqual(['Light scatters', 'The Moon pulls']);
});

test.each([
  ['NUL', 'a\0b'],
  ['half of a surrogate pair', 'a\uD83D'],
])('an answer that holds %s is stored', async (_, answer) => {
  server.useModels({ text: scriptedText(answer) });
  const user = await server.subscriber();

  const { id } = await user.runJob('chat', question());

  expect((await user.job(id)).output).toBe(answer);
});

test("a job's log line gives its cost and the provider's usage", async () => {
  const { id } = await (await server.subscriber()).runJob('chat', question());

  expect(server.logs.find(({ msg, jobId }) => msg === 'job ended' && jobId === id)).toMatchObject({
    tool: 'chat',
    costCredits: 1,
    usage: [{ model: 'sample' }],
  });
});
