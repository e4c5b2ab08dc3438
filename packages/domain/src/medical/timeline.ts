import { addSpan, type Day } from '../common/day.ts';
import { later } from '../common/last-write.ts';
import { compareText } from '../common/text.ts';
import {
  hasNothingScheduled,
  isClearingTest,
  isPositiveTest,
  isTreatmentRecord,
  openSteps,
  taskAfter,
  type HeartwormDue,
} from './heartworm.ts';
import { isMonthlyCourse } from './next-record.ts';
import { newestFirst, type MedicalRecord, type OpenRecord, type TreatmentStep } from './record.ts';
import { stepAfter } from './treatment-plans.ts';

const REST_AFTER_LAST_INJECTION = { weeks: 8 };

export interface ProjectedStep {
  step: TreatmentStep;
  day: Day;
}

export interface ComingStep extends HeartwormDue {
  projected: ProjectedStep[];
  /** It repeats until an antigen test is negative. */
  endsWithTest: boolean;
}

function projectFrom(plan: MedicalRecord['plan'], { step, day }: ProjectedStep): ProjectedStep[] {
  const next = stepAfter({ plan, step });
  if (!next) return [];
  const projected = { step: next.step, day: addSpan(day, next.after) };
  return next.step === step ? [projected] : [projected, ...projectFrom(plan, projected)];
}

function comingAfter(open: OpenRecord, today: Day): ComingStep {
  const step = stepAfter(open)?.step;
  return {
    recordId: open.id,
    dueDate: open.nextDue,
    task: taskAfter(open),
    // A late step can be given today at the soonest, which moves those after it.
    projected: step ? projectFrom(open.plan, { step, day: later(open.nextDue, today) }) : [],
    endsWithTest: isMonthlyCourse(open),
  };
}

/** The tests, treatments and stopped steps since the dog was last clear, oldest first. */
function currentBout(records: MedicalRecord[]): MedicalRecord[] {
  const clearOn = records.filter(isClearingTest).sort(newestFirst)[0]?.date ?? '';
  const stepIds = new Set<string | null>(records.filter(isTreatmentRecord).map(({ id }) => id));
  return records
    .filter((record) => record.date >= clearOn && !isClearingTest(record))
    .filter(
      ({ id, type, followsRecordId }) =>
        type === 'hwTest' || stepIds.has(id) || stepIds.has(followsRecordId),
    )
    .sort((a, b) => Number(b.dateUnknown) - Number(a.dateUnknown) || newestFirst(b, a));
}

/** A dog's heartworm treatment, from its records alone. Null when none is needed or under way. */
export function treatmentTimeline(records: MedicalRecord[], today: Day) {
  const open = openSteps(records).sort((a, b) => compareText(a.nextDue, b.nextDue));
  if (open.length === 0 && !hasNothingScheduled(records)) return null;
  return {
    plan: open.find((step) => step.plan)?.plan ?? null,
    done: currentBout(records),
    coming: open.map((step) => comingAfter(step, today)),
  };
}

/** Null when the dog may exercise. `until` is its last day of rest, known once injection 3 is given. */
export function exerciseRestriction(
  records: MedicalRecord[],
  today: Day,
): { until: Day | null } | null {
  const bout = currentBout(records);
  // A dog that arrives mid-course may have no test on file.
  const showsWorms = records.some(isPositiveTest)
    ? isPositiveTest
    : (record: MedicalRecord) => record.plan !== null;
  if (!bout.some(showsWorms)) return null;

  const third = bout.filter(({ step }) => step === 'injection3').at(-1);
  if (!third) return { until: null };
  const until = addSpan(third.date, REST_AFTER_LAST_INJECTION);
  const begunAgain = bout.some((record) =>
    isPositiveTest(record)
      ? !record.dateUnknown && record.date > until
      : isTreatmentRecord(record) && record.step !== null && record.date > third.date,
  );
  if (begunAgain) return { until: null };
  return today <= until ? { until } : null;
}
