import { foldText, type Rescue } from '@dogear/domain';
import { prepared } from './prepared.ts';
import type { Scope } from './scope.ts';
import { contains, type PageWanted } from './stored-text.ts';
import type { Database, Tables } from './tables.ts';

const PROFILE = ['id', 'name', 'state', 'contactEmail', 'createdAt', 'inviteCode'] as const;

export const findRescue = (db: Database, by: 'id' | 'inviteCode', value: string) =>
  db.selectFrom('rescues').select(PROFILE).where(by, '=', value).executeTakeFirst();

export const insertRescue = (db: Database, rescue: Required<Rescue>) =>
  db
    .insertInto('rescues')
    .values({ ...rescue, nameKey: foldText(rescue.name), revision: 1, teamRevision: 1 })
    .execute();

export const updateRescueRow = (db: Database, id: string, changes: Partial<Tables['rescues']>) =>
  db
    .updateTable('rescues')
    .set({ ...changes, nameKey: changes.name && foldText(changes.name) })
    .where('id', '=', id)
    .execute();

/** Its dogs, fosters and connections go with it. */
export const deleteRescueRow = ({ db, rescueId }: Scope) =>
  db.deleteFrom('rescues').where('id', '=', rescueId).execute();

const updateRevision = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('rescues')
    .set((row) => ({ revision: row('revision', '+', row.lit(1)) }))
    .where('id', '=', id)
    .returning('revision'),
);

/** Locks a rescue until the transaction ends. Undefined if there is no such rescue. */
export const raiseRevision = async (db: Database, id: string) =>
  (await updateRevision(db, { id })).rows[0]?.revision;

const selectRevisions = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom(['rescues', 'installation'])
    .select(['epoch', 'revision', 'teamRevision'])
    .where('rescues.id', '=', id),
);

export const revisionsOf = async ({ db, rescueId }: Scope) =>
  (await selectRevisions(db, { id: rescueId })).rows[0];

export interface DirectorySearch extends PageWanted {
  q?: string;
  state?: string;
}

export async function searchDirectory({ db, rescueId }: Scope, search: DirectorySearch) {
  let matches = db.selectFrom('rescues').where('id', '!=', rescueId);
  if (search.q) matches = matches.where(contains('nameKey', foldText(search.q)));
  if (search.state) matches = matches.where('state', '=', search.state);
  const rescues = await matches
    .select(['id', 'name', 'state', 'contactEmail'])
    .orderBy('nameKey')
    .orderBy('id')
    .limit(search.limit)
    .offset(search.offset)
    .execute();
  const { total } = await matches.select(db.fn.countAll().as('total')).executeTakeFirstOrThrow();
  return { rescues, total: Number(total) };
}
