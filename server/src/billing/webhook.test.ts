import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverWithWebhook, SUBSCRIBE } from '../../../test/support/billing-events.ts';

const { server, inStore, post, deliver } = serverWithWebhook();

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

const someStep = fc.constantFrom(
  ...['renew', 'grace', 'expire', 'cancel', 'refund-pack'].map((action) => ({ action })),
  ...['monthly', 'yearly'].map((plan) => ({ action: 'subscribe', plan })),
  ...[100, 1000].map((credits) => ({ action: 'buy-pack', credits })),
);
const withPackToRefund = (step) =>
  step.action === 'refund-pack' ? [{ action: 'buy-pack', credits: 300 }, step] : step;
const someHistory = fc
  .array(someStep, { minLength: 3 })
  .map((steps) => [SUBSCRIBE, ...steps.flatMap(withPackToRefund)]);

test("any order and repetition of a customer's events ends in the same account", async () => {
  const endsTheSame = fc.asyncProperty(someHistory, fc.gen(), async (history, draw) => {
    const [inOrder, jumbled] = [await server.newUser(), await server.newUser()];
    const events = [];
    const deliverAny = () => deliver(events[draw(fc.nat) % events.length]);

    for (const step of history) {
      await deliver(await inStore(inOrder, step));
      events.push(await inStore(jumbled, step));
      for (let count = draw(fc.nat, 2); count > 0; count--) await deliverAny();
    }
    await deliverAny();

    expect(await jumbled.account()).toEqual(await inOrder.account());
  });
  await fc.assert(endsTheSame, { seed: 6, numRuns: 25 });
}, 120_000);
