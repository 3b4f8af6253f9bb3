import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { heldChat, heldText, question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { scriptedText } from '../../../test/support/tool-context.ts';
import { setSuspendedAt } from '../identity/users.ts';

const server = serverForFile();

const times = (count, action) => Promise.all(Array.from({ length: count }, action));

test('an answer costs one credit', async () => {
  const user = await server.subscriber();

  const job = await user.runJob('chat', question());

  expect(job).toMatchObject({ status: 'succeeded', costCredits: 1, refundedCredits: 0 });
  expect(await user.credits()).toBe(499);
});

test('the cost is reserved as the job starts', async () => {
  const user = await server.subscriber();

  await heldChat(server, user);

  expect(await user.credits()).toBe(499);
});

test('200 simultaneous spends never overdraw', async () => {
  const user = await server.subscriber({ allowanceRemaining: 30, packRemaining: 20 });

  const responses = await times(200, () => user.putJob('chat', question()));

  const byStatus = Object.groupBy(responses, ({ status }) => status);
  expect([byStatus[200].length, byStatus[402].length]).toEqual([50, 150]);
  expect(await user.credits()).toBe(0);
});

test('20 copies of one request charge once', async () => {
  const user = await server.subscriber();
  const id = randomUUID();

  const responses = await times(20, () => user.putJob('chat', question(), id));

  expect(responses.map(({ body }) => body.id)).toEqual(Array(20).fill(id));
  expect(await user.credits()).toBe(499);
});

test('20 copies of one request ask the model once', async () => {
  const text = scriptedText('Scattering');
  server.useModels({ text });
  const user = await server.subscriber();
  const id = randomUUID();

  await times(20, () => user.runJob('chat', question(), id));

  expect(text.requests).toHaveLength(1);
});

test('a repeat returns the job that spent the last credit', async () => {
  const user = await server.subscriber({ allowanceRemaining: 1 });
  const job = await user.runJob('chat', question());

  expect((await user.putJob('chat', question(), job.id)).body).toEqual(job);
});

test('a repeat returns the job after the plan has expired', async () => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());
  await user.billing('expire');

  expect((await user.putJob('chat', question(), job.id)).body).toEqual(job);
});

test.each([
  ['no body', undefined],
  ['a body that is not valid', { tool: 'chat' }],
  ['an upload that has gone', { tool: 'animate', input: { uploadId: randomUUID() } }],
])('a repeat with %s returns the job', async (_, body) => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());

  expect((await user.request('PUT', `/v1/jobs/${job.id}`, body)).body).toEqual(job);
});

test('an id in capitals names the same job', async () => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());

  expect(await user.runJob('chat', question(), job.id.toUpperCase())).toEqual(job);
});

test("another user's job id is not found, and costs nothing", async () => {
  const { id } = await (await server.subscriber()).runJob('chat', question());
  const other = await server.subscriber();

  expect((await other.putJob('chat', question(), id)).status).toBe(404);
  expect(await other.credits()).toBe(500);
});

test.each([
  ['GET', ''],
  ['GET', '/events'],
  ['POST', '/cancel'],
  ['POST', '/received'],
])("%s of another user's job%s is not found, and leaves it alone", async (method, path) => {
  const owner = await server.subscriber();
  const { id } = await heldChat(server, owner);

  const response = await (await server.newUser()).request(method, `/v1/jobs/${id}${path}`);

  expect(response.status).toBe(404);
  expect((await owner.job(id)).status).toBe('running');
});

test('input that is not valid is refused by the name of its flaw, and costs nothing', async () => {
  const user = await server.subscriber();

  const { status, body } = await user.putJob('image', { prompt: ' ', aspectRatio: '1:1' });

  expect([status, body.error.code]).toEqual([400, 'invalid_input']);
  expect(body.error.message).toContain('input.prompt');
  expect(await user.credits()).toBe(500);
});

test('a suspended user cannot start a job', async () => {
  const user = await server.subscriber();
  await setSuspendedAt(server.db, user.id, server.clock.now());

  const { status, body } = await user.putJob('chat', question());

  expect([status, body.error.code]).toEqual([403, 'suspended']);
});

test.each([
  ["the request's locale", 'ja-JP', 'use Japanese'],
  ["the install's locale, if the request has none", undefined, 'use Turkish'],
])('the fallback language comes from %s', async (_, locale, rule) => {
  const text = heldText();
  server.useModels({ text });
  const user = await server.newUser({ locale: 'tr-TR' });
  await user.billing('subscribe', { plan: 'monthly' });

  await user.request('PUT', `/v1/jobs/${randomUUID()}`, {
    tool: 'chat',
    input: question(),
    locale,
  });

  expect((await text.nextCall()).request.instructions).toContain(rule);
});

test('a new job is answered with what was stored', async () => {
  server.useModels({ text: heldText() });
  const user = await server.subscriber();

  const { body: job } = await user.putJob('chat', question(), randomUUID().toUpperCase());

  expect(job).toEqual(await user.job(job.id));
});
