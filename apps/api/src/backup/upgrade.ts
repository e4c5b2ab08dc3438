import { causeOf, OperatorError } from '../config/operator-error.ts';
import { databaseVersionOf, latestDatabaseVersion, migrate } from '../db/migrate.ts';
import type { Database } from '../db/tables.ts';
import { waitForLock } from './locks.ts';
import type { Progress, Site } from './site.ts';
import { takeBackup } from './take-backup.ts';

/** Backs up and migrates. Of processes that start together one does both, and the others wait. */
export async function upgradeDatabase(site: Site, db: Database, progress: Progress): Promise<void> {
  if ((await databaseVersionOf(db)) === latestDatabaseVersion) return;

  async function beforeMigrating() {
    await takeBackup(site, 'before-upgrade', progress).catch((error: unknown) => {
      throw new OperatorError(`Nothing was upgraded, because the backup failed: ${causeOf(error)}`);
    });
    progress('Upgrading the database');
  }
  const release = await waitForLock(site, 'backUp', progress);
  await migrate(db, { beforeMigrating }).finally(release);
}
