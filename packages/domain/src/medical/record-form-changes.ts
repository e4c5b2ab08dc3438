import { heartwormTypes } from './next-record.ts';
import type { RecordForm } from './record-form.ts';
import { recordKinds } from './record-kinds.ts';
import {
  treatmentSteps,
  type MedicalRecord,
  type RecordType,
  type TreatmentPlan,
  type TreatmentStep,
} from './record.ts';
import { planSchedules, stepAfter, stepRecords } from './treatment-plans.ts';

/** The steps at which a plan can be started, in order. */
export const stepsOfPlan = (plan: TreatmentPlan | null) =>
  treatmentSteps.filter((step) => plan && step in planSchedules[plan]);

/** Keeps the fields that every type has. A dose above all must not pass to another drug. */
const asType = (form: RecordForm, type: RecordType): RecordForm => ({
  ...form,
  type,
  name: type === 'hwTest' ? (stepRecords.retest.name ?? '') : '',
  result: '',
  doseMg: '',
  frequency: '',
  tagNumber: '',
  nextDue: null,
  rabiesYears: '1',
  plan: null,
  step: null,
  alsoDogIds: recordKinds[type].forSeveralDogs ? form.alsoDogIds : [],
});

export function withStep(form: RecordForm, step: TreatmentStep): RecordForm {
  const { type, name } = stepRecords[step];
  const sameDrug = type === form.type && (!form.step || stepRecords[form.step].name === name);
  const kept = sameDrug ? form : asType(form, type);
  return { ...kept, name: kept.name || (name ?? ''), plan: form.plan, step };
}

/** Puts a record on a plan, at the nearest step of its type after the one that it follows. */
export function withPlan(
  form: RecordForm,
  plan: TreatmentPlan | null,
  records: MedicalRecord[],
): RecordForm {
  if (form.type === 'hwTest') return { ...form, plan, step: plan && 'retest' };
  const earlier = records.find(({ id }) => id === form.followsRecordId);
  const fitting = stepsOfPlan(plan).filter((step) => stepRecords[step].type === form.type);
  const step = [form.step, stepAfter({ plan, step: earlier?.step })?.step, ...fitting].find(
    (candidate) => candidate && fitting.includes(candidate),
  );
  return step ? withStep({ ...form, plan }, step) : { ...form, plan, step: null };
}

export function withType(form: RecordForm, type: RecordType, records: MedicalRecord[]): RecordForm {
  const changed = asType(form, type);
  if (!heartwormTypes.includes(form.type) || !heartwormTypes.includes(type)) {
    return { ...changed, followsRecordId: '' };
  }
  const staysOnPlan = type !== 'hwTest' || form.followsRecordId;
  return staysOnPlan ? withPlan(changed, form.plan, records) : changed;
}

/** The user has said which open step a record answers, or that it answers none. */
export function withAnswer(form: RecordForm, earlier: MedicalRecord | null): RecordForm {
  if (!earlier && !form.followsRecordId) return { ...form, followsRecordId: null };
  const linked = { ...form, followsRecordId: earlier?.id ?? null, step: null };
  return withPlan(linked, earlier?.plan ?? null, earlier ? [earlier] : []);
}
