import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Size } from '../../device/redraw-photo.ts';
import { keptInView, UNZOOMED, zoomedBy } from './zoom.ts';

const STEP = 2.5;

/** Pinch, drag and double tap, for a picture that is centred on the screen. */
export function useZoom(picture: Size, screen: Size) {
  const zoom = useSharedValue(UNZOOMED);

  function zoomedAt(factor: number, x: number, y: number) {
    'worklet';
    const focus = { x: x - screen.width / 2, y: y - screen.height / 2 };
    return keptInView(zoomedBy(zoom.get(), factor, focus), picture, screen);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => zoom.set(zoomedAt(scaleChange, focalX, focalY)),
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(keptInView({ scale, x: x + changeX, y: y + changeY }, picture, screen));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      zoom.set(withTiming(isZoomed ? UNZOOMED : zoomedAt(STEP, x, y)));
    },
  });

  const stepBy = (factor: number) =>
    zoom.set(withTiming(zoomedAt(factor, screen.width / 2, screen.height / 2)));

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    zoomIn: () => stepBy(STEP),
    zoomOut: () => stepBy(1 / STEP),
  };
}
