import {
  awaitsResult,
  CARE_NOTICE_DAYS,
  daysBetween,
  type Day,
  type HeartwormTask,
  type MedicalRecord,
} from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from './dates';
import { dotted } from './dogs';

type Titled = Pick<MedicalRecord, 'type' | 'name'> & Partial<Pick<MedicalRecord, 'step'>>;

/** `Rabies`, `Injection 2` or `Heartworm test`. A test's name is only its kind, so it is a detail. */
export function recordTitle({ type, name, step }: Titled): string {
  if (type === 'hwTest') return t('medical.type.hwTest');
  return step ? t(`medical.step.${step}`) : (name ?? t(`medical.type.${type}`));
}

/** What a record holds beyond its title and dates: `Antigen · Negative · Elm Street Clinic`. */
export function recordDetail(record: MedicalRecord): string {
  const { type, name, step, result, doseMg, tagNumber } = record;
  return dotted(
    name && (step || type === 'hwTest' ? name : t(`medical.type.${type}`)),
    type === 'hwTest' && t(`medical.result.${result ?? 'waiting'}`),
    doseMg !== null && t('medical.milligrams', { dose: doseMg }),
    record.frequency,
    tagNumber && t('medical.tag', { tag: tagNumber }),
    record.clinic,
  );
}

export const recordDay = ({ date, dateUnknown }: Pick<MedicalRecord, 'date' | 'dateUnknown'>) =>
  dateUnknown ? t('medical.dateUnknown') : spellDay(date);

/** What a record's reminder is for. */
export function careName(record: Pick<MedicalRecord, 'type' | 'name' | 'result'>): string {
  if (awaitsResult(record)) return t('medical.testResult');
  const title = recordTitle(record);
  return record.type === 'surgery' ? t('medical.recheck', { surgery: title }) : title;
}

export const taskName = (task: HeartwormTask) => t(`medical.task.${task}`);

/** `2 days overdue`, `due tomorrow` or, past two weeks ahead, `due Mar 3, 2027`. */
export function spellDue(dueDate: Day, today: Day): string {
  const days = daysBetween(today, dueDate);
  if (days < 0) return t('medical.due.overdue', { count: -days });
  return days <= CARE_NOTICE_DAYS
    ? t('medical.due.ahead', { count: days })
    : t('medical.due.on', { day: spellDay(dueDate) });
}

export const spellRestriction = ({ until }: { until: Day | null }) =>
  until ? t('medical.timeline.restUntil', { day: spellDay(until) }) : t('medical.timeline.rest');
