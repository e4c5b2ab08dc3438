import type { z } from 'zod';
import { createdClocks, later, mergeFields } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { momentOf, type WriteContext } from '../common/write.ts';
import {
  appendWithin,
  findPart,
  refuseIfDeleted,
  replaceById,
  type DogFile,
  type FileChange,
} from '../dogs/dog-file.ts';
import type { documentPatchSchema, DogDocument } from './document.ts';

/** Files a stored image with its dog. An upload that arrives twice is filed once. */
export function addDocument(
  file: DogFile,
  upload: Pick<DogDocument, 'id' | 'label' | 'mediaKey'>,
  { now }: WriteContext,
): FileChange {
  refuseIfDeleted(file, upload.id, 'picture');
  if (file.documents.some(({ id }) => id === upload.id)) return { file };
  const added: DogDocument = {
    ...upload,
    rescueId: file.dog.rescueId,
    dogId: file.dog.id,
    url: `/documents/${upload.id}/image`,
    thumbUrl: `/documents/${upload.id}/thumbnail`,
    uploadedAt: now,
    ...createdClocks(now),
  };
  const documents = appendWithin(file.documents, added, limits.documentsPerDog, 'pictures');
  return { file: { ...file, documents } };
}

export function updateDocument(
  file: DogFile,
  id: string,
  body: z.output<typeof documentPatchSchema>,
  context: WriteContext,
): FileChange {
  const current = findPart(file, file.documents, id, 'picture');
  // An upload is dated by its arrival, which can be after its label was corrected on the phone.
  const at = later(momentOf(body, context).at, current.createdAt);
  const { merged, lostFields } = mergeFields(current, { label: body.label }, at);
  return { file: { ...file, documents: replaceById(file.documents, merged) }, lostFields };
}

export function deleteDocument(file: DogFile, id: string): FileChange {
  if (file.deletedIds.includes(id)) return { file };
  const gone = findPart(file, file.documents, id, 'picture');
  return {
    file: {
      ...file,
      dog: file.dog.firstPhotoId === id ? { ...file.dog, firstPhotoId: null } : file.dog,
      documents: file.documents.filter((kept) => kept !== gone),
      records: file.records.map((record) =>
        record.documentId === id ? { ...record, documentId: null } : record,
      ),
      deletedIds: [...file.deletedIds, id],
    },
  };
}
