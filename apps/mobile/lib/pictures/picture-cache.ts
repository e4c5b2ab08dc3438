import { Image } from 'expo-image';
import { dropHandouts } from '@/lib/summary/handouts';
import { viewableUri } from './kept-pictures';
import type { PictureSource } from './picture-source';

/** How long a source outlives the last view that showed it. */
export const SOURCE_LIFETIME_MS = 0;

/** On a phone the image view downloads and caches by itself. */
export const fetchPicture = async (
  remote: PictureSource,
  _cached: boolean,
): Promise<PictureSource> => ({ ...remote, cacheKey: remote.uri });

export const cacheKeptPicture = async (localUri: string, uri: string) =>
  Image.writeToCacheAsync(await viewableUri(localUri), uri);

export async function clearPictureCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  dropHandouts();
}
