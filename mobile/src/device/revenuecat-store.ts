import { PACK_PRODUCTS, PLAN_PRODUCTS, type PackSize, type PaidPlan } from '@multitool/contract';
import { Linking, Platform } from 'react-native';
import Purchases, { type PurchasesError, type PurchasesStoreProduct } from 'react-native-purchases';
import type { PlanPrice, Product, PurchaseOutcome, Store } from './store.ts';

export function revenueCatStore(apiKey: string): Store {
  let configured = false;

  // The SDK is set up only once our backend has issued an id, so that no purchase is anonymous.
  async function connect(appUserID: string) {
    if (!configured) Purchases.configure({ apiKey, appUserID });
    configured = true;
    if ((await Purchases.getAppUserID()) !== appUserID) await Purchases.logIn(appUserID);
  }

  return {
    connect,

    async prices(anonUserId) {
      await connect(anonUserId);
      const products = await storeProducts();
      const plan = (name: PaidPlan) => planPrice(find(products, { plan: name }));
      const pack = (size: PackSize) => find(products, { pack: size }).priceString;
      return {
        plans: { monthly: plan('monthly'), yearly: plan('yearly') },
        packs: { 100: pack(100), 300: pack(300), 1000: pack(1000) },
      };
    },

    async buy(anonUserId, product) {
      await connect(anonUserId);
      const wanted = find(await storeProducts(), product);
      const change = 'plan' in product ? await planChange(product.plan) : null;
      try {
        await Purchases.purchaseStoreProduct(wanted, change);
        return 'purchased';
      } catch (error) {
        const outcome = outcomeOf(error as PurchasesError);
        if (!outcome) throw error;
        return outcome;
      }
    },

    async restore(anonUserId) {
      await connect(anonUserId);
      await Purchases.restorePurchases();
    },

    manageSubscription: () =>
      Linking.openURL(
        Platform.OS === 'ios'
          ? 'https://apps.apple.com/account/subscriptions'
          : 'https://play.google.com/store/account/subscriptions',
      ),
  };
}

async function storeProducts(): Promise<PurchasesStoreProduct[]> {
  const { SUBSCRIPTION, NON_SUBSCRIPTION } = Purchases.PRODUCT_CATEGORY;
  const lists = await Promise.all([
    Purchases.getProducts(Object.values(PLAN_PRODUCTS), SUBSCRIPTION),
    Purchases.getProducts(Object.values(PACK_PRODUCTS), NON_SUBSCRIPTION),
  ]);
  return lists.flat();
}

// Google Play writes a subscription as `product:base-plan`.
const productIdOf = (identifier: string) => identifier.replace(/:.*/, '');

function find(products: PurchasesStoreProduct[], product: Product): PurchasesStoreProduct {
  const id = 'plan' in product ? PLAN_PRODUCTS[product.plan] : PACK_PRODUCTS[product.pack];
  const found = products.find(({ identifier }) => productIdOf(identifier) === id);
  if (!found) throw new Error(`The store does not offer ${id}`);
  return found;
}

function planPrice({ price, priceString, pricePerMonthString }: PurchasesStoreProduct): PlanPrice {
  return { billed: priceString, perMonth: pricePerMonthString ?? priceString, amount: price };
}

// The App Store swaps plans within their group. Google Play would sell a second one beside the first.
async function planChange(plan: PaidPlan) {
  if (Platform.OS !== 'android') return null;
  // The first plan may belong to an earlier install or another phone. On Android this shows nothing.
  const { activeSubscriptions } = await Purchases.restorePurchases();
  const oldProductIdentifier = activeSubscriptions
    .map(productIdOf)
    .find((id) => id !== PLAN_PRODUCTS[plan]);
  if (!oldProductIdentifier) return null;
  return { oldProductIdentifier, replacementMode: Purchases.STORE_REPLACEMENT_MODE.DEFERRED };
}

/** Undefined where the store cannot say whether the user paid. */
function outcomeOf({ code }: PurchasesError): PurchaseOutcome | undefined {
  const codes = Purchases.PURCHASES_ERROR_CODE;
  switch (code) {
    case codes.PURCHASE_CANCELLED_ERROR:
      return 'canceled';
    case codes.PAYMENT_PENDING_ERROR:
      return 'pending';
    case codes.PRODUCT_ALREADY_PURCHASED_ERROR:
      return 'owned';
    case codes.PURCHASE_INVALID_ERROR:
    case codes.PURCHASE_NOT_ALLOWED_ERROR:
    case codes.INSUFFICIENT_PERMISSIONS_ERROR:
      return 'declined';
    default:
      return undefined;
  }
}
