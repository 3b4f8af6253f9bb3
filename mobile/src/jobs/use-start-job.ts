import type { JobTool } from '@multitool/contract';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import { awaitFreshAccount } from '../account/account.ts';
import { PAYWALL_ROUTE, topUpRoute, useSpendGate } from '../account/use-spend-gate.ts';
import { haptics } from '../ui/haptics.ts';
import type { LocalJob } from './local-job.ts';
import { useJobTracker, type NewJob } from './tracker.ts';

/** The server has the last word: the plan or the balance may have changed on another phone. */
async function offerWhatWasMissing({ result }: LocalJob, credits: number, queries: QueryClient) {
  const code = result?.failure?.code;
  if (code !== 'subscription_required' && code !== 'not_enough_credits') return;
  // Both screens close at once if the account that the phone knows has what they sell.
  await awaitFreshAccount(queries);
  router.push(code === 'subscription_required' ? PAYWALL_ROUTE : topUpRoute(credits));
}

/**
 * Gives the one way for a screen to start a job. `credits` is the balance that the job needs.
 * It yields null if the user turned back at the paywall, a top-up or consent.
 */
export function useStartJob() {
  const tracker = useJobTracker();
  const queries = useQueryClient();
  const passGate = useSpendGate();
  const starting = useRef(false);
  const latest = useRef<{ id: string; credits: number }>(undefined);

  useFocusEffect(
    useCallback(
      () =>
        tracker.onEnded((job) => {
          if (job.id !== latest.current?.id) return;
          void offerWhatWasMissing(job, latest.current.credits, queries);
        }),
      [tracker, queries],
    ),
  );

  return async <Name extends JobTool>(
    job: NewJob<Name>,
    credits: number,
  ): Promise<Pick<LocalJob, 'id' | 'itemId'> | null> => {
    // A double tap must not pay twice.
    if (starting.current) return null;
    starting.current = true;
    try {
      Keyboard.dismiss();
      if (!(await passGate(credits))) return null;
      haptics.send();
      const started = await tracker.start(job);
      latest.current = { id: started.id, credits };
      return started;
    } finally {
      starting.current = false;
    }
  };
}
