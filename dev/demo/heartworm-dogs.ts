import { CLINIC, heartwormTest, type Course } from '../sample/records.ts';
import type { Cast } from './cast.ts';
import { fosterId } from './fosters.ts';

const inTreatment = (plan: Course['plan'], stepsDone: number, dueInDays: number) => ({
  course: { plan, stepsDone, dueInDays },
});

/** Red and amber alerts along both plans, a course that is on time, and one that has stalled. */
export const heartwormDogs = ({ arrives, someone, ago }: Cast) => [
  arrives(
    66,
    ['Hank', 'M', 'Coonhound', 'red', '5 years', 64],
    inTreatment('threeInjections', 2, -2),
  ).fostered(60, fosterId('lindqvist')),
  arrives(
    95,
    ['Maple', 'F', 'Pit Bull mix', 'blue', '3 years', 52],
    inTreatment('threeInjections', 3, 1),
  ).fostered(90, fosterId('lindqvist')),
  arrives(
    30,
    ['Juniper', 'F', 'Cattle Dog', 'speckled', '2 years', 38],
    inTreatment('threeInjections', 1, 3),
  ),
  arrives(
    14,
    ['Boone', 'M', 'Coonhound', 'blackAndTan', '4 years', 68],
    inTreatment('threeInjections', 1, 18),
  ).fostered(10, fosterId('whitaker')),
  arrives(
    165,
    ['Otis', 'M', 'Labrador Retriever', 'grizzled', '11 years', 74],
    inTreatment('slowKill', 5, -4),
  ).fostered(160, fosterId('whitaker')),
  arrives(
    64,
    ['Pearl', 'F', 'Great Pyrenees', 'white', '9 years', 88],
    inTreatment('slowKill', 2, 2),
  )
    .fostered(58, fosterId('whitaker'))
    .becomes(20, 'Available'),
  arrives(
    372,
    ['Ranger', 'M', 'German Shepherd', 'sable', '4 years', 71],
    inTreatment('threeInjections', 5, 0),
  )
    .fostered(365, fosterId('lindqvist'))
    .appliedFor(220, someone())
    .adopted(210),
  arrives(3, ['Dolly', 'F', 'Beagle', 'tricolor', '6 years', 27], {
    tests: [heartwormTest('positive', ago(1))],
  }),
  arrives(21, ['Tank', 'M', 'Boxer mix', 'masked', '6 years', 66], {
    profile: { sourceType: 'transfer', sourceNotes: 'Came partway through heartworm treatment.' },
    tests: [
      heartwormTest('positive', ago(88)),
      {
        type: 'hwTreatment',
        name: 'Melarsomine',
        date: ago(26),
        notes: `Given before transfer. ${CLINIC} wants the records before it books the next.`,
      },
    ],
  }),
];
