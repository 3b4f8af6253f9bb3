import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDirection } from '../../ui/direction.ts';
import { space } from '../../ui/theme.ts';

const GAP = space.lg;
const SLOP = 12;
/** A flick counts for as far as it would coast in this time. */
const COASTING_SECONDS = 0.25;
/** The share of a page that the first and the last can be pulled past their place. */
const GIVE = 0.1;

interface PagerProps {
  count: number;
  index: number;
  onChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

/** Pages that fill their parent and run in the interface's direction. Only three exist at a time. */
export function Pager({ count, index, onChange, renderPage }: PagerProps) {
  const [width, setWidth] = useState(0);
  const step = (width + GAP) * (useDirection() === 'rtl' ? -1 : 1);
  const position = useSharedValue(index);
  const first = Math.max(0, index - 1);
  const last = Math.min(count - 1, index + 1);

  useEffect(() => position.set(withTiming(index)), [position, index]);

  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      position.set(clamp(index - translationX / step, first - GIVE, last + GIVE));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const travel = canceled ? 0 : translationX + velocityX * COASTING_SECONDS;
      const landing = clamp(Math.round(index - travel / step), first, last);
      position.set(withTiming(landing));
      scheduleOnRN(onChange, landing);
    },
  });
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * step }] }));

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Animated.View aria-hidden style={[styles.pages, slid]}>
          {[...new Set([first, index, last])].map((page) => (
            <View
              key={page}
              style={[StyleSheet.absoluteFill, { transform: [{ translateX: page * step }] }]}
            >
              {renderPage(page)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A web view would keep the swipe for itself.
  pages: { flex: 1, pointerEvents: 'none' },
});
