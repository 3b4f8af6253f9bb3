import { randomUUID } from 'expo-crypto';
import { requestJson } from '../../mobile/src/api/http.ts';
import { storedInstall } from '../../mobile/src/api/identity.ts';
import type { Device } from '../../mobile/src/device/device.ts';
import type { Store } from '../../mobile/src/device/store.ts';
import { SAMPLE_PRICES } from './sample-prices.ts';

const STORE_ACCOUNT_SECRET = 'stand-in-store-account';

/** A store that takes no money. It drives the dev backend's fake billing. */
export function standInStore(
  backendUrl: string,
  { secrets, dialogs }: Pick<Device, 'secrets' | 'dialogs'>,
): Store {
  async function tellBilling(action: object) {
    const storeAccount = (await secrets.get(STORE_ACCOUNT_SECRET)) ?? randomUUID();
    await secrets.set(STORE_ACCOUNT_SECRET, storeAccount);
    const install = await storedInstall(secrets);
    await requestJson({
      method: 'POST',
      url: `${backendUrl}/dev/billing`,
      headers: { Authorization: `Bearer ${install?.token ?? ''}` },
      body: { ...action, storeAccount },
    });
  }

  return {
    connect: () => Promise.resolve(),
    prices: () => Promise.resolve(SAMPLE_PRICES),
    async buy(_, product) {
      await tellBilling(
        'plan' in product
          ? { action: 'subscribe', plan: product.plan }
          : { action: 'buy-pack', credits: product.pack },
      );
      return 'purchased';
    },
    restore: () => tellBilling({ action: 'restore' }),
    async manageSubscription() {
      const expire = await dialogs.confirm({
        title: 'Stand-in store',
        message: 'End the subscription now?',
        confirmLabel: 'End it',
        cancelLabel: 'Keep it',
      });
      if (expire) await tellBilling({ action: 'expire' });
    },
  };
}
