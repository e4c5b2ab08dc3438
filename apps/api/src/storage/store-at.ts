import { access, constants, mkdir } from 'node:fs/promises';
import { blame, OperatorError } from '../config/operator-error.ts';
import { bucketAdmits, createBucketStore } from './bucket-store.ts';
import { createFolderStore } from './folder-store.ts';
import type { Place } from './place.ts';

export const storeAt = (place: Place) =>
  'folder' in place ? createFolderStore(place.folder) : createBucketStore(place);

/** Rejects, naming the setting, if nothing could be stored there. */
export async function checkPlace(place: Place, { mayBeDown = false } = {}): Promise<void> {
  if ('folder' in place) {
    return mkdir(place.folder, { recursive: true, mode: 0o700 })
      .then(() => access(place.folder, constants.W_OK))
      .catch(blame(place.setting));
  }
  if (await bucketAdmits(place).catch(mayBeDown ? () => true : blame(place.setting))) return;
  throw new OperatorError(
    `${place.setting} names a bucket that does not exist, or that refuses S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.`,
  );
}
