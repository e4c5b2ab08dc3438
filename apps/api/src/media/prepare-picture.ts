import { limits, Refusal } from '@dogear/domain';
import { once } from 'es-toolkit/function';
import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import { convertApart } from './convert-apart.ts';
import { refusedFormatOf } from './picture-format.ts';
import type { Rendition } from './renditions.ts';

/** What the decoder may hold, so that it and the server together stay under 512 MB. */
const DECODED_BYTES = 200_000_000;

const oneAtATime = pLimit(1);

// Loaded on the first upload: it takes memory that a server with no image work need not hold.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
});

export interface ReceivedFile {
  path: string;
  /** As the sender named it. */
  name: string;
}

export function refusePicture(code: 'notAnImage' | 'tooLarge', name: string, fault: string) {
  const message = `${name ? `“${name.slice(0, limits.shortText)}”` : 'This file'} ${fault}`;
  return new Refusal(code, message, { file: message });
}

function bytesPerPixel({ format, channels, depth, chromaSubsampling }: Metadata): number {
  if (format === 'jpeg') return chromaSubsampling === '4:2:0' ? 4 : channels * 2;
  return depth === 'uchar' ? channels : channels * 2;
}

function checkSize(header: Metadata, name: string): void {
  const pixels = header.width * header.height;
  if (pixels > limits.uploadPixels) {
    const fault = `is over ${limits.uploadPixels / 1e6} megapixels. Send a smaller copy.`;
    throw refusePicture('tooLarge', name, fault);
  }
  // An interlaced picture is decoded whole, where others pass through a few lines at a time.
  if (header.isProgressive && pixels * bytesPerPixel(header) > DECODED_BYTES) {
    const fault = 'is too large for an interlaced picture. Send a smaller copy.';
    throw refusePicture('tooLarge', name, fault);
  }
}

/** An upload as it is stored: upright JPEGs with none of the original's metadata. */
export async function preparePicture(file: ReceivedFile): Promise<Record<Rendition, Buffer>> {
  const format = await refusedFormatOf(file.path);
  if (format) {
    throw refusePicture('notAnImage', file.name, `is ${format}. Send a JPEG, PNG or WebP.`);
  }
  const damaged = (): never => {
    throw refusePicture('notAnImage', file.name, 'is damaged or cut short. Take or pick it again.');
  };

  // Only the header is read here, so that a refusal does not wait behind other uploads.
  const sharp = await loadSharp();
  const header = await sharp(file.path, { limitInputPixels: false }).metadata().catch(damaged);
  checkSize(header, file.name);
  return (await oneAtATime(convertApart, file.path)) ?? damaged();
}
