import { LIMITS } from '@multitool/contract';
import sharp from 'sharp';
import { AppError } from '../errors.ts';
import { formatName } from './formats.ts';
import type { IncomingFile } from './incoming.ts';
import type { Photo } from './job-media.ts';
import { damagedFile, unsupportedFormat } from './refusals.ts';

// sharp has no decoder for HEIC. The phone converts it.
const FORMATS = new Set(['JPEG', 'PNG', 'APNG', 'WEBP', 'GIF', 'AVIF', 'TIFF']);
const MAX_MEGAPIXELS = 65;

/** Makes a picture what a model should see. Decoding all of it also proves that it is whole. */
export async function preparePhoto({ path, type }: IncomingFile): Promise<Photo> {
  const format = formatName(type);
  if (!format || !FORMATS.has(format)) throw unsupportedFormat(format);
  const refuse = () => {
    throw damagedFile(format);
  };

  // Each picture is read once, so a cache would only hold on to memory and deleted files.
  sharp.cache(false);
  // Some cameras write harmless flaws, which the default of failing on a warning would refuse.
  const picture = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError('too_large', `The picture is over ${MAX_MEGAPIXELS} megapixels`);
  }

  const side = LIMITS.imageLongestSide;
  const { data, info } = await picture
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  return { mimeType: 'image/jpeg', bytes: data, width: info.width, height: info.height };
}
