import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const ACCEPTED = /^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP)/s;

const REFUSED: [string, RegExp][] = [
  ['an AVIF picture', /^.{4}ftypavi[fs]/s],
  ['a HEIC picture', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
  ['a video', /^.{4}ftyp/s],
  ['a GIF picture', /^GIF8/],
  ['a TIFF picture', /^(II\*\0|MM\0\*)/],
  ['a BMP picture', /^BM.{4}\0{4}/s],
  ['a PDF', /^%PDF/],
  ['an SVG drawing', /<svg[\s>]/i],
  ['empty', /^$/],
];

/** What a file is, by its first bytes, unless it is a JPEG, PNG or WebP. No decoder sees the others. */
export async function refusedFormatOf(path: string): Promise<string | null> {
  const start = (await buffer(createReadStream(path, { end: 1023 }))).toString('latin1');
  if (ACCEPTED.test(start)) return null;
  return REFUSED.find(([, signature]) => signature.test(start))?.[0] ?? 'not a picture';
}
