import { expect, test } from 'vitest';
import { dial } from '../../../test/support/calls.ts';
import { question } from '../../../test/support/held-text.ts';
import { loopbackSentry } from '../../../test/support/loopback-sentry.ts';
import { jpeg } from '../../../test/support/sample-files.ts';
import { onNextStoreCall, refuse } from '../../../test/support/stored-files.ts';
import { serverForTest } from '../../../test/support/test-server.ts';

/** What Sentry has been sent once `act` is done and the server has stopped. */
async function sentAfter(act, env) {
  const sentry = await loopbackSentry();
  const server = await serverForTest({ env: { ...sentry.settings, ...env } });
  const result = await act(await server.subscriber(), server);
  await server.stop();
  const span = (wanted) => sentry.spans().find(({ name }) => name === wanted);
  return { ...sentry, span, result };
}

test('a request is timed under its route, not its URL', async () => {
  const { span } = await sentAfter((user) => user.runJob('chat', question()));

  expect(span('PUT /v1/jobs/:jobId')).toMatchObject({
    is_segment: true,
    attributes: { 'http.response.status_code': { value: 200 } },
  });
});

test('a job is timed under its tool, with its id', async () => {
  const { span, result } = await sentAfter((user) => user.runJob('chat', question()));

  expect(span('job chat')).toMatchObject({
    status: 'ok',
    attributes: { jobId: { value: result.id } },
  });
});

test("a refused job's trace says so", async () => {
  const { span } = await sentAfter((user) => user.runJob('chat', question('#refuse')));

  expect(span('job chat').attributes['error.type'].value).toBe('refused');
});

test('a refused job is not reported as an error', async () => {
  const { errors } = await sentAfter((user) => user.runJob('chat', question('#refuse')));

  expect(errors()).toEqual([]);
});

test('each request is sampled by itself', async () => {
  const sixtyRequests = (user) => Promise.all(Array.from({ length: 60 }, () => user.ledger()));

  const { spans } = await sentAfter(sixtyRequests, { SENTRY_TRACES_SAMPLE_RATE: '0.5' });

  const timed = spans().filter(({ name }) => name === 'GET /v1/ledger');
  expect(timed.length).toBeGreaterThan(0);
  expect(timed.length).toBeLessThan(60);
});

test("a failed job is reported with the job's id", async () => {
  const { errors, result } = await sentAfter((user) => user.runJob('chat', question('#fail')));

  expect(errors()).toMatchObject([{ tags: { jobId: result.id } }]);
});

test('a call that the provider fails is reported', async () => {
  const { errors, result } = await sentAfter(async (user, server) => {
    const call = await dial(server, user, { setup: { tool: 'voice', opening: '#fail' } });
    await call.next('ended');
    return call;
  });

  expect(errors()).toMatchObject([{ tags: { jobId: result.id } }]);
});

test('a failed request is reported with the place where it failed', async () => {
  const { errors } = await sentAfter(async (user, server) => {
    onNextStoreCall(server, 'write', refuse);
    await user.request('POST', '/v1/uploads', await jpeg());
  });

  const [{ stacktrace }] = errors()[0].exception.values;
  expect(stacktrace.frames.at(-1).function).toBe('storeFile');
});
