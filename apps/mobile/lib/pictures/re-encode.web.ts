import { JPEG_QUALITY, uploadSize } from './picked-file';
import type { PictureSource } from './picture-source';

/** In a browser, expo-image-manipulator scales in JavaScript, and the page freezes meanwhile. */
export async function reEncode(uri: string): Promise<Blob> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = uploadSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn the clear parts of a scan black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const printableUri = async ({ uri }: PictureSource) => uri;
