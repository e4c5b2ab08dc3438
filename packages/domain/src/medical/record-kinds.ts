import { coreVaccines } from './products.ts';
import type { RecordType } from './record.ts';

/** Fields that only some types have. Every type has a date, a clinic, notes and a picture. */
export const typeFields = [
  'name',
  'result',
  'doseMg',
  'frequency',
  'tagNumber',
  'nextDue',
  'plan',
  'step',
] as const;
export type TypeField = (typeof typeFields)[number];

export interface RecordKind {
  fields: readonly TypeField[];
  /** Offered as one tap. Any other name can be typed. */
  commonNames?: readonly string[];
  /** One form may save it for several dogs. */
  forSeveralDogs?: boolean;
}

/** The one table behind the record editor. */
export const recordKinds: Record<RecordType, RecordKind> = {
  vaccine: {
    fields: ['name', 'tagNumber', 'nextDue'],
    commonNames: coreVaccines,
    forSeveralDogs: true,
  },
  hwTest: {
    fields: ['name', 'result', 'nextDue', 'plan', 'step'],
    commonNames: ['Antigen', 'Microfilaria'],
  },
  hwTreatment: {
    fields: ['name', 'doseMg', 'nextDue', 'plan', 'step'],
    commonNames: ['Melarsomine', 'Moxidectin'],
  },
  doxy: { fields: ['doseMg', 'frequency', 'nextDue', 'plan', 'step'] },
  preventative: {
    fields: ['name', 'nextDue'],
    commonNames: [
      'Heartgard',
      'Interceptor',
      'Simparica Trio',
      'NexGard',
      'Bravecto',
      'ProHeart 6',
      'ProHeart 12',
    ],
    forSeveralDogs: true,
  },
  wormer: {
    fields: ['name', 'doseMg', 'nextDue'],
    commonNames: ['Pyrantel', 'Panacur', 'Drontal', 'Ponazuril'],
    forSeveralDogs: true,
  },
  spayNeuter: { fields: [] },
  healthCert: { fields: ['nextDue'] },
  surgery: {
    fields: ['name', 'nextDue'],
    commonNames: ['Dental', 'Mass removal', 'Hernia repair'],
  },
  note: { fields: ['name'] },
};
