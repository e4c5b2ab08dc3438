import { chunk, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listBackups } from '../../../src/backup/format.ts';
import { contentsOf, expectEveryPhotoToOpen } from '../support/contents.ts';
import { installation, networkSettings } from '../support/installation.ts';
import { keepDoing, newAdmin, phone, stamp, withBiscuit } from '../support/volunteer.ts';

async function machines(count) {
  const settings = await networkSettings();
  const sites = range(count).map(() => installation(settings));
  return { site: sites[0], servers: await Promise.all(sites.map((site) => site.serve())) };
}

test('processes that start together migrate and back up once among them', async () => {
  const { site, servers } = await machines(3);
  await Promise.any(servers.map((server) => server.prints(/Backed up/)));
  for (const server of servers) expect(await server.stop()).toMatchObject({ status: 0 });
  expect(await listBackups(site.backups())).toHaveLength(1);
});

test('two processes take concurrent edits to one dog: none is lost, and sync misses none', async () => {
  const { servers } = await machines(2);
  const admin = await newAdmin(servers[0]);
  const phones = servers.map((server) => phone(server, admin.token));
  const { id: dogId } = await admin.takeIn('Biscuit');
  const copy = await admin.pull();
  let turn = 0;
  const stopPulling = keepDoing(() => phones[turn++ % 2].pull(copy));

  const notes = range(100).map((count) => `Note ${count}`);
  const profile = { breed: 'Beagle', color: 'Tan', weightLb: 31, shelterId: 'A1' };
  await Promise.all([
    ...chunk(notes, 10).map(async (some, at) => {
      for (const note of some) await phones[at % 2].addNote(dogId, note);
    }),
    ...Object.entries(profile).map(async ([field, value], at) => {
      await phones[at % 2].call('updateDog', { dogId, body: { [field]: value, ...stamp() } });
      for (const count of range(10)) await phones[at % 2].takeIn(`Dog ${count}`);
    }),
    ...phones.map((each) => each.upload(dogId)),
  ]);
  await stopPulling();

  const { files } = await admin.pull(copy);
  expect(files.size).toBe(41);
  expect(files.get(dogId)).toMatchObject({ dog: profile, documents: { length: 2 } });
  for (const each of phones) {
    expect(await each.notes(dogId)).toEqual(notes.toSorted());
    expect(await each.call('getFile', { dogId })).toEqual(files.get(dogId));
    await expectEveryPhotoToOpen(each, files);
  }
});

test('a sign-out on one process holds on the other at once', async () => {
  const { servers } = await machines(2);
  const admin = await newAdmin(servers[0]);
  const other = phone(servers[1], admin.token);
  await other.call('counts');
  await admin.call('logout');
  await expect(other.call('counts')).rejects.toMatchObject({ code: 'notSignedIn' });
});

test('move takes every row and photo to PostgreSQL and a bucket, and leaves the original', async () => {
  const { site, server, admin } = await withBiscuit(installation());
  for (const count of range(30)) await admin.upload((await admin.takeIn(`Dog ${count}`)).id);
  const copy = await admin.pull();
  const network = installation({ ...(await networkSettings()), DATA_DIR: site.env.DATA_DIR });
  expect((await site.attempt('move')).stderr).toMatch(/^Set DATABASE_URL/);
  expect((await network.attempt('move')).stderr).toMatch(/Stop every/);
  await server.stop();
  const original = await contentsOf(site);

  await network.run('move');
  expect(await contentsOf(network)).toEqual(original);
  expect(await contentsOf(site)).toEqual(original);
  expect((await network.attempt('move')).stderr).toMatch(/already holds/);

  site.url = (await network.serve()).url;
  await admin.takeIn('Newcomer');
  expect((await admin.pull(copy)).files.size).toBe(32);
  await expectEveryPhotoToOpen(admin, copy.files);
});

test.each([
  ['MEDIA_BUCKET_URL', ({ MEDIA_BUCKET_URL }) => ({ MEDIA_BUCKET_URL: `${MEDIA_BUCKET_URL}x` })],
  ['MEDIA_BUCKET_URL', () => ({ S3_SECRET_ACCESS_KEY: 'mistyped' })],
  [
    'BACKUP_BUCKET_URL',
    ({ BACKUP_BUCKET_URL }) => ({ BACKUP_BUCKET_URL: `${BACKUP_BUCKET_URL}x` }),
  ],
])('a bucket that refuses stops the start and names %s', async (name, mistake) => {
  const settings = await networkSettings();
  const { status, stderr } = await installation({ ...settings, ...mistake(settings) }).attempt(
    'serve',
  );
  expect(status).toBe(1);
  expect(stderr).toMatch(new RegExp(`^${name} .*\n$`));
});

test('a bucket lists more objects than fit in one page', async () => {
  const media = installation(await networkSettings()).media();
  const keys = range(1_050).map((count) => `many/${count % 7}/${count}`);
  for (const key of keys) await media.put(key, Buffer.from(key));
  expect(await media.list('many/')).toEqual(keys.sort());
});
