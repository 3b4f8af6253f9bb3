import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { serverForFile } from '../../../test/support/test-server.ts';
import { AppError } from '../errors.ts';
import { revenueCatWebhook } from './revenuecat/webhook.ts';

const server = serverForFile({ webhook: revenueCatWebhook('secret') });

afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.deleteFrom('customers').execute();
});

const SUBSCRIBE = { action: 'subscribe', plan: 'monthly' };

/** Changes the store without telling the server, and returns the event that would. */
async function inStore(user, step) {
  await server.store.perform(user.id, user.id, step);
  return { id: randomUUID(), type: step.action, app_user_id: user.id };
}

const post = (event, authorization = 'secret') =>
  server.request('POST', '/v1/billing/webhook', { api_version: '1.0', event }, { authorization });

async function deliver(event) {
  await post(event);
  await server.sweep('billing');
}

/** Starts a sync that has read the store, and then waits to be let go on. */
async function stalledSync(user) {
  const purchases = await server.store.readPurchases(user.id);
  const answer = Promise.withResolvers();
  const read = vi.spyOn(server.store, 'readPurchases').mockReturnValueOnce(answer.promise);
  const synced = user.request('POST', '/v1/account/sync');
  await expect.poll(() => read).toHaveBeenCalled();
  return () => Promise.all([answer.resolve(purchases), synced]);
}

test.each(['', 'wrong', 'Bearer '])('an event with the secret %j is refused', async (secret) => {
  expect((await post({ id: 'a', type: 'TEST' }, secret)).status).toBe(401);
});

test.each(['$RCAnonymousID:1', randomUUID()])('an event for a stranger is accepted', async (id) => {
  expect((await post({ id, type: 'TEST', app_user_id: id }, 'Bearer secret')).status).toBe(200);
});

test('an event is stored', async () => {
  const event = await inStore(await server.newUser(), SUBSCRIBE);

  await post(event);

  const stored = server.db.selectFrom('billingEvents').selectAll().where('id', '=', event.id);
  expect(await stored.execute()).toMatchObject([{ customerIds: [event.app_user_id] }]);
});

test('an event alone grants nothing', async () => {
  const user = await server.newUser();

  await deliver({ id: 'b', type: 'RENEWAL', app_user_id: user.id, product_id: 'plan_monthly' });

  expect(await user.credits()).toBe(0);
});

test('an event that is 90 seconds late, and then arrives twice, makes one grant', async () => {
  const user = await server.newUser();
  const event = await inStore(user, SUBSCRIBE);
  server.clock.advance({ seconds: 90 });

  await deliver(event);
  await deliver(event);

  expect(await user.ledger()).toMatchObject([{ type: 'grant', amount: 500 }]);
});

test("a transfer joins the new customer to the old one's wallet", async () => {
  const old = await server.subscriber({ allowanceRemaining: 120 });
  const user = await server.newUser();
  await server.store.perform(user.id, old.id, { action: 'restore' });

  await deliver({
    id: 'c',
    type: 'TRANSFER',
    transferred_from: [old.id],
    transferred_to: [user.id],
  });

  expect(await user.credits()).toBe(120);
});

test("any order and repetition of a customer's events ends in the same account", async () => {
  const step = fc.constantFrom(
    ...['renew', 'grace', 'expire', 'cancel', 'refund-pack'].map((action) => ({ action })),
    ...['monthly', 'yearly'].map((plan) => ({ action: 'subscribe', plan })),
    ...[100, 1000].map((credits) => ({ action: 'buy-pack', credits })),
  );
  // Each step comes with the events, of all so far, that happen to arrive just after it.
  const histories = fc.array(fc.tuple(step, fc.array(fc.nat(), { maxLength: 2 })), {
    minLength: 3,
  });

  const endsTheSame = fc.asyncProperty(histories, fc.nat(), async (history, lastToArrive) => {
    const [inOrder, jumbled] = [await server.newUser(), await server.newUser()];
    const events = [];
    for (const [step, arrivals] of [[SUBSCRIBE, []], ...history]) {
      const steps =
        step.action === 'refund-pack' ? [{ action: 'buy-pack', credits: 300 }, step] : [step];
      for (const each of steps) {
        await deliver(await inStore(inOrder, each));
        events.push(await inStore(jumbled, each));
        for (const index of arrivals) await deliver(events[index % events.length]);
      }
    }
    await deliver(events[lastToArrive % events.length]);

    expect(await jumbled.account()).toEqual(await inOrder.account());
  });
  await fc.assert(endsTheSame, { seed: 6, numRuns: 25 });
}, 120_000);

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
