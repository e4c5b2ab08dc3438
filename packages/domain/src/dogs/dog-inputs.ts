import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';
import { daySchema } from '../common/day.ts';
import { idSchema } from '../common/ids.ts';
import { limits } from '../common/limits.ts';
import { choiceOf, plainText, requiredText } from '../common/text.ts';
import { stampFields } from '../common/write.ts';
import { intakeProgressSchema, seenDraftSchema } from '../intake/progress.ts';
import { recordEntrySchema } from '../medical/record-inputs.ts';
import { statusPickFields } from '../placement/placement-inputs.ts';
import { ageTextSchema } from './age.ts';
import { forEveryTrait, sexes, sourceTypes, traitAnswers } from './dog.ts';
import { microchipSchema } from './microchip.ts';
import { weightSchema } from './weight.ts';

export const missingDogName = "Enter the dog's name.";

const flag = z.boolean({ error: 'Give true or false.' });

/** The fields of a dog that a user edits directly. */
export const profileFields = {
  name: requiredText(limits.dogName, missingDogName),
  breed: plainText(limits.shortText),
  sex: choiceOf(sexes)
    .nullable()
    .transform((sex) => sex ?? 'unknown'),
  birthDate: daySchema.nullable(),
  ageText: ageTextSchema,
  weightLb: weightSchema,
  color: plainText(limits.shortText),
  microchip: microchipSchema,
  intakeDate: daySchema,
  sourceType: choiceOf(sourceTypes).nullable(),
  shelterId: plainText(limits.shortText),
  sourceNotes: plainText(limits.notes),
  ...forEveryTrait(
    choiceOf(traitAnswers)
      .nullable()
      .transform((answer) => answer ?? 'unknown'),
  ),
  behaviorNotes: plainText(limits.notes),
  firstPhotoId: idSchema.nullable(),
  sharedToNetwork: flag,
};

const profilePatchSchema = z.object(profileFields).partial();
export type ProfilePatch = z.output<typeof profilePatchSchema>;

const draftFields = { draft: flag.optional(), intake: intakeProgressSchema.optional() };

export const dogPatchSchema = profilePatchSchema.extend({ ...draftFields, ...statusPickFields });

export const newDogSchema = dogPatchSchema
  .extend({
    id: idSchema.optional(),
    name: plainText(limits.dogName).optional().describe('Required, except on a draft.'),
  })
  .refine((dog) => Boolean(dog.draft || dog.name), {
    path: ['name'],
    error: missingDogName,
    // Also beside other faults, so that a form shows them all at once.
    when: ({ value }) => isPlainObject(value),
  });

export const finishIntakeSchema = profilePatchSchema.extend({
  records: z
    .array(recordEntrySchema)
    .max(limits.recordsAtIntake, `An intake takes at most ${limits.recordsAtIntake} records.`)
    .optional(),
  seenDraft: seenDraftSchema
    .optional()
    .describe('With this, answers that others saved to the draft meanwhile are kept.'),
  ...stampFields,
});
export type FinishBody = z.output<typeof finishIntakeSchema>;
