import { Linking, NativeModules, Platform } from 'react-native';
import { revenueCatStore } from './revenuecat-store.ts';

// The SDK's fallback for browsers, which a phone never calls.
jest.mock('@revenuecat/purchases-js-hybrid-mappings', () => ({}));

const plan = (identifier, price, perMonth) => ({
  identifier,
  productCategory: 'SUBSCRIPTION',
  price,
  priceString: `${price} €`,
  pricePerMonthString: `${perMonth} €`,
});
const pack = (credits, price) => ({
  identifier: `credits_${credits}`,
  productCategory: 'NON_SUBSCRIPTION',
  priceString: `${price} €`,
});
const PRODUCTS = [
  plan('plan_monthly', 10, 10),
  plan('plan_yearly:base-plan', 96, 8),
  pack(1000, 23),
  pack(300, 8),
  pack(100, 3),
];

const native = { addListener() {}, removeListeners() {}, setLogHandler() {} };
NativeModules.RNPurchases = native;

/** The adapter and the real JavaScript SDK, over a stand-in for the SDK's native half. */
function openStore({ platform = 'ios', subscribedTo = [], products = PRODUCTS } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  let user = null;
  Object.assign(native, {
    setupPurchases: jest.fn((_, appUserId) => (user = appUserId)),
    isConfigured: async () => user !== null,
    getAppUserID: async () => user,
    logIn: async (appUserId) => (user = appUserId),
    getProductInfo: async (_, category) =>
      products.filter(({ productCategory }) => productCategory === category),
    purchaseProduct: jest.fn(async () => ({})),
    restorePurchases: jest.fn(async () => ({ activeSubscriptions: subscribedTo })),
  });
  return revenueCatStore('public-key');
}

function purchaseAskedFor() {
  const [product, change, category] = native.purchaseProduct.mock.lastCall;
  return { product, change, category };
}

test('the SDK is not set up before there is a user', () => {
  openStore();

  expect(native.setupPurchases).not.toHaveBeenCalled();
});

test('calls made at once set the SDK up once, for the backend’s user', async () => {
  const store = openStore();

  await Promise.all([store.connect('user-1'), store.prices('user-1')]);

  expect(native.setupPurchases.mock.calls.map((call) => call.slice(0, 2))).toEqual([
    ['public-key', 'user-1'],
  ]);
});

test('a user who has registered anew buys under the new id', async () => {
  const store = openStore();
  await store.connect('user-1');

  await store.buy('user-2', { pack: 100 });

  expect(await native.getAppUserID()).toBe('user-2');
});

test('prices are written as the store writes them', async () => {
  expect(await openStore().prices('user-1')).toEqual({
    plans: {
      monthly: { billed: '10 €', perMonth: '10 €', amount: 10 },
      yearly: { billed: '96 €', perMonth: '8 €', amount: 96 },
    },
    packs: { 100: '3 €', 300: '8 €', 1000: '23 €' },
  });
});

test('a product that the store lacks is named', async () => {
  const store = openStore({ products: PRODUCTS.slice(1) });

  await expect(store.prices('user-1')).rejects.toThrow('plan_monthly');
});

test('a pack is bought as a one-off product, and replaces no plan', async () => {
  const store = openStore({ platform: 'android', subscribedTo: ['plan_monthly:base-plan'] });

  expect(await store.buy('user-1', { pack: 100 })).toBe('purchased');
  expect(purchaseAskedFor()).toEqual({
    product: 'credits_100',
    change: null,
    category: 'NON_SUBSCRIPTION',
  });
});

test('on Google Play, a new plan replaces the account’s old one at its renewal', async () => {
  const store = openStore({ platform: 'android', subscribedTo: ['plan_monthly:base-plan'] });

  await store.buy('user-1', { plan: 'yearly' });

  expect(purchaseAskedFor()).toMatchObject({
    product: 'plan_yearly:base-plan',
    change: { oldProductIdentifier: 'plan_monthly', replacementMode: 'DEFERRED' },
  });
});

test('buying a plan on the App Store restores nothing, which could ask for a password', async () => {
  await openStore({ platform: 'ios' }).buy('user-1', { plan: 'yearly' });

  expect(native.restorePurchases).not.toHaveBeenCalled();
});

test.each([
  ['1', 'canceled'],
  ['3', 'declined'],
  ['4', 'declined'],
  ['6', 'owned'],
  ['19', 'declined'],
  ['20', 'pending'],
])('the store’s error %s means %s', async (code, outcome) => {
  const store = openStore();
  native.purchaseProduct.mockRejectedValue(Object.assign(new Error('Refused'), { code }));

  expect(await store.buy('user-1', { plan: 'monthly' })).toBe(outcome);
});

test('a connection lost while paying is not taken for a declined payment', async () => {
  const store = openStore();
  native.purchaseProduct.mockRejectedValue(Object.assign(new Error('No network'), { code: '10' }));

  await expect(store.buy('user-1', { plan: 'monthly' })).rejects.toThrow('No network');
});

test('Restore asks the store for what its account owns', async () => {
  await openStore().restore('user-1');

  expect(native.restorePurchases).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('on %s, a subscription is managed at %s', async (platform, url) => {
  await openStore({ platform }).manageSubscription();

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
