import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

const JOB = `/v1/jobs/${randomUUID()}`;
const nested = '['.repeat(400_000) + ']'.repeat(400_000);

test.each([
  ['broken JSON', 400, 'invalid_input', JOB, '{"tool":'],
  ['JSON that is no object', 400, 'invalid_input', JOB, 'null'],
  ['deep nesting', 400, 'invalid_input', JOB, `{"tool":"chat","input":{"messages":${nested}}}`],
  ['a body of 3 MB', 413, 'too_large', JOB, JSON.stringify('a'.repeat(3 << 20))],
  ['an id that is no UUID', 400, 'invalid_input', '/v1/jobs/1', '{}'],
  ['a very long id', 400, 'invalid_input', `/v1/jobs/${'1'.repeat(500)}`, '{}'],
  ['a broken escape in the path', 400, 'invalid_input', '/v1/jobs/%E0%A4%A', '{}'],
  ['an unknown route', 404, 'not_found', '/v1/nothing', '{}'],
])('%s gets %d %s', async (_, status, code, path, body) => {
  const user = await server.newUser();

  const response = await user.request('PUT', path, body, { 'content-type': 'application/json' });

  expect(response).toMatchObject({ status, body: { error: { code } } });
});

test('a form is refused by its type', async () => {
  const { body } = await server.request('POST', '/v1/installs', new URLSearchParams({ a: 'b' }));

  expect(body.error.code).toBe('unsupported_media');
});

test('a request that is labelled as JSON needs no body', async () => {
  const user = await server.newUser();

  const response = await user.request('POST', '/v1/account/sync', '', {
    'content-type': 'application/json',
  });

  expect(response.status).toBe(200);
});

test('an unexpected error tells the client only the id to look for in the log', async () => {
  const user = await server.newUser();
  vi.spyOn(server.store, 'readPurchases').mockRejectedValueOnce(new Error('An inner detail'));

  const { body } = await user.request('POST', '/v1/account/sync');

  const { requestId } = server.logs.find(({ msg }) => msg === 'request failed');
  expect(body.error).toEqual({ code: 'failed', message: `Request ${requestId} failed` });
});
