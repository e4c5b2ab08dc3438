import { heartwormAlerts, Refusal, requireFile, utcDayOf, type Day } from '@dogear/domain';
import { loadDogSlot } from '../db/dog-files.ts';
import { alertSourcesOf, draftsJson, searchDogsJson, type DogSearch } from '../db/dog-lists.ts';
import { ownRowsById, type Scope } from '../db/scope.ts';
import { thisInstant } from './clock.ts';
import { Encoded } from './encoded.ts';

export { statusCountsOf } from '../db/dog-lists.ts';

export const readDogFile = async (scope: Scope, dogId: string) =>
  requireFile(await loadDogSlot(scope, dogId));

/** The dog that a record, a document or an adopter belongs to. */
export async function dogIdOfPart(scope: Scope, partId: string, noun: string): Promise<string> {
  const [part] = await ownRowsById(scope, 'dogParts', [partId], ['dogId']);
  if (!part) throw new Refusal('notFound', `There is no such ${noun}.`);
  return part.dogId;
}

export async function listDogs(scope: Scope, search: DogSearch) {
  const { json, total } = await searchDogsJson(scope, search);
  return new Encoded(json, total);
}

export const listDrafts = async (scope: Scope) => new Encoded(await draftsJson(scope));

export const alertsOf = async (scope: Scope, today: Day = utcDayOf(thisInstant())) =>
  heartwormAlerts(await alertSourcesOf(scope), today);
