import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { heldChat, question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { endJob } from '../jobs/end-job.ts';
import { leaseRenewer } from '../jobs/lease.ts';
import { openLiveJob } from '../jobs/live-minutes.ts';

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

/** A deletion that is waiting for a call's server to answer its cancel, until `release`. */
async function deletionUnderWay(user) {
  const call = { id: randomUUID(), userId: user.id, tool: 'voice', language: 'en' };
  await openLiveJob(server.services, call);
  const deletion = user.request('DELETE', '/v1/account');
  const renewLease = leaseRenewer(server.services);
  await expect.poll(() => renewLease(call)).toBe('cancel_requested');
  return {
    release: () => Promise.all([endJob(server.services, call, { status: 'canceled' }), deletion]),
  };
}

test("a job that starts while one's data is being deleted loses no credit", async () => {
  const [user, reinstalled] = [await server.subscriber(), await server.newUser()];
  const deletion = await deletionUnderWay(user);

  await heldChat(server, user);
  await deletion.release();

  await reinstalled.billing('restore', { storeAccount: user.id });
  expect(await reinstalled.credits()).toBe(500);
});
