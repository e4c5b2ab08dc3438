import type { Upload } from '@dogear/client';
import type { DogDocument, DogFile } from '@dogear/domain';

/** A picture in a dog's file, or one on its way there. */
export type DogPicture = DogDocument | Upload;

export const isUpload = (picture: object): picture is Upload => 'localUri' in picture;

/** The file's pictures, then those of the dog's uploads that it does not know of yet. */
export function picturesOf(file: DogFile | undefined, uploads: Upload[]): DogPicture[] {
  if (!file) return uploads;
  const known = new Set([...file.documents.map(({ id }) => id), ...file.deletedIds]);
  return [...file.documents, ...uploads.filter(({ id }) => !known.has(id))];
}

/** Everything but the photos of the dog itself, newest first. */
export const paperworkOf = (pictures: DogPicture[]) =>
  pictures.filter(({ label }) => label !== 'photo').reverse();
