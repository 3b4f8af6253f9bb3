import {
  ImageManipulator,
  SaveFormat,
  type ActionCrop,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';
import type { Files } from './files.ts';

export interface Size {
  width: number;
  height: number;
}

export interface Redrawing {
  from: string;
  /** Ends in `.jpg` or `.png`, which decides the format. */
  to: string;
  longestSide: number;
  /** The part to keep, in pixels of the upright picture. */
  crop?: ActionCrop['crop'];
}

const JPEG_QUALITY = 0.9;

/** Both systems read the format from the bytes, turn the picture upright, and write no tags. */
export async function redrawPhoto(files: Files, redrawing: Redrawing): Promise<Size> {
  const { from, to, longestSide, crop } = redrawing;
  const bounds = { maxWidth: longestSide, maxHeight: longestSide };
  const part = crop && (await render(ImageManipulator.manipulate(files.uri(from)).crop(crop)));
  const picture = await render(ImageManipulator.manipulate(part ?? files.uri(from), bounds));
  try {
    const format = to.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await picture.saveAsync({ format, compress: JPEG_QUALITY });
    await files.moveIn(uri, to);
    return { width, height };
  } finally {
    part?.release();
    picture.release();
  }
}

// Each holds a bitmap of many megabytes, which would otherwise wait for garbage collection.
function render(context: ImageManipulatorContext) {
  return context.renderAsync().finally(() => context.release());
}
