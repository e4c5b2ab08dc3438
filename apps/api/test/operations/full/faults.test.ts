import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listBackups } from '../../../src/backup/format.ts';
import { withDatabase } from '../../../src/backup/site.ts';
import { newBuckets, startBuckets } from '../support/buckets.ts';
import { expectEveryPhotoToOpen } from '../support/contents.ts';
import { builtCommand, installation, scratchFolder } from '../support/installation.ts';
import { startPostgres } from '../support/postgres.ts';
import { freePort, runToEnd } from '../support/processes.ts';
import { keepDoing, noisyPhoto, withBiscuit } from '../support/volunteer.ts';

const tryAgain = { code: 'unavailable', status: 503 };

async function smallDisk() {
  const folder = scratchFolder();
  await runToEnd('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', folder]);
  onTestFinished(() => runToEnd('umount', [folder]));
  const filler = join(folder, 'filler');
  return {
    folder,
    fill: () => expect(() => writeFileSync(filler, Buffer.alloc(17 << 20))).toThrow(/ENOSPC/),
    free: (bytes) => truncateSync(filler, statSync(filler).size - bytes),
    empty: () => rmSync(filler),
  };
}

test.each([[['DATA_DIR']], [['DATA_DIR', 'TMPDIR']]])(
  'a full disk under %j refuses writes whole, until there is room',
  async (names) => {
    const disk = await smallDisk();
    const site = installation(Object.fromEntries(names.map((name) => [name, disk.folder])));
    const { admin, dog } = await withBiscuit(site);
    const halfWritten = () =>
      readdirSync(disk.folder, { recursive: true }).filter((path) => path.includes('.unfinished/'));
    const state = async () => [
      await admin.call('getFile', { dogId: dog.id }),
      await listBackups(site.backups()),
      halfWritten(),
    ];
    const before = await state();
    const [noteId, photoId, photo] = [randomUUID(), randomUUID(), await noisyPhoto(1200)];
    const addNote = () => admin.addNote(dog.id, 'While full', noteId);
    const upload = () => admin.upload(dog.id, photo, photoId);

    disk.fill();
    await expect(addNote()).rejects.toMatchObject(tryAgain);
    expect(await site.attempt('backup')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/no space left/),
    });
    disk.free(200_000);
    await expect(upload()).rejects.toMatchObject(tryAgain);
    expect(await state()).toEqual(before);

    disk.empty();
    await Promise.all([addNote(), upload(), site.backUp()]);
    const { files } = await admin.pull();
    expect(files.get(dog.id)).toMatchObject({ records: { length: 2 }, documents: { length: 2 } });
    await expectEveryPhotoToOpen(admin, files);
  },
);

test('a log on a full disk does not end the server, and goes on once there is room', async () => {
  const disk = await smallDisk();
  const [LOG, PORT] = [join(disk.folder, 'log'), await freePort()];
  const redirected = ['sh', '-c', 'exec "$@" > "$LOG"', 'sh', ...builtCommand];
  installation({ LOG, PORT }, redirected).attempt('serve');
  const health = async () => (await fetch(`http://127.0.0.1:${PORT}/health`)).status;
  await expect.poll(health).toBe(200);

  disk.fill();
  for (let line = 0; line < 100; line++) expect(await health()).toBe(200);
  const whileFull = statSync(LOG).size;
  disk.empty();
  await health();
  await expect.poll(() => statSync(LOG).size).toBeGreaterThan(whileFull);
});

test('while PostgreSQL is down calls are told to retry, and then they succeed once', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { site, admin } = await withBiscuit(installation({ DATABASE_URL: postgres.url }));
  const sent = [];
  const refusals = [];
  async function write() {
    const dogId = randomUUID();
    sent.push(dogId);
    await admin.takeIn('Maple', dogId).catch((error) => refusals.push({ dogId, error }));
  }
  const stopWriting = keepDoing(write, write, write, write);
  await expect.poll(() => sent.length).toBeGreaterThan(30);
  await postgres.crash();
  await expect.poll(() => refusals.length).toBeGreaterThan(10);
  await stopWriting();
  for (const { error } of refusals) expect(error).toMatchObject(tryAgain);
  await expect(admin.call('health')).rejects.toMatchObject(tryAgain);

  await postgres.start();
  for (const { dogId } of refusals) await admin.takeIn('Maple', dogId);
  expect(await admin.call('counts')).toMatchObject({ OnHold: sent.length + 1 });
  expect(await admin.call('health')).toMatchObject({ status: 'ok' });
  const locks = (db) =>
    db.selectFrom('pg_locks').select('mode').where('locktype', '=', 'advisory').execute();
  await expect.poll(() => withDatabase(site.settings(), locks)).toEqual([{ mode: 'ShareLock' }]);
  expect((await site.attempt('restore')).stderr).toMatch(/Stop every/);
});

test('while the bucket is down photos are told to retry, and records go on', async () => {
  const buckets = await startBuckets();
  onTestFinished(buckets.remove);
  const site = installation(await newBuckets(buckets.access));
  const { admin, dog, photo } = await withBiscuit(site);
  const photoId = randomUUID();

  await buckets.crash();
  await expect(admin.upload(dog.id, null, photoId)).rejects.toMatchObject(tryAgain);
  expect((await admin.get(photo.url)).status).toBe(503);
  expect(await admin.call('listDocuments', { dogId: dog.id })).toEqual([photo]);
  await admin.addNote(dog.id, 'Records need no bucket');
  expect(await site.attempt('backup')).toMatchObject({ status: 1 });
  expect(await admin.call('backupStatus')).toEqual({
    lastBackupAt: expect.any(String),
    failedAt: expect.any(String),
  });

  await buckets.start();
  await admin.upload(dog.id, null, photoId);
  await expectEveryPhotoToOpen(admin, (await admin.pull()).files);
  await site.backUp();
  expect(await admin.call('backupStatus')).toMatchObject({ failedAt: null });
});

test('a backup bucket that is down does not keep the server from starting', async () => {
  const buckets = await startBuckets();
  const settings = { ...(await newBuckets(buckets.access)), MEDIA_BUCKET_URL: '' };
  await buckets.remove();
  const { admin } = await withBiscuit(installation(settings));
  expect(await admin.call('backupStatus')).toEqual({
    lastBackupAt: null,
    failedAt: expect.any(String),
  });
});
