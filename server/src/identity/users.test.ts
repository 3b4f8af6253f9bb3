import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

test('registering a known install again makes a fresh user', async () => {
  const installId = randomUUID();
  const first = await server.newUser({ installId });

  const second = await server.newUser({ installId });

  expect(second.id).not.toBe(first.id);
});

test('registering a known install again leaves the first user untouched', async () => {
  const installId = randomUUID();
  const first = await server.newUser({ installId });
  await first.billing('subscribe', { plan: 'monthly' });

  await server.newUser({ installId });

  expect(await first.credits()).toBe(500);
});

test('a token is not stored', async () => {
  const user = await server.newUser();

  const rows = JSON.stringify(await server.db.selectFrom('users').selectAll().execute());

  expect(rows).toContain(user.id);
  expect(rows).not.toContain(user.token);
});

test.each(['', 'Bearer', 'Bearer unknown', 'Basic abc'])(
  '%j is not a token',
  async (authorization) => {
    const { status, body } = await server.request('GET', '/v1/account', undefined, {
      authorization,
    });

    expect([status, body.error.code]).toEqual([401, 'unauthorized']);
  },
);

test("after deleting one's data, the token is unknown", async () => {
  const user = await server.subscriber();

  expect((await user.request('DELETE', '/v1/account')).status).toBe(204);

  await expect(user.account()).rejects.toThrow('unauthorized');
});

test("deleting one's data erases answers that were never collected", async () => {
  const user = await server.subscriber();
  const { id } = await user.runJob('chat', question());

  await user.request('DELETE', '/v1/account');

  expect(await server.db.selectFrom('jobs').selectAll().where('id', '=', id).execute()).toEqual([]);
});
