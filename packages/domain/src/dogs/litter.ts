import type { Dog } from './dog.ts';

type Born = Pick<Dog, 'birthDate' | 'intakeDate'>;

/** No litter is stored: dogs that were born on one day and taken in on one day are taken for one. */
export const areLittermates = (a: Born, b: Born) =>
  a.birthDate !== null && a.birthDate === b.birthDate && a.intakeDate === b.intakeDate;
