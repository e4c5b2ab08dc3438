import { z } from 'zod';
import { clockFields } from '../common/last-write.ts';
import { compareText } from '../common/text.ts';
import { authorSchema } from '../common/write.ts';

export const recordTypes = [
  'vaccine',
  'hwTest',
  'hwTreatment',
  'doxy',
  'preventative',
  'wormer',
  'spayNeuter',
  'healthCert',
  'surgery',
  'note',
] as const;
export type RecordType = (typeof recordTypes)[number];

export const testResults = ['positive', 'negative'] as const;

export const treatmentPlans = ['threeInjections', 'slowKill', 'vetDates'] as const;
export type TreatmentPlan = (typeof treatmentPlans)[number];

export const treatmentSteps = [
  'doxyStarted',
  'doxyFinished',
  'injection1',
  'injection2',
  'injection3',
  'moxidectin',
  'retest',
] as const;
export type TreatmentStep = (typeof treatmentSteps)[number];

export const medicalRecordSchema = z.object({
  id: z.string(),
  rescueId: z.string(),
  dogId: z.string(),
  type: z.enum(recordTypes),
  name: z.string().nullable(),
  date: z.string(),
  dateUnknown: z.boolean().describe('`date` is only the day that the rescue heard of it.'),
  nextDue: z.string().nullable(),
  result: z.enum(testResults).nullable(),
  doseMg: z.number().nullable(),
  frequency: z.string().nullable(),
  tagNumber: z.string().nullable(),
  clinic: z.string().nullable(),
  notes: z.string(),
  documentId: z.string().nullable(),
  followsRecordId: z.string().nullable().describe('The record whose due date this one answers.'),
  plan: z.enum(treatmentPlans).nullable(),
  step: z.enum(treatmentSteps).nullable(),
  enteredBy: authorSchema,
  ...clockFields,
});
export type MedicalRecord = z.infer<typeof medicalRecordSchema>;

export type OpenRecord = MedicalRecord & { nextDue: string };

/** Records with a due date that no other record answers. */
export function openRecords(records: MedicalRecord[]): OpenRecord[] {
  const answered = new Set(records.map((record) => record.followsRecordId));
  return records.filter(
    (record): record is OpenRecord => record.nextDue !== null && !answered.has(record.id),
  );
}

export const newestFirst = (a: MedicalRecord, b: MedicalRecord) =>
  compareText(b.date, a.date) || compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id);
