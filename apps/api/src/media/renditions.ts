export const renditions = ['image', 'thumbnail'] as const;
export type Rendition = (typeof renditions)[number];

export const renditionKey = (mediaKey: string, rendition: Rendition) =>
  rendition === 'image' ? mediaKey : mediaKey.replace(/\.jpg$/, '.thumbnail.jpg');

/** Every object that is stored for a document. */
export const objectKeysOf = (mediaKey: string) =>
  renditions.map((rendition) => renditionKey(mediaKey, rendition));
