import { tryLock, waitForLock } from '../backup/locks.ts';
import { withDatabase, type Site } from '../backup/site.ts';
import { blame, OperatorError } from '../config/operator-error.ts';
import type { Settings } from '../config/settings.ts';
import { readableVersionOf } from '../db/migrate.ts';
import { checkPlace, storeAt } from '../storage/store-at.ts';
import { showProgress } from './progress.ts';

const blameDatabase = (site: Site) => blame(site.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR');

export async function openSite({ dataDir, databaseUrl, media, backups }: Settings): Promise<Site> {
  if (!databaseUrl) await checkPlace({ setting: 'DATA_DIR', folder: dataDir });
  await checkPlace(media);
  // Dogs still need their records while the other machine is off.
  await checkPlace(backups, { mayBeDown: true });
  return { dataDir, databaseUrl, media: storeAt(media), backups: storeAt(backups) };
}

/** Rejects for a database that is out of reach, damaged or from a newer release. */
export const checkDatabase = (site: Site) =>
  withDatabase(site, readableVersionOf).catch(blameDatabase(site));

export async function requireData(site: Site): Promise<void> {
  if ((await checkDatabase(site)) > 0) return;
  const place = site.databaseUrl ? 'that database' : site.dataDir;
  throw new OperatorError(
    `There is no Dogear data in ${place}. Give this command the server's DATA_DIR and DATABASE_URL.`,
  );
}

export const lockToUse = (site: Site) =>
  waitForLock(site, 'use', showProgress).catch(blameDatabase(site));

/** For work on existing data, which may go on beside a running server. */
export async function besideServers(site: Site, work: () => Promise<void>): Promise<void> {
  const release = await lockToUse(site);
  await requireData(site).then(work).finally(release);
}

export async function withoutServers(site: Site, work: () => Promise<void>): Promise<void> {
  const release = await tryLock(site, 'replace').catch(blameDatabase(site));
  if (!release) {
    throw new OperatorError('Dogear is using this data. Stop every Dogear server, then try again.');
  }
  await work().finally(release);
}
