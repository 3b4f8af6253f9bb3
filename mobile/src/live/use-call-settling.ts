import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshAccount } from '../account/account.ts';
import { useConnection } from '../account/use-account.ts';
import { useApi } from '../api/api.ts';
import { useJobTracker } from '../jobs/tracker.ts';
import { useStorage } from '../storage/storage.ts';
import { useKept } from '../storage/use-kept.ts';
import { settleCall, UNSETTLED_CALLS } from './settle.ts';

/** Settles calls that ended offline or with the app's death. What fails waits for a reconnect. */
export function useCallSettling(): void {
  const api = useApi();
  const storage = useStorage();
  const tracker = useJobTracker();
  const queries = useQueryClient();
  const online = useConnection() === 'online';
  const [calls] = useKept(UNSETTLED_CALLS);
  const [fromEarlierLaunches] = useState(calls);
  const next = calls.find((call) => call.overdue || fromEarlierLaunches.includes(call));

  useEffect(() => {
    if (!online || !next) return;
    const refresh = () => refreshAccount(queries);
    settleCall({ api, storage, tracker }, next).then(refresh, refresh);
  }, [api, storage, tracker, queries, online, next]);
}
