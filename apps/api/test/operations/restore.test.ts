import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { manifestKey } from '../../src/backup/format.ts';
import { contentsOf, expectEveryPhotoToOpen, markAsNewer } from './support/contents.ts';
import { installation, setups } from './support/installation.ts';
import { withBiscuit } from './support/volunteer.ts';

const refused = (pattern) => ({ status: 1, stderr: expect.stringMatching(pattern) });

describe.each(setups)('on $name', ({ install }) => {
  /** Biscuit is in the backup. Since then Biscuit was deleted, and Maple came. */
  async function changedSinceBackup() {
    const { site, server, admin, dog } = await withBiscuit(await install());
    const name = await site.backUp();
    const then = await contentsOf(site);
    await admin.call('deleteDog', { dogId: dog.id });
    await admin.upload((await admin.takeIn('Maple')).id);
    return { site, server, admin, name, then };
  }

  test('a restore keeps what it replaces, as a backup that undoes it', async () => {
    const { site, server, name, then } = await changedSinceBackup();
    await server.stop();
    const now = await contentsOf(site);

    const [keptAside] = /\S+-before-restore/.exec(await site.run('restore', name));
    expect(await contentsOf(site)).toEqual(then);
    await site.run('restore', keptAside);
    expect(await contentsOf(site)).toEqual(now);
  });

  test('a phone catches up by itself, however much was written since the restore', async () => {
    const { site, server, admin } = await changedSinceBackup();
    const copy = await admin.pull();
    await server.stop();
    await site.run('restore');
    await site.serve();
    for (const name of 'CDEFGH') await admin.takeIn(name);

    const { files } = await admin.pull(copy);
    expect([...files.values()].map(({ dog }) => dog.name).sort()).toEqual(['Biscuit', ...'CDEFGH']);
    await expectEveryPhotoToOpen(admin, files);
  });

  test('a restore is refused under a live server, and allowed once that is killed', async () => {
    const { site, server, admin, then } = await changedSinceBackup();
    expect(await site.attempt('restore')).toMatchObject(refused(/Stop every/));
    expect(await admin.dogNames()).toEqual(['Maple']);
    await server.stop('SIGKILL');
    await site.run('restore');
    expect(await contentsOf(site)).toEqual(then);
  });

  test('a damaged or newer backup is refused before anything is touched', async () => {
    const { site, server, name } = await changedSinceBackup();
    await server.stop();
    const store = site.backups();
    const before = [await contentsOf(site), await store.list('')];
    const [[part], [photo]] = [await store.list(`parts/${name}/`), await store.list('photos/')];
    const edited = (change) => (bytes) =>
      gzipSync(JSON.stringify({ ...JSON.parse(gunzipSync(bytes)), ...change }));

    for (const [key, spoil, complaint] of [
      [part, (bytes) => bytes.subarray(0, -9), /damaged/],
      [part, () => gzipSync('[]'), /damaged/],
      [photo, (bytes) => bytes.map((byte, at) => (at === 100 ? ~byte : byte)), /damaged/],
      [photo, () => null, /damaged/],
      [manifestKey(name), (bytes) => bytes.subarray(0, 50), /damaged/],
      [manifestKey(name), () => gzipSync('{"format":'), /damaged/],
      [manifestKey(name), edited({ format: 2 }), /newer Dogear/],
      [manifestKey(name), edited({ databaseVersion: 9999 }), /newer Dogear/],
    ]) {
      const bytes = await store.get(key);
      await (spoil(bytes) ? store.put(key, spoil(bytes)) : store.remove(key));
      expect(await site.attempt('restore', name)).toMatchObject(refused(complaint));
      await store.put(key, bytes);
    }
    expect([await contentsOf(site), await store.list('')]).toEqual(before);
  });

  test('newer data is refused untouched, and a restore takes the upgrade back', async () => {
    const { site, server, name, then } = await changedSinceBackup();
    await server.stop();
    await markAsNewer(site);
    const newer = await contentsOf(site);
    for (const args of [['serve'], ['backup'], ['reset-password', 'a@example.org']]) {
      expect(await site.attempt(...args)).toMatchObject(refused(/^.*newer.*\n$/));
    }
    expect(await contentsOf(site)).toEqual(newer);

    expect(await site.run('restore', name)).toContain('before-restore');
    expect(await contentsOf(site)).toEqual(then);
  });
});

test('a database file that cannot be read is kept aside as it is', async () => {
  const { site, server, admin } = await withBiscuit(installation());
  await site.backUp();
  await server.stop();
  const folder = site.env.DATA_DIR;
  const ruin = 'not a database any more '.repeat(500);
  writeFileSync(join(folder, 'dogear.sqlite'), ruin);
  expect(await site.attempt('serve')).toMatchObject(refused(/^DATA_DIR .*\n$/));

  await site.run('restore');
  const aside = readdirSync(folder).find((name) => name.startsWith('damaged-'));
  expect(readFileSync(join(folder, aside, 'dogear.sqlite'), 'utf8')).toBe(ruin);
  await site.serve();
  expect(await admin.dogNames()).toEqual(['Biscuit']);
});

test('restore lists the backups, and says when there is no such one', async () => {
  expect(await installation().attempt('restore')).toMatchObject(refused(/no backup/));
  const { site } = await withBiscuit(installation());
  const name = await site.backUp();
  expect((await site.run('restore', '--list')).split('\n')[0]).toBe(name);
  expect(await site.attempt('restore', 'yesterday')).toMatchObject(refused(/no backup.*--list/));
});
