import { compareText, foldText, type Member, type Role } from '@dogear/domain';
import type { NotNull } from 'kysely';
import { prepared } from './prepared.ts';
import { ownRows, type Scope } from './scope.ts';
import type { Database, Tables } from './tables.ts';

export type AccountRow = Tables['accounts'];

export const noResetCode = { resetCodeHash: null, resetExpiresAt: null };

export const findAccount = (db: Database, by: 'id' | 'email', value: string) =>
  db.selectFrom('accounts').selectAll().where(by, '=', value).executeTakeFirst();

/** False if the email is taken. */
export async function insertAccount(
  db: Database,
  account: Pick<AccountRow, 'id' | 'email' | 'displayName' | 'passwordHash'>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

/** False if the account is gone, or no longer holds the `expected` values. */
export async function updateAccount(
  db: Database,
  expected: Pick<AccountRow, 'id'> & Partial<AccountRow>,
  changes: Partial<AccountRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('accounts')
    .set(changes)
    .where(({ and }) => and(expected))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function endCoordinatorsResetCodes(scope: Scope): Promise<void> {
  const coordinators = ownRows(scope, 'accounts').select('id').where('role', '=', 'coordinator');
  await scope.db.updateTable('accounts').set(noResetCode).where('id', 'in', coordinators).execute();
}

/** False if the account is in a rescue. Its sign-ins and receipts go with it. */
export async function deleteLoneAccount(db: Database, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('accounts')
    .where(({ and }) => and({ id, rescueId: null }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

const members = (scope: Scope) =>
  ownRows(scope, 'accounts')
    .select(['id as uid', 'rescueId', 'role', 'displayName'])
    .$narrowType<{ rescueId: NotNull; role: Role }>();

const selectMember = prepared((db, { rescueId, uid }: Pick<Member, 'rescueId' | 'uid'>) =>
  members({ db, rescueId }).where('id', '=', uid),
);

export const findMember = async ({ db, rescueId }: Scope, uid: string) =>
  (await selectMember(db, { rescueId, uid })).rows[0];

export async function membersOf(scope: Scope): Promise<Member[]> {
  const found = await members(scope).orderBy('id').execute();
  return found.sort((a, b) => compareText(foldText(a.displayName), foldText(b.displayName)));
}
