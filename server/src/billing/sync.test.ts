import { afterEach, expect, test, vi } from 'vitest';
import { serverWithWebhook, SUBSCRIBE } from '../../../test/support/billing-events.ts';
import { AppError } from '../errors.ts';
import { RATE_LIMITS } from '../limits.ts';
import { syncDueCustomers } from './sync.ts';

const { server, inStore, post, deliver } = serverWithWebhook();

afterEach(() => vi.restoreAllMocks());

/** Starts a sync that has read the store, and then waits to be let go on. */
async function stalledSync(user) {
  const purchases = await server.store.readPurchases(user.id);
  const answer = Promise.withResolvers();
  const read = vi.spyOn(server.store, 'readPurchases').mockReturnValueOnce(answer.promise);
  const synced = user.request('POST', '/v1/account/sync');
  await expect.poll(() => read).toHaveBeenCalled();
  return () => Promise.all([answer.resolve(purchases), synced]);
}

test('a slow read does not undo a later one', async () => {
  const user = await server.subscriber();
  const goOn = await stalledSync(user);

  await deliver(await inStore(user, { action: 'expire' }));
  await goOn();

  expect((await user.entitlement()).status).toBe('expired');
});

test('an event that arrives during a read leads to another read', async () => {
  const user = await server.newUser();
  const goOn = await stalledSync(user);

  await post(await inStore(user, SUBSCRIBE));
  await goOn();
  await server.sweep('billing');

  expect(await user.credits()).toBe(500);
});

test('a renewal whose event was lost is found as the period ends', async () => {
  const user = await server.subscriber({ allowanceRemaining: 0 });
  server.clock.advance({ months: 1, hours: -1 });
  await server.sweep('billing');

  server.clock.advance({ hours: 1 });
  await inStore(user, { action: 'renew' });
  await server.sweep('billing');

  expect(await user.credits()).toBe(500);
});

test('a refund whose event was lost is found within a day', async () => {
  const user = await server.subscriber({ plan: 'yearly' });
  server.clock.advance({ days: 20 });
  await server.sweep('billing');

  await inStore(user, { action: 'expire' });
  server.clock.advance({ days: 1 });
  await server.sweep('billing');

  expect((await user.entitlement()).status).toBe('expired');
});

test('a pending purchase whose event was lost is found by a later read', async () => {
  const user = await server.newUser();
  await user.request('POST', '/v1/account/sync');

  await inStore(user, SUBSCRIBE);
  server.clock.advance({ minutes: 15 });
  await server.sweep('billing');

  expect(await user.credits()).toBe(500);
});

test('a read that meets an outage is tried again a minute later', async () => {
  const user = await server.newUser();
  await inStore(user, SUBSCRIBE);
  vi.spyOn(server.store, 'readPurchases').mockRejectedValueOnce(new AppError('busy', 'Down'));
  await user.request('POST', '/v1/account/sync');

  server.clock.advance({ minutes: 1 });
  await server.sweep('billing');

  expect(await user.credits()).toBe(500);
});

test('all instances together read at most three customers a second', async () => {
  for (let count = 0; count < 6; count++) await server.subscriber();
  server.clock.advance({ days: 1 });
  const read = vi.spyOn(server.store, 'readPurchases');
  const sweep = () => syncDueCustomers({ ...server.services, limits: RATE_LIMITS });

  await Promise.all([sweep(), sweep()]);

  expect(read).toHaveBeenCalledTimes(3);
});
