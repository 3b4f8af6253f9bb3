import { Account } from '@multitool/contract';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

const used = () => server.subscriber({ allowanceRemaining: 120 });

test('a new user has no plan and no credits', async () => {
  expect(Account.parse(await (await server.newUser()).account())).toMatchObject({
    entitlement: { plan: 'none', status: 'inactive', nextGrantAt: null },
    balance: { allowanceRemaining: 0, packRemaining: 0 },
  });
});

test.each(['monthly', 'yearly'])('subscribing %s grants 500 credits', async (plan) => {
  const user = await server.newUser();

  expect(await user.billing('subscribe', { plan })).toMatchObject({
    entitlement: { plan, status: 'active', willRenew: true },
    balance: { allowanceRemaining: 500 },
  });
});

test.each([
  ['renew', 'active', 500],
  ['cancel', 'active', 120],
  ['grace', 'grace', 120],
  ['expire', 'expired', 0],
])('after "%s" a plan with 120 credits left is %s with %d', async (action, status, credits) => {
  expect(await (await used()).billing(action)).toMatchObject({
    entitlement: { status },
    balance: { allowanceRemaining: credits },
  });
});

test.each([
  [71, 200],
  [72, 402],
])('tools work for three days of grace: after %d hours the status is %d', async (hours, status) => {
  const user = await used();
  await user.billing('grace');

  server.clock.advance({ hours });

  expect((await user.putJob('chat', question())).status).toBe(status);
});

test('a pack cannot be spent after a lapse', async () => {
  const user = await server.subscriber({ packRemaining: 300 });

  await user.billing('expire');

  expect((await user.putJob('chat', question())).body.error.code).toBe('subscription_required');
});

test('a pack outlasts a lapse', async () => {
  const user = await used();
  await user.billing('buy-pack', { credits: 300 });
  await user.billing('expire');

  server.clock.advance({ years: 1 });
  await user.billing('subscribe', { plan: 'monthly' });

  expect(await user.balance()).toMatchObject({ allowanceRemaining: 500, packRemaining: 300 });
});

test('a change of plan that takes no payment grants nothing', async () => {
  expect(await (await used()).billing('subscribe', { plan: 'yearly' })).toMatchObject({
    entitlement: { plan: 'yearly', status: 'active' },
    balance: { allowanceRemaining: 120 },
  });
});

test('the account counts every pack that has been bought, even a refunded one', async () => {
  const user = await server.subscriber();
  await user.billing('buy-pack', { credits: 300 });
  await user.billing('refund-pack');

  await user.billing('buy-pack', { credits: 100 });

  expect((await user.account()).packsBought).toBe(2);
});

test('a refunded pack is taken back once', async () => {
  const user = await used();
  await user.billing('buy-pack', { credits: 300 });
  await user.billing('buy-pack', { credits: 100 });

  await user.billing('refund-pack');
  await user.request('POST', '/v1/account/sync');

  expect((await user.balance()).packRemaining).toBe(300);
});

test('a declined payment leaves the plan inactive', async () => {
  const user = await server.newUser();

  await user.billing('subscribe', { plan: 'monthly', decline: true });

  expect((await user.entitlement()).status).toBe('inactive');
});

test("nothing is granted on the phone's word while a payment is pending", async () => {
  const user = await server.newUser();
  await user.billing('subscribe', { plan: 'monthly', delaySeconds: 3600 });

  const { body } = await user.request('POST', '/v1/account/sync');

  expect(body.entitlement.status).toBe('inactive');
});

test('a delayed purchase is granted when it arrives', async () => {
  const user = await server.newUser();

  await user.billing('subscribe', { plan: 'monthly', delaySeconds: 0.05 });

  await expect.poll(user.credits).toBe(500);
});
