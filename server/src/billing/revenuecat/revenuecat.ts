import type { BillingService } from '../billing-service.ts';
import { getList, getOne } from './api.ts';
import {
  packOf,
  ProductRecord,
  PurchaseRecord,
  subscriptionOf,
  SubscriptionRecord,
} from './records.ts';
import type { RevenueCatSettings } from './settings.ts';
import { revenueCatWebhook } from './webhook.ts';

export function revenueCat(settings: RevenueCatSettings): BillingService {
  const project = `/v2/projects/${encodeURIComponent(settings.REVENUECAT_PROJECT_ID)}`;
  const storeProducts = new Map<string, string>();

  /** A product's id in its store. It never changes, and only 60 look-ups a minute are allowed. */
  async function storeProduct(id: string | null): Promise<string | undefined> {
    if (id === null) return undefined;
    if (!storeProducts.has(id)) {
      const product = await getOne(
        settings,
        `${project}/products/${encodeURIComponent(id)}`,
        ProductRecord,
      );
      storeProducts.set(id, product.store_identifier);
    }
    return storeProducts.get(id);
  }

  return {
    webhook: revenueCatWebhook(settings.REVENUECAT_WEBHOOK_SECRET),
    async readPurchases(customerId) {
      const customer = `${project}/customers/${encodeURIComponent(customerId)}`;
      const [subscriptions, packs] = await Promise.all([
        getList(settings, `${customer}/subscriptions`, SubscriptionRecord),
        getList(settings, `${customer}/purchases`, PurchaseRecord),
      ]);
      const purchases = [];
      for (const record of subscriptions) {
        purchases.push(subscriptionOf(record, await storeProduct(record.product_id)));
      }
      for (const record of packs) {
        purchases.push(packOf(record, await storeProduct(record.product_id)));
      }
      return purchases.filter((purchase) => purchase !== undefined);
    },
  };
}
