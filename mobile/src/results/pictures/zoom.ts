import { clamp } from 'react-native-reanimated';
import type { Size } from '../../device/redraw-photo.ts';

/** Measured from the middle of the screen. */
type Point = Record<'x' | 'y', number>;
type Zoom = Point & { scale: number };

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

/** Keeps whatever is under the focus where it is. */
export function zoomedBy(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const change = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * change,
    y: focus.y + (zoom.y - focus.y) * change,
  };
}

/** Stops each edge of the picture at the screen's. */
export function keptInView({ scale, x, y }: Zoom, picture: Size, screen: Size): Zoom {
  'worklet';
  const slackX = Math.max(0, picture.width * scale - screen.width) / 2;
  const slackY = Math.max(0, picture.height * scale - screen.height) / 2;
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}
