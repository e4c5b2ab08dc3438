import { existsSync } from 'node:fs';
import { mkdtemp, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { embeddedDatabasePath } from '../db/open-database.ts';
import { photosIn } from './format.ts';
import { hasAccounts } from './rows.ts';
import { withDatabase, type Progress, type Site } from './site.ts';
import { takeBackup } from './take-backup.ts';

async function isDamagedFile(site: Site): Promise<boolean> {
  if (site.databaseUrl) return false;
  const check = sql<{ integrity_check: string }>`pragma integrity_check(1)`;
  try {
    const { rows } = await withDatabase(site, (db) => check.execute(db));
    return rows[0]?.integrity_check !== 'ok';
  } catch (error) {
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(`${(error as NodeJS.ErrnoException).code}`)) return true;
    throw error;
  }
}

async function moveDatabaseFiles({ dataDir }: Site): Promise<string> {
  const folder = await mkdtemp(join(dataDir, 'damaged-'));
  for (const ending of ['-wal', '-shm', '']) {
    const file = embeddedDatabasePath(dataDir) + ending;
    if (existsSync(file)) await rename(file, embeddedDatabasePath(folder) + ending);
  }
  return folder;
}

/**
 * Saves what a restore would replace, if there is anything: as a backup, or as it is if it cannot
 * be read. `photos` are those that may now leave the media store.
 */
export async function keepAside(site: Site, progress: Progress) {
  progress('Keeping the present data aside');
  if (await isDamagedFile(site)) return { keptIn: await moveDatabaseFiles(site), photos: [] };
  if (!(await withDatabase(site, hasAccounts))) return null;
  const backup = await takeBackup(site, 'before-restore', progress);
  return { keptIn: `the backup ${backup.name}`, photos: await photosIn(site.backups, backup) };
}
