import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { listBackups } from '../../src/backup/format.ts';
import { checkBackup, restoreBackup } from '../../src/backup/restore-backup.ts';
import { withDatabase } from '../../src/backup/site.ts';
import { upgradeDatabase } from '../../src/backup/upgrade.ts';
import { contentsOf } from './support/contents.ts';
import { setups } from './support/installation.ts';
import { withBiscuit } from './support/volunteer.ts';

// This process plays the next release, and the built command the present one.
vi.mock('../../src/db/migrations/index.ts', async (original) => {
  const addKennels = (db) => sql`alter table dogs add kennel text default 'A1'`.execute(db);
  return { migrations: [...(await original()).migrations, addKennels] };
});

const quietly = () => {};
const upgrade = (site) => withDatabase(site, (db) => upgradeDatabase(site, db, quietly));

describe.each(setups)('on $name', ({ install }) => {
  async function stoppedForUpgrade() {
    const { site, server } = await withBiscuit(await install());
    await server.stop();
    return { site, before: await contentsOf(site) };
  }

  test('processes that upgrade together back up once first, for either release to restore', async () => {
    const { site, before } = await stoppedForUpgrade();
    await Promise.all([upgrade(site.opened()), upgrade(site.opened())]);
    const upgraded = await contentsOf(site);
    expect(upgraded.tables.dogs).toEqual([expect.stringContaining('"kennel":"A1"')]);
    const backups = await listBackups(site.backups());
    expect(backups.map(({ reason }) => reason)).toEqual(['before-upgrade', 'daily']);

    await site.run('restore');
    expect(await contentsOf(site)).toEqual(before);
    const checked = await checkBackup(site.backups(), backups[0].name, quietly);
    await restoreBackup(site.opened(), checked, quietly);
    expect(await contentsOf(site)).toEqual(upgraded);
  });

  test('a backup that does not read back does not count, and nothing is upgraded', async () => {
    const { site, before } = await stoppedForUpgrade();
    const store = site.backups();
    const lossy = { ...store, put: (key, bytes) => store.put(key, bytes.subarray(0, -1)) };
    await expect(upgrade({ ...site.opened(), backups: lossy })).rejects.toThrow(
      /Nothing was upgraded.*read back/,
    );
    expect(await contentsOf(site)).toEqual(before);
    expect(await listBackups(store)).toHaveLength(1);
  });

  test('a restore that is cut short leaves the data as it was', async () => {
    const { site, before } = await stoppedForUpgrade();
    const checked = await checkBackup(site.backups(), await site.backUp(), quietly);
    const cutShort = (doing, done) => {
      if (doing === 'Writing tables' && done === 3) throw new Error('Cut short');
    };
    await expect(restoreBackup(site.opened(), checked, cutShort)).rejects.toThrow('Cut short');
    expect(await contentsOf(site)).toEqual(before);
  });
});
