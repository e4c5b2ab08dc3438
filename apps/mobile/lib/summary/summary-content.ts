import {
  careDuesOf,
  compareText,
  exerciseRestriction,
  heartwormDuesOf,
  medicalGlance,
  newestFirst,
  recordTypes,
  treatmentTimeline,
  type Day,
  type DogFile,
  type MedicalRecord,
  type RecordType,
} from '@dogear/domain';
import { uniq } from 'es-toolkit/array';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted, spellAge, spellBirthDate, spellSex, spellWeight } from '@/lib/wording/dogs';
import {
  careName,
  recordDay,
  recordDetail,
  recordTitle,
  spellRestriction,
  taskName,
} from '@/lib/wording/medical';

// The summary leaves the rescue, so it holds only what is named here.

export interface SummaryLine {
  day: string;
  title: string;
  detail?: string;
  alert?: string;
  notes?: string;
}

const TOPICS = {
  vaccine: 'vaccines',
  hwTest: 'tests',
  hwTreatment: 'treatment',
  doxy: 'treatment',
  preventative: 'parasites',
  wormer: 'parasites',
  spayNeuter: 'surgery',
  surgery: 'surgery',
  healthCert: 'other',
  note: 'other',
} as const satisfies Record<RecordType, string>;

function profileFacts(file: DogFile, today: Day): [label: string, value?: string | null][] {
  const { dog } = file;
  const glances = medicalGlance(file, today);
  const test = glances.find(({ topic }) => topic === 'heartworm')?.record;
  const altered = glances.find(({ topic }) => topic === 'spayNeuter')?.record;
  const result = test && dotted(t(`medical.result.${test.result ?? 'waiting'}`), recordDay(test));
  return [
    [t('dogs.field.breed'), dog.breed],
    [t('dogs.field.sex'), spellSex(dog.sex)],
    [t('dogs.field.color'), dog.color],
    [t('dogs.field.ageText'), spellAge(dog, today)],
    [t('dogs.field.birthDate'), spellBirthDate(dog)],
    [t('dogs.field.weightLb'), spellWeight(dog.weightLb)],
    [t('dogs.field.microchip'), dog.microchip],
    [t('medical.type.spayNeuter'), altered && dotted(t('common.done'), recordDay(altered))],
    [t('medical.type.hwTest'), result],
  ];
}

/** From the records and not the Dashboard's reminders, which stop once a dog is adopted. */
function dueLines(records: MedicalRecord[], today: Day): SummaryLine[] {
  const due = (day: Day, title: string) => ({
    day,
    title,
    alert: day < today ? t('summary.overdue') : undefined,
  });
  const projected = treatmentTimeline(records, today)?.coming.flatMap((step) => step.projected);
  return [
    ...heartwormDuesOf(records).map(({ dueDate, task }) => due(dueDate, taskName(task))),
    ...careDuesOf(records).map((care) => due(care.dueDate, careName(care))),
    ...(projected ?? []).map(({ day, step }) => ({
      day,
      title: taskName(step),
      detail: t('summary.projected'),
    })),
  ]
    .sort((a, b) => compareText(a.day, b.day))
    .map((line) => ({ ...line, day: spellDay(line.day) }));
}

const recordLine = (record: MedicalRecord): SummaryLine => ({
  day: recordDay(record),
  title: recordTitle(record),
  detail: recordDetail(record),
  notes: record.notes,
});

export function summaryContent(file: DogFile, today: Day) {
  const records = [...file.records].sort(newestFirst);
  const rest = exerciseRestriction(records, today);
  const history = uniq(recordTypes.map((type) => TOPICS[type])).flatMap((topic) => {
    const lines = records.filter(({ type }) => TOPICS[type] === topic).map(recordLine);
    // A vet needs to see that there is no vaccine or test on file.
    const shown = lines.length > 0 || topic === 'vaccines' || topic === 'tests';
    return shown ? [{ title: t(`summary.topic.${topic}`), lines }] : [];
  });
  return {
    facts: profileFacts(file, today),
    restriction: rest && spellRestriction(rest),
    tables: [{ title: t('summary.due'), lines: dueLines(records, today) }, ...history],
  };
}
