import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useDevice } from '../../device/device.ts';
import { UNMIRRORED } from '../../ui/direction.ts';
import { useTheme } from '../../ui/theme.ts';

const BAR_WIDTH = 3;

/** The last few seconds of the microphone's level. With reduced motion, only the level now. */
export function LevelMeter({ bars, height }: { bars: number; height: number }) {
  const { recorder } = useDevice().audio;
  const still = useReducedMotion();
  const levels = useSharedValue(Array<number>(bars).fill(0));

  useEffect(() => {
    let recent = Array<number>(bars).fill(0);
    return recorder.subscribe((take) => {
      if (!take || take.paused) return;
      recent = still ? recent.map(() => take.level) : [...recent.slice(1), take.level];
      levels.set(recent);
    });
  }, [recorder, levels, bars, still]);

  return (
    <View aria-hidden style={[UNMIRRORED, styles.meter]}>
      {Array.from({ length: bars }, (_, index) => (
        <Bar key={index} index={index} levels={levels} height={height} />
      ))}
    </View>
  );
}

function Bar(props: { index: number; levels: SharedValue<number[]>; height: number }) {
  const { index, levels, height } = props;
  const { colors } = useTheme();
  const scale = useAnimatedStyle(() => ({
    transform: [{ scaleY: Math.max(BAR_WIDTH / height, levels.get()[index] ?? 0) }],
  }));
  return <Animated.View style={[styles.bar, { height, backgroundColor: colors.speak }, scale]} />;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH },
});
