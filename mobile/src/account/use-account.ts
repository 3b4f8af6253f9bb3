import { totalCredits, type Account } from '@multitool/contract';
import { onlineManager, queryOptions, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useApi } from '../api/api.ts';
import { useStorage } from '../storage/storage.ts';
import { useKept } from '../storage/use-kept.ts';
import { ACCOUNT, ACCOUNT_QUERY, keepAccount } from './account.ts';
import { PENDING_PURCHASE, pollInterval } from './pending-purchase.ts';

const UNREACHABLE_RETRY_MS = 5_000;

/** The plan and the balance as last heard. Null until the backend has been reached once. */
export function useAccount(): Account | null {
  return useKept(ACCOUNT)[0];
}

export function useBalance(): number {
  const account = useAccount();
  return account ? totalCredits(account.balance) : 0;
}

function useAccountQuery() {
  const api = useApi();
  const { values } = useStorage();
  return queryOptions({
    queryKey: ACCOUNT_QUERY,
    queryFn: async ({ signal }) => {
      const account = await api.account();
      // A newer read has started, and this answer could overwrite it.
      signal.throwIfAborted();
      return keepAccount(values, account);
    },
  });
}

/** Keeps the account fresh: at launch, on foreground, on reconnect, and while something is awaited. */
export function useAccountUpdates(): void {
  const [pending] = useKept(PENDING_PURCHASE);
  useQuery({
    ...useAccountQuery(),
    refetchInterval: ({ state }) =>
      state.error ? UNREACHABLE_RETRY_MS : pollInterval(pending, Date.now()),
  });
}

const watchNetwork = (listener: () => void) => onlineManager.subscribe(listener);

/** `offline` is the phone's network, and `unreachable` our backend. */
export function useConnection(): 'online' | 'offline' | 'unreachable' {
  const hasNetwork = useSyncExternalStore(watchNetwork, () => onlineManager.isOnline());
  const { errorUpdatedAt, dataUpdatedAt } = useQuery({ ...useAccountQuery(), enabled: false });
  if (!hasNetwork) return 'offline';
  return errorUpdatedAt > dataUpdatedAt ? 'unreachable' : 'online';
}
