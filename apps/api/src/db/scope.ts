import { Refusal } from '@dogear/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from './tables.ts';

/** The database as one rescue may see it. Its rows are reached only through this file. */
export interface Scope {
  db: Database;
  rescueId: string;
}

type Owned = 'accounts' | 'fosters' | 'dogs' | 'dogParts' | 'changes';

export const notYours = () => new Refusal('forbidden', 'This belongs to another rescue.');

/** Starts a query of the rescue's rows in a table. */
export function ownRows<Table extends Owned>({ db, rescueId }: Scope, table: Table) {
  const query: unknown = db.selectFrom(table as Owned).where('rescueId', '=', rescueId);
  return query as SelectQueryBuilder<Tables, Table, object>;
}

/** The rows with these ids. If one is another rescue's, the request is refused. */
export async function ownRowsById<Table extends Owned, Column extends keyof Tables[Table] & string>(
  { db, rescueId }: Scope,
  table: Table,
  ids: string[],
  columns: Column[],
): Promise<Pick<Tables[Table], Column>[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom(table as Owned)
    .select(['rescueId', ...columns.map((column) => db.dynamic.ref(column))])
    .where('id', 'in', ids)
    .execute();
  const claimed = rows.filter((row) => row.rescueId !== null);
  if (claimed.some((row) => row.rescueId !== rescueId)) throw notYours();
  return claimed as unknown as Pick<Tables[Table], Column>[];
}

/** Saves a dog or a foster. Two rescues that race for one id hold no common lock, hence the guard. */
export async function saveOwnRow<Table extends 'dogs' | 'fosters'>(
  { db, rescueId }: Scope,
  table: Table,
  id: string,
  columns: Omit<Tables[Table], 'id' | 'rescueId'>,
): Promise<void> {
  const values = columns as unknown as Omit<Tables['dogs'], 'id' | 'rescueId'>;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table as 'dogs')
    .values({ ...values, id, rescueId })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(values)
        .where(db.dynamic.ref(`${table}.rescueId`), '=', rescueId),
    )
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) throw notYours();
}
