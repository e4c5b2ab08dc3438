import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

// Makes every icon from the one drawing. Run `npm run icons -w dev` after changing it.

const app = join(import.meta.dirname, '../apps/mobile');
const mark = readFileSync(join(app, 'assets/mark.svg'), 'utf8');
const CANVAS = 1024;

const ROUNDED = `<clipPath id="tile"><rect width="${CANVAS}" height="${CANVAS}" rx="228"/></clipPath>
  <g clip-path="url(#tile)">${mark}</g>`;

// Android cuts an icon to any shape, and promises to keep only a circle of 61% of its width.
const inSafeZone = (style: string) => `<style>#ground { display: none } ${style}</style>
  <g transform="translate(170 170) scale(0.668)">${mark}</g>`;

// A themed icon is one color, so the ear's edge, the face and the lines are cut out of the page.
const STENCIL = `<mask id="stencil">${inSafeZone(
  '#ear { fill: #999 } #face { fill: #000 } #face path { fill: #999 } #lines { stroke: #000 }',
)}</mask><rect width="${CANVAS}" height="${CANVAS}" fill="#fff" mask="url(#stencil)"/>`;

const icons = [
  { path: 'assets/icon.png', side: 1024, drawing: mark },
  { path: 'assets/adaptive-icon.png', side: 1024, drawing: inSafeZone('') },
  { path: 'assets/themed-icon.png', side: 1024, drawing: STENCIL },
  { path: 'assets/mark.png', side: 512, drawing: ROUNDED },
  { path: 'assets/favicon.png', side: 48, drawing: ROUNDED },
  { path: 'public/touch-icon.png', side: 180, drawing: mark },
  { path: 'public/icon-512.png', side: 512, drawing: ROUNDED },
];

for (const { path, side, drawing } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS}" height="${CANVAS}">${drawing}</svg>`;
  const icon = sharp(Buffer.from(svg)).resize(side);
  // The App Store refuses an icon that has an alpha channel.
  if (drawing === mark) icon.removeAlpha();
  await icon.png({ compressionLevel: 9 }).toFile(join(app, path));
}
