import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { Text } from '../../ui/text.tsx';
import { space, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';

const STEPS = 20;
const SHORTEST_STEP_SECONDS = 5;

interface SeekBarProps {
  position: number;
  duration: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ position, duration, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  // While a finger holds the thumb, the playing sound must not move it.
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const times = {
    position: format.duration(drag?.to ?? position),
    duration: format.duration(Math.round(duration)),
  };

  function step(direction: 1 | -1) {
    const target = position + direction * Math.max(SHORTEST_STEP_SECONDS, duration / STEPS);
    onSeek(Math.min(duration, Math.max(0, target)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('audio.position')}
      aria-valuetext={t('audio.positionOf', times)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.bar}
    >
      <View aria-hidden>
        <Slider
          disabled={duration === 0}
          value={drag?.from ?? position}
          maximumValue={duration || 1}
          tapToSeek
          onSlidingStart={(to) => setDrag({ from: position, to })}
          onValueChange={(to) => setDrag((held) => held && { ...held, to })}
          onSlidingComplete={(seconds) => {
            onSeek(seconds);
            setDrag(null);
          }}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        {Object.entries(times).map(([name, time]) => (
          <Text key={name} variant="caption" color="muted" style={styles.time}>
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  slider: { height: TOUCH_TARGET },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
