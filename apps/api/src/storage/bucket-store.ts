import { S3mini } from 's3mini';
import type { ObjectStore } from './object-store.ts';
import type { Bucket } from './place.ts';

/** Under the 30 seconds that the app waits, so that it hears why. */
const ANSWER_WITHIN_MS = 25_000;

const clientFor = (bucket: Bucket) =>
  new S3mini({ ...bucket, requestAbortTimeout: ANSWER_WITHIN_MS });

/** False if there is no such bucket or the keys are refused. Rejects if there is no answer. */
export const bucketAdmits = (bucket: Bucket) => clientFor(bucket).bucketExists();

export function createBucketStore(bucket: Bucket): ObjectStore {
  const s3 = clientFor(bucket);
  return {
    async put(key, bytes) {
      await s3.putObject(key, bytes);
    },

    async get(key) {
      const bytes = await s3.getObjectArrayBuffer(key);
      return bytes && Buffer.from(bytes);
    },

    async remove(key) {
      await s3.deleteObject(key);
    },

    async list(prefix) {
      const objects = await s3.listObjects('/', prefix);
      if (!objects) throw new Error(`There is no bucket at ${bucket.endpoint}.`);
      return objects.map(({ Key }) => Key).sort();
    },

    // A bucket drops a half-sent object by itself.
    async removeUnfinished() {},
  };
}
