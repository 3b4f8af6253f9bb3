import { expect, test } from 'vitest';
import { heldChat, question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { setSuspendedAt } from '../identity/users.ts';

const server = serverForFile();

const HELD = { allowanceRemaining: 120, packRemaining: 700 };

async function oldPhone() {
  const user = await server.subscriber({ allowanceRemaining: 120 });
  for (const credits of [300, 300, 100]) await user.billing('buy-pack', { credits });
  return user;
}

async function newPhoneWithPack() {
  const user = await server.newUser();
  await user.billing('buy-pack', { credits: 1000 });
  return user;
}

async function restore(from, onto) {
  const user = onto ?? (await server.newUser());
  await user.billing('restore', { storeAccount: from.id });
  return user;
}

test('Restore brings the plan, the credits and the ledger to a new phone', async () => {
  const old = await oldPhone();
  const before = [await old.account(), await old.ledger()];

  const restored = await restore(old);

  expect([await restored.account(), await restored.ledger()]).toEqual(before);
});

test('ten Restores on wiped phones add nothing', async () => {
  const old = await oldPhone();

  for (let count = 0; count < 9; count++) await restore(old);

  expect(await (await restore(old)).balance()).toMatchObject(HELD);
});

test('ten Restores back and forth between two phones add nothing', async () => {
  const phones = [await server.newUser(), await oldPhone()];

  for (let count = 0; count < 10; count++) await restore(phones[1], phones[count % 2]);

  expect(await phones[0].balance()).toMatchObject(HELD);
});

test('ten Restores at once add nothing', async () => {
  const old = await oldPhone();

  await Promise.all(Array.from({ length: 10 }, () => restore(old)));

  expect(await old.balance()).toMatchObject(HELD);
});

test('the old phone goes on spending from the same wallet', async () => {
  const old = await oldPhone();
  const restored = await restore(old);
  await old.request('POST', '/v1/account/sync');

  await old.runJob('chat', question());

  expect((await restored.balance()).allowanceRemaining).toBe(119);
});

test("phones that share a wallet cannot read each other's jobs", async () => {
  const old = await oldPhone();
  const { id } = await old.runJob('chat', question());

  expect((await (await restore(old)).request('GET', `/v1/jobs/${id}`)).status).toBe(404);
});

test("the new phone's own pack is added once", async () => {
  const [old, newcomer] = [await oldPhone(), await newPhoneWithPack()];

  await restore(old, newcomer);
  await restore(old, newcomer);

  expect((await newcomer.balance()).packRemaining).toBe(1700);
});

test("the new phone's own ledger entries are kept", async () => {
  const [old, newcomer] = [await oldPhone(), await newPhoneWithPack()];

  await restore(old, newcomer);

  expect((await newcomer.ledger())[0]).toMatchObject({ type: 'pack', amount: 1000 });
});

test("Restore does not bring back the allowance of the new phone's refunded plan", async () => {
  const old = await oldPhone();
  server.clock.advance({ days: 1 });
  const newcomer = await server.subscriber();
  await newcomer.billing('expire');

  await restore(old, newcomer);

  expect(await newcomer.balance()).toMatchObject(HELD);
});

test('a job that is running during Restore is refunded to the joined wallet', async () => {
  const old = await oldPhone();
  const newcomer = await server.subscriber();
  const chat = await heldChat(server, newcomer);

  await restore(old, newcomer);
  await newcomer.cancel(chat.id);

  expect((await newcomer.balance()).allowanceRemaining).toBe(620);
});

test('subscribing again on a new phone finds the packs of the lapsed plan', async () => {
  const [old, newcomer] = [await oldPhone(), await server.newUser()];
  await old.billing('expire');

  await newcomer.billing('subscribe', { plan: 'monthly', storeAccount: old.id });

  expect(await newcomer.balance()).toMatchObject({ allowanceRemaining: 500, packRemaining: 700 });
});

test("the balance is the same after deleting one's data and restoring", async () => {
  const old = await oldPhone();

  await old.request('DELETE', '/v1/account');

  expect(await (await restore(old)).balance()).toMatchObject(HELD);
});

test("deleting one's data gives back what a running job had reserved", async () => {
  const old = await oldPhone();
  await heldChat(server, old);

  await old.request('DELETE', '/v1/account');

  expect(await (await restore(old)).balance()).toMatchObject(HELD);
});

test('a suspension follows the wallet to the new phone', async () => {
  const old = await oldPhone();
  await setSuspendedAt(server.db, old.id, server.clock.now());

  const { body } = await (await restore(old)).putJob('chat', question());

  expect(body.error.code).toBe('suspended');
});
