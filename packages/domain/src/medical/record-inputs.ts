import { z } from 'zod';
import { daySchema } from '../common/day.ts';
import { idSchema } from '../common/ids.ts';
import { limits } from '../common/limits.ts';
import { measureSchema, spelledAs } from '../common/measure.ts';
import { choiceOf, optionalText, plainText } from '../common/text.ts';
import { stampFields } from '../common/write.ts';
import { recordTypes, testResults, treatmentPlans, treatmentSteps } from './record.ts';

const doseSchema = measureSchema(
  new Map(spelledAs(['', 'mg', 'mgs', 'milligrams'], (mg) => mg)),
  'Write the dose as a number of milligrams.',
)
  .refine((mg) => mg === null || mg > 0, 'A dose must be greater than 0 mg.')
  .refine(
    (mg) => mg === null || mg <= limits.maxDoseMg,
    'That dose is too large. Check the number.',
  );

export const dueBeforeDateMessage = "The due date cannot be before the record's own date.";

export const recordFields = {
  type: choiceOf(recordTypes),
  name: optionalText(limits.shortText),
  date: daySchema,
  dateUnknown: z.boolean(),
  nextDue: daySchema.nullable(),
  result: choiceOf(testResults).nullable(),
  doseMg: doseSchema,
  frequency: optionalText(limits.shortText),
  tagNumber: optionalText(limits.shortText),
  clinic: optionalText(limits.shortText),
  notes: plainText(limits.notes),
  documentId: idSchema.nullable(),
  followsRecordId: idSchema.nullable(),
  plan: choiceOf(treatmentPlans).nullable(),
  step: choiceOf(treatmentSteps).nullable(),
};

const someRecordFields = z.object(recordFields).partial();

/** A record as it is entered, alone or as part of an intake. */
export const recordEntrySchema = someRecordFields.extend({
  id: idSchema.optional(),
  type: recordFields.type,
});
export type RecordEntry = z.output<typeof recordEntrySchema>;

export const newRecordSchema = recordEntrySchema.extend(stampFields);
export const recordPatchSchema = someRecordFields.extend(stampFields);
