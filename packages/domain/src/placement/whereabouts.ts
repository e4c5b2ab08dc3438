import { partition } from 'es-toolkit/array';
import { dayOf, type Day } from '../common/day.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import type { Dog } from '../dogs/dog.ts';
import type { HistoryEntry } from './history.ts';

/** Whom the dog's status implies, but its file does not name. */
export function missingPerson({ status, adopterId, fosterId }: Dog): 'adopter' | 'foster' | null {
  if (status === 'InFoster') return fosterId ? null : 'foster';
  return (status === 'Pending' || status === 'Adopted') && !adopterId ? 'adopter' : null;
}

/** Everyone but the current adopter, latest first. */
export function pastAdopters({ dog, adopters }: DogFile) {
  const past = adopters.filter(({ id }) => id !== dog.adopterId).reverse();
  const [adoptions, applicants] = partition(past, ({ adoptedDate }) => adoptedDate !== null);
  return { adoptions, applicants };
}

/** The day of a move. An application's can have been corrected since it was logged. */
export function dayOfMove({ adopters }: DogFile, { reason, adopterId, date }: HistoryEntry): Day {
  if (reason !== 'applied') return date;
  return adopters.find(({ id }) => id === adopterId)?.applicationDate ?? date;
}

/** The day that the dog went to its present foster. */
export const fosteredSince = ({ history }: DogFile): Day | undefined =>
  history.findLast(({ reason }) => reason === 'placedWithFoster')?.date;

/** Whether the adoption that stands was entered on this day, whichever day it took place. */
export function markedAdoptedOn({ dog, history }: DogFile, day: Day): boolean {
  const adoption = history.findLast(({ reason }) => reason === 'adopted');
  return dog.status === 'Adopted' && adoption !== undefined && dayOf(new Date(adoption.at)) === day;
}
