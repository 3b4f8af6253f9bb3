import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/support/test-server.ts';
import { findUser } from './users.ts';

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

test('tokens that are checked together each find their own user', async () => {
  const [one, other] = [await server.newUser(), await server.newUser()];
  const tokens = [other.token, 'unknown', one.token, other.token];

  const found = await Promise.all(tokens.map((token) => findUser(server.db, token)));

  expect(found.map((user) => user?.id)).toEqual([other.id, undefined, one.id, other.id]);
});
