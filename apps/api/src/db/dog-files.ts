import {
  isCounted,
  isShownToPartners,
  partnerViewOf,
  Refusal,
  type DogFile,
  type DogSlot,
  type DogSummary,
} from '@dogear/domain';
import { prepared } from './prepared.ts';
import { ownRowsById, saveOwnDog, saveOwnRow, type Scope } from './scope.ts';
import { orderKey } from './stored-text.ts';
import type { Database, Listing, Tables } from './tables.ts';

export async function loadDogSlot(scope: Scope, dogId: string): Promise<DogSlot> {
  const [row] = await ownRowsById(scope, 'dogs', [dogId], ['listing', 'file']);
  if (!row) return undefined;
  if (row.file) return JSON.parse(row.file);
  return row.listing === 'discarded' ? 'discarded' : 'deleted';
}

function listingOf(summary: DogSummary): Listing {
  if (isCounted(summary)) return summary.status;
  return summary.draft ? 'draft' : 'Closed';
}

/** Returns the JSON that was stored. */
export async function saveDogFile(scope: Scope, file: DogFile, summary: DogSummary) {
  const { id, name, keys, heartwormDues } = summary;
  const json = JSON.stringify(file);
  await saveOwnDog(scope, id, {
    listing: listingOf(summary),
    nameOrder: orderKey(keys.name),
    nameKey: keys.name,
    breedKey: keys.breed,
    chipKey: keys.chip,
    fosterId: summary.fosterId,
    alertSource: heartwormDues.length > 0 ? JSON.stringify({ id, name, heartwormDues }) : null,
    partnerView: isShownToPartners(file.dog) ? JSON.stringify(partnerViewOf(file)) : null,
    dog: JSON.stringify(file.dog),
    file: json,
  });
  return json;
}

/** Keeps the id alone, so that a phone that was offline cannot bring the dog back. */
export const saveDogTombstone = (scope: Scope, id: string, listing: 'deleted' | 'discarded') =>
  saveOwnRow(scope, 'dogs', id, {
    listing,
    nameOrder: '',
    nameKey: '',
    breedKey: '',
    chipKey: '',
    fosterId: null,
    alertSource: null,
    partnerView: null,
    dog: null,
    file: null,
  });

const insertPart = prepared((db, part: Tables['dogParts']) =>
  db
    .insertInto('dogParts')
    .values(part)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Notes a new record, document or adopter as this dog's. */
export async function claimPart(scope: Scope, dogId: string, id: string): Promise<void> {
  const { numAffectedRows } = await insertPart(scope.db, { id, rescueId: scope.rescueId, dogId });
  if (numAffectedRows) return;
  const [part] = await ownRowsById(scope, 'dogParts', [id], ['dogId']);
  if (part?.dogId !== dogId) {
    throw new Refusal('conflict', "This id is already used in another dog's file. Use a new one.");
  }
}

/** Whose a picture is, in any rescue: a partner may be allowed to see it. */
export const findPartOwner = (db: Database, id: string) =>
  db.selectFrom('dogParts').select(['rescueId', 'dogId']).where('id', '=', id).executeTakeFirst();
