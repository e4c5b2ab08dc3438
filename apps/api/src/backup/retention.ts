import { startOfDay, startOfISOWeek, subWeeks } from 'date-fns';
import { uniqBy } from 'es-toolkit';
import { OperatorError } from '../config/operator-error.ts';
import type { ObjectStore } from '../storage/object-store.ts';
import {
  folders,
  listBackups,
  manifestKey,
  photoKey,
  photosIn,
  readManifest,
  type Backup,
} from './format.ts';

const DAYS_KEPT = 7;
const WEEKS_KEPT = 4;

/**
 * Of backups listed newest first, those that may go. Only days and weeks that have a backup count,
 * so a server that was off for months loses none of its history when it comes back.
 */
export function expiredAmong(backups: Backup[], now: Date): Backup[] {
  const automatic = backups.filter(({ reason }) => reason === 'daily');
  const daily = uniqBy(automatic, ({ takenAt }) => +startOfDay(takenAt)).slice(0, DAYS_KEPT);
  const weekly = uniqBy(automatic, ({ takenAt }) => +startOfISOWeek(takenAt))
    .filter((backup) => !daily.includes(backup))
    .slice(0, WEEKS_KEPT);
  return backups.filter((backup) =>
    backup.reason === 'daily'
      ? !daily.includes(backup) && !weekly.includes(backup)
      : backup.reason === 'manual' && backup.takenAt < subWeeks(now, WEEKS_KEPT),
  );
}

/** Null if a backup is damaged or from a newer release: any photo might be one of its own. */
async function photosNeededBy(store: ObjectStore, names: Iterable<string>) {
  const needed = new Set<string>();
  try {
    for (const name of names) {
      const photos = await photosIn(store, await readManifest(store, name));
      for (const { key } of photos) needed.add(photoKey(key));
    }
    return needed;
  } catch (error) {
    if (error instanceof OperatorError) return null;
    throw error;
  }
}

/** Removes what belongs to no backup: left by one that expired, or by one that never finished. */
export async function removeUnused(store: ObjectStore): Promise<void> {
  await store.removeUnfinished();
  const names = new Set((await listBackups(store)).map(({ name }) => name));
  for (const key of await store.list(folders.parts)) {
    const [, owner] = /^parts\/(\d{4}-[^/]+)\/[^/]+\.json\.gz$/.exec(key) ?? [];
    if (owner && !names.has(owner)) await store.remove(key);
  }
  const needed = await photosNeededBy(store, names);
  if (!needed) return;
  for (const key of await store.list(folders.photos)) {
    if (key.endsWith('.gz') && !needed.has(key)) await store.remove(key);
  }
}

export async function pruneBackups(store: ObjectStore, backups: Backup[], now: Date) {
  for (const { name } of expiredAmong(backups, now)) await store.remove(manifestKey(name));
  await removeUnused(store);
}
