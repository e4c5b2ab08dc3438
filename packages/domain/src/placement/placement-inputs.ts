import { z } from 'zod';
import { contactFields } from '../common/contact.ts';
import { daySchema } from '../common/day.ts';
import { idSchema } from '../common/ids.ts';
import { limits } from '../common/limits.ts';
import { choiceOf, plainText } from '../common/text.ts';
import { stampFields } from '../common/write.ts';
import { closureKinds, dogStatuses } from '../dogs/dog.ts';
import { endReasons } from './adopter.ts';

const dayAndNote = { date: daySchema.nullish(), note: plainText(limits.notes).optional() };

const placementStampSchema = z.object({
  ...stampFields,
  seenHistory: z
    .int()
    .min(0)
    .optional()
    .describe("How many entries of the dog's history the author had received."),
});
export type PlacementStamp = z.output<typeof placementStampSchema>;

const leavingAdoptedSchema = z.object({
  reason: choiceOf(['returned', 'mistake']),
  ...dayAndNote,
});
export type LeavingAdopted = z.output<typeof leavingAdoptedSchema>;

const leavingAdopted = leavingAdoptedSchema.optional();

export const statusPickFields = {
  ...placementStampSchema.shape,
  status: choiceOf(dogStatuses).optional(),
  statusNote: dayAndNote.note,
  adoptedDate: daySchema.nullish(),
  adopterId: idSchema.nullish().describe('With `status: Adopted`, who adopts.'),
  fosterId: idSchema.nullish().describe('Changed only through the foster routes.'),
  leavingAdopted,
};

const someAdopterFields = z.object({ ...contactFields, applicationDate: daySchema }).partial();
export const adopterFields = someAdopterFields.shape;

export const newAdopterSchema = someAdopterFields.extend({
  ...placementStampSchema.shape,
  id: idSchema.optional(),
  name: contactFields.name,
  seenStatus: choiceOf(dogStatuses).optional().describe("The dog's status as the author saw it."),
  leavingAdopted,
});

export const adopterPatchSchema = someAdopterFields.extend(stampFields);

export const markAdoptedSchema = placementStampSchema.extend({
  adoptedDate: daySchema.nullish(),
  adopterId: idSchema.nullish().describe('The current adopter unless told; null for nobody.'),
  note: dayAndNote.note,
});

export const plainMoveSchema = placementStampSchema.extend(dayAndNote);

export const endApplicationSchema = plainMoveSchema.extend({
  reason: choiceOf(endReasons),
  adopterId: idSchema.optional().describe('The current applicant unless told.'),
});

export const placeDogSchema = plainMoveSchema.extend({ dogId: idSchema, leavingAdopted });

export const closeFileSchema = plainMoveSchema.extend({ kind: choiceOf(closureKinds) });
