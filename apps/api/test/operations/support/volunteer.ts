import { randomBytes, randomUUID } from 'node:crypto';
import { createHttpApi, replyOf } from '@dogear/client';
import sharp from 'sharp';

export const stamp = () => ({ updatedAt: new Date().toISOString() });

/** Noise, so that no two are alike and none compresses. */
export const noisyPhoto = (width = 64, height = width, quality = 90) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality })
    .toBuffer();

/** A phone that calls `server.url`, whatever that is at the time. */
export function phone(server, token) {
  const api = (photo) =>
    createHttpApi({
      serverUrl: server.url,
      token: () => token,
      sendFile({ url, headers, fields }) {
        const body = new FormData();
        for (const [name, value] of Object.entries(fields)) body.set(name, value);
        body.set('file', photo instanceof Blob ? photo : new Blob([photo]), 'photo.jpg');
        return fetch(url, { method: 'POST', headers, body }).then(replyOf);
      },
    });
  const call = (name, request = {}, options) => api().call(name, request, options);

  return {
    token,
    call,
    takeIn: (name, dogId = randomUUID()) =>
      call('finishIntake', { dogId, body: { name, ...stamp() } }),
    addNote: (dogId, notes, id = randomUUID()) =>
      call(
        'addRecord',
        { dogId, body: { id, type: 'note', notes, ...stamp() } },
        { idempotencyKey: id },
      ),
    upload: async (dogId, photo, id = randomUUID()) =>
      api(photo ?? (await noisyPhoto())).upload({ id, dogId, label: 'photo', localUri: '' }),
    get: (path) => fetch(server.url + path, { headers: { Authorization: `Bearer ${token}` } }),
    dogNames: async () => (await call('listDogs')).map(({ name }) => name),
    notes: async (dogId) => (await call('listRecords', { dogId })).map(({ notes }) => notes).sort(),
    /** Brings a copy of the rescue's files up to date. */
    async pull(copy = { files: new Map() }) {
      for (let more = true; more;) {
        const page = await call('sync', { query: { since: copy.cursor } });
        if (page.reset) copy.files.clear();
        for (const file of page.files) copy.files.set(file.dog.id, file);
        for (const { id } of page.gone) copy.files.delete(id);
        copy.cursor = page.cursor;
        more = page.more;
      }
      return copy;
    },
  };
}

/** The admin of a new rescue. */
export async function newAdmin(server) {
  const login = { email: `${randomUUID()}@example.org`, password: randomUUID() };
  const body = { ...login, displayName: 'Operations admin' };
  const admin = phone(server, (await phone(server).call('register', { body })).token);
  await admin.call('createRescue', {
    body: { name: `Rescue ${randomUUID()}`, state: 'TX', contactEmail: login.email },
  });
  return { ...admin, login };
}

/** Repeats each job until the function that this returns is called. */
export function keepDoing(...jobs) {
  let going = true;
  const all = Promise.all(
    jobs.map(async (job) => {
      while (going) await job();
    }),
  );
  all.catch(() => (going = false));
  return () => {
    going = false;
    return all;
  };
}

/** An installation that holds Biscuit, with a note and a photo. Its server is left running. */
export async function withBiscuit(site) {
  const server = await site.serve();
  const admin = await newAdmin(site);
  const dog = await admin.takeIn('Biscuit');
  await admin.addNote(dog.id, 'Ate well 🐾 "all of it"\nO\'Neil \\ watched');
  const photo = await admin.upload(dog.id);
  await server.prints(/Backed up|backup failed/);
  return { site, server, admin, dog, photo };
}
