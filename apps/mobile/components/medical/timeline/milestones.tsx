import {
  awaitsResult,
  isPositiveTest,
  type ComingStep,
  type HeartwormAlert,
  type MedicalRecord,
} from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { recordDay, recordTitle, taskName } from '@/lib/wording/medical';
import { AlertLine } from '../due/AlertLine';
import { alertLooks, stateLooks, type Look } from '../looks';
import type { MilestoneProps } from './Milestone';

const LATER = { when: 'later', icon: 'circle-outline', tone: 'muted' } as const;

function lookOf(record: MedicalRecord): Look {
  if (isPositiveTest(record)) return stateLooks.positive;
  if (awaitsResult(record)) return stateLooks.waiting;
  return record.type === 'note' ? { icon: 'minus-circle', tone: 'muted' } : stateLooks.current;
}

export const pastMilestone = (record: MedicalRecord): MilestoneProps => ({
  ...lookOf(record),
  when: 'past',
  title: recordTitle(record),
  detail: dotted(
    recordDay(record),
    record.type === 'hwTest' && t(`medical.result.${record.result ?? 'waiting'}`),
    record.type === 'hwTest' && record.name,
    record.doseMg !== null && t('medical.milligrams', { dose: record.doseMg }),
    record.frequency,
  ),
});

export const nextMilestone = (
  title: string,
  detail: string,
  alert?: HeartwormAlert,
): MilestoneProps => ({
  when: 'next',
  icon: 'record-circle-outline',
  tone: alert ? alertLooks[alert.level].tone : 'action',
  title,
  detail,
  children: alert && <AlertLine {...alert} />,
});

export const comingMilestones = (step: ComingStep, alert?: HeartwormAlert): MilestoneProps[] => [
  nextMilestone(
    taskName(step.task),
    t('medical.timeline.next', { day: spellDay(step.dueDate) }),
    alert,
  ),
  ...step.projected.map((projected) => ({
    ...LATER,
    title: taskName(projected.step),
    detail: t('medical.timeline.projected', { day: spellDay(projected.day) }),
  })),
  ...(step.endsWithTest
    ? [{ ...LATER, title: taskName('retest'), detail: t('medical.timeline.untilNegative') }]
    : []),
];
