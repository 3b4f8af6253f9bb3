import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFormat } from '../../i18n/format.ts';
import { adjustable } from '../../ui/adjustable.ts';
import { Text } from '../../ui/text.tsx';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';

const STEPS = 20;
const SHORTEST_STEP_SECONDS = 5;
const THUMB = 14;

interface SeekBarProps {
  position: number;
  duration: number;
  onSeek: (seconds: number) => void;
}

/** Not the platform's slider, which Android mirrors in Arabic whatever it is told. */
export function SeekBar({ position, duration, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(1);
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const played = duration > 0 ? Math.min(1, position / duration) : 0;
  const share = useSharedValue(played);
  const filled = useAnimatedStyle(() => ({ width: share.get() * width }));

  useEffect(() => {
    if (heldAt === null) share.set(played);
  }, [share, heldAt, played]);

  function hold({ x }: { x: number }) {
    'worklet';
    share.set(clamp(x / width, 0, 1));
    scheduleOnRN(setHeldAt, Math.floor(share.get() * duration));
  }

  function letGo() {
    onSeek(share.get() * duration);
    setHeldAt(null);
  }

  function step(steps: number) {
    const seconds = steps * Math.max(SHORTEST_STEP_SECONDS, duration / STEPS);
    onSeek(clamp(position + seconds, 0, duration));
  }

  const drag = usePanGesture({
    minDistance: 0,
    onBegin: hold,
    onUpdate: hold,
    onFinalize: () => scheduleOnRN(letGo),
  });
  const times = {
    position: format.duration(heldAt ?? position),
    duration: format.duration(Math.round(duration)),
  };

  return (
    <View
      {...adjustable(t('audio.position'), played, step)}
      aria-valuetext={t('audio.positionOf', times)}
      style={styles.bar}
    >
      <GestureDetector gesture={drag}>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.target}>
          <View style={[styles.line, styles.whole, { backgroundColor: colors.line }]} />
          <Animated.View style={[styles.line, { backgroundColor: colors.accent }, filled]} />
          <View style={[styles.thumb, { backgroundColor: colors.accent }]} />
        </View>
      </GestureDetector>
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
  bar: { flex: 1, marginHorizontal: space.xs },
  target: { flexDirection: 'row', alignItems: 'center', height: TOUCH_TARGET },
  line: { height: 4, borderRadius: radius.pill },
  whole: { position: 'absolute', width: '100%' },
  thumb: { width: THUMB, height: THUMB, marginHorizontal: -THUMB / 2, borderRadius: radius.pill },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
