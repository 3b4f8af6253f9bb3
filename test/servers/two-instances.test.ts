import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { testClock } from '../support/clock.ts';
import { heldChat, question } from '../support/held-text.ts';
import { heldTool } from '../support/held-tool.ts';
import { jpeg } from '../support/sample-files.ts';
import { createStorage } from '../support/storage.ts';
import { instanceBeside, serverForFile, serverForTest } from '../support/test-server.ts';

const first = serverForFile();

/** A chat that the first instance runs, and its user as a second instance meets them. */
async function chatElsewhere() {
  const user = await first.subscriber();
  return { user: user.on(await instanceBeside(first)), chat: await heldChat(first, user) };
}

test('two instances can start on an empty database at once', async () => {
  const storage = { ...(await createStorage()), clock: testClock() };
  onTestFinished(storage.remove);

  const instances = await Promise.all([instanceBeside(storage), instanceBeside(storage)]);

  const checks = await Promise.all(instances.map(({ request }) => request('GET', '/health')));
  expect(checks).toMatchObject([{ status: 200 }, { status: 200 }]);
});

test('copies of one request to two instances charge once', async () => {
  const user = await first.subscriber();
  const phones = [user, user.on(await instanceBeside(first))];
  const id = randomUUID();

  await Promise.all([...phones, ...phones].map((phone) => phone.runJob('chat', question(), id)));

  expect(await user.credits()).toBe(499);
});

test('a stream resumes on another instance, with each piece of text once', async () => {
  const { user, chat } = await chatElsewhere();
  chat.call.say('Tip 1. ');

  const resumed = await user.watchJob(chat.id);
  await resumed.next('text');
  chat.call.say('Tip 2.');
  chat.call.finish();
  await resumed.ended();

  expect(resumed.text()).toBe('Tip 1. Tip 2.');
});

test('a cancel on another instance keeps text that had not been saved yet', async () => {
  const { user, chat } = await chatElsewhere();

  chat.call.say('Light');

  expect(await user.cancel(chat.id)).toMatchObject({ output: 'Light', refundedCredits: 0 });
});

test("a cancel on another instance stops the model's work", async () => {
  const { user, chat } = await chatElsewhere();

  await user.cancel(chat.id);

  await expect.poll(() => chat.call.signal.aborted).toBe(true);
});

test("one instance's sweep leaves another's running job alone", async () => {
  const second = await instanceBeside(first);
  const user = await first.subscriber();
  const chat = await heldChat(first, user);
  first.clock.advance({ seconds: 30 });
  chat.call.say('Light');
  await (await user.on(second).watchJob(chat.id)).next('text');

  await second.sweep('jobs');

  expect((await user.job(chat.id)).status).toBe('running');
});

test('a rate limit holds on whichever instance is asked', async () => {
  const limits = { syncs: { max: 1, windowMs: 60_000 } };
  const user = await first.newUser();
  await user.on(await instanceBeside(first, { limits })).request('POST', '/v1/account/sync');

  const other = user.on(await instanceBeside(first, { limits }));

  expect((await other.request('POST', '/v1/account/sync')).status).toBe(429);
});

/** A video that the provider has begun, on an instance that has since gone. */
async function abandonedVideo() {
  const [gone, tool] = [await serverForTest(), heldTool('animate')];
  const user = await gone.subscriber();
  const { body } = await user.putJob('animate', { uploadId: (await user.upload(await jpeg())).id });
  await (await tool.nextCall()).operation.remember('operation-1');
  await gone.stop();

  const second = await instanceBeside(gone);
  return { second, tool, video: await user.on(second).watchJob(body.id) };
}

test("a video whose worker has gone goes on from the provider's operation", async () => {
  const { second, tool, video } = await abandonedVideo();
  second.clock.advance({ seconds: 20 });

  await second.sweep('jobs');
  const call = await tool.nextCall();
  call.finish(`made by ${await call.operation.recall()}`);

  expect(await video.ended()).toMatchObject({ output: 'made by operation-1', refundedCredits: 0 });
});

test('an abandoned video is refunded at its deadline', async () => {
  const { second, video } = await abandonedVideo();
  second.clock.advance({ minutes: 10 });

  await second.sweep('jobs');

  expect(await video.ended()).toMatchObject({ errorCode: 'timeout', refundedCredits: 30 });
});
