import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { OVERLAY, OverlayLabel } from '../../results/pictures/overlay.tsx';
import { Picture } from '../../results/pictures/picture.tsx';
import { adjustable } from '../../ui/adjustable.ts';
import { useDirection } from '../../ui/direction.ts';
import { radius, space, TOUCH_TARGET } from '../../ui/theme.ts';

const STEP = 0.25;

/** The earlier picture, drawn from the start side as far as its handle has been dragged. */
export function Curtain({ path, width, height }: Photo) {
  const { t } = useTranslation();
  const forwards = useDirection() === 'rtl' ? -1 : 1;
  const [restingAt, setRestingAt] = useState(0.5);
  const share = useSharedValue(restingAt);

  const drag = usePanGesture({
    // A drag up or down still scrolls the screen.
    activeOffsetX: [-4, 4],
    onUpdate: ({ translationX }) =>
      share.set(clamp(restingAt + (forwards * translationX) / width, 0, 1)),
    onDeactivate: () => scheduleOnRN(setRestingAt, share.get()),
  });
  const drawn = useAnimatedStyle(() => ({ width: share.get() * width }));

  function step(steps: number) {
    const next = clamp(restingAt + steps * STEP, 0, 1);
    share.set(next);
    setRestingAt(next);
  }

  return (
    <View style={[styles.curtain, { width, height }]}>
      <View aria-hidden style={[styles.label, styles.after]}>
        <OverlayLabel text={t('edit.after')} />
      </View>
      <Animated.View aria-hidden style={[styles.cloth, drawn]}>
        <View style={{ width }}>
          <Picture path={path} style={{ width, height }} />
          <View style={[styles.label, styles.before]}>
            <OverlayLabel text={t('edit.before')} />
          </View>
        </View>
      </Animated.View>
      <GestureDetector gesture={drag}>
        <View {...adjustable(t('edit.compare'), restingAt, step)} style={styles.handle}>
          <View style={styles.line} />
          <View style={styles.knob}>
            <ChevronsLeftRight color={OVERLAY.ground} size={20} />
          </View>
          <View style={styles.line} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  curtain: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    pointerEvents: 'box-none',
  },
  cloth: { overflow: 'hidden', pointerEvents: 'none' },
  label: { position: 'absolute', top: space.sm, pointerEvents: 'none' },
  before: { start: space.sm },
  after: { end: space.sm },
  handle: { width: 2 * TOUCH_TARGET, marginStart: -TOUCH_TARGET, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: OVERLAY.ink },
  knob: {
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: OVERLAY.ink,
    boxShadow: `0 1px 4px ${OVERLAY.shade}`,
  },
});
