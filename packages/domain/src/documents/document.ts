import { z } from 'zod';
import { idSchema } from '../common/ids.ts';
import { clockFields } from '../common/last-write.ts';
import { choiceOf } from '../common/text.ts';
import { stampFields } from '../common/write.ts';

export const paperworkLabels = ['vaccine label', 'microchip tag', 'certificate', 'other'] as const;
export const documentLabels = ['photo', ...paperworkLabels] as const;
export type DocumentLabel = (typeof documentLabels)[number];

export const dogDocumentSchema = z.object({
  id: z.string(),
  rescueId: z.string(),
  dogId: z.string(),
  label: z.enum(documentLabels),
  mediaKey: z.string(),
  url: z.string(),
  thumbUrl: z.string(),
  uploadedAt: z.string(),
  ...clockFields,
});
export type DogDocument = z.infer<typeof dogDocumentSchema>;

/** The text parts of an upload, beside its `file`. */
export const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  label: choiceOf(documentLabels),
});

export const documentPatchSchema = z.object({ label: choiceOf(documentLabels), ...stampFields });

/** The pictures of the dog itself: the one chosen to be first, then the rest as they were added. */
export function photosOf<Item extends { id: string; label: DocumentLabel }>(
  documents: Item[],
  firstPhotoId: string | null,
): Item[] {
  const photos = documents.filter(({ label }) => label === 'photo');
  const first = photos.find(({ id }) => id === firstPhotoId);
  return first ? [first, ...photos.filter((photo) => photo !== first)] : photos;
}
