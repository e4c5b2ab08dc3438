import { randomUUID } from 'node:crypto';
import { NewerStorage } from '@dogear/client';
import { countStatuses, Unreachable } from '@dogear/domain';
import { expect, test } from 'vitest';
import { createFakeBackend } from '../fake/index.ts';
import { teamOn } from './test/team.ts';

async function phoneWithDogs({ inCare, adopted }) {
  const {
    server,
    phones: [phone],
  } = await teamOn(createFakeBackend().connect, 1);
  const add = (count, status) =>
    Promise.all(
      Array.from({ length: count }, (_, position) =>
        server.call('createDog', {
          body: {
            name: `${status} ${position}`,
            status,
            behaviorNotes: 'Gentle. '.repeat(300),
            updatedAt: new Date().toISOString(),
          },
        }),
      ),
    );
  return {
    server,
    phone,
    current: await add(inCare, 'Available'),
    past: await add(adopted, 'Adopted'),
  };
}

test('one edit rewrites a small part of the copy, and a pull with nothing new writes nothing', async () => {
  const { phone, current } = await phoneWithDogs({ inCare: 100, adopted: 400 });
  await phone.sync();
  const untouched = phone.state().dogsById.get(current[1].id);
  phone.storage.written = [];
  await phone.edit('updateDog', current[0].id, { name: 'Biscuit' });
  await phone.sync();
  expect(phone.storage.size(new Map(phone.storage.written))).toBeLessThan(
    phone.storage.size() / 100,
  );
  expect(phone.state().dogsById.get(current[1].id)).toBe(untouched);

  const before = phone.state();
  phone.storage.written = [];
  await phone.sync();
  expect(phone.storage.written).toEqual([]);
  expect(phone.state()).toBe(before);
});

test('a first pull of several pages does not write its earlier pages again', async () => {
  const { phone } = await phoneWithDogs({ inCare: 300, adopted: 700 });
  phone.storage.written = [];
  await phone.sync();
  const listed = phone.storage.written
    .filter(([key]) => key.includes('/dogs/'))
    .flatMap(([, shard]) => JSON.parse(shard));
  expect(new Set(listed.map(({ id }) => id)).size).toBe(1_000);
  expect(listed.length).toBeLessThan(1_500);
});

test('a first pull that loses its signal keeps the pages that came, and ends later', async () => {
  const { phone } = await phoneWithDogs({ inCare: 100, adopted: 400 });
  const stop = phone.rescue.store.subscribe(() => (phone.conditions.offline = true));
  await phone.sync();
  stop();
  expect(phone.state().reach).toBe('offline');
  await phone.restart();
  expect(phone.state().dogs).toHaveLength(200);

  phone.conditions.offline = false;
  await phone.sync();
  await phone.restart();
  expect(phone.state().dogs).toHaveLength(500);
});

test('when storage is full, past dogs go first, and the queue and drafts never do', async () => {
  const { phone, current, past } = await phoneWithDogs({ inCare: 5, adopted: 20 });
  await phone.sync();
  phone.conditions.offline = true;
  const draftId = randomUUID();
  await phone.rescue.typeIntoDraft(draftId, 2, { name: 'Pup' });
  phone.storage.capacity = phone.storage.size();
  await phone.edit('updateDog', current[0].id, { weightLb: 42 });
  await phone.restart();

  expect(phone.state().queue).toHaveLength(1);
  expect(phone.state().drafts).toMatchObject([{ id: draftId, step: 2, answers: { name: 'Pup' } }]);
  expect(countStatuses(phone.state().dogs)).toMatchObject({ Available: 5, Adopted: 20 });
  expect((await phone.fileOf(current[1].id)).dog.name).toBe('Available 1');
  await expect(phone.fileOf(past[0].id)).rejects.toThrow(Unreachable);
  phone.conditions.offline = false;
  expect((await phone.fileOf(past[0].id)).dog.name).toBe('Adopted 0');
});

test('a first pull ends on a phone with room only for the dogs in care', async () => {
  const { phone, current } = await phoneWithDogs({ inCare: 5, adopted: 150 });
  phone.storage.capacity = 150_000;
  await phone.sync();
  phone.conditions.offline = true;
  await phone.restart();
  expect(phone.state().complete).toBe(true);
  expect(phone.state().dogs).toHaveLength(155);
  expect((await phone.fileOf(current[4].id)).dog.name).toBe('Available 4');
});

test('an edit that cannot be stored is not shown as saved', async () => {
  const { phone } = await phoneWithDogs({ inCare: 0, adopted: 0 });
  phone.storage.capacity = 0;
  await expect(phone.takeIn({ name: 'Biscuit' })).rejects.toThrow('full');
  expect(phone.state()).toMatchObject({ dogs: [], queue: [] });
});

test('wiping leaves nothing, even with a pull under way', async () => {
  const { phone } = await phoneWithDogs({ inCare: 250, adopted: 0 });
  phone.conditions.latencyMs = 5;
  const pulling = phone.sync();
  await new Promise((resolve) => phone.rescue.store.subscribe(resolve));
  await phone.rescue.wipe();
  await pulling;
  expect([...phone.storage.items.keys()]).toEqual([]);
  expect(phone.events).toEqual([]);
});

test('storage from a newer release is refused and left untouched', async () => {
  const { phone } = await phoneWithDogs({ inCare: 1, adopted: 0 });
  await phone.sync();
  const formatKey = [...phone.storage.items.keys()].find((key) => key.endsWith('/format'));
  phone.storage.items.set(formatKey, '99');
  const before = new Map(phone.storage.items);
  await expect(phone.restart()).rejects.toThrow(NewerStorage);
  expect(phone.storage.items).toEqual(before);
});

test('saving no edits at all is no failure', async () => {
  const { phone } = await phoneWithDogs({ inCare: 0, adopted: 0 });
  await expect(phone.rescue.submit([])).resolves.toBeUndefined();
});
