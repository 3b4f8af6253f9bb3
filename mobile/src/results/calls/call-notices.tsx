import { COSTS, totalCredits } from '@multitool/contract';
import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../account/use-account.ts';
import type { Call } from '../../live/call.ts';
import { Button } from '../../ui/button.tsx';
import { haptics } from '../../ui/haptics.ts';
import { Icon } from '../../ui/icon.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { MeteredButton } from './call-buttons.tsx';

export function TopUpButton() {
  const { t } = useTranslation();
  return <Button small label={t('credits.topUp')} onPress={() => router.push('/credits')} />;
}

export function UnsavedNotice() {
  const { t } = useTranslation();
  return <Notice tone="error" title={t('call.unsaved.title')} detail={t('call.unsaved.detail')} />;
}

/** One row, since it stays for up to two minutes beside the conversation. */
function LowCredits({ words }: { words: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.speakSoft }]}>
      <Icon glyph={Zap} color="speak" />
      <Text role="alert" aria-live="polite" variant="label" style={styles.words}>
        {words}
      </Text>
      <TopUpButton />
    </View>
  );
}

/** The one thing that most needs saying about a call under way, if anything does. */
export function CallNotice({ call }: { call: Call }) {
  const { t } = useTranslation();
  const toast = useToast();
  const account = useAccount();
  const { phase, unsaved } = useStore(call.store);
  const warning = account && phase === 'live' ? creditWarning(totalCredits(account.balance)) : null;

  // Felt as well as shown, since nobody watches the screen of a hands-free call.
  useEffect(() => {
    if (warning !== null || phase === 'reconnecting') haptics.failure();
  }, [warning, phase]);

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
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t('call.dropped.title')}
        detail={t('call.dropped.detail')}
      />
    );
  }
  if (warning) return <LowCredits words={t(warning)} />;
  return unsaved && <UnsavedNotice />;
}

function creditWarning(credits: number) {
  if (credits < COSTS.livePerMinute) return 'call.lastMinute';
  return credits < 2 * COSTS.livePerMinute ? 'call.oneMinuteLeft' : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingStart: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
