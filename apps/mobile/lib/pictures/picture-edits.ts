import type { Edit, LocalRescue } from '@dogear/client';
import type { DocumentLabel } from '@dogear/domain';
import { isUpload, type DogPicture } from './dog-pictures';

export function relabelPicture(rescue: LocalRescue, picture: DogPicture, label: DocumentLabel) {
  const { dogId, id: documentId } = picture;
  return isUpload(picture)
    ? rescue.relabelUpload(documentId, label)
    : rescue.submit({ type: 'updateDocument', dogId, documentId, body: { label } });
}

export async function deletePicture(rescue: LocalRescue, picture: DogPicture): Promise<void> {
  const { dogId, id: documentId } = picture;
  // A picture whose answer was lost is in the file and still among the uploads.
  await rescue.removeUpload(documentId);
  const file = rescue.store.getState().files.get(dogId);
  if (file?.documents.some(({ id }) => id === documentId)) {
    return rescue.submit({ type: 'deleteDocument', dogId, documentId });
  }
  const detachments = (file?.records ?? [])
    .filter((record) => record.documentId === documentId)
    .map(({ id }): Edit => ({
      type: 'updateRecord',
      dogId,
      recordId: id,
      body: { documentId: null },
    }));
  if (detachments.length > 0) await rescue.submit(detachments);
}
