import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, uploadSize } from './picked-file';
import type { PictureSource } from './picture-source';

const PRINTED_SIDE = 600;

async function toJpeg(source: Parameters<typeof ImageManipulator.manipulate>[0], base64: boolean) {
  const context = ImageManipulator.manipulate(source);
  // Only the decoded picture knows its upright size.
  const upright = await context.renderAsync();
  const scaled = await context.resize(uploadSize(upright)).renderAsync();
  try {
    return await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    for (const bitmap of [context, upright, scaled]) bitmap.release();
  }
}

/** An upright, scaled-down JPEG without the original's tags, which tell where it was taken. */
export const reEncode = async (uri: string) => (await toJpeg(uri, false)).uri;

/** An address that a printed page can show. On iOS that rules out files. */
export async function printableUri(source: PictureSource): Promise<string> {
  const image = await Image.loadAsync(source, { maxWidth: PRINTED_SIDE, maxHeight: PRINTED_SIDE });
  const { uri, base64 } = await toJpeg(image, true);
  new File(uri).delete();
  return `data:image/jpeg;base64,${base64}`;
}
