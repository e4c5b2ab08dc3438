import type { Day } from '../common/day.ts';
import { compareText } from '../common/text.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import { summarize, type DogSummary } from '../dogs/summary.ts';
import { heartwormAlerts } from './alerts.ts';
import { careReminders, latestBySeries } from './care.ts';
import { awaitsResult, standingPositives, type HeartwormDue } from './heartworm.ts';
import type { VaccineFamily } from './products.ts';
import { newestFirst, type MedicalRecord, type RecordType } from './record.ts';
import { suggestNextDue } from './suggested-due.ts';

export type GlanceTopic = 'heartworm' | VaccineFamily | 'preventative' | 'spayNeuter';

/** The last three are heartworm's alone. */
export type GlanceState =
  'current' | 'due' | 'overdue' | 'unknown' | 'waiting' | 'positive' | 'inTreatment';

export interface Glance {
  topic: GlanceTopic;
  state: GlanceState;
  /** The record that the state rests on. */
  record?: MedicalRecord;
  /** When that record's next dose or test is due. */
  dueDate?: Day;
  /** What heartworm treatment calls for first. */
  step?: HeartwormDue;
}

/** The record to add where nothing is known. */
export const glanceRecords: Record<GlanceTopic, { type: RecordType; name?: string }> = {
  heartworm: { type: 'hwTest', name: 'Antigen' },
  distemper: { type: 'vaccine', name: 'DA2PPv' },
  bordetella: { type: 'vaccine', name: 'Bordetella' },
  rabies: { type: 'vaccine', name: 'Rabies' },
  preventative: { type: 'preventative' },
  spayNeuter: { type: 'spayNeuter' },
};

function treatmentOf(dog: DogSummary, today: Day): Pick<Glance, 'state' | 'step'> | null {
  const [alert] = heartwormAlerts([dog], today);
  if (alert) return { state: alert.level === 'overdue' ? 'overdue' : 'due', step: alert };
  const [step] = [...dog.heartwormDues].sort((a, b) => compareText(a.dueDate, b.dueDate));
  return step ? { state: 'inTreatment', step } : null;
}

/** Where a dog stands on each routine matter. It is due or overdue only where the Dashboard says so. */
export function medicalGlance(file: DogFile, today: Day): Glance[] {
  const { records, dog } = file;
  const summary = summarize(file);
  const latest = [...latestBySeries(records)];
  const reminders = careReminders([summary], today);

  function routine(topic: GlanceTopic, series: RegExp): Glance {
    const own = latest.filter(([key]) => series.test(key)).map(([, record]) => record);
    const pressing = reminders.find(({ recordId }) => own.some(({ id }) => id === recordId));
    const record = own.find(({ id }) => id === pressing?.recordId) ?? own.sort(newestFirst)[0];
    if (!record) return { topic, state: 'unknown' };
    if (awaitsResult(record)) return { topic, record, state: 'waiting' };

    const dueDate = summary.careDues.find(({ recordId }) => recordId === record.id)?.dueDate;
    if (pressing) {
      return { topic, record, dueDate, state: pressing.dueDate < today ? 'overdue' : 'due' };
    }
    const goodUntil = record.nextDue ?? suggestNextDue(record, { ...dog, records }) ?? '';
    return { topic, record, dueDate, state: goodUntil >= today ? 'current' : 'unknown' };
  }

  const positive = standingPositives(records).at(-1);
  const treatment =
    treatmentOf(summary, today) ?? (summary.nothingScheduled && { state: 'positive' as const });
  const altered = records.find(({ type }) => type === 'spayNeuter');
  return [
    treatment
      ? { topic: 'heartworm', record: positive, ...treatment }
      : routine('heartworm', /^hwTest$/),
    routine('distemper', /^vaccine:distemper$/),
    routine('bordetella', /^vaccine:bordetella$/),
    routine('rabies', /^vaccine:rabies$/),
    routine('preventative', /^preventative:/),
    { topic: 'spayNeuter', state: altered ? 'current' : 'unknown', record: altered },
  ];
}
