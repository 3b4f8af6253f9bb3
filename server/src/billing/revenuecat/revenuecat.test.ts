import { expect, test, vi } from 'vitest';
import { loopbackProvider } from '../../../../test/support/loopback-provider.ts';
import {
  loopbackRevenueCat,
  purchaseRecord,
  subscriptionRecord,
} from '../../../../test/support/loopback-revenuecat.ts';
import { revenueCat } from './revenuecat.ts';

async function read(customer) {
  const { settings } = await loopbackRevenueCat(customer);
  return revenueCat(settings).readPurchases('user1');
}
const readSubscription = async (record) =>
  (await read({ subscriptions: [subscriptionRecord(record)] }))[0];

const fivePacks = [1, 2, 3, 4, 5].map((id) => purchaseRecord({ store_purchase_identifier: id }));
const rateLimit = (seconds) => ({ status: 429, headers: { 'retry-after': seconds } });

test('a subscription is read with its plan and its period', async () => {
  expect(await readSubscription()).toEqual({
    kind: 'subscription',
    id: 'sub1',
    buyerId: 'buyer',
    plan: 'monthly',
    status: 'active',
    periodStart: new Date('2027-01-10'),
    periodEnd: new Date('2027-02-10'),
    willRenew: true,
    paid: true,
    sandbox: false,
  });
});

test.each([
  [{ product_id: 'prod_play_yearly' }, { plan: 'yearly' }],
  [{ auto_renewal_status: 'will_not_renew' }, { status: 'active', willRenew: false }],
  [{ auto_renewal_status: 'will_change_product' }, { plan: 'monthly', willRenew: true }],
  [{ status: 'in_grace_period' }, { status: 'grace' }],
  [{ status: 'in_billing_retry', gives_access: false }, { status: 'expired' }],
  [{ status: 'paused', gives_access: false, current_period_ends_at: null }, { status: 'expired' }],
  [{ status: 'a_new_status' }, { status: 'active' }],
  [{ environment: 'sandbox' }, { sandbox: true }],
  [{ total_revenue_in_usd: { gross: 0 } }, { paid: false }],
])('a subscription with %j reads as %j', async (record, expected) => {
  expect(await readSubscription(record)).toMatchObject(expected);
});

test('a subscription whose first payment is pending is left out', async () => {
  expect(await readSubscription({ status: 'incomplete', gives_access: false })).toBeUndefined();
});

test.each([
  [{}, { id: 'production:app_store:1000', credits: 300, refunded: false }],
  [{ quantity: 2 }, { credits: 600 }],
  [{ status: 'refunded' }, { refunded: true }],
])('a pack with %j reads as %j', async (record, expected) => {
  expect(await read({ purchases: [purchaseRecord(record)] })).toMatchObject([expected]);
});

test('products that are not ours are left out', async () => {
  const subscriptions = [subscriptionRecord({ product_id: null })];
  const purchases = [purchaseRecord({ product_id: 'prod_tip' })];

  expect(await read({ subscriptions, purchases })).toEqual([]);
});

test("requests carry the secret key, under the project's path", async () => {
  const { settings, requests } = await loopbackRevenueCat({});

  await revenueCat(settings).readPurchases('user1');

  expect(requests.map(({ url, headers }) => `${headers.authorization} ${url}`).sort()).toEqual([
    'Bearer sk_test /v2/projects/proj1/customers/user1/purchases?limit=100',
    'Bearer sk_test /v2/projects/proj1/customers/user1/subscriptions?limit=100',
  ]);
});

test('every page is read', async () => {
  expect(await read({ purchases: fivePacks })).toHaveLength(5);
});

test('a product is looked up once', async () => {
  const { settings, requests } = await loopbackRevenueCat({ purchases: fivePacks });

  await revenueCat(settings).readPurchases('user1');

  expect(requests.filter(({ url }) => url.includes('/products/'))).toHaveLength(1);
});

test('a customer whom RevenueCat has not met holds nothing', async () => {
  expect(await read({ intercept: () => ({ status: 404 }) })).toEqual([]);
});

test('a short rate limit is waited out', async () => {
  const intercept = vi.fn().mockReturnValueOnce(rateLimit(0));

  expect(await read({ purchases: fivePacks, intercept })).toHaveLength(5);
});

test.each([
  ['a long rate limit', 'busy', () => rateLimit(50)],
  ['an outage', 'busy', () => ({ status: 503 })],
  ['an outage on a later page', 'busy', (url) => (url.includes('after') ? { status: 500 } : null)],
  ['a wrong key', 'failed', () => ({ status: 401 })],
])('%s fails the whole read as %s', async (_, code, intercept) => {
  await expect(read({ purchases: fivePacks, intercept })).rejects.toMatchObject({ code });
});

test('a dropped connection fails the read as busy', async () => {
  const { url } = await loopbackProvider((response) => response.destroy());
  const billing = revenueCat({ REVENUECAT_BASE_URL: url, REVENUECAT_PROJECT_ID: 'proj1' });

  await expect(billing.readPurchases('user1')).rejects.toMatchObject({ code: 'busy' });
});
