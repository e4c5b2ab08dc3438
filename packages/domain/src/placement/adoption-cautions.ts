import { sortBy } from 'es-toolkit/array';
import type { Day } from '../common/day.ts';
import { hasNothingScheduled, heartwormDuesOf } from '../medical/heartworm.ts';
import type { MedicalRecord } from '../medical/record.ts';

export interface AdoptionCaution {
  kind: 'untreated' | 'openStep' | 'nothingScheduled' | 'notAltered';
  /** Of the positive test, or when the step is due. */
  day?: Day;
}

function heartwormCaution(records: MedicalRecord[]): AdoptionCaution[] {
  const [due] = sortBy(heartwormDuesOf(records), [({ task }) => task !== 'positive', 'dueDate']);
  if (due) return [{ kind: due.task === 'positive' ? 'untreated' : 'openStep', day: due.dueDate }];
  return hasNothingScheduled(records) ? [{ kind: 'nothingScheduled' }] : [];
}

/** What an adopter should hear before the dog goes home. None of it blocks an adoption. */
export function adoptionCautions(records: MedicalRecord[]): AdoptionCaution[] {
  const altered = records.some(({ type }) => type === 'spayNeuter');
  return heartwormCaution(records).concat(altered ? [] : [{ kind: 'notAltered' }]);
}
