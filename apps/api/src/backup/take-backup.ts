import { isSubset } from 'es-toolkit';
import { databaseVersionOf } from '../db/migrate.ts';
import type { Database } from '../db/tables.ts';
import {
  backupName,
  photoKey,
  writeManifest,
  writeParts,
  type Manifest,
  type Reason,
  type StoredFile,
} from './format.ts';
import { getPacked, putPacked, sha256Of } from './packed.ts';
import { removeUnused } from './retention.ts';
import { mediaKeysOf, rowsOf, tablesOf } from './rows.ts';
import { withDatabase, type Progress, type Site } from './site.ts';

const SNAPSHOT_ATTEMPTS = 50;

/** A media key is never reused, so a sound copy from an earlier backup is the same photo. */
async function copyPhoto({ media, backups }: Site, key: string): Promise<string | null> {
  const earlier = await getPacked(backups, photoKey(key));
  if (earlier) return sha256Of(earlier);
  const bytes = await media.get(key);
  return bytes && putPacked(backups, photoKey(key), bytes, { compress: false });
}

/** Its function copies the photos that a database uses, and remembers those that it has done. */
function photoCopier(site: Site, progress: Progress) {
  const hashes = new Map<string, string | null>();
  return async (db: Database) => {
    const keys = await mediaKeysOf(db);
    const copied: StoredFile[] = [];
    const missing: string[] = [];
    for (const [index, key] of keys.entries()) {
      if (!hashes.has(key)) {
        progress('Copying photos', index + 1, keys.length);
        hashes.set(key, await copyPhoto(site, key));
      }
      const sha256 = hashes.get(key);
      if (sha256) copied.push({ key, sha256 });
      else missing.push(key);
    }
    return { copied, missing };
  };
}

async function copyTables({ backups }: Site, name: string, snapshot: Database, progress: Progress) {
  const names = await tablesOf(snapshot);
  const tables: Manifest['tables'] = [];
  let rows = 0;
  for (const table of names) {
    progress('Copying tables', tables.length + 1, names.length);
    const { parts, count } = await writeParts(backups, `${name}/${table}`, rowsOf(snapshot, table));
    tables.push({ name: table, parts });
    rows += count;
  }
  return { tables, rows };
}

/**
 * A photo that a snapshot uses may be deleted before it is copied. A new snapshot then no longer
 * uses it. One that was missing before the snapshot began, and is still in use, is really lost.
 */
async function copyOneMoment(site: Site, name: string, db: Database, progress: Progress) {
  const copyPhotos = photoCopier(site, progress);
  let photos = await copyPhotos(db);

  async function copySnapshot(snapshot: Database): Promise<Manifest | null> {
    const missingBefore = photos.missing;
    photos = await copyPhotos(snapshot);
    if (!isSubset(missingBefore, photos.missing)) return null;
    const { tables, rows } = await copyTables(site, name, snapshot, progress);
    const list = await writeParts(site.backups, `${name}/photo-list`, photos.copied);
    return {
      databaseVersion: await databaseVersionOf(snapshot),
      tables,
      photoLists: list.parts,
      counts: { rows, photos: list.count, lostPhotos: photos.missing.length },
    };
  }

  for (let attempt = 0; attempt < SNAPSHOT_ATTEMPTS; attempt++) {
    const copy = await db.transaction().setIsolationLevel('repeatable read').execute(copySnapshot);
    if (copy) return copy;
  }
  throw new Error('Photos were deleted faster than they could be copied.');
}

/** The caller holds a lock that keeps other backups away. */
export async function takeBackup(site: Site, reason: Reason, progress: Progress) {
  const name = backupName(new Date(), reason);
  try {
    const manifest = await withDatabase(site, (db) => copyOneMoment(site, name, db, progress));
    await writeManifest(site.backups, name, manifest);
    return { name, ...manifest };
  } catch (error) {
    // The disk may be the database's too, so a backup that filled it gives the room back.
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') await removeUnused(site.backups);
    throw error;
  }
}
