import { basename } from 'node:path';
import { differenceBy } from 'es-toolkit';
import { listBackups } from '../backup/format.ts';
import { keepAside } from '../backup/keep-aside.ts';
import { checkBackup, restoreBackup } from '../backup/restore-backup.ts';
import { blame, OperatorError } from '../config/operator-error.ts';
import type { Settings } from '../config/settings.ts';
import { describePlace } from '../storage/place.ts';
import { storeAt } from '../storage/store-at.ts';
import { showCounts } from './backup.ts';
import { openSite, withoutServers } from './open-site.ts';
import { showProgress } from './progress.ts';

async function findBackups({ backups: place }: Settings) {
  const backups = await listBackups(storeAt(place)).catch(blame(place.setting));
  if (backups.length > 0) return backups;
  throw new OperatorError(
    `There is no backup in ${describePlace(place)}. If yours are elsewhere, set BACKUP_DIR or BACKUP_BUCKET_URL.`,
  );
}

export async function showBackups(settings: Settings): Promise<void> {
  for (const { name } of await findBackups(settings)) console.log(name);
}

/** With no name it is the newest, but never what an earlier restore replaced. */
async function chooseBackup(settings: Settings, typed?: string): Promise<string> {
  const chosen = (await findBackups(settings)).find(({ name, reason }) =>
    typed === undefined ? reason !== 'before-restore' : name === basename(typed, '.json.gz'),
  );
  if (chosen) return chosen.name;
  throw new OperatorError(
    `There is no backup of that name in ${describePlace(settings.backups)}. Choose one from: dogear restore --list`,
  );
}

export async function restore(settings: Settings, typedName?: string): Promise<void> {
  const name = await chooseBackup(settings, typedName);
  const site = await openSite(settings);
  await withoutServers(site, async () => {
    const backup = await checkBackup(site.backups, name, showProgress);
    const replaced = await keepAside(site, showProgress);
    if (replaced) console.log(`The data that was here is kept in ${replaced.keptIn}`);
    await restoreBackup(site, backup, showProgress);
    console.log(`Restored ${name}. Start the server, and phones will catch up by themselves.`);
    showCounts(backup.counts);
    for (const { key } of differenceBy(replaced?.photos ?? [], backup.photos, ({ key }) => key)) {
      await site.media.remove(key);
    }
  });
}
