import sharp from 'sharp';

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, radius, radius, fill);

export const moved = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const faded = (opacity: number, ...parts: string[]) =>
  `<g opacity="${opacity}">${parts.join('')}</g>`;

export const flipped = (part: string) => moved('scale(-1 1)', part);

export const onBothSides = (part: string) => part + flipped(part);

export const repeated = (count: number, draw: (position: number) => string) =>
  Array.from({ length: count }, (_, position) => draw(position)).join('');

/** Parts drawn on a canvas of 400 by 300 with 0,0 in its middle, as a JPEG of 1200 by 900. */
export function toJpeg(...parts: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="-200 -150 400 300">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

export const ground = (fill: string) => shape('M-200-150H200V150H-200Z', fill);
