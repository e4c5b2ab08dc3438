import { once } from 'es-toolkit/function';
import { attemptAsync } from 'es-toolkit/util';
import { queryClient } from '@/lib/api/query-client';
import { keptBlob } from './kept-pictures.web';
import { PICTURE_QUERY, type PictureSource } from './picture-source';

const CACHE = 'dogear-pictures';
const MOST_CACHED = 1_500;

export const SOURCE_LIFETIME_MS = 60_000;

// A `blob:` address holds its bytes until it is revoked.
queryClient.getQueryCache().subscribe(({ type, query: { queryKey, state } }) => {
  if (type === 'removed' && queryKey[0] === PICTURE_QUERY) URL.revokeObjectURL(state.data?.uri);
});

const dropOldestOnce = once(async (cache: Cache) => {
  const oldest = (await cache.keys()).slice(0, -MOST_CACHED);
  await Promise.all(oldest.map((request) => cache.delete(request)));
});

async function download({ uri, headers }: PictureSource, cache?: Cache): Promise<Blob> {
  // A page cannot wipe the browser's HTTP cache, so no picture may enter it.
  const response = await fetch(uri, { headers, cache: 'no-store' });
  const blob = await response.blob();
  if (!blob.type.startsWith('image/')) throw new Error(`No picture, but HTTP ${response.status}.`);
  // A full device can still show it.
  if (cache)
    await attemptAsync(() => dropOldestOnce(cache).then(() => cache.put(uri, new Response(blob))));
  return blob;
}

export async function fetchPicture(remote: PictureSource, cached: boolean): Promise<PictureSource> {
  // Opened first, so that a download which outlasts a sign-out lands in the deleted cache.
  const cache = cached ? await caches.open(CACHE) : undefined;
  const seen = await cache?.match(remote.uri);
  return { uri: URL.createObjectURL(await (seen?.blob() ?? download(remote, cache))) };
}

export async function cacheKeptPicture(localUri: string, uri: string): Promise<void> {
  const cache = await caches.open(CACHE);
  const blob = await keptBlob(localUri);
  if (blob.size > 0) await cache.put(uri, new Response(blob));
}

export async function clearPictureCache(): Promise<void> {
  await caches.delete(CACHE);
}
