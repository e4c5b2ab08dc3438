import type { DogearApi } from '@dogear/domain';
import { cacheKeptPicture } from './picture-cache';

/** What this device uploads goes into its cache, so it never has to download its own pictures. */
export const cachingOwnPictures = (api: DogearApi, serverUrl: string): DogearApi => ({
  ...api,
  async upload(request) {
    const stored = await api.upload(request);
    const uris = [stored.url, stored.thumbUrl].map((path) => `${serverUrl}${path}`);
    await Promise.allSettled(uris.map((uri) => cacheKeptPicture(request.localUri, uri)));
    return stored;
  },
});
