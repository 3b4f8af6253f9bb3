import { useWindowDimensions } from 'react-native';
import type { Size } from '../../device/redraw-photo.ts';
import { space } from '../../ui/theme.ts';

const RESULT_SHARE_OF_HEIGHT = 0.45;

/** The largest size of this shape that fits the room. */
export function fitWithin(shape: Size, room: Size): Size {
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

/** A size within a screen's column that leaves what follows it in view. */
export function useColumnFit(shape: Size, shareOfHeight = RESULT_SHARE_OF_HEIGHT): Size {
  const { width, height } = useWindowDimensions();
  return fitWithin(shape, { width: width - 2 * space.lg, height: height * shareOfHeight });
}
