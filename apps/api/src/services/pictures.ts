import { randomUUID } from 'node:crypto';
import { addDocument, findPart, partnerPhotoOf, Refusal, type DocumentLabel } from '@dogear/domain';
import { findPartOwner, loadDogSlot } from '../db/dog-files.ts';
import { insertMediaObjects, setMediaRemoval } from '../db/media-objects.ts';
import { notYours, type Scope } from '../db/scope.ts';
import { preparePicture, type ReceivedFile } from '../media/prepare-picture.ts';
import { objectKeysOf, renditionKey, renditions, type Rendition } from '../media/renditions.ts';
import type { MemberCaller, Resources } from './caller.ts';
import { HOUR_MS, instantIn } from './clock.ts';
import { readDogFile } from './dog-reads.ts';
import { fileIn, storeDog } from './dog-store.ts';
import { idOfCreation } from './idempotency.ts';
import { partnerScope } from './network.ts';
import { writeToRescue } from './write.ts';

function storeIsDown(cause: unknown): never {
  const message = 'Pictures cannot be stored or read just now. Try again in a moment.';
  throw Object.assign(new Refusal('unavailable', message), { cause });
}

const noSuchPicture = () => new Refusal('notFound', 'There is no such picture.');

/** The objects are listed for removal before they are stored, so a failure leaves none for good. */
async function storeRenditions(caller: MemberCaller, file: ReceivedFile): Promise<string> {
  const picture = await preparePicture(file);
  const mediaKey = `${caller.rescueId}/${randomUUID()}.jpg`;
  await insertMediaObjects(caller, objectKeysOf([{ mediaKey }]), instantIn(HOUR_MS));
  await Promise.all(
    renditions.map((name) => caller.media.put(renditionKey(mediaKey, name), picture[name])),
  ).catch(storeIsDown);
  return mediaKey;
}

interface Upload {
  id?: string;
  dogId: string;
  label: DocumentLabel;
  file: ReceivedFile;
}

export async function addPicture(caller: MemberCaller, upload: Upload) {
  const { id = idOfCreation(caller), dogId, label } = upload;
  const mediaKey = await storeRenditions(caller, upload.file);
  return writeToRescue(caller, async (write) => {
    const before = await readDogFile(write, dogId);
    const { file } = addDocument(before, { id, label, mediaKey }, write.context);
    await storeDog(write, dogId, before, { file });
    const filed = findPart(file, file.documents, id, 'picture');
    const keys = objectKeysOf([{ mediaKey }]);
    if (filed.mediaKey === mediaKey) await setMediaRemoval(write, keys, null);
    else await write.releaseMedia(keys);
    return filed;
  });
}

/** A picture that the caller may see: any of the rescue's own, or a partner's shared first photo. */
export async function authorisePicture(scope: Scope, documentId: string) {
  const owner = await findPartOwner(scope.db, documentId);
  if (!owner) throw noSuchPicture();
  if (owner.rescueId === scope.rescueId) {
    const file = await readDogFile(scope, owner.dogId);
    return findPart(file, file.documents, documentId, 'picture');
  }
  const file = fileIn(await loadDogSlot(await partnerScope(scope, owner.rescueId), owner.dogId));
  const photo = file && partnerPhotoOf(file);
  if (photo?.id !== documentId) throw notYours();
  return photo;
}

export async function readPicture({ media }: Resources, mediaKey: string, rendition: Rendition) {
  const bytes = await media.get(renditionKey(mediaKey, rendition)).catch(storeIsDown);
  if (!bytes) throw noSuchPicture();
  return bytes;
}
