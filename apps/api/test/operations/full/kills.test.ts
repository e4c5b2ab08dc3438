import { randomUUID } from 'node:crypto';
import { Unreachable } from '@dogear/domain';
import { expect, test, vi } from 'vitest';
import { expectEveryPhotoToOpen } from '../support/contents.ts';
import { setups } from '../support/installation.ts';
import { newAdmin } from '../support/volunteer.ts';

test.each(setups)('50 kills during writes lose no acknowledged write on $name', async (setup) => {
  const site = await setup.install();
  let server = await site.serve();
  const admin = await newAdmin(site);
  const acknowledged = { records: [], photos: [] };

  async function writeUntilCutOff(withPhotos) {
    for (;;) {
      const { id: dogId } = await admin.takeIn('Biscuit');
      acknowledged.records.push(dogId);
      acknowledged.records.push((await admin.addNote(dogId, randomUUID())).id);
      if (withPhotos) acknowledged.photos.push((await admin.upload(dogId)).id);
    }
  }

  for (let kill = 0; kill < 50; kill++) {
    // Every fifth kill comes just after a photo's answer, and the rest just after a record's.
    const [answers, more] = kill % 5 ? [acknowledged.records, 4 + kill] : [acknowledged.photos, 1];
    const enough = answers.length + more;
    const writers = Promise.allSettled([true, false, false].map(writeUntilCutOff));
    await vi.waitUntil(() => answers.length >= enough, { interval: 1, timeout: 60_000 });
    await server.stop('SIGKILL');
    for (const { reason } of await writers) expect(reason).toBeInstanceOf(Unreachable);
    server = await site.serve();
  }

  const { files } = await admin.pull();
  const parts = [...files.values()].flatMap((file) => [
    file.dog,
    ...file.records,
    ...file.documents,
  ]);
  const stored = new Set(parts.map(({ id }) => id));
  expect(
    Object.values(acknowledged)
      .flat()
      .filter((id) => !stored.has(id)),
  ).toEqual([]);
  await expectEveryPhotoToOpen(admin, files);
});
