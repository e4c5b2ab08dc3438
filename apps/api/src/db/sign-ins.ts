import { prepared } from './prepared.ts';
import type { Database, Tables } from './tables.ts';

export const insertSignIn = (db: Database, signIn: Tables['signIns']) =>
  db.insertInto('signIns').values(signIn).execute();

const selectSignIn = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['accountId as uid', 'email', 'displayName', 'rescueId', 'role', 'lastUsedAt'])
    .where('signIns.id', '=', id),
);

export const findSignIn = async (db: Database, id: string) =>
  (await selectSignIn(db, { id })).rows[0];

export const touchSignIn = (db: Database, id: string, lastUsedAt: string) =>
  db.updateTable('signIns').set({ lastUsedAt }).where('id', '=', id).execute();

export const deleteSignIn = (db: Database, id: string) =>
  db.deleteFrom('signIns').where('id', '=', id).execute();

export const deleteSignInsOf = (db: Database, accountId: string, exceptId = '') =>
  db.deleteFrom('signIns').where('accountId', '=', accountId).where('id', '!=', exceptId).execute();

export const deleteSignInsUnusedSince = (db: Database, accountId: string, instant: string) =>
  db
    .deleteFrom('signIns')
    .where('accountId', '=', accountId)
    .where('lastUsedAt', '<', instant)
    .execute();
