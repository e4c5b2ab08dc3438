import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  connect,
  foundRescue,
  serverForSuite,
  stamped,
  takeIn,
  type Admin,
} from '../support/people.ts';
import { addPhoto } from '../support/pictures.ts';
import { everythingStored } from '../support/stored.ts';

const server = serverForSuite();

const post = (admin: Admin, path: string, fields: object) =>
  admin.must(`POST ${path}`, stamped(fields), { 'Idempotency-Key': randomUUID() });

async function fillWith(marker: string, admin: Admin, invitedRescueIds: string[] = []) {
  const dog = await post(admin, '/dogs', { name: marker, breed: marker });
  await post(admin, `/dogs/${dog.id}/adopter`, { name: marker, phone: marker });
  await post(admin, `/dogs/${dog.id}/medical-records`, { type: 'hwTest', result: 'positive' });
  await addPhoto(admin, dog.id);
  const run = await post(admin, '/transport', { dogIds: [dog.id], invitedRescueIds });
  return { dog, run, foster: await post(admin, '/fosters', { name: marker, address: marker }) };
}

test('deleting a dog and a foster leaves nothing of them, in rows, media or free pages', async () => {
  const admin = await foundRescue(server);
  const { dog, foster } = await fillWith('wombat', admin);
  expect(await everythingStored(server)).toContain('wombat');

  await admin.must(`DELETE /dogs/${dog.id}`);
  await admin.must(`DELETE /fosters/${foster.id}`);
  expect(await everythingStored(server)).not.toContain('wombat');
  await expect.poll(() => server.media.list(`${admin.rescue.id}/`)).toEqual([]);

  await server.restart();
  for (const file of await readdir(server.dataDir, { withFileTypes: true })) {
    if (!file.isFile()) continue;
    expect((await readFile(join(server.dataDir, file.name))).includes('wombat')).toBe(false);
  }
});

test("the last member takes the rescue's data along, and its partners are told", async () => {
  const [admin, partner] = [await foundRescue(server, 'numbat'), await foundRescue(server)];
  await connect(admin, partner);
  const { dog, run } = await fillWith('numbat', admin, [partner.rescue.id]);
  const dogIds = [(await takeIn(partner)).id];
  const kept = await post(partner, '/transport', { dogIds, invitedRescueIds: [admin.rescue.id] });
  await admin.must(`POST /transport/${kept.id}/join`);
  await admin.must(`POST /transport/${kept.id}/dogs`, { dogId: dog.id });
  const { cursor } = await partner.must('GET /sync');

  await admin.must('POST /me/delete', { password: admin.password, rescueName: 'pine hollow' });
  const stored = await everythingStored(server);
  for (const trace of ['numbat', admin.email, admin.uid, dog.id]) {
    expect(stored).not.toContain(trace);
  }
  await expect.poll(() => server.media.list(`${admin.rescue.id}/`)).toEqual([]);
  expect(await partner.must(`GET /sync?since=${cursor}`)).toMatchObject({
    team: { connections: [] },
    gone: [{ kind: 'run', id: run.id }],
    runs: [{ id: kept.id, dogRefs: [{ dogId: dogIds[0] }], invitedRescueIds: [] }],
  });
});
