import { replaceEpoch } from '../db/installation.ts';
import { applyMigrations, exclusively, latestDatabaseVersion } from '../db/migrate.ts';
import type { Database } from '../db/tables.ts';
import type { ObjectStore } from '../storage/object-store.ts';
import {
  fromNewerRelease,
  photoKey,
  photosIn,
  readManifest,
  readPart,
  readStored,
  type StoredFile,
} from './format.ts';
import { dropTables, insertRows, type Row } from './rows.ts';
import { withDatabase, type Progress, type Site } from './site.ts';

const copyOf = (photo: StoredFile) => ({ ...photo, key: photoKey(photo.key) });

/** Reads all of a backup, and rejects unless this release could restore it whole. */
export async function checkBackup(backups: ObjectStore, name: string, progress: Progress) {
  const manifest = await readManifest(backups, name);
  if (manifest.databaseVersion > latestDatabaseVersion) throw fromNewerRelease(name);
  const photos = await photosIn(backups, manifest);
  const parts = manifest.tables.flatMap((table) =>
    table.parts.map((part) => ({ ...part, table: table.name })),
  );
  const files = [...parts, ...photos.map(copyOf)];
  for (const [index, file] of files.entries()) {
    progress('Checking the backup', index + 1, files.length);
    await readStored(backups, file);
  }
  return { ...manifest, parts, photos };
}
type CheckedBackup = Awaited<ReturnType<typeof checkBackup>>;

/**
 * Photos are only added, and the tables are replaced in one transaction, so a restore that is cut
 * short has changed nothing. The caller holds the lock to replace the data.
 */
export async function restoreBackup(site: Site, backup: CheckedBackup, progress: Progress) {
  const { photos, parts, databaseVersion } = backup;
  for (const [index, photo] of photos.entries()) {
    progress('Writing photos', index + 1, photos.length);
    await site.media.put(photo.key, await readStored(site.backups, copyOf(photo)));
  }

  async function replaceTables(connection: Database) {
    await dropTables(connection);
    await applyMigrations(connection, databaseVersion);
    for (const [index, part] of parts.entries()) {
      progress('Writing tables', index + 1, parts.length);
      await insertRows(connection, part.table, await readPart<Row>(site.backups, part));
    }
    await applyMigrations(connection);
    await replaceEpoch(connection);
  }
  await withDatabase(site, (db) => exclusively(db, replaceTables));
}
