import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';
import { useAccount, useConnection } from '../account/use-account.ts';
import { haptics } from '../ui/haptics.ts';
import { useJobTracker } from './tracker.ts';

/** Resumes jobs at launch, on foreground and on reconnect. */
export function useJobTracking(): void {
  const tracker = useJobTracker();
  const online = useConnection() === 'online';
  const account = useAccount();

  useEffect(() => {
    if (!online) return;
    void tracker.resume();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void tracker.resume();
    });
    return () => subscription.remove();
  }, [tracker, online]);

  // A phone says that it is connected a little too early. An account just read proves that it is.
  useEffect(() => void tracker.sendOutbox(), [tracker, account]);
}

/** Lets the user feel and hear a job end. */
export function useJobEndSignals(): void {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  useEffect(
    () =>
      tracker.onEnded(({ tool, result }) => {
        const name = t(`tools.${tool}`);
        if (result?.status === 'failed') {
          haptics.failure();
          AccessibilityInfo.announceForAccessibility(t('job.failed', { name }));
        } else if (result?.status === 'succeeded' && tool !== 'tts') {
          // Read-aloud is already being heard, and an announcement would talk over it.
          haptics.success();
          AccessibilityInfo.announceForAccessibility(t('job.ready', { name }));
        }
      }),
    [tracker, t],
  );
}
