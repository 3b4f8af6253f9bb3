import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { Text } from '../../ui/text.tsx';
import { useTake } from './use-audio.ts';

/** How much has been recorded so far. */
export function TakeTime({ style, ...props }: ComponentProps<typeof Text>) {
  const format = useFormat();
  const seconds = useTake((take) => Math.floor(take?.seconds ?? 0));
  return (
    <Text role="timer" {...props} style={[styles.time, style]}>
      {format.duration(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
