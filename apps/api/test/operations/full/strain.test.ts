import { randomBytes, randomUUID } from 'node:crypto';
import { endpoints, limits } from '@dogear/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { badRequests, badUploads } from '../support/bad-requests.ts';
import { setups } from '../support/installation.ts';
import { watchMemory } from '../support/memory.ts';
import { newAdmin, noisyPhoto, stamp, withBiscuit } from '../support/volunteer.ts';

const seed = Number(process.env.SEED ?? 7);

async function thingsToAimAt(admin, partnerId) {
  // Left as 'Sample', its name could be guessed by a request to leave, which would end the rescue.
  await admin.call('updateRescue', { body: { name: randomUUID() } });
  const { id: dogId } = await admin.takeIn('Target');
  const valid = {
    ...{ name: 'Sample', displayName: 'Sample', type: 'doxy', label: 'photo', role: 'admin' },
    ...{ partnerName: 'Van', pickup: 'Here', destination: 'There', date: '2025-01-01' },
    ...{ email: `${randomUUID()}@example.org`, password: randomUUID(), newPassword: randomUUID() },
    ...{ currentPassword: 'wrong', code: 'wrong', inviteCode: 'wrong', toRescueId: partnerId },
    ...{ dogId, dogIds: [dogId], reason: 'withdrew', kind: 'died', ...stamp() },
  };
  const make = async (name) => admin.call(name, { dogId, body: valid });
  const ids = {
    dogId,
    uid: (await admin.call('me')).uid,
    rescueId: partnerId,
    connectionId: randomUUID(),
    recordId: (await make('addRecord')).id,
    documentId: (await admin.upload(dogId)).id,
    fosterId: (await make('createFoster')).id,
    runId: (await make('createRun')).id,
    adopterId: (await make('addAdopter')).adopterId,
  };
  return { ids, valid, token: admin.token };
}

const encodings = [
  (picture) => picture.jpeg(),
  (picture) => picture.jpeg({ progressive: true }),
  (picture) => picture.png({ compressionLevel: 1 }),
  (picture) => picture.ensureAlpha().png({ compressionLevel: 1, progressive: true }),
  (picture) => picture.webp({ effort: 0, lossless: true }),
];

/** As many pixels and as many bytes as an upload may have. */
async function largestUpload(encode) {
  const side = Math.floor(Math.sqrt(limits.uploadPixels));
  const noise = sharp(randomBytes(100 * 100 * 3), {
    raw: { width: 100, height: 100, channels: 3 },
  });
  const picture = await encode(noise.resize(side, side, { kernel: 'nearest' })).toBuffer();
  return new Blob([picture, Buffer.alloc(limits.uploadBytes - picture.length)]);
}

describe.each(setups)('on $name', ({ install }) => {
  test(`bad requests on every route give no 5xx and no crash (seed ${seed})`, async () => {
    const { site, server, admin, dog } = await withBiscuit(await install());
    const peakMegabytes = watchMemory(server.pid);
    const { rescueId } = await (await newAdmin(site)).call('me');
    const statuses = new Set();
    async function send({ path, ...request }) {
      const reply = await fetch(site.url + path, { ...request, redirect: 'manual' });
      const sent = `${request.method} ${path} ${String(request.body).slice(0, 1_500)}`;
      expect(reply.status, `${sent}\n${await reply.text()}`).toBeLessThan(500);
      statuses.add(reply.status);
    }

    const headers = { Authorization: `Bearer ${admin.token}` };
    for (const body of fc.sample(badUploads(await noisyPhoto()), { seed, numRuns: 200 })) {
      await send({ path: `/dogs/${dog.id}/documents`, method: 'POST', headers, body });
    }
    const { logout, ...others } = endpoints;
    const pictures = ['image', 'thumbnail'].map((size) => ({
      route: `GET /documents/:documentId/${size}`,
    }));
    for (const endpoint of [...Object.values(others), ...pictures, logout]) {
      const requests = badRequests(endpoint, await thingsToAimAt(admin, rescueId));
      for (const request of fc.sample(requests, { seed, numRuns: 60 })) await send(request);
    }

    expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 400, 404, 409]));
    expect(await admin.call('health')).toMatchObject({ status: 'ok' });
    expect(peakMegabytes()).toBeLessThan(512);
  });

  test('20 of the largest uploads at once, four of each kind, are all taken', async () => {
    const { server, admin, dog } = await withBiscuit(await install());
    const peakMegabytes = watchMemory(server.pid);
    const pictures = await Promise.all(encodings.map(largestUpload));
    await Promise.all(range(20).map((at) => admin.upload(dog.id, pictures[at % pictures.length])));
    expect(await admin.call('listDocuments', { dogId: dog.id })).toHaveLength(21);
    expect(peakMegabytes()).toBeLessThan(512);
  });
});
