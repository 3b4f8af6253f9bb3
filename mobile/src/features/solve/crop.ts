import { clamp } from 'react-native-reanimated';
import type { Redrawing, Size } from '../../device/redraw-photo.ts';

/** Each edge as a share of the photo's width or height, from its top left corner. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = (typeof CORNERS)[number];

export const CORNER_EDGES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST_SIDE = 0.05;

export function withCornerMoved(crop: Crop, corner: Corner, across: number, down: number): Crop {
  'worklet';
  const { left, top, right, bottom } = crop;
  const moved = {
    left: clamp(left + across, 0, right - SMALLEST_SIDE),
    top: clamp(top + down, 0, bottom - SMALLEST_SIDE),
    right: clamp(right + across, left + SMALLEST_SIDE, 1),
    bottom: clamp(bottom + down, top + SMALLEST_SIDE, 1),
  };
  const [side, end] = CORNER_EDGES[corner];
  return { ...crop, [side]: moved[side], [end]: moved[end] };
}

export function shifted({ left, top, right, bottom }: Crop, across: number, down: number): Crop {
  'worklet';
  const x = clamp(across, -left, 1 - right);
  const y = clamp(down, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** The part of a photo that was inside a frame in the middle of the viewfinder. */
export function framedPart(frame: Size, viewfinder: Size, photo: Size): Crop {
  // Android turns the photo when the phone is held sideways, though the screen stays as it is.
  const turned = photo.width > photo.height && viewfinder.height > viewfinder.width;
  const seen = turned ? { width: photo.height, height: photo.width } : photo;
  // The viewfinder is filled, so the photo may reach past two of its edges.
  const scale = Math.max(viewfinder.width / seen.width, viewfinder.height / seen.height);
  const beside = (1 - frame.width / (seen.width * scale)) / 2;
  const above = (1 - frame.height / (seen.height * scale)) / 2;
  const [left, top] = turned ? [above, beside] : [beside, above];
  return { left, top, right: 1 - left, bottom: 1 - top };
}

export function inPixels(crop: Crop, photo: Size): Redrawing['crop'] {
  // Towards zero, since sums of fractions can leave an edge a hair below it.
  const originX = Math.trunc(crop.left * photo.width);
  const originY = Math.trunc(crop.top * photo.height);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(crop.right * photo.width) - originX),
    height: Math.max(1, Math.round(crop.bottom * photo.height) - originY),
  };
}
