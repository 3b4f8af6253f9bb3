import { LIMITS } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../../device/device.ts';
import type { Photo } from '../../jobs/tools/pictures.ts';

const HEADER_BYTES = 8192;
const PNG_COLOUR_TYPE_AT = 25;
const PNG_ALPHA_FLAG = 4;
// A GIF, a lossless or extended WebP, or an AVIF.
const OTHER_FORMAT_WITH_ALPHA = /^(GIF8|RIFF.{4}WEBPVP8[LX]|.{4}ftypavif)/s;

/** Writes a picture into a folder upright, of bounded size, and with no location in it. */
export async function importPhoto(
  { files, photos }: Pick<Device, 'files' | 'photos'>,
  from: string,
  folder: string,
  longestSide: number = LIMITS.imageLongestSide,
): Promise<Photo> {
  // Android's JPEG encoder turns transparency black. The server lays a PNG on white instead.
  const extension = mayBeTransparent(await files.read(from)) ? 'png' : 'jpg';
  const path = `${folder}/${randomUUID()}.${extension}`;
  return { path, ...(await photos.redraw({ from, to: path, longestSide })) };
}

function mayBeTransparent(file: Uint8Array): boolean {
  const header = String.fromCharCode(...file.subarray(0, HEADER_BYTES));
  if (!header.startsWith('\x89PNG')) return OTHER_FORMAT_WITH_ALPHA.test(header);

  const hasAlphaChannel = (header.charCodeAt(PNG_COLOUR_TYPE_AT) & PNG_ALPHA_FLAG) !== 0;
  // Transparent colours are listed in a tRNS chunk, before the pixels in IDAT.
  return hasAlphaChannel || /tRNS|IDAT/.exec(header)?.[0] !== 'IDAT';
}
