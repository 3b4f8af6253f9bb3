import { LIMITS } from '@multitool/contract';
import sharp, { type Sharp } from 'sharp';
import { AppError } from '../errors.ts';
import { formatName } from './formats.ts';
import { lastBytes, type IncomingFile } from './incoming.ts';
import type { Photo } from './job-media.ts';
import { damagedFile, unsupportedFormat } from './refusals.ts';

// sharp has no decoder for HEIC. The phone converts it.
const FORMATS = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'avif', 'tif']);
const MAX_MEGAPIXELS = 65;
const END_OF_JPEG = Buffer.of(0xff, 0xd9);

export async function checkPhoto(file: IncomingFile): Promise<{ mimeType: string }> {
  const { path, type } = file;
  if (!type || !FORMATS.has(type.ext)) throw unsupportedFormat(formatName(type));
  const refuse = () => {
    throw damagedFile(formatName(type));
  };

  const picture = openPicture(path);
  const { width, height, isProgressive } = await picture.metadata().catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError('too_large', `The picture is over ${MAX_MEGAPIXELS} megapixels`);
  }
  // A progressive JPEG can only be decoded whole, so one that is not cut short is left to its job.
  if (isProgressive && (await endsAsJpeg(file))) return { mimeType: type.mime };

  // Making a thumbnail reads the picture to its end without holding all of it in memory.
  await picture.resize(64, 64, { fit: 'fill' }).raw().toBuffer().catch(refuse);
  return { mimeType: type.mime };
}

async function endsAsJpeg(file: IncomingFile): Promise<boolean> {
  return END_OF_JPEG.equals(await lastBytes(file, END_OF_JPEG.length));
}

export async function preparePhoto(uploaded: Buffer): Promise<Photo> {
  const side = LIMITS.imageLongestSide;
  const { data, info } = await openPicture(uploaded)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding doubles the time, to save a few percent of the size.
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(damagedFile()));
  return { mimeType: 'image/jpeg', bytes: data, width: info.width, height: info.height };
}

function openPicture(source: string | Buffer): Sharp {
  // Each source is read once, so a cache would only hold on to memory and deleted files.
  sharp.cache(false);
  // Some cameras write harmless flaws, which the default of failing on a warning would refuse.
  return sharp(source, { failOn: 'error', limitInputPixels: false });
}
