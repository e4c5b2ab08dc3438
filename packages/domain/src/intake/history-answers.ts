import { z } from 'zod';
import type { Day } from '../common/day.ts';
import { derivedId } from '../common/ids.ts';
import { optionalTypedDay, typedDay } from '../common/typed-day.ts';
import { coreVaccines } from '../medical/products.ts';
import { stepsOfPlan } from '../medical/record-form-changes.ts';
import { recordFields, type RecordEntry } from '../medical/record-inputs.ts';
import { suggestNextDue } from '../medical/suggested-due.ts';
import { stepRecords } from '../medical/treatment-plans.ts';
import { answerReader, chosenFrom } from './answers.ts';
import type { RawAnswers } from './progress.ts';

export const heartwormAnswers = ['notTested', 'negative', 'positive', 'inTreatment'] as const;
export const scheduledPlans = ['threeInjections', 'slowKill'] as const;
export const parasiteProducts = ['preventative', 'wormer'] as const;

const tickedSlots = [...coreVaccines, ...parasiteProducts, 'spayNeuter'] as const;
const slots = [...tickedSlots, 'heartworm', 'treatment', 'intact', 'medicalNotes'] as const;

/** The place of one record in an intake. Its answers are `SLOT`, `SLOTDate` and `SLOTName`. */
export type HistorySlot = (typeof slots)[number];
export type IntakeHistory = Partial<Record<HistorySlot, RecordEntry>>;

const ARRIVED_IN_TREATMENT = 'Arrived in heartworm treatment.';
const ARRIVED_INTACT = 'Not spayed or neutered at intake';
const STEP_NEEDS_DATE = 'Enter the day that this step was given, or choose “Not sure” above.';

function lastStepIn(answers: RawAnswers) {
  const plan = answers.heartworm === 'inTreatment' && chosenFrom(scheduledPlans, answers.plan);
  const step = plan && chosenFrom(stepsOfPlan(plan), answers.treatment);
  return plan && step ? { ...stepRecords[step], plan, step } : null;
}

/** The medical records that step 3 describes. A date left empty is a date unknown. */
export function readHistory(
  answers: RawAnswers,
  dog: { id: string; intakeDate: Day; birthDate: Day | null },
  today: Day,
) {
  const { read, errors } = answerReader(answers);
  const history: IntakeHistory = {};
  const pastDay = optionalTypedDay(today);
  const dayIn = (slot: HistorySlot) => read(`${slot}Date`, pastDay);

  function add(slot: HistorySlot, entry: RecordEntry, day = dayIn(slot)) {
    const dated = { ...entry, date: day ?? entry.date ?? dog.intakeDate, dateUnknown: !day };
    const nextDue = suggestNextDue(dated, { birthDate: dog.birthDate, records: [] });
    history[slot] = { ...dated, id: derivedId(dog.id, slot), nextDue };
  }

  for (const name of coreVaccines)
    if (answers[name] === 'yes') add(name, { type: 'vaccine', name });

  const { heartworm } = answers;
  if (heartworm === 'negative' || heartworm === 'positive') {
    add('heartworm', { type: 'hwTest', result: heartworm });
  } else if (heartworm === 'inTreatment') {
    const step = lastStepIn(answers);
    const givenOn = step && read('treatmentDate', pastDay.pipe(z.string(STEP_NEEDS_DATE)));
    add('heartworm', {
      type: 'hwTest',
      result: 'positive',
      plan: chosenFrom(scheduledPlans, answers.plan),
      notes: ARRIVED_IN_TREATMENT,
      // An undated test came before its treatment. Dated later, it would ask for a second course.
      date: givenOn && givenOn < dog.intakeDate ? givenOn : dog.intakeDate,
    });
    if (step && givenOn) add('treatment', step, givenOn);
  }

  if (answers.spayNeuter === 'yes') add('spayNeuter', { type: 'spayNeuter' });
  if (answers.spayNeuter === 'no') {
    add('intact', { type: 'note', name: ARRIVED_INTACT }, dog.intakeDate);
  }
  for (const type of parasiteProducts) {
    if (answers[type] === 'yes') add(type, { type, name: read(`${type}Name`, recordFields.name) });
  }
  const notes = read('medicalNotes', recordFields.notes);
  if (notes) add('medicalNotes', { type: 'note', notes }, dog.intakeDate);
  return { history, errors };
}

function answersOfRecord(slot: HistorySlot, record: RecordEntry): RawAnswers {
  const date = { [`${slot}Date`]: record.dateUnknown ? '' : (record.date ?? '') };
  switch (slot) {
    case 'heartworm': {
      const status = record.notes === ARRIVED_IN_TREATMENT ? 'inTreatment' : record.result;
      return { ...date, heartworm: status ?? '', plan: record.plan ?? '' };
    }
    case 'treatment':
      return { ...date, treatment: record.step ?? '' };
    case 'intact':
      return { spayNeuter: 'no' };
    case 'medicalNotes':
      return { medicalNotes: record.notes ?? '' };
    case 'preventative':
    case 'wormer':
      return { ...date, [slot]: 'yes', [`${slot}Name`]: record.name ?? '' };
    default:
      return { ...date, [slot]: 'yes' };
  }
}

/** The answers that read back as these records of an intake. */
export function answersOfHistory(dogId: string, records: RecordEntry[]): RawAnswers {
  const answers: RawAnswers = {};
  for (const slot of slots) {
    const record = records.find(({ id }) => id === derivedId(dogId, slot));
    if (record) Object.assign(answers, answersOfRecord(slot, record));
  }
  return answers;
}

/** A date that the wizard filled in. Its copy tells later whether the user has changed it. */
export const offeredDate = (slot: HistorySlot, date: string): RawAnswers => ({
  [`${slot}Date`]: date,
  [`${slot}OfferedDate`]: date,
});

const isAsOffered = (answers: RawAnswers, slot: HistorySlot) =>
  answers[`${slot}Date`] === answers[`${slot}OfferedDate`];

/**
 * A tap in step 3, with the date that it offers: the intake's, but unknown for what usually lies
 * long before it. A date that the user gave stays.
 */
export function historyTap(answers: RawAnswers, slot: HistorySlot, answer: string): RawAnswers {
  const date = slot === 'spayNeuter' || answer === 'inTreatment' ? '' : (answers.intakeDate ?? '');
  return { [slot]: answer, ...(isAsOffered(answers, slot) && offeredDate(slot, date)) };
}

/** Changed answers, with the dates that were copied from the intake's following a correction of it. */
export function withDatesFollowing(
  answers: RawAnswers,
  changed: RawAnswers,
  today: Day,
): RawAnswers {
  const { intakeDate } = changed;
  if (!intakeDate || !typedDay(today).safeParse(intakeDate).success) return changed;
  const copies = slots.filter((slot) => answers[`${slot}Date`] && isAsOffered(answers, slot));
  return Object.assign({}, ...copies.map((slot) => offeredDate(slot, intakeDate)), changed);
}
