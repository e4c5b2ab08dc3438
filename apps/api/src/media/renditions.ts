export const renditions = ['image', 'thumbnail'] as const;
export type Rendition = (typeof renditions)[number];

export const renditionKey = (mediaKey: string, rendition: Rendition) =>
  rendition === 'image' ? mediaKey : mediaKey.replace(/\.jpg$/, '.thumbnail.jpg');

/** Every object that is stored for these documents. */
export const objectKeysOf = (documents: { mediaKey: string }[] = []) =>
  documents.flatMap(({ mediaKey }) => renditions.map((name) => renditionKey(mediaKey, name)));
