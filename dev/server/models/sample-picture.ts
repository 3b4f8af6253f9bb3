import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import type { ImageRequest } from '../../../server/src/models/media-models.ts';

const PIXELS = 1024 * 1024;

/** A landscape of the right shape, or the given photo. The prompt chooses the colours. */
export function samplePicture({ prompt, aspectRatio, photo }: ImageRequest): Promise<Buffer> {
  const [across = 1, down = 1] = aspectRatio.split(':').map(Number);
  const unit = Math.round(Math.sqrt(PIXELS / (across * down)));
  const size = `width="${across * unit}" height="${down * unit}"`;
  const hue = crc32(prompt) % 360;

  const picture = sharp(photo?.bytes ?? svg(size, LANDSCAPE));
  const wash = `<rect width="100" height="100" fill="hsl(${hue}, 90%, 55%)" opacity="0.07"/>`;
  return picture
    .resize(across * unit, down * unit, { fit: 'fill' })
    .modulate({ hue: photo ? 60 + (hue % 240) : 0 })
    .composite([{ input: svg(size, wash + LABEL) }])
    .jpeg()
    .toBuffer();
}

function svg(size: string, shapes: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice">${shapes}</svg>`,
  );
}

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0" stop-color="#2E3585"/>
    <stop offset="0.42" stop-color="#EE8468"/>
    <stop offset="0.62" stop-color="#FFD794"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>
  <circle cx="60" cy="47" r="15" fill="#FFF3D2" opacity="0.2"/>
  <circle cx="60" cy="47" r="9" fill="#FFF3D2"/>
  <path d="M0 58 14 46l8 5 13-14 19 20 13-5 13-9 20 15v42H0Z" fill="#8A5A8C"/>
  <path d="M0 66 20 55l22 10 26-8 32 9v34H0Z" fill="#563C76"/>
  <path d="M0 72q24-9 52-4t48 1v31H0Z" fill="#2A2452"/>
  <path d="M0 90q30-12 58-5t42-4v19H0Z" fill="#1B183A"/>`;

const LABEL = `<text x="50" y="75" fill="white" opacity="0.8" font-family="sans-serif" font-size="3"
  letter-spacing="1" text-anchor="middle">SAMPLE</text>`;
