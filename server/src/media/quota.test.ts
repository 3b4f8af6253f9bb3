import { addHours } from 'date-fns/addHours';
import { beforeAll, expect, test } from 'vitest';
import { silence } from '../../../test/support/sample-files.ts';
import { mediaOfJob, onNextStoreCall, refuse } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const halfOfQuota = await silence(1);
const upload = (user) => user.request('POST', '/v1/uploads', halfOfQuota);

beforeAll(() => {
  server.services.media.quotaBytes = 2 * halfOfQuota.length;
});

async function userAtQuota() {
  const user = await server.newUser();
  await user.upload(halfOfQuota);
  server.clock.advance({ hours: 2 });
  await user.upload(halfOfQuota);
  return user;
}

test('an upload past the quota is refused with the time when there will be room', async () => {
  const firstUploadGoes = addHours(server.clock.now(), 24).toISOString();

  const { body } = await upload(await userAtQuota());

  expect(body.error).toMatchObject({ code: 'daily_limit', retryAt: firstUploadGoes });
});

test('there is room at the time that was named', async () => {
  const user = await userAtQuota();

  server.clock.set((await upload(user)).body.error.retryAt);

  expect((await upload(user)).status).toBe(200);
});

test('each user has a quota of their own', async () => {
  await userAtQuota();

  expect((await upload(await server.newUser())).status).toBe(200);
});

test('simultaneous uploads cannot pass the quota together', async () => {
  const user = await server.newUser();

  const responses = await Promise.all(Array.from({ length: 10 }, () => upload(user)));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
});

test('a write that the store refused takes none of the quota', async () => {
  const user = await server.newUser();
  await upload(user);
  onNextStoreCall(server, 'write', refuse);
  await upload(user);

  expect((await upload(user)).status).toBe(200);
});

test('a full quota never stops a paid result from being saved', async () => {
  const user = await userAtQuota();

  const path = await mediaOfJob(server, user).saveOutput('out', halfOfQuota);

  expect((await user.request('GET', path)).status).toBe(200);
});
