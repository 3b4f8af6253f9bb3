import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../i18n/format.ts';
import type { Call } from '../../live/call.ts';
import { Text } from '../../ui/text.tsx';
import { useElapsedSeconds } from '../../ui/use-elapsed-seconds.ts';

/** A call's time and cost so far. */
export function CallMeter({ call }: { call: Call }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { startedAt, record } = useStore(call.store);
  const time = format.duration(useElapsedSeconds(startedAt));
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} style={styles.meter}>
      {t('call.soFar', { time, credits: t('common.credits', { count: record.costCredits }) })}
    </Text>
  );
}

const styles = StyleSheet.create({ meter: { fontVariant: ['tabular-nums'] } });
