import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/api.ts';
import { useDevice } from '../device/device.ts';
import type { Product } from '../device/store.ts';
import { useStorage } from '../storage/storage.ts';
import { useKept } from '../storage/use-kept.ts';
import { ACCOUNT, isSubscribed, keepAccount, refreshAccount } from './account.ts';
import { PENDING_PURCHASE } from './pending-purchase.ts';
import { useConnection } from './use-account.ts';
import { HAS_BEGUN_PURCHASE } from './use-store-connection.ts';

export function usePrices() {
  const api = useApi();
  const { store } = useDevice();
  return useQuery({
    queryKey: ['prices'],
    queryFn: async () => store.prices(await api.anonUserId()),
  });
}

function useSync() {
  const api = useApi();
  const queries = useQueryClient();
  const { values } = useStorage();
  return async () => {
    const account = await keepAccount(values, await api.syncAccount());
    refreshAccount(queries);
    return account;
  };
}

export type Purchase = ReturnType<typeof usePurchase>;

export function usePurchase() {
  const api = useApi();
  const { store } = useDevice();
  const { values } = useStorage();
  const [pending, setPending] = useKept(PENDING_PURCHASE);
  const online = useConnection() === 'online';
  const check = useMutation({ mutationFn: useSync() });

  const buying = useMutation({
    async mutationFn(product: Product) {
      const before = values.get(ACCOUNT);
      const user = await api.anonUserId();
      await values.set(HAS_BEGUN_PURCHASE, true);
      const outcome = await store.buy(user, product);
      if (outcome === 'canceled' || outcome === 'declined') return outcome;
      if (outcome === 'owned') await store.restore(user);
      // A change of plan takes effect at the next renewal, so there is nothing to wait for.
      if ('plan' in product && isSubscribed(before)) return 'scheduled';

      await setPending({ product, packsBefore: before?.packsBought ?? 0, startedAt: Date.now() });
      check.mutate();
      return outcome;
    },
  });

  return {
    buy: buying.mutate,
    canBuy: online && !pending && !buying.isPending,
    buying: buying.isPending,
    outcome: buying.isError ? ('unknown' as const) : buying.data,
    pending: pending !== null,
    check: () => check.mutate(),
    checking: check.isPending,
  };
}

export function useRestore() {
  const api = useApi();
  const { store } = useDevice();
  const sync = useSync();
  const restoring = useMutation({
    async mutationFn(): Promise<'restored' | 'nothing'> {
      await store.restore(await api.anonUserId());
      return isSubscribed(await sync()) ? 'restored' : 'nothing';
    },
  });
  return {
    restore: () => restoring.mutate(),
    restoring: restoring.isPending,
    outcome: restoring.isError ? ('failed' as const) : restoring.data,
  };
}
