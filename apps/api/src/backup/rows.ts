import { chunk, difference, intersection } from 'es-toolkit';
import { sql } from 'kysely';
import { databaseVersionOf, latestDatabaseVersion } from '../db/migrate.ts';
import { isPostgres, tableNames, type Database } from '../db/tables.ts';

// A backup is also taken of an earlier release's tables, before an upgrade, and of a later one's,
// before a restore. So these take tables as they find them.

export type Row = Record<string, string | number | null>;

const ROWS_AT_ONCE = 100;

const anyTables = (db: Database) => db.withTables<Record<string, Row>>();

/** The tables of data, each after those that it refers to. */
export async function tablesOf(db: Database): Promise<string[]> {
  const version = await databaseVersionOf(db);
  if (version === 0) return [];
  if (version === latestDatabaseVersion) return tableNames;
  const tables = await db.introspection.getTables();
  const ledger = tables.find(({ name }) => name === 'migrations');
  const found = tables
    .filter((table) => table !== ledger && table.schema === ledger?.schema && !table.isView)
    .map(({ name }) => name);
  return [...intersection<string>(tableNames, found), ...difference(found, tableNames)];
}

export async function* rowsOf(snapshot: Database, table: string): AsyncIterable<Row> {
  const everyRow = anyTables(snapshot).selectFrom(table).selectAll();
  if (!isPostgres(snapshot)) return yield* everyRow.stream();
  await sql`declare copying no scroll cursor for ${everyRow}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from copying`.execute(snapshot);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close copying`.execute(snapshot);
}

export async function insertRows(db: Database, table: string, rows: Row[]): Promise<void> {
  for (const some of chunk(rows, ROWS_AT_ONCE)) {
    await anyTables(db).insertInto(table).values(some).execute();
  }
}

export async function dropTables(db: Database): Promise<void> {
  const tables = await tablesOf(db);
  if (tables.length === 0) return;
  if (!isPostgres(db)) await sql`pragma defer_foreign_keys = on`.execute(db);
  for (const table of ['migrations', ...tables].reverse()) {
    const drop = db.schema.dropTable(table);
    await (isPostgres(db) ? drop.cascade() : drop).execute();
  }
}

export async function mediaKeysOf(db: Database): Promise<string[]> {
  const inUse = db.selectFrom('mediaObjects').select('id').where('removeAfter', 'is', null);
  return (await inUse.execute()).map(({ id }) => id);
}

export async function hasAccounts(db: Database): Promise<boolean> {
  if ((await databaseVersionOf(db)) === 0) return false;
  return Boolean(await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst());
}
