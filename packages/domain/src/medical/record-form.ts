import { addSpan, daysBetween, type Day } from '../common/day.ts';
import { readTypedDay } from '../common/typed-day.ts';
import { isClearingTest } from './heartworm.ts';
import {
  answerableSteps,
  heartwormTypes,
  isMonthlyCourse,
  type RecordStart,
} from './next-record.ts';
import { vaccineFamily } from './products.ts';
import { testResults, type MedicalRecord } from './record.ts';
import { suggestNextDue, type DueBackground } from './suggested-due.ts';

export const resultAnswers = [...testResults, 'waiting'] as const;
export const rabiesTerms = ['1', '3'] as const;

const WAIT_FOR_RESULT = { weeks: 1 };

type TypedField = 'name' | 'date' | 'doseMg' | 'frequency' | 'tagNumber' | 'clinic' | 'notes';

/** The record editor's values, as typed. */
export type RecordForm = Record<TypedField, string> &
  Pick<MedicalRecord, 'type' | 'dateUnknown' | 'documentId' | 'plan' | 'step'> & {
    result: (typeof resultAnswers)[number] | '';
    /** Null for as long as it is left to the suggestion. */
    nextDue: string | null;
    rabiesYears: (typeof rabiesTerms)[number];
    /** Empty until the user has said which step this answers, and null for none. */
    followsRecordId: string | null;
    alsoDogIds: string[];
  };

/** The dog that a form is about, and the record that it edits, if any. */
export interface FormSetting extends DueBackground {
  today: Day;
  saved?: MedicalRecord;
}

export const isRabiesShot = ({ type, name }: Pick<RecordForm, 'type' | 'name'>) =>
  type === 'vaccine' && vaccineFamily(name) === 'rabies';

/** Whether the dog has open steps, and the user has yet to say which this record answers. */
export const owesAnswer = (
  { type, followsRecordId }: Pick<RecordForm, 'type' | 'followsRecordId'>,
  { records, saved }: FormSetting,
) =>
  followsRecordId === '' &&
  heartwormTypes.includes(type) &&
  answerableSteps(records, saved).length > 0;

export const resultIn = ({ result }: RecordForm) => (result === 'waiting' ? null : result || null);

export function dayIn(typed: string, today: Day): Day | null {
  const read = readTypedDay(typed, today);
  return 'day' in read ? read.day : null;
}

export function suggestedDueOf(form: RecordForm, setting: FormSetting): Day | null {
  const date = dayIn(form.date, setting.today);
  if (!date) return null;
  if (form.result === 'waiting') return addSpan(date, WAIT_FOR_RESULT);
  if (isRabiesShot(form)) return addSpan(date, { years: Number(form.rabiesYears) });
  return suggestNextDue({ ...form, id: setting.saved?.id, date, result: resultIn(form) }, setting);
}

/** Slow kill's test is linked only once it is negative, so a later result finds the step again. */
function stepLeftOpenBy({ records, saved }: FormSetting) {
  if (saved?.plan !== 'slowKill' || saved.step !== 'retest' || isClearingTest(saved))
    return undefined;
  return answerableSteps(records).find(isMonthlyCourse)?.id;
}

export function recordFormOf(
  start: RecordStart,
  setting: FormSetting,
  spell: (day: Day) => string,
): RecordForm {
  const { type, dateUnknown = false, followsRecordId = '', nextDue } = start;
  const waiting = type === 'hwTest' && start.result === null;
  const form: RecordForm = {
    type,
    name: start.name ?? '',
    date: dateUnknown ? '' : spell(start.date ?? setting.today),
    dateUnknown,
    nextDue: null,
    rabiesYears: '1',
    result: waiting ? 'waiting' : (start.result ?? ''),
    doseMg: String(start.doseMg ?? ''),
    frequency: start.frequency ?? '',
    tagNumber: start.tagNumber ?? '',
    clinic: start.clinic ?? '',
    notes: start.notes ?? '',
    documentId: start.documentId ?? null,
    followsRecordId: followsRecordId ?? stepLeftOpenBy(setting) ?? null,
    plan: start.plan ?? null,
    step: start.step ?? null,
    alsoDogIds: [],
  };
  if (nextDue === undefined) return form;
  const asSuggested = rabiesTerms
    .map((rabiesYears) => ({ ...form, rabiesYears }))
    .find((candidate) => suggestedDueOf(candidate, setting) === nextDue);
  return asSuggested ?? { ...form, nextDue: nextDue ? spell(nextDue) : '' };
}

export interface DueOffer {
  kind: 'keep' | 'move' | 'suggested';
  day: Day;
}

/** The other due date that the user may want, in place of the one that the form shows. */
export function dueOfferOf(form: RecordForm, setting: FormSetting): DueOffer | null {
  const { saved, today } = setting;
  const suggested = suggestedDueOf(form, setting);
  const shown = form.nextDue === null ? suggested : dayIn(form.nextDue, today);
  const date = dayIn(form.date, today);
  if (saved?.nextDue && !saved.dateUnknown && date && date !== saved.date) {
    const moved = addSpan(saved.nextDue, { days: daysBetween(saved.date, date) });
    if (shown === saved.nextDue) return { kind: 'move', day: moved };
    if (saved.nextDue >= date) return { kind: 'keep', day: saved.nextDue };
  }
  return suggested && suggested !== shown ? { kind: 'suggested', day: suggested } : null;
}
