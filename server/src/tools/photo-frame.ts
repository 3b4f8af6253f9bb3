import sharp from 'sharp';
import type { Photo } from '../media/job-media.ts';
import { IMAGE_RATIOS, type ImageRatio } from '../models/media-models.ts';
import type { MediaPart } from '../models/model-call.ts';

const JPEG = { quality: 92, optimiseCoding: false };

interface FramedPhoto {
  photo: MediaPart;
  aspectRatio: ImageRatio;
  /** Turns the model's picture into one of the original's exact size. */
  unframe: (picture: Buffer) => Promise<Buffer>;
}

/**
 * The model would recompose a photo to fit one of its own shapes, and the result would no longer
 * line up. So the photo gets margins that make it such a shape, and the result loses them again.
 */
export async function framePhoto({ bytes, width, height }: Photo): Promise<FramedPhoto> {
  const aspectRatio = nearestRatio(width / height);
  const frameWidth = Math.max(width, Math.round(height * valueOf(aspectRatio)));
  const frameHeight = Math.max(height, Math.round(width / valueOf(aspectRatio)));
  const left = Math.floor((frameWidth - width) / 2);
  const top = Math.floor((frameHeight - height) / 2);
  const right = frameWidth - width - left;
  const bottom = frameHeight - height - top;

  const framed = await sharp(bytes)
    .extend({ left, top, right, bottom, extendWith: 'copy' })
    .jpeg(JPEG)
    .toBuffer();
  return {
    photo: { mimeType: 'image/jpeg', bytes: framed },
    aspectRatio,
    unframe: (picture) =>
      sharp(picture)
        .resize(frameWidth, frameHeight, { fit: 'fill' })
        .extract({ left, top, width, height })
        .flatten({ background: 'white' })
        .jpeg(JPEG)
        .toBuffer(),
  };
}

function nearestRatio(shape: number): ImageRatio {
  const distance = (ratio: ImageRatio) => Math.abs(Math.log(valueOf(ratio) / shape));
  return IMAGE_RATIOS.reduce((best, ratio) => (distance(ratio) < distance(best) ? ratio : best));
}

function valueOf(ratio: ImageRatio): number {
  const [width, height] = ratio.split(':');
  return Number(width) / Number(height);
}
