import { expect, test } from 'vitest';
import { heldChat, question } from '../../../test/support/held-text.ts';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { endJob } from '../jobs/end-job.ts';
import { renewLease } from '../jobs/lease.ts';
import { openLiveJob } from '../jobs/live-minutes.ts';

const server = serverForFile();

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
  const call = newJob(user, { tool: 'voice' });
  await openLiveJob(server.services, call);
  const deletion = user.request('DELETE', '/v1/account');
  await expect.poll(() => renewLease(server.services, call)).toBe('cancel_requested');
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
