import type { Day } from '../common/day.ts';
import { compareText } from '../common/text.ts';
import { isMicrofilariaTest } from './products.ts';
import { openRecords, type MedicalRecord, type TreatmentStep } from './record.ts';
import { stepAfter } from './treatment-plans.ts';

/** What is due: a plan's step, more of a treatment with no plan, or an answer to a positive test. */
export type HeartwormTask = TreatmentStep | 'doxy' | 'hwTreatment' | 'positive';

export interface HeartwormDue {
  recordId: string;
  dueDate: Day;
  task: HeartwormTask;
}

export const isTreatmentRecord = ({ type }: Pick<MedicalRecord, 'type'>) =>
  type === 'hwTreatment' || type === 'doxy';

export const isPositiveTest = ({ type, result }: MedicalRecord) =>
  type === 'hwTest' && result === 'positive';

export const awaitsResult = ({ type, result }: Pick<MedicalRecord, 'type' | 'result'>) =>
  type === 'hwTest' && result === null;

/** A negative test that shows the adult worms gone, on a day that is known. */
export const isClearingTest = ({ type, result, name, dateUnknown }: MedicalRecord) =>
  type === 'hwTest' && result === 'negative' && !dateUnknown && !isMicrofilariaTest(name);

export const openSteps = (records: MedicalRecord[]) =>
  openRecords(records).filter(isTreatmentRecord);

/** The day from which treatment answers a test. An undated one came before what was given for it. */
function treatableFrom(test: MedicalRecord, records: MedicalRecord[]): Day {
  const given =
    test.dateUnknown && records.find(({ followsRecordId }) => followsRecordId === test.id);
  return given && given.date < test.date ? given.date : test.date;
}

/** Positive tests that no later negative has cleared, earliest first. */
export function standingPositives(records: MedicalRecord[]): MedicalRecord[] {
  return records
    .filter(isPositiveTest)
    .filter((test) => !records.some((other) => other.date > test.date && isClearingTest(other)))
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));
}

export const taskAfter = (record: MedicalRecord): HeartwormTask =>
  stepAfter(record)?.step ?? (record.type === 'doxy' ? 'doxy' : 'hwTreatment');

/** Everything heartworm that will alert once its day is near, whatever today is. */
export function heartwormDuesOf(records: MedicalRecord[]): HeartwormDue[] {
  const steps = openSteps(records);
  const dues = steps.map((step) => ({
    recordId: step.id,
    dueDate: step.nextDue,
    task: taskAfter(step),
  }));
  const treatments = records.filter(
    ({ type, dateUnknown }) => type === 'hwTreatment' && !dateUnknown,
  );
  const unanswered = standingPositives(records).find((test) => {
    const from = treatableFrom(test, records);
    return (
      !treatments.some(({ date }) => date >= from) && !steps.some(({ nextDue }) => nextDue >= from)
    );
  });
  return unanswered
    ? [{ recordId: unanswered.id, dueDate: unanswered.date, task: 'positive' }, ...dues]
    : dues;
}

/** A dog that came mid-course may have no positive test on file, and is positive until retested. */
function awaitsRetest(records: MedicalRecord[]): boolean {
  const untested = !records.some(isPositiveTest);
  const isInCourse = (record: MedicalRecord) =>
    isTreatmentRecord(record)
      ? untested && record.plan !== null
      : record.step === 'retest' && awaitsResult(record);
  const isCleared = ({ id, date }: MedicalRecord) =>
    records.some(
      (test) => (test.date >= date || test.followsRecordId === id) && isClearingTest(test),
    );
  return records.some((record) => isInCourse(record) && !isCleared(record));
}

export const hasNothingScheduled = (records: MedicalRecord[]) =>
  (standingPositives(records).length > 0 || awaitsRetest(records)) &&
  openSteps(records).length === 0;
