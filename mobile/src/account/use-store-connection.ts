import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api/api.ts';
import { useDevice } from '../device/device.ts';
import type { Kept } from '../storage/kept-values.ts';
import { useKept } from '../storage/use-kept.ts';

export const HAS_BEGUN_PURCHASE: Kept<boolean> = { key: 'store/begun', initial: false };

/**
 * A payment can complete after the app has gone, and reaches our server only once the store is
 * connected again. Someone who has never tried to buy is spared the store's large SDK.
 */
export function useStoreConnection(): void {
  const api = useApi();
  const { store } = useDevice();
  const [hasBegunPurchase] = useKept(HAS_BEGUN_PURCHASE);
  useQuery({
    queryKey: ['store-connection'],
    async queryFn() {
      await store.connect(await api.anonUserId());
      return true;
    },
    enabled: hasBegunPurchase,
  });
}
