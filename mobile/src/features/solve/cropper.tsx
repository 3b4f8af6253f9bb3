import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../device/redraw-photo.ts';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { fitWithin } from '../../results/pictures/fit.ts';
import { OVERLAY } from '../../results/pictures/overlay.tsx';
import { Picture } from '../../results/pictures/picture.tsx';
import { adjustable } from '../../ui/adjustable.ts';
import { radius, TOUCH_TARGET } from '../../ui/theme.ts';
import { CORNER_EDGES, CORNERS, shifted, withCornerMoved, type Corner, type Crop } from './crop.ts';
import { FRAME_STYLE } from './stage.tsx';

const STEP = 0.05;

interface CropperProps {
  photo: Photo;
  room: Size;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

/** What each part that can be dragged works with. `live` follows the finger. */
interface Cropping extends Size, Pick<CropperProps, 'crop' | 'onChange'> {
  live: SharedValue<Crop>;
}

export function Cropper({ photo, room, crop, onChange }: CropperProps) {
  const { width, height } = fitWithin(photo, {
    width: room.width - TOUCH_TARGET,
    height: Math.max(1, room.height - TOUCH_TARGET),
  });
  const live = useSharedValue(crop);
  useEffect(() => live.set(crop), [live, crop]);

  const cropping = { width, height, crop, onChange, live };
  const drag = useCropDrag(cropping, null);
  const place = useAnimatedStyle(() => {
    const { left, top, right, bottom } = live.get();
    return {
      width: (right - left) * width,
      height: (bottom - top) * height,
      transform: [{ translateX: left * width }, { translateY: top * height }],
    };
  });

  return (
    <View>
      <View style={styles.photo}>
        <Picture path={photo.path} style={{ width, height }} />
        <GestureDetector gesture={drag}>
          <Animated.View style={[styles.frame, place]} />
        </GestureDetector>
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle key={corner} corner={corner} {...cropping} />
      ))}
    </View>
  );
}

/** Drags a corner, or without one the whole frame. */
function useCropDrag({ width, height, crop, onChange, live }: Cropping, corner: Corner | null) {
  return usePanGesture({
    minDistance: 1,
    onUpdate: ({ translationX, translationY }) => {
      const across = translationX / width;
      const down = translationY / height;
      live.set(corner ? withCornerMoved(crop, corner, across, down) : shifted(crop, across, down));
    },
    onDeactivate: () => scheduleOnRN(onChange, live.get()),
  });
}

function CornerHandle({ corner, ...cropping }: Cropping & { corner: Corner }) {
  const { t } = useTranslation();
  const { width, height, crop, onChange, live } = cropping;
  const [side, end] = CORNER_EDGES[corner];
  const drag = useCropDrag(cropping, corner);
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: live.get()[side] * width }, { translateY: live.get()[end] * height }],
  }));

  function grow(steps: number) {
    const across = steps * (side === 'left' ? -STEP : STEP);
    const down = steps * (end === 'top' ? -STEP : STEP);
    onChange(withCornerMoved(crop, corner, across, down));
  }

  const area = (crop.right - crop.left) * (crop.bottom - crop.top);
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        {...adjustable(t(`solve.corners.${corner}`), area, grow)}
        style={[styles.handle, place]}
      >
        <View style={styles.dot} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The margin centres each handle on its corner, and keeps all of it within reach.
  photo: { margin: TOUCH_TARGET / 2, overflow: 'hidden' },
  frame: { ...FRAME_STYLE, position: 'absolute' },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: OVERLAY.ink,
    boxShadow: `0 1px 4px ${OVERLAY.shade}`,
  },
});
