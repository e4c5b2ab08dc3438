import type { KeptPictures } from '@dogear/domain';
import type { Scope } from './scope.ts';
import type { Database, Tables } from './tables.ts';

const parsed = ({ documents, keptUntil }: Tables['keptPictures']): KeptPictures => ({
  documents: JSON.parse(documents),
  keptUntil,
});

export const insertKeptPictures = ({ db, rescueId }: Scope, id: string, kept: KeptPictures) =>
  db
    .insertInto('keptPictures')
    .values({ ...kept, id, rescueId, documents: JSON.stringify(kept.documents) })
    .execute();

/** A row is read by deleting it, so a finish and the sweeper can never both have it. */
const take = (db: Database) => db.deleteFrom('keptPictures').returningAll();

/** Lapsed pictures are left for the sweeper, which removes their objects. */
export async function takeKeptPictures({ db, rescueId }: Scope, id: string, now: string) {
  const [row] = await take(db)
    .where(({ and }) => and({ id, rescueId }))
    .where('keptUntil', '>', now)
    .execute();
  return row && parsed(row);
}

export async function takeLapsedPictures(db: Database, now: string) {
  const rows = await take(db).where('keptUntil', '<=', now).execute();
  return rows.map((row) => ({ rescueId: row.rescueId, ...parsed(row) }));
}
