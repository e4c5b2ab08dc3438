import { sortBy } from 'es-toolkit/array';
import { hasNothingScheduled, heartwormDuesOf, type HeartwormDue } from '../medical/heartworm.ts';
import type { MedicalRecord } from '../medical/record.ts';

export interface AdoptionCaution {
  kind: 'untreated' | 'openStep' | 'nothingScheduled' | 'notAltered';
  /** The positive test, or the step that is due first. */
  due?: HeartwormDue;
}

function heartwormCaution(records: MedicalRecord[]): AdoptionCaution[] {
  const [due] = sortBy(heartwormDuesOf(records), [({ task }) => task !== 'positive', 'dueDate']);
  if (due) return [{ kind: due.task === 'positive' ? 'untreated' : 'openStep', due }];
  return hasNothingScheduled(records) ? [{ kind: 'nothingScheduled' }] : [];
}

/** What an adopter should hear before the dog goes home. None of it blocks an adoption. */
export function adoptionCautions(records: MedicalRecord[]): AdoptionCaution[] {
  const altered = records.some(({ type }) => type === 'spayNeuter');
  return heartwormCaution(records).concat(altered ? [] : [{ kind: 'notAltered' }]);
}
