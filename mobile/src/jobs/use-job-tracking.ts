import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';
import { useConnection } from '../account/use-account.ts';
import { haptics } from '../ui/haptics.ts';
import { useJobTracker } from './tracker.ts';

/** Resumes jobs at launch, on foreground and on reconnect, and lets the user feel and hear one end. */
export function useJobTracking(): void {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  const online = useConnection() === 'online';

  useEffect(() => {
    if (!online) return;
    void tracker.resume();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void tracker.resume();
    });
    return () => subscription.remove();
  }, [tracker, online]);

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
