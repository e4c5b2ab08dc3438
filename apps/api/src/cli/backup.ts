import { listBackups, type Manifest } from '../backup/format.ts';
import { waitForLock } from '../backup/locks.ts';
import { pruneBackups } from '../backup/retention.ts';
import { takeBackup } from '../backup/take-backup.ts';
import type { Settings } from '../config/settings.ts';
import { describePlace } from '../storage/place.ts';
import { besideServers, openSite } from './open-site.ts';
import { showProgress } from './progress.ts';

export function showCounts({ rows, photos, lostPhotos }: Manifest['counts']): void {
  console.log(`Rows: ${rows}. Photo files: ${photos}.`);
  if (lostPhotos > 0) console.log(`Photo files missing from the media store: ${lostPhotos}.`);
}

export async function backUp(settings: Settings): Promise<void> {
  const site = await openSite(settings);
  await besideServers(site, async () => {
    const release = await waitForLock(site, 'backUp', showProgress);
    try {
      const { name, counts } = await takeBackup(site, 'manual', showProgress);
      await pruneBackups(site.backups, await listBackups(site.backups), new Date());
      console.log(`Made and checked the backup ${name} in ${describePlace(settings.backups)}`);
      showCounts(counts);
    } finally {
      await release();
    }
  });
}
