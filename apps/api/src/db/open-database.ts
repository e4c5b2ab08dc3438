import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type Sqlite from 'better-sqlite3';
import { noop } from 'es-toolkit/function';
import {
  Kysely,
  PostgresDialect,
  SqliteDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { statementNames } from './prepared.ts';
import type { Database } from './tables.ts';

export const embeddedDatabasePath = (dataDir: string) => join(dataDir, 'dogear.sqlite');

// Version 13 crashes on Node 20, and version 12 is reported to abort on late releases of Node 24.
const sqlitePackage =
  Number.parseInt(process.versions.node) >= 22 ? 'better-sqlite3-13' : 'better-sqlite3';

export async function openSqliteFile(path: string, options?: Sqlite.Options) {
  const driver: { default: typeof Sqlite } = await import(sqlitePackage);
  return new driver.default(path, options);
}

async function openEmbedded(dataDir: string): Promise<SqliteDatabase> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = await openSqliteFile(embeddedDatabasePath(dataDir));
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Without this, a deleted adopter's details stay readable in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  // In kilobytes. The system caches the file too, so a larger one buys little for its memory.
  sqlite.pragma('cache_size = -4000');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (text) => sqlite.prepare(text),
  });
  // On a full disk SQLite rolls back by itself. A second rollback would fail, and hide the cause.
  const isNeedless = (text: string) => text === 'rollback' && !sqlite.inTransaction;
  return {
    prepare: (text) => statements.memo(isNeedless(text) ? 'select 1' : text),
    close: () => sqlite.close(),
  };
}

async function openPool(connectionString: string): Promise<PostgresPool> {
  const { Pool } = await import('pg');
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection fails its query, and the pool replaces it. Unheard, it would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: statementNames.get(text) });
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

/** PostgreSQL if there is a `databaseUrl`, else the embedded database. It connects on first use. */
export function openDatabase(place: { dataDir: string; databaseUrl?: string }): Database {
  const { dataDir, databaseUrl } = place;
  return new Kysely({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: () => openPool(databaseUrl) })
      : new SqliteDialect({ database: () => openEmbedded(dataDir) }),
  });
}
