import { seriesOf } from './care.ts';
import {
  heartwormDuesOf,
  isClearingTest,
  isTreatmentRecord,
  openSteps,
  standingPositives,
} from './heartworm.ts';
import { newestFirst, type MedicalRecord, type RecordType } from './record.ts';
import { stepAfter, stepRecords } from './treatment-plans.ts';

/** What is known of a record before anyone has typed. One made here never holds a dose. */
export type RecordStart = Pick<MedicalRecord, 'type'> & Partial<MedicalRecord>;

export const heartwormTypes: readonly RecordType[] = ['doxy', 'hwTreatment', 'hwTest'];

/** The record that "Done" fills in: a plan's next step, the next dose, or a surgery's recheck. */
export function recordAfter(earlier: MedicalRecord): RecordStart {
  const { id: followsRecordId, type, name, plan } = earlier;
  if (type === 'surgery') return { type: 'note', name, followsRecordId };
  if (!isTreatmentRecord(earlier)) return { type, name, followsRecordId };
  const step = stepAfter(earlier)?.step;
  return { type, name, plan, followsRecordId, ...(step && { ...stepRecords[step], step }) };
}

/** The antigen test that ends a course with no last step of its own. */
export const retestAfter = ({ id, plan }: MedicalRecord): RecordStart => ({
  ...stepRecords.retest,
  plan,
  step: 'retest',
  followsRecordId: id,
});

function lastInChain(records: MedicalRecord[], from: string): string {
  const [next] = records.filter((record) => record.followsRecordId === from).sort(newestFirst);
  return next ? lastInChain(records, next.id) : from;
}

/**
 * What a new plan follows: the positive test, or the end of a course that was begun for it and
 * stopped. Every phone finds the same record, so two that start the plan make one.
 */
export function planAnchorId(records: MedicalRecord[]): string | null {
  const testId =
    heartwormDuesOf(records).find(({ task }) => task === 'positive')?.recordId ??
    standingPositives(records).at(-1)?.id;
  return testId && openSteps(records).length === 0 ? lastInChain(records, testId) : null;
}

export const firstStepFor = (records: MedicalRecord[]): RecordStart => ({
  ...stepRecords.doxyStarted,
  plan: 'threeInjections',
  step: 'doxyStarted',
  followsRecordId: planAnchorId(records) ?? undefined,
});

/** The open steps that a record could answer. A saved one cannot answer its own course's end. */
export function answerableSteps(records: MedicalRecord[], saved?: MedicalRecord) {
  const ownEnd = saved && lastInChain(records, saved.id);
  return openSteps(records).filter(
    ({ id, date }) => !saved || (id !== ownEnd && date <= saved.date),
  );
}

export const isMonthlyCourse = (step: MedicalRecord) =>
  step.plan === 'slowKill' && isTreatmentRecord(step);

/** Only a negative antigen test ends slow kill, and only more of the same ends a reminder. */
export function settles(record: MedicalRecord, earlier: MedicalRecord): boolean {
  if (record.type === 'hwTest' && isMonthlyCourse(earlier)) return isClearingTest(record);
  if (record.type !== earlier.type || isTreatmentRecord(earlier)) return true;
  const continued = seriesOf({ ...record, id: earlier.id });
  return seriesOf(earlier).every((series) => continued.includes(series));
}
