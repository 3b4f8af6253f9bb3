import { expect, test, vi } from 'vitest';
import { jpeg } from '../../../test/support/sample-files.ts';
import { onNextStoreCall, refuse } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

test('an unknown route is not found', async () => {
  const { status, body } = await server.request('PUT', '/v1/nothing', {});

  expect([status, body.error.code]).toEqual([404, 'not_found']);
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

async function uploadThatTheStoreRefuses() {
  const user = await server.newUser();
  onNextStoreCall(server, 'write', refuse);
  return user.request('POST', '/v1/uploads', await jpeg());
}

test('an upload that the store refuses is answered as busy', async () => {
  const { status, body } = await uploadThatTheStoreRefuses();

  expect([status, body.error.code]).toEqual([503, 'busy']);
});

test('a write that the store refuses reaches the operator', async () => {
  using captureError = vi.spyOn(server.services.monitoring, 'captureError');

  await uploadThatTheStoreRefuses();

  expect(captureError).toHaveBeenCalledOnce();
});
