import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createFakeBackend } from '../fake/index.ts';
import { teamOn } from './test/team.ts';

const pictureOf = (dogId) => ({
  id: randomUUID(),
  dogId,
  label: 'photo',
  localUri: 'kept.jpg',
  fileName: 'IMG_1.jpg',
});

async function offlineWithPicture(connect = createFakeBackend().connect) {
  const {
    server,
    phones: [phone],
  } = await teamOn(connect, 1);
  phone.conditions.offline = true;
  const dogId = await phone.takeIn({ name: 'Biscuit' });
  const picture = pictureOf(dogId);
  await phone.rescue.addUploads([picture]);
  await phone.sync();
  return { server, phone, dogId, picture, stored: () => server.call('listDocuments', { dogId }) };
}

/** A backend whose uploads hang until the test lets them go. */
function slowUploads() {
  const backend = createFakeBackend();
  const gate = { started: false, release: undefined };
  const released = new Promise((resolve) => (gate.release = resolve));
  const connect = (device) => ({
    ...backend.connect(device),
    async upload(request) {
      gate.started = true;
      await released;
      return backend.connect(device).upload(request);
    },
  });
  return { gate, connect };
}

test('time offline is no failure, and a picture is kept through a restart', async () => {
  const { phone, dogId, picture, stored } = await offlineWithPicture();
  for (let round = 0; round < 5; round += 1) await phone.sync();
  await phone.restart();
  expect(phone.state().uploads).toMatchObject([{ id: picture.id, failures: 0 }]);

  phone.conditions.offline = false;
  await phone.sync();
  expect(await stored()).toMatchObject([{ id: picture.id }]);
  expect((await phone.fileOf(dogId)).documents).toHaveLength(1);
  expect(phone.state().uploads).toEqual([]);
  expect(phone.droppedPictures).toEqual(['kept.jpg']);
});

test('an upload is marked failed after three tries, and Retry sends it', async () => {
  const { phone, picture, stored } = await offlineWithPicture();
  Object.assign(phone.conditions, { offline: false, failUploads: 3 });
  await phone.sync();
  await phone.sync();
  expect(phone.state().uploads[0].failure).toBeUndefined();
  await phone.sync();
  await phone.sync();
  expect(phone.state().uploads).toMatchObject([{ failures: 3, failure: expect.any(String) }]);
  expect(await stored()).toEqual([]);

  await phone.rescue.retryUpload(picture.id);
  await phone.sync();
  expect(await stored()).toHaveLength(1);
});

test('a slow upload holds up no edit, and one removed on its way does not stay', async () => {
  const { gate, connect } = slowUploads();
  const { server, phone, dogId, picture, stored } = await offlineWithPicture(connect);
  phone.conditions.offline = false;
  const syncing = phone.sync();
  await vi.waitUntil(() => gate.started, 20_000);
  await phone.edit('updateDog', dogId, { weightLb: 42 });
  await vi.waitUntil(() => phone.state().queue.length === 0, 20_000);
  expect((await server.call('getDog', { dogId })).weightLb).toBe(42);

  await phone.rescue.removeUpload(picture.id);
  gate.release();
  await syncing;
  await phone.sync();
  expect(await stored()).toEqual([]);
});

test("a draft's pictures wait for it, and go when it is discarded", async () => {
  const {
    phones: [phone],
  } = await teamOn(createFakeBackend().connect, 1);
  const dogId = randomUUID();
  await phone.rescue.typeIntoDraft(dogId, 5, { name: 'Pup' });
  await phone.rescue.addUploads([pictureOf(dogId)]);
  await phone.sync();
  expect(phone.state().uploads).toMatchObject([{ failures: 0 }]);

  await phone.edit('discardDraft', dogId);
  await phone.sync();
  expect(phone.state()).toMatchObject({ uploads: [], drafts: [], queue: [] });
  expect(phone.droppedPictures).toEqual(['kept.jpg']);
});
