import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../src/services/clock.ts';
import { foundRescue, serverForSuite, stamped, takeIn, type Admin } from '../support/people.ts';
import { addPhoto } from '../support/pictures.ts';
import { everythingStored } from '../support/stored.ts';

const server = serverForSuite();
let admin: Admin;
let dogId: string;
let photo: { url: string; thumbUrl: string; mediaKey: string };

beforeEach(async () => {
  admin = await foundRescue(server);
  dogId = (await takeIn(admin, { draft: true, name: 'quokka' })).id;
  photo = await addPhoto(admin, dogId);
  await admin.must(`DELETE /drafts/${dogId}`);
});
afterEach(() => void vi.useRealTimers());

const objects = () => server.media.list(`${admin.rescue.id}/`);
const finish = () => admin.must(`POST /dogs/${dogId}/finish-intake`, stamped({ name: 'Pip' }));
const reads = () =>
  Promise.all([photo.url, photo.thumbUrl].map((url) => admin.verdict(`GET ${url}`)));

/** Deleting any picture starts a sweep, and waits for it. */
async function sweepAfter(days: number) {
  vi.setSystemTime(Date.now() + days * DAY_MS);
  const other = await addPhoto(admin, (await takeIn(admin)).id);
  await admin.must(`DELETE /documents/${other.id}`);
}

test("a discarded draft's answers go at once, and its pictures cannot be read", async () => {
  expect(await everythingStored(server)).not.toContain('quokka');
  expect(await reads()).toEqual(['410 deleted', '410 deleted']);
  expect(await admin.must('GET /sync')).toMatchObject({ files: [] });
});

test('a finish within 30 days brings the pictures back for good', async () => {
  await sweepAfter(29);
  await finish();
  await sweepAfter(2);
  expect(await admin.must(`GET /dogs/${dogId}/documents`)).toEqual([photo]);
  expect(await reads()).toEqual(['200', '200']);
});

test('after 30 days they are removed, and a finish makes the dog without them', async () => {
  await sweepAfter(30);
  await expect.poll(objects).toEqual([]);
  await expect.poll(() => everythingStored(server)).not.toContain(photo.mediaKey);
  expect(await finish()).toMatchObject({ name: 'Pip' });
  expect(await admin.must(`GET /dogs/${dogId}/documents`)).toEqual([]);
});

test('a finish that comes too late, but before the sweep, leaves none of them stored', async () => {
  vi.setSystemTime(Date.now() + 30 * DAY_MS);
  await finish();
  expect(await admin.must(`GET /dogs/${dogId}/documents`)).toEqual([]);
  await sweepAfter(0);
  await expect.poll(objects).toEqual([]);
});

test('they go at once with their rescue', async () => {
  await admin.must('POST /me/delete', { password: admin.password, rescueName: 'Pine Hollow' });
  await expect.poll(objects).toEqual([]);
  await expect.poll(() => everythingStored(server)).not.toContain(photo.mediaKey);
});
