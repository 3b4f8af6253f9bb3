import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { CallStatus } from '../../live/call-state.ts';
import type { Call } from '../../live/call.ts';
import { THEMES, useTheme } from '../../ui/theme.ts';

// The orb is a picture, so it keeps its colours in both themes.
const SHADES = [
  { offset: 0, color: THEMES.light.colors.accentSoft },
  { offset: 0.35, color: THEMES.dark.colors.accent },
  { offset: 0.8, color: THEMES.light.colors.accent },
  { offset: 1, color: THEMES.light.colors.create },
];

const AWAKE: CallStatus[] = ['listening', 'thinking', 'speaking'];

interface OrbProps {
  size: number;
  status?: CallStatus;
  level?: Call['level'];
}

/** Its halo follows the user's voice, it pulses while it thinks, and it swells as it speaks. */
export function Orb({ size, status = 'listening', level }: OrbProps) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const halo = useSharedValue(0);
  const body = useSharedValue(0);

  useEffect(() => {
    if (isStill) return;
    halo.set(withTiming(0));
    body.set(
      status === 'thinking'
        ? withRepeat(withTiming(-0.8, { duration: 600 }), -1, true)
        : withTiming(0),
    );
    return level?.subscribe((loudness) => {
      halo.set(withTiming(loudness, { duration: 120 }));
      if (status === 'speaking') body.set(withTiming(loudness, { duration: 120 }));
    });
  }, [isStill, status, level, halo, body]);

  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.18 * halo.get() }] }));
  const bodyStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.14 * body.get() }] }));

  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, !AWAKE.includes(status) && styles.dim]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.16} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill="url(#glow)" />
          <Circle cx={50} cy={50} r={39} fill={colors.accent} opacity={0.14} />
        </Svg>
      </Animated.View>
      <Animated.View style={bodyStyle}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="body" cx="33%" cy="28%" fx="33%" fy="28%" r="85%">
              {SHADES.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={34} fill="url(#body)" />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ dim: { opacity: 0.45 } });
