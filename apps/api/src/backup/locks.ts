import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { openSqliteFile } from '../db/open-database.ts';
import type { Progress, Site } from './site.ts';

// Both kinds of lock end with the process that holds them, so a crash leaves none behind.

const locks = {
  /** Held by every server and command that uses the data. */
  use: { name: 'data', shared: true, heldUpBy: 'a restore or a move' },
  replace: { name: 'data', shared: false, heldUpBy: 'every other Dogear process' },
  backUp: { name: 'backup', shared: false, heldUpBy: 'another backup' },
};
type Purpose = keyof typeof locks;
type Lock = (typeof locks)[Purpose];
type Release = () => unknown;

const RETRY_MS = 500;

/** Node cannot lock a file, but SQLite can: the lock is an open transaction on an empty database. */
async function lockFile(dataDir: string, { name, shared }: Lock): Promise<Release | null> {
  const file = await openSqliteFile(join(dataDir, `${name}.lock`), { timeout: 0 });
  try {
    file.pragma('journal_mode = MEMORY');
    file.exec(shared ? 'begin; select * from sqlite_schema' : 'begin exclusive');
    return () => file.close();
  } catch (error) {
    file.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

async function lockedConnection(databaseUrl: string, { name, shared }: Lock) {
  const { Client } = await import('pg');
  const options = { connectionTimeoutMillis: 10_000, keepAlive: true };
  const client = new Client({ connectionString: databaseUrl, ...options }).on('error', noop);
  let isLocked = false;
  try {
    await client.connect();
    const ask = `select pg_try_advisory_lock${shared ? '_shared' : ''}(hashtext($1)) as granted`;
    isLocked = (await client.query(ask, [`dogear ${name}`])).rows[0].granted;
    return isLocked ? client : null;
  } finally {
    if (!isLocked) await client.end();
  }
}

async function lockInPostgres(databaseUrl: string, lock: Lock): Promise<Release | null> {
  let client = await lockedConnection(databaseUrl, lock);
  if (!client) return null;
  let isWanted = true;

  // PostgreSQL forgets its locks when it restarts.
  async function regain() {
    for (client = null; isWanted && !client;) {
      await sleep(RETRY_MS);
      client = await lockedConnection(databaseUrl, lock).catch(() => null);
    }
    if (isWanted) client?.once('end', regain);
    else await client?.end();
  }
  client.once('end', regain);

  return () => {
    isWanted = false;
    return client?.end();
  };
}

/** Null if another process, on any machine, is in the way. */
export const tryLock = ({ dataDir, databaseUrl }: Site, purpose: Purpose) =>
  databaseUrl ? lockInPostgres(databaseUrl, locks[purpose]) : lockFile(dataDir, locks[purpose]);

export async function waitForLock(site: Site, purpose: Purpose, progress: Progress) {
  for (;;) {
    const release = await tryLock(site, purpose);
    if (release) return release;
    progress(`Waiting for ${locks[purpose].heldUpBy} to end`);
    await sleep(RETRY_MS);
  }
}
