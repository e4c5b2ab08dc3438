import { randomUUID } from 'node:crypto';
import { openLocalRescue } from '@dogear/client';
import { underConditions } from '../../fake/device.ts';

/** A device's storage. It holds `capacity` characters, and a write is all or nothing. */
export function memoryStorage(stored: Record<string, string> = {}) {
  const disk = {
    items: new Map(Object.entries(stored)),
    capacity: Infinity,
    written: [] as [string, string][],
    size: (items = disk.items) => [...items.values()].reduce((sum, value) => sum + value.length, 0),
    keys: async () => [...disk.items.keys()],
    getMany: async (keys) => keys.map((key) => disk.items.get(key)),
    async setMany(entries) {
      if (entries.length === 0) throw new Error('Expected array of key-value pairs');
      if (
        disk.capacity < Infinity &&
        disk.size(new Map([...disk.items, ...entries])) > disk.capacity
      ) {
        throw new Error('database or disk is full');
      }
      for (const [key, value] of entries) disk.items.set(key, value);
      disk.written.push(...entries);
    },
    async removeMany(keys) {
      for (const key of keys) disk.items.delete(key);
    },
  };
  return disk;
}

/** The app's offline copy on a mock device, talking to `backend` over a connection that tests spoil. */
export async function phoneOf(backend, { storage = memoryStorage(), member = undefined } = {}) {
  const api = underConditions(backend);
  const owner = member ?? (await backend.call('me', {}));
  const open = () =>
    openLocalRescue({
      api,
      member: owner,
      onEvent: (event) => phone.events.push(event),
      device: {
        storage,
        now: () => new Date(Date.now() + phone.clockErrorMs),
        newId: randomUUID,
        dropPicture: async (localUri) => void phone.droppedPictures.push(localUri),
      },
    });

  const phone = {
    rescue: undefined as Awaited<ReturnType<typeof open>>,
    conditions: api.conditions,
    storage,
    clockErrorMs: 0,
    events: [],
    droppedPictures: [],
    state: () => phone.rescue.store.getState(),
    sync: () => phone.rescue.sync(),
    edit: (type, dogId, body = {}, ids = {}) => phone.rescue.submit({ type, dogId, body, ...ids }),
    async takeIn(fields) {
      const dogId = randomUUID();
      await phone.edit('finishIntake', dogId, fields);
      return dogId;
    },
    async fileOf(dogId) {
      await phone.rescue.loadFile(dogId);
      return phone.state().files.get(dogId);
    },
    /** Kills the app, whatever it is in the middle of, and starts it again. */
    async restart() {
      await phone.rescue.close();
      phone.rescue = await open();
    },
  };
  phone.rescue = await open();
  return phone;
}
