import { expect, test, vi } from 'vitest';
import { createFakeBackend } from '../fake/index.ts';
import { teamOn } from './test/team.ts';

/** A phone that has a dog's file in storage only, and has not yet pulled a teammate's edit to it. */
async function phoneBehind(type, body = {}) {
  const { phones, syncAll } = await teamOn(createFakeBackend().connect);
  const [teammate, phone] = phones;
  const dogId = await teammate.takeIn({ name: 'Biscuit' });
  await syncAll();
  await teammate.edit(type, dogId, body);
  await teammate.sync();
  return { phone, dogId };
}

const positive = { type: 'hwTest', result: 'positive' };

test.each(['/file/', '/dogs/'])(
  'a page is pulled again if only its %s key was not stored',
  async (folder) => {
    const { phone, dogId } = await phoneBehind('updateDog', { name: 'Pip' });
    const { setMany } = phone.storage;
    phone.storage.setMany = async (entries) => {
      const fitting = entries.filter(([key]) => !key.includes(folder));
      await setMany(fitting);
      if (fitting.length < entries.length) throw new Error('Failed to write value.');
    };
    await phone.sync();
    phone.storage.setMany = setMany;
    await phone.restart();
    await phone.sync();
    expect(phone.state().dogs).toMatchObject([{ name: 'Pip' }]);
    expect((await phone.fileOf(dogId)).dog.name).toBe('Pip');
  },
);

test('a file opened between a pull and its write is the pulled one', async () => {
  const { phone, dogId } = await phoneBehind('addRecord', positive);
  let opening;
  phone.rescue.store.subscribe(() => (opening ??= phone.fileOf(dogId)));
  await phone.sync();
  expect((await opening).records).toMatchObject([positive]);
});

test('a file that is being read when a pull deletes its dog stays deleted', async () => {
  const { phone, dogId } = await phoneBehind('deleteDog');
  const { getMany } = phone.storage;
  const pulled = new Promise((resolve) => phone.rescue.store.subscribe(resolve));
  vi.spyOn(phone.storage, 'getMany').mockImplementationOnce((keys) =>
    pulled.then(() => getMany(keys)),
  );
  const [file] = await Promise.all([phone.fileOf(dogId), phone.sync()]);
  expect([file, phone.state().dogs]).toEqual([undefined, []]);
});
