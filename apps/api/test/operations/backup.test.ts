import { rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { subHours, subWeeks } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { listBackups } from '../../src/backup/format.ts';
import { checkBackup } from '../../src/backup/restore-backup.ts';
import { takeBackup } from '../../src/backup/take-backup.ts';
import { contentsOf, expectEveryPhotoToOpen } from './support/contents.ts';
import { backupsOf, installation, setups } from './support/installation.ts';
import { keepDoing, stamp, withBiscuit } from './support/volunteer.ts';

describe.each(setups)('on $name', ({ install }) => {
  test('a backup restores into an empty installation with every row and photo equal', async () => {
    const { site, server, admin, dog } = await withBiscuit(await install());
    // Enough that a table takes several parts.
    for (let count = 0; count < 70; count++) {
      await admin.addNote((await admin.takeIn(`Dog ${count}`)).id, 'é'.repeat(9_000));
    }
    await admin.upload(dog.id);
    await server.stop();
    await site.backUp();

    const empty = await install(backupsOf(site));
    await empty.run('restore');
    const restored = await contentsOf(empty);
    expect(Object.keys(restored.photos)).toHaveLength(4);
    expect(restored).toEqual(await contentsOf(site));
  });

  test('a backup taken under load holds one moment, with all its photos', async () => {
    const { site, admin } = await withBiscuit(await install());
    const [first, second, sitter] = await Promise.all(['A', 'B', 'C'].map((n) => admin.takeIn(n)));
    const inOrder = [];
    const stopLoad = keepDoing(
      async () => inOrder.push((await admin.takeIn(`Dog ${inOrder.length}`)).id),
      async () => admin.upload((await admin.takeIn('Pictured')).id),
      async () => {
        const { id: dogId } = await admin.takeIn('Short stay');
        await admin.upload(dogId);
        await admin.call('deleteDog', { dogId });
      },
    );
    await Promise.all([first, second, sitter].map(({ id }) => admin.upload(id)));
    const acknowledged = inOrder.length;
    await site.backUp();
    await stopLoad();
    const live = { ...(await admin.pull()), ...(await contentsOf(site)) };

    const empty = await install(backupsOf(site));
    await empty.run('restore');
    site.url = (await empty.serve()).url;
    const { files } = await admin.pull();
    const held = inOrder.filter((id) => files.has(id));
    expect(held.length).toBeGreaterThanOrEqual(acknowledged);
    expect(held).toEqual(inOrder.slice(0, held.length));
    for (const id of [...held, first.id, second.id, sitter.id]) {
      expect(files.get(id)).toEqual(live.files.get(id));
    }
    await expectEveryPhotoToOpen(admin, files);
    const { photos } = await contentsOf(empty);
    expect({ ...photos, ...live.photos }).toMatchObject(photos);
  });

  test("a discarded draft's photos are in a backup, for a finish that comes after the restore", async () => {
    const { site, admin } = await withBiscuit(await install());
    const { id: dogId } = await admin.call('createDog', { body: { draft: true, ...stamp() } });
    const photo = await admin.upload(dogId);
    await admin.call('discardDraft', { dogId });
    await site.backUp();

    const empty = await install(backupsOf(site));
    await empty.run('restore');
    site.url = (await empty.serve()).url;
    await admin.takeIn('Pip', dogId);
    expect((await admin.get(photo.url)).status).toBe(200);
  });

  test('admins see when the last backup was made', async () => {
    const { site, admin } = await withBiscuit(await install());
    const [{ takenAt }] = await listBackups(site.backups());
    expect(await admin.call('backupStatus')).toEqual({
      lastBackupAt: takenAt.toISOString(),
      failedAt: null,
    });
  });
});

async function backUpAsOf(site, now, reason) {
  vi.useFakeTimers({ toFake: ['Date'], now });
  await takeBackup(site.opened(), reason, () => {}).finally(vi.useRealTimers);
}

test('a start backs up if a backup was missed, and only then', async () => {
  const { site, server } = await withBiscuit(installation());
  await server.stop();
  rmSync(join(site.env.DATA_DIR, 'backups'), { recursive: true });
  await backUpAsOf(site, subHours(new Date(), 26), 'daily');
  await (await site.serve()).prints(/Backed up/);
  await site.serve();
  // A manual backup waits for any that the start began.
  await site.backUp();
  const reasons = (await listBackups(site.backups())).map(({ reason }) => reason);
  expect(reasons).toEqual(['manual', 'daily', 'daily']);
});

test('an unchanged photo is stored once, and a damaged copy of one is replaced', async () => {
  const { site } = await withBiscuit(installation());
  await site.backUp();
  const keys = await site.backups().list('photos/');
  const [whole, spoiled] = keys.map((key) => join(site.env.DATA_DIR, 'backups', key));
  const [written, bytes] = [statSync(whole).mtimeMs, await site.backups().get(keys[1])];
  writeFileSync(spoiled, 'rot');

  await site.backUp();
  expect(await site.backups().list('photos/')).toEqual(keys);
  expect(statSync(whole).mtimeMs).toBe(written);
  expect(await site.backups().get(keys[1])).toEqual(bytes);
});

test('a photo deleted between the snapshot and its copy is in neither rows nor files', async () => {
  const { site, admin, dog, photo } = await withBiscuit(installation());
  const media = site.media();
  let late;
  async function get(key) {
    const { id: documentId, mediaKey } = await (late ??= admin.upload(dog.id));
    if (key.includes(mediaKey)) await admin.call('deleteDocument', { documentId });
    return media.get(key);
  }
  const meddled = { ...site.opened(), media: { ...media, get } };
  const { counts } = await takeBackup(meddled, 'manual', () => {});
  expect(counts).toMatchObject({ photos: 2, lostPhotos: 0 });

  const empty = installation(backupsOf(site));
  await empty.run('restore');
  site.url = (await empty.serve()).url;
  expect(await admin.call('listDocuments', { dogId: dog.id })).toEqual([photo]);
});

test('a photo lost from the disk is reported, and the rest is still backed up', async () => {
  const { site } = await withBiscuit(installation());
  rmSync(join(site.env.DATA_DIR, 'backups'), { recursive: true });
  await site.media().remove((await site.media().list(''))[0]);
  expect(await site.run('backup')).toMatch(/Photo files: 1.*missing from the media store: 1/s);
});

test('an expired backup goes, with the photos that no other backup has', async () => {
  const { site, admin, dog } = await withBiscuit(installation());
  const { id: documentId } = await admin.upload(dog.id);
  const store = site.backups();
  await backUpAsOf(site, subWeeks(new Date(), 5), 'manual');
  expect(await store.list('photos/')).toHaveLength(4);
  await admin.call('deleteDocument', { documentId });

  const name = await site.backUp();
  expect((await listBackups(store)).map(({ reason }) => reason)).toEqual(['manual', 'daily']);
  expect((await store.list('parts/')).filter((key) => !/-daily/.test(key))).toEqual(
    await store.list(`parts/${name}/`),
  );
  expect(await store.list('photos/')).toHaveLength(2);
  expect(await checkBackup(store, name, () => {})).toMatchObject({ photos: { length: 2 } });
});

test('an empty server adds nothing to the backups that it may need', async () => {
  const { site } = await withBiscuit(installation());
  rmSync(join(site.env.DATA_DIR, 'backups'), { recursive: true });
  await backUpAsOf(site, subWeeks(new Date(), 1), 'daily');
  const empty = installation(backupsOf(site));
  await empty.serve();
  // A manual backup waits for any that the start began.
  await empty.backUp();
  const reasons = (await listBackups(site.backups())).map(({ reason }) => reason);
  expect(reasons).toEqual(['manual', 'daily']);
});
