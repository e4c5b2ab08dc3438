import { sql } from 'kysely';
import { migrations } from './migrations/index.ts';
import { isPostgres, type Database } from './tables.ts';

export const latestDatabaseVersion = migrations.length;

const MIGRATION_LOCK = 0x646f6765;

const withLedger = (db: Database) => db.withTables<{ migrations: { version: number } }>();

/** 0 for an empty database. */
export async function databaseVersionOf(db: Database): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'migrations')) return 0;
  const applied = await withLedger(db).selectFrom('migrations').select('version').execute();
  return Math.max(0, ...applied.map(({ version }) => version));
}

export async function readableVersionOf(db: Database): Promise<number> {
  const version = await databaseVersionOf(db);
  if (version <= latestDatabaseVersion) return version;
  throw new Error(
    `This database is from a newer release of Dogear (version ${version}; this release reads up to ${latestDatabaseVersion}). Nothing was changed. Upgrade Dogear to open it.`,
  );
}

/** One transaction that other processes wait for. Kysely's migrator takes no lock on SQLite. */
export const exclusively = (db: Database, work: (connection: Database) => Promise<void>) =>
  db.connection().execute(async (connection) => {
    const run = (statement: string) => sql.raw(statement).execute(connection);
    await run(isPostgres(db) ? 'begin' : 'begin immediate');
    try {
      if (isPostgres(db)) await run(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
      await work(connection);
      await run('commit');
    } catch (error) {
      // A full disk or a lost connection has already rolled back, and is the error to report.
      await Promise.allSettled([run('rollback')]);
      throw error;
    }
  });

/** To be called within `exclusively`. */
export async function applyMigrations(connection: Database, toVersion = latestDatabaseVersion) {
  let version = await readableVersionOf(connection);
  await connection.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('version', 'integer', (column) => column.primaryKey())
    .execute();
  for (const migration of migrations.slice(version, toVersion)) {
    await migration(connection);
    version += 1;
    await withLedger(connection).insertInto('migrations').values({ version }).execute();
  }
}

export interface MigrateOptions {
  /** Awaited before a database that holds data is changed. It may query `db`. */
  beforeMigrating?: () => Promise<unknown>;
}

export async function migrate(db: Database, options: MigrateOptions = {}): Promise<void> {
  const found = await readableVersionOf(db);
  if (found === latestDatabaseVersion) return;
  if (found > 0) await options.beforeMigrating?.();

  await exclusively(db, applyMigrations);
}
