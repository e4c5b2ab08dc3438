/** What an image view needs to show a picture. */
export interface PictureSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** Where a picture is: still on this device, or at a path on the server. */
export type PicturePlace = { localUri: string } | { path: string; cached: boolean };

export const PICTURE_QUERY = 'picture';

export const thumbnailPlace = (
  picture: { localUri: string } | { thumbUrl: string },
): PicturePlace =>
  'localUri' in picture ? { localUri: picture.localUri } : { path: picture.thumbUrl, cached: true };
