import { join } from 'node:path';
import sharp from 'sharp';
import { dark, light, type Colors } from '../mobile/src/ui/colors.ts';

const ASSETS = join(import.meta.dirname, '../mobile/assets');
const SIDE = 1024;
const WHITE = '#FFFFFF';
// Android may crop an icon or a splash picture to a circle, which the mark must stay inside.
const ADAPTIVE_SCALE = 0.66;
const SPLASH_SCALE = 1.2;

const TILE = 'M-316-196A120 120 0 0 1-196-316H-48Q-14-316-17-282Q-42-42-282-17Q-316-14-316-48Z';
const GROUND = `
  <linearGradient id="sheen" x2="0" y2="1">
    <stop stop-color="${dark.accent}" stop-opacity="0.25"/>
    <stop offset="1" stop-color="${dark.accent}" stop-opacity="0"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="${light.accent}"/>
  <rect width="100%" height="100%" fill="url(#sheen)"/>`;

/** A tile for each of Home's four groups of tools. The gap between them is a spark. */
function mark(fills: string[], scale = 1): string {
  const tiles = fills.map(
    (fill, corner) => `<path d="${TILE}" fill="${fill}" transform="rotate(${corner * 90})"/>`,
  );
  return `<g transform="translate(${SIDE / 2} ${SIDE / 2}) scale(${scale})">${tiles.join('')}</g>`;
}

const huesOf = ({ accent, create, speak, write }: Colors) => [accent, create, speak, write];
const onGround = huesOf({ ...dark, accent: WHITE });
const allWhite = Array<string>(4).fill(WHITE);

const PICTURES = {
  icon: GROUND + mark(onGround),
  'icon-dark': mark(huesOf(dark)),
  'icon-tinted': `<rect width="100%" height="100%"/>${mark(allWhite)}`,
  'adaptive-background': GROUND,
  'adaptive-foreground': mark(onGround, ADAPTIVE_SCALE),
  'adaptive-monochrome': mark(allWhite, ADAPTIVE_SCALE),
  splash: mark(huesOf(light), SPLASH_SCALE),
  'splash-dark': mark(huesOf(dark), SPLASH_SCALE),
};

for (const [name, shapes] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(ASSETS, `${name}.png`));
}
