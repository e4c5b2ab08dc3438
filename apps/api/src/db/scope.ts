import { Refusal } from '@dogear/domain';
import { mapValues } from 'es-toolkit/object';
import type { SelectQueryBuilder } from 'kysely';
import { prepared } from './prepared.ts';
import { isPostgres, type Database, type Tables } from './tables.ts';

/** The database as one rescue may see it. Its rows are reached only through this file. */
export interface Scope {
  db: Database;
  rescueId: string;
}

type Owned = 'accounts' | 'fosters' | 'dogs' | 'dogParts' | 'changes';
type Columns<Table extends Owned> = Omit<Tables[Table], 'id' | 'rescueId'>;

export const notYours = () => new Refusal('forbidden', 'This belongs to another rescue.');

/** Starts a query of the rescue's rows in a table. */
export function ownRows<Table extends Owned>({ db, rescueId }: Scope, table: Table) {
  const query: unknown = db.selectFrom(table as Owned).where('rescueId', '=', rescueId);
  return query as SelectQueryBuilder<Tables, Table, object>;
}

const selectRows = (db: Database, ids: string[], table: Owned, columns: string[]) =>
  db
    .selectFrom(table)
    .select(['rescueId', ...columns.map((column) => db.dynamic.ref(column))])
    .where('id', 'in', ids);

const selectRow = prepared((db, { id }: { id: string }, table: Owned, columns: string[]) =>
  selectRows(db, [id], table, columns),
);

/** The rows with these ids. If one is another rescue's, the request is refused. */
export async function ownRowsById<Table extends Owned, Column extends keyof Tables[Table] & string>(
  { db, rescueId }: Scope,
  table: Table,
  ids: string[],
  columns: Column[],
): Promise<Pick<Tables[Table], Column>[]> {
  const [id] = ids;
  if (id === undefined) return [];
  const rows =
    ids.length === 1
      ? (await selectRow(db, { id }, table, columns)).rows
      : await selectRows(db, ids, table, columns).execute();
  const claimed = rows.filter((row) => row.rescueId !== null);
  if (claimed.some((row) => row.rescueId !== rescueId)) throw notYours();
  return claimed as unknown as Pick<Tables[Table], Column>[];
}

/** Two rescues that race for one id hold no common lock, hence the guard. */
const upsertRow = prepared((db, { id, rescueId, ...columns }: Tables['dogs'], table: 'dogs') =>
  db
    .insertInto(table)
    .values({ id, rescueId, ...columns })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) =>
          mapValues(columns, (_, name) => ref(`excluded.${name}`).$castTo<never>()),
        )
        .where(`${table}.rescueId`, '=', rescueId),
    ),
);

/** Saves a dog or a foster. */
export async function saveOwnRow<Table extends 'dogs' | 'fosters'>(
  { db, rescueId }: Scope,
  table: Table,
  id: string,
  columns: Columns<Table>,
): Promise<void> {
  const row = { id, rescueId, ...columns } as unknown as Tables['dogs'];
  const { numAffectedRows } = await upsertRow(db, row, table as 'dogs');
  if (!numAffectedRows) throw notYours();
}

const updateIfOnlyJsonDiffers = prepared((db, { id, dog, file, ...others }: Tables['dogs']) =>
  db
    .updateTable('dogs')
    .set({ dog, file })
    .where('id', '=', id)
    .where(({ and, eb }) =>
      and(
        Object.entries(others).map(([name, value]) =>
          eb(db.dynamic.ref(name), 'is not distinct from', value),
        ),
      ),
    ),
);

/** Most edits change no indexed column, but SQLite rewrites the indexes of each one that is set. */
export async function saveOwnDog(scope: Scope, id: string, columns: Columns<'dogs'>) {
  const { db, rescueId } = scope;
  if (!isPostgres(db)) {
    const { numAffectedRows } = await updateIfOnlyJsonDiffers(db, { id, rescueId, ...columns });
    if (numAffectedRows) return;
  }
  await saveOwnRow(scope, 'dogs', id, columns);
}
