import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import type { Day } from '../common/day.ts';
import { limits } from '../common/limits.ts';
import { requiredText } from '../common/text.ts';
import { optionalTypedDay, typedDay } from '../common/typed-day.ts';
import { isTreatmentRecord } from './heartworm.ts';
import { planAnchorId, settles } from './next-record.ts';
import {
  dayIn,
  isRabiesShot,
  owesAnswer,
  resultIn,
  suggestedDueOf,
  type FormSetting,
  type RecordForm,
} from './record-form.ts';
import { dueBeforeDateMessage, recordFields, type RecordEntry } from './record-inputs.ts';
import type { MedicalRecord } from './record.ts';

const dueTextOf = (form: RecordForm, setting: FormSetting) =>
  form.nextDue ?? suggestedDueOf(form, setting) ?? '';

function fieldRules(form: RecordForm, setting: FormSetting) {
  const { today, saved } = setting;
  const date = dayIn(form.date, today);
  const needsText = form.type === 'note' && (form.followsRecordId || !form.name.trim());
  return z.object({
    ...recordFields,
    name: recordFields.name.refine(
      (name) => name || form.type !== 'vaccine',
      'Choose the vaccine, or type its name.',
    ),
    result: recordFields.result.refine(
      () => form.result || form.type !== 'hwTest',
      'Choose the result, or say that you are waiting for it.',
    ),
    date: form.dateUnknown ? z.string().transform(() => saved?.date ?? today) : typedDay(today),
    nextDue: optionalTypedDay(today, { allowFuture: true }).refine(
      (due) => !due || !date || due >= date,
      dueBeforeDateMessage,
    ),
    notes: recordFields.notes.refine((notes) => notes || !needsText, 'Write the note.'),
    followsRecordId: z
      .string()
      .nullable()
      .refine(() => !owesAnswer(form, setting), 'Choose a step, or “None of these”.')
      .transform((id) => id || null),
  });
}

function linkOf(entry: RecordEntry, { records, saved }: FormSetting): string | null {
  const earlier = records.find(({ id }) => id === entry.followsRecordId);
  if (earlier) return settles({ ...earlier, ...entry }, earlier) ? earlier.id : null;
  return !saved && entry.plan && isTreatmentRecord(entry) ? planAnchorId(records) : null;
}

/** Reads the editor's values as the record to save, or names every field that is wrong. */
export const recordFormSchema = (setting: FormSetting) =>
  z.custom<RecordForm>().transform((form, context) => {
    const keepsTag = isRabiesShot(form) || form.name === setting.saved?.name;
    const read = fieldRules(form, setting).safeParse({
      ...form,
      result: resultIn(form),
      nextDue: dueTextOf(form, setting),
      tagNumber: keepsTag ? form.tagNumber : '',
    });
    if (!read.success) {
      for (const { path, message } of read.error.issues) {
        context.addIssue({ code: 'custom', path, message });
      }
      return z.NEVER;
    }
    return { form, entry: { ...read.data, followsRecordId: linkOf(read.data, setting) } };
  });

export type ReadRecordForm = z.output<ReturnType<typeof recordFormSchema>>;

/** Only what the user changed, so that a teammate's edit of another field survives. */
export const recordChanges = ({ entry }: ReadRecordForm, saved: MedicalRecord) =>
  pickBy(entry, (value, field) => value !== saved[field]);

/** The same care for another dog, without what belongs to the first: its tag, picture and link. */
export const entryForAnotherDog = ({ form, entry }: ReadRecordForm, setting: FormSetting) => ({
  ...entry,
  nextDue: dayIn(dueTextOf(form, setting), setting.today),
  tagNumber: null,
  documentId: null,
  followsRecordId: null,
});

export const rescheduleSchema = (today: Day) =>
  z.object({ nextDue: typedDay(today, { allowFuture: true }) });

export const noLongerNeededSchema = z.object({
  notes: requiredText(limits.notes, 'Say why it is no longer needed.'),
});
