import { COSTS, totalCredits } from '@multitool/contract';
import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../account/use-account.ts';
import type { Call } from '../../live/call.ts';
import { Button } from '../../ui/button.tsx';
import { haptics } from '../../ui/haptics.ts';
import { Notice } from '../../ui/notice.tsx';
import { useToast } from '../../ui/toast.tsx';
import { MeteredButton } from './call-buttons.tsx';

/** Felt as well as shown, since nobody watches the screen of a hands-free call. */
function Warning(props: Omit<ComponentProps<typeof Notice>, 'tone'>) {
  useEffect(haptics.failure, [props.title]);
  return <Notice tone="warning" {...props} />;
}

export function TopUpButton() {
  const { t } = useTranslation();
  return <Button small label={t('credits.topUp')} onPress={() => router.push('/credits')} />;
}

export function UnsavedNotice() {
  const { t } = useTranslation();
  return <Notice tone="error" title={t('call.unsaved.title')} detail={t('call.unsaved.detail')} />;
}

/** The one thing that most needs saying about a call under way, if anything does. */
export function CallNotice({ call }: { call: Call }) {
  const { t } = useTranslation();
  const toast = useToast();
  const account = useAccount();
  const { phase, unsaved } = useStore(call.store);

  async function resume() {
    if (!(await call.resume())) toast(t('call.ended.no_microphone'));
  }

  if (phase === 'paused') {
    return (
      <Notice
        tone="info"
        icon={MicOff}
        title={t('call.paused.title')}
        detail={t('call.paused.detail')}
      >
        <MeteredButton small action={t('call.resume')} onPress={resume} />
      </Notice>
    );
  }
  if (phase === 'reconnecting') {
    return (
      <Warning icon={WifiOff} title={t('call.dropped.title')} detail={t('call.dropped.detail')} />
    );
  }

  const minutesLeft = account ? totalCredits(account.balance) / COSTS.livePerMinute : Infinity;
  if (phase === 'live' && minutesLeft < 2) {
    return (
      <Warning icon={Zap} title={t(minutesLeft < 1 ? 'call.lastMinute' : 'call.oneMinuteLeft')}>
        <TopUpButton />
      </Warning>
    );
  }
  return unsaved && <UnsavedNotice />;
}
