export const pictureOrigins = ['camera', 'library'] as const;
export type PictureOrigin = (typeof pictureOrigins)[number];

/** A file as the user picked it. One that is no picture measures 0 by 0. */
export interface PickedFile {
  name: string;
  uri: string;
  size: number;
  width: number;
  height: number;
  bytes: () => Promise<Uint8Array>;
  /** Lets go of the picker's copy. */
  release: () => void;
}

export const JPEG_QUALITY = 0.8;

// Enough to read the small print on a certificate.
const LONGEST_SIDE = 2048;

export function uploadSize({ width, height }: Pick<PickedFile, 'width' | 'height'>) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
