import { LIMITS } from '@multitool/contract';
import sharp, { type Sharp } from 'sharp';
import { AppError } from '../errors.ts';
import { formatName } from './formats.ts';
import type { IncomingFile } from './incoming.ts';
import type { Photo } from './job-media.ts';
import { damagedFile, unsupportedFormat } from './refusals.ts';

// sharp has no decoder for HEIC. The phone converts it.
const FORMATS = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'avif', 'tif']);
const MAX_MEGAPIXELS = 65;

/** Refuses a picture that `preparePhoto` would fail on. */
export async function checkPhoto({ path, type }: IncomingFile): Promise<{ mimeType: string }> {
  if (!type || !FORMATS.has(type.ext)) throw unsupportedFormat(formatName(type));
  const refuse = () => {
    throw damagedFile(formatName(type));
  };

  const picture = openPicture(path);
  const { width, height } = await picture.metadata().catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError('too_large', `The picture is over ${MAX_MEGAPIXELS} megapixels`);
  }
  // Making a thumbnail reads the picture to its end without holding all of it in memory.
  await picture.resize(64, 64, { fit: 'fill' }).raw().toBuffer().catch(refuse);
  return { mimeType: type.mime };
}

export async function preparePhoto(uploaded: Buffer): Promise<Photo> {
  const side = LIMITS.imageLongestSide;
  const { data, info } = await openPicture(uploaded)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding doubles the time, to save a few percent of the size.
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  return { mimeType: 'image/jpeg', bytes: data, width: info.width, height: info.height };
}

function openPicture(source: string | Buffer): Sharp {
  // Each source is read once, so a cache would only hold on to memory and deleted files.
  sharp.cache(false);
  // Some cameras write harmless flaws, which the default of failing on a warning would refuse.
  return sharp(source, { failOn: 'error', limitInputPixels: false });
}
