import type { JobTool } from '@multitool/contract';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import { PAYWALL_ROUTE, topUpRoute, useSpendGate } from '../account/use-spend-gate.ts';
import { haptics } from '../ui/haptics.ts';
import type { LocalJob } from './local-job.ts';
import { useJobTracker, type NewJob } from './tracker.ts';

/**
 * Gives the one way for a screen to start a job. `credits` is the balance that the job needs.
 * It yields null if the user turned back at the paywall, a top-up or consent.
 */
export function useStartJob() {
  const tracker = useJobTracker();
  const passGate = useSpendGate();
  const starting = useRef(false);
  const latest = useRef<{ id: string; credits: number }>(undefined);

  // The server has the last word: the plan or the balance may have changed on another phone.
  useFocusEffect(
    useCallback(
      () =>
        tracker.onEnded(({ id, result }) => {
          if (id !== latest.current?.id) return;
          if (result?.failure?.code === 'subscription_required') router.push(PAYWALL_ROUTE);
          if (result?.failure?.code === 'not_enough_credits')
            router.push(topUpRoute(latest.current.credits));
        }),
      [tracker],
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
