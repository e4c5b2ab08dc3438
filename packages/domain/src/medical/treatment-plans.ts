import type { Span } from '../common/day.ts';
import type { MedicalRecord, RecordType, TreatmentPlan, TreatmentStep } from './record.ts';

/** The record that each step is saved as. */
export const stepRecords: Record<TreatmentStep, { type: RecordType; name: string | null }> = {
  doxyStarted: { type: 'doxy', name: null },
  doxyFinished: { type: 'doxy', name: null },
  injection1: { type: 'hwTreatment', name: 'Melarsomine' },
  injection2: { type: 'hwTreatment', name: 'Melarsomine' },
  injection3: { type: 'hwTreatment', name: 'Melarsomine' },
  moxidectin: { type: 'hwTreatment', name: 'Moxidectin' },
  retest: { type: 'hwTest', name: 'Antigen' },
};

export interface NextStep {
  step: TreatmentStep;
  after: Span;
}

/** For each plan, what follows each step, counted from the day that the step was really given. */
export const planSchedules: Record<TreatmentPlan, Partial<Record<TreatmentStep, NextStep>>> = {
  threeInjections: {
    doxyStarted: { step: 'doxyFinished', after: { days: 28 } },
    doxyFinished: { step: 'injection1', after: { days: 32 } },
    injection1: { step: 'injection2', after: { days: 30 } },
    injection2: { step: 'injection3', after: { days: 1 } },
    injection3: { step: 'retest', after: { months: 9 } },
  },
  slowKill: {
    doxyStarted: { step: 'doxyFinished', after: { days: 28 } },
    doxyFinished: { step: 'moxidectin', after: { months: 1 } },
    moxidectin: { step: 'moxidectin', after: { months: 1 } },
  },
  vetDates: {},
};

/** What a record's plan puts after it, or null where the vet sets the dates. */
export const stepAfter = ({ plan, step }: Partial<Pick<MedicalRecord, 'plan' | 'step'>>) =>
  (plan && step && planSchedules[plan][step]) ?? null;
