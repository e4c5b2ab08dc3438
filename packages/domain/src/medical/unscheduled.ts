import type { DogSummary } from '../dogs/summary.ts';

/** Positive dogs with nothing scheduled, less those whose untreated test is an alert already. */
export const unscheduledDogs = (dogs: DogSummary[]) =>
  dogs.filter((dog) => dog.nothingScheduled && dog.heartwormDues.length === 0);
