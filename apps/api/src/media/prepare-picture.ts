import { limits, Refusal } from '@dogear/domain';
import { once } from 'es-toolkit/function';
import pLimit from 'p-limit';
import type { Metadata, Sharp } from 'sharp';
import { refusedFormatOf } from './picture-format.ts';
import type { Rendition } from './renditions.ts';

const IMAGE_EDGE = 2560;
const THUMBNAIL_EDGE = 400;
/** What one decoder may hold, so that the process stays under 512 MB. */
const DECODED_BYTES = 300_000_000;

const oneAtATime = pLimit(1);

// Loaded on the first upload: it takes memory that a server with no image work need not hold.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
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

function checkSize({ width, height, channels, depth, isProgressive }: Metadata, name: string) {
  if (width * height > limits.uploadPixels) {
    const fault = `is over ${limits.uploadPixels / 1e6} megapixels. Send a smaller copy.`;
    throw refusePicture('tooLarge', name, fault);
  }
  // An interlaced picture is decoded whole, where others pass through a few lines at a time.
  if (isProgressive && width * height * channels * (depth === 'uchar' ? 1 : 2) > DECODED_BYTES) {
    throw refusePicture('tooLarge', name, 'is too large to open. Save it as an ordinary JPEG.');
  }
}

const jpegWithin = (picture: Sharp, edge: number) =>
  picture
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();

/** An upload as it is stored: upright JPEGs with none of the original's metadata. */
export async function preparePicture(file: ReceivedFile): Promise<Record<Rendition, Buffer>> {
  const format = await refusedFormatOf(file.path);
  if (format) {
    throw refusePicture('notAnImage', file.name, `is ${format}. Send a JPEG, PNG or WebP.`);
  }
  const damaged = (): never => {
    throw refusePicture('notAnImage', file.name, 'is damaged or cut short. Take or pick it again.');
  };

  const sharp = await loadSharp();
  const header = await sharp(file.path, { limitInputPixels: false }).metadata().catch(damaged);
  checkSize(header, file.name);
  return oneAtATime(async () => {
    // Many phones write JPEGs that raise harmless warnings, so only errors count.
    const original = sharp(file.path, { autoOrient: true, failOn: 'error' });
    const image = await jpegWithin(original, IMAGE_EDGE).catch(damaged);
    return { image, thumbnail: await jpegWithin(sharp(image), THUMBNAIL_EDGE) };
  });
}
