import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import type { ObjectStore } from '../storage/object-store.ts';

// Every file of a backup is gzip, whose checksum lets the file show its own damage.

export const sha256Of = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** Null if the file is missing or damaged. */
export async function getPacked(store: ObjectStore, key: string): Promise<Buffer | null> {
  const packed = await store.get(key);
  if (!packed?.length) return null;
  return promisify(gunzip)(packed).catch(() => null);
}

/** Stores the bytes and reads them back. Resolves with their hash. */
export async function putPacked(
  store: ObjectStore,
  key: string,
  bytes: Buffer,
  { compress = true } = {},
): Promise<string> {
  const level = compress ? constants.Z_DEFAULT_COMPRESSION : constants.Z_NO_COMPRESSION;
  await store.put(key, await promisify(gzip)(bytes, { level }));
  const readBack = await getPacked(store, key);
  if (!readBack?.equals(bytes)) throw new Error(`${key} did not read back as it was written.`);
  return sha256Of(bytes);
}
