import { addSpan, daysBetween, type Day, type Span } from '../common/day.ts';
import { isClearingTest, isPositiveTest, standingPositives } from './heartworm.ts';
import { preventativeNamed, vaccineFamily } from './products.ts';
import type { MedicalRecord } from './record.ts';
import { stepAfter } from './treatment-plans.ts';

export type DueSubject = Pick<MedicalRecord, 'type' | 'date'> &
  Partial<Pick<MedicalRecord, 'id' | 'name' | 'dateUnknown' | 'result' | 'plan' | 'step'>>;

/** The dog's birth date and the records that it has besides this one. */
export interface DueBackground {
  birthDate: Day | null;
  records: MedicalRecord[];
}

const YEAR = { years: 1 };

const isYoungerThan = (weeks: number, birthDate: Day | null, on: Day) =>
  birthDate !== null && daysBetween(birthDate, on) < weeks * 7;

function vaccineInterval(dose: DueSubject, { birthDate, records }: DueBackground): Span | null {
  const family = vaccineFamily(dose.name ?? null);
  if (family !== 'distemper') return family && YEAR;
  const hadEarlierDose = records.some(
    (other) =>
      other.id !== dose.id &&
      other.type === 'vaccine' &&
      !other.dateUnknown &&
      other.date < dose.date &&
      vaccineFamily(other.name) === family,
  );
  return hadEarlierDose && !isYoungerThan(20, birthDate, dose.date) ? YEAR : { weeks: 3 };
}

const wasCleared = (records: MedicalRecord[]) =>
  records.some(isPositiveTest) &&
  records.some(isClearingTest) &&
  standingPositives(records).length === 0;

function intervalAfter(record: DueSubject, dog: DueBackground): Span | null {
  switch (record.type) {
    case 'vaccine':
      return vaccineInterval(record, dog);
    case 'hwTest':
      return record.result === 'negative' ? YEAR : null;
    case 'hwTreatment':
    case 'doxy':
      if (record.step === 'moxidectin' && wasCleared(dog.records)) return null;
      return stepAfter(record)?.after ?? null;
    case 'wormer':
      return isYoungerThan(12, dog.birthDate, record.date) ? { weeks: 2 } : { months: 1 };
    case 'preventative':
      return preventativeNamed(record.name ?? null).lasts;
    case 'healthCert':
      return { days: 30 };
    default:
      return null;
  }
}

/** The due date that the app offers for a record. The vet's own date always wins over it. */
export function suggestNextDue(record: DueSubject, dog: DueBackground): Day | null {
  const interval = record.dateUnknown ? null : intervalAfter(record, dog);
  return interval && addSpan(record.date, interval);
}
