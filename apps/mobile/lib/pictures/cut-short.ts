// Decoders draw what there is of a file that was cut short and say nothing, so its end is looked for.

const JPEG_START = '\xff\xd8\xff';
const JPEG_SCAN = '\xff\xda';
const JPEG_END = '\xff\xd9';
const PNG_START = '\x89PNG';
const PNG_END = 'IEND\xae\x42\x60\x82';
const RIFF_HEADER_BYTES = 8;

const hasAt = (bytes: Uint8Array, at: number, mark: string) =>
  String.fromCharCode(...bytes.subarray(at, at + mark.length)) === mark;

/** Searches from the end, where a whole file has its mark. */
function hasAfter(bytes: Uint8Array, start: number, mark: string): boolean {
  const lead = mark.charCodeAt(0);
  for (let at = bytes.lastIndexOf(lead); at > start; at = bytes.lastIndexOf(lead, at - 1)) {
    if (hasAt(bytes, at, mark)) return true;
  }
  return false;
}

/** Steps over the headers, since the thumbnail among them has an end mark of its own. */
function jpegScanStart(bytes: Uint8Array, view: DataView): number {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && !hasAt(bytes, at, JPEG_SCAN)) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  return at;
}

export function isCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (hasAt(bytes, 0, JPEG_START)) return !hasAfter(bytes, jpegScanStart(bytes, view), JPEG_END);
  if (hasAt(bytes, 0, PNG_START)) return !hasAfter(bytes, 0, PNG_END);
  const isWebp = hasAt(bytes, 0, 'RIFF') && hasAt(bytes, RIFF_HEADER_BYTES, 'WEBP');
  return isWebp && bytes.length < RIFF_HEADER_BYTES + view.getUint32(4, true);
}
