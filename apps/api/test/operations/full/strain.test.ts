import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { endpoints, limits } from '@dogear/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { badRequests, badUploads } from '../support/bad-requests.ts';
import { setups } from '../support/installation.ts';
import { newAdmin, noisyPhoto, stamp, withBiscuit } from '../support/volunteer.ts';

const seed = Number(process.env.SEED ?? 7);

/** The kernel's high-water mark: a process that never reached a cap would never have met it. */
function expectToHaveFitIn512Mb({ pid }) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'));
  console.log('PEAK', kilobytes / 1024);
  expect(kilobytes / 1024).toBeLessThan(512);
}

async function thingsToAimAt(admin, partnerId) {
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
      for (const request of fc.sample(requests, { seed, numRuns: 100 })) await send(request);
    }

    expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 400, 404, 409]));
    expect(await admin.call('health')).toMatchObject({ status: 'ok' });
    expectToHaveFitIn512Mb(server);
  });

  test.each([
    ['JPEG', (picture) => picture.jpeg()],
    ['progressive JPEG', (picture) => picture.jpeg({ progressive: true })],
    ['PNG', (picture) => picture.ensureAlpha().png()],
    ['WebP', (picture) => picture.webp({ effort: 0 })],
  ])('20 of the largest uploads at once are all taken: %s', async (_, encode) => {
    const { server, admin, dog } = await withBiscuit(await install());
    const picture = await largestUpload(encode);
    await Promise.all(range(20).map(() => admin.upload(dog.id, picture)));
    expect(await admin.call('listDocuments', { dogId: dog.id })).toHaveLength(21);
    expectToHaveFitIn512Mb(server);
  });
});
