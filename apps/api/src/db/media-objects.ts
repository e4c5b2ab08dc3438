import type { Scope } from './scope.ts';
import type { Database } from './tables.ts';

export const insertMediaObjects = ({ db, rescueId }: Scope, keys: string[], removeAfter: string) =>
  db
    .insertInto('mediaObjects')
    .values(keys.map((id) => ({ id, rescueId, removeAfter })))
    .execute();

/** Sets when some of a rescue's objects, or all of them, are removed. Null keeps them. */
export async function setMediaRemoval(
  { db, rescueId }: Scope,
  keys: string[] | 'all',
  removeAfter: string | null,
): Promise<void> {
  const all = db.updateTable('mediaObjects').set({ removeAfter }).where('rescueId', '=', rescueId);
  await (keys === 'all' ? all : all.where('id', 'in', keys)).execute();
}

export async function mediaDueForRemoval(db: Database, now: string, limit: number) {
  const due = db.selectFrom('mediaObjects').select('id').where('removeAfter', '<=', now);
  return (await due.limit(limit).execute()).map(({ id }) => id);
}

export const deleteMediaObjects = (db: Database, keys: string[]) =>
  db.deleteFrom('mediaObjects').where('id', 'in', keys).execute();
