/** Draws every picture in `assets/`. Run it with `npm run assets` after changing a drawing in `art/`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { BRAND_ART, PINS } from './art/marks';
import { TAXIS } from './art/taxis';

const ASSETS = path.join(import.meta.dirname, '../assets');
const MARKER_POINTS = 44;
const PICTURE_PIXELS = 192;

async function draw(name: string, svg: string, pixels: number): Promise<void> {
  const file = path.join(ASSETS, `${name}.png`);
  await mkdir(path.dirname(file), { recursive: true });
  await sharp(Buffer.from(svg), { density: (72 * pixels * 2) / 100 })
    .resize(pixels)
    .png({ palette: pixels <= PICTURE_PIXELS, compressionLevel: 9 })
    .toFile(file);
}

await draw('app/icon', BRAND_ART.icon, 1024);
await draw('app/adaptive-icon', BRAND_ART.adaptiveIcon, 1024);
await draw('app/splash', BRAND_ART.whiteMark, 512);
await draw('app/notification', BRAND_ART.whiteMark, 96);
await draw('app/favicon', BRAND_ART.favicon, 64);
await draw('pictures/mark', BRAND_ART.mark, PICTURE_PIXELS);

for (const [name, svg] of Object.entries({ ...TAXIS, ...PINS })) {
  await draw(`pictures/${name}`, svg, PICTURE_PIXELS);
  // Google's map shows a marker's image at its own size, so each screen density has one.
  for (const scale of [1, 2, 3])
    await draw(`markers/${name}${scale > 1 ? `@${scale}x` : ''}`, svg, MARKER_POINTS * scale);
}
