import {
  addSpan,
  derivedId,
  stepAfter,
  stepRecords,
  suggestNextDue,
  type Day,
  type DueSubject,
  type NextStep,
  type TreatmentStep,
} from '@dogear/domain';
import { mapValues } from 'es-toolkit/object';
import type { Entry } from './calls.ts';

export const CLINIC = 'Creekside Animal Clinic';

export const daysBefore = (day: Day, days: number) => addSpan(day, { days: -days });

/** A record with the due date that the app would offer for it. */
export const withDue = (entry: Entry & DueSubject, birthDate: Day | null = null): Entry => ({
  nextDue: suggestNextDue(entry, { birthDate, records: [] }),
  ...entry,
});

export const heartwormTest = (result: 'positive' | 'negative', date: Day) =>
  withDue({ type: 'hwTest', name: 'Antigen', result, date, clinic: CLINIC });

/** What a grown dog gets at its first visit to the vet, besides the heartworm test. */
export function firstVisit(date: Day, tagNumber: string): Entry[] {
  const visit = { date, clinic: CLINIC };
  return [
    { ...visit, type: 'vaccine', name: 'DHPP', nextDue: addSpan(date, { years: 1 }) },
    withDue({ ...visit, type: 'vaccine', name: 'Rabies', tagNumber }),
    withDue({ ...visit, type: 'vaccine', name: 'Bordetella' }),
    { ...visit, type: 'spayNeuter' },
  ];
}

export const monthlyDoses = (name: string, latest: Day, count: number) =>
  Array.from({ length: count }, (_, months) =>
    withDue({ type: 'preventative', name, date: addSpan(latest, { months: -months }) }),
  );

export interface Course {
  plan: 'threeInjections' | 'slowKill';
  stepsDone: number;
  /** When the next step is due. Those before it were each given on time. */
  nextDue: Day;
}

/** A positive test and the steps of treatment given since, earliest first. */
export function heartwormCourse(dogId: string, { plan, stepsDone, nextDue }: Course): Entry[] {
  const done: NextStep[] = [];
  let step: TreatmentStep = 'doxyStarted';
  while (done.length < stepsDone) {
    const next: NextStep | null = stepAfter({ plan, step });
    if (!next) break;
    done.push({ step, after: next.after });
    step = next.step;
  }

  const entries: Entry[] = [];
  let due = nextDue;
  for (const [position, given] of [...done.entries()].reverse()) {
    const date = addSpan(
      due,
      mapValues(given.after, (amount = 0) => -amount),
    );
    entries.unshift({
      id: derivedId(dogId, `step ${position}`),
      followsRecordId: position > 0 ? derivedId(dogId, `step ${position - 1}`) : null,
      ...stepRecords[given.step],
      ...(given.step === 'doxyStarted' && { doseMg: 200, frequency: 'Twice a day' }),
      plan,
      step: given.step,
      date,
      nextDue: due,
      clinic: CLINIC,
    });
    due = date;
  }
  return [heartwormTest('positive', daysBefore(due, 2)), ...entries];
}
