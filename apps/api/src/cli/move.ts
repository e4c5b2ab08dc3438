import { join } from 'node:path';
import { checkBackup, restoreBackup } from '../backup/restore-backup.ts';
import { hasAccounts } from '../backup/rows.ts';
import { withDatabase, type Site } from '../backup/site.ts';
import { takeBackup } from '../backup/take-backup.ts';
import { OperatorError } from '../config/operator-error.ts';
import type { Settings } from '../config/settings.ts';
import { createFolderStore } from '../storage/folder-store.ts';
import { describePlace } from '../storage/place.ts';
import { showCounts } from './backup.ts';
import { openSite, requireData, withoutServers } from './open-site.ts';
import { showProgress } from './progress.ts';

async function copyAcross(from: Site, to: Site): Promise<void> {
  if (await withDatabase(to, hasAccounts)) {
    throw new OperatorError('DATABASE_URL already holds Dogear data. Move to an empty database.');
  }
  const { name, counts } = await takeBackup(from, 'before-move', showProgress);
  await restoreBackup(to, await checkBackup(to.backups, name, showProgress), showProgress);
  showCounts(counts);
}

export async function move(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) {
    throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  }
  const to = await openSite(settings);
  const folder = createFolderStore(join(settings.dataDir, 'media'));
  // An embedded installation may have had its photos in the bucket all along.
  const get = async (key: string) => (await folder.get(key)) ?? to.media.get(key);
  const from: Site = { ...to, databaseUrl: undefined, media: { ...folder, get } };
  await requireData(from);
  await withoutServers(from, () => withoutServers(to, () => copyAcross(from, to)));
  console.log(`Records are now in PostgreSQL, and photos in ${describePlace(settings.media)}`);
  console.log('From now on, start the server with these settings.');
}
