import type { Command, DocumentLabel, UploadRequest } from '@dogear/domain';
import type { Phone } from './phone.ts';
import { dogIdsIn } from './publish.ts';
import type { Upload } from './state.ts';

export type NewUpload = UploadRequest & Pick<Upload, 'fileName'>;

export const addUploads = ({ uploads, stamp }: Phone, added: NewUpload[]) =>
  uploads.put(added.map((upload) => ({ ...upload, at: stamp(), failures: 0 })));

export async function dropUploads({ uploads, device }: Phone, dropped: Upload[]): Promise<void> {
  await uploads.remove(dropped.map(({ id }) => id));
  await Promise.all(dropped.map(({ localUri }) => device.dropPicture(localUri)));
}

export async function retryUpload({ uploads }: Phone, id: string): Promise<void> {
  const upload = uploads.find(id);
  if (upload) await uploads.put([{ ...upload, failures: 0, failure: undefined }]);
}

/** Queues a change to a picture that reached the server before any pull brought it back. */
function queueFollowUp(phone: Phone, command: Command & { dogId: string }, at = phone.stamp()) {
  const subjectName = phone.copy.dogs.get(command.dogId)?.name ?? '';
  return phone.queue.put([
    { id: phone.device.newId(), at, today: phone.today(), subjectName, command },
  ]);
}

export const unsendUpload = (phone: Phone, { id: documentId, dogId }: Upload) =>
  queueFollowUp(phone, { type: 'deleteDocument', dogId, documentId });

export function resendLabel(phone: Phone, { id: documentId, dogId, label }: Upload) {
  const body = { label, updatedAt: phone.stamp() };
  return queueFollowUp(phone, { type: 'updateDocument', dogId, documentId, body }, body.updatedAt);
}

export async function relabelUpload(phone: Phone, id: string, label: DocumentLabel) {
  const upload = phone.uploads.find(id);
  if (!upload) return;
  const relabelled = { ...upload, label };
  await phone.uploads.put([relabelled]);
  if (phone.acknowledged.has(id)) await resendLabel(phone, relabelled);
}

export async function removeUpload(phone: Phone, id: string): Promise<void> {
  const upload = phone.uploads.find(id);
  if (!upload) return;
  if (phone.acknowledged.has(id)) await unsendUpload(phone, upload);
  await dropUploads(phone, [upload]);
}

/** Lets go of the pictures of dogs that were deleted and drafts that were discarded. */
export async function dropOrphanedUploads(phone: Phone): Promise<void> {
  const { complete, dogsById, drafts, queue, uploads } = phone.store.getState();
  const isOrphan = ({ dogId }: Upload) =>
    !dogsById.has(dogId) &&
    !drafts.some(({ id }) => id === dogId) &&
    !dogIdsIn(queue).includes(dogId);
  if (complete) await dropUploads(phone, uploads.filter(isOrphan));
}
