import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, minutesAgo, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  let ana: User, dog: { dogId: string };

  beforeEach(async () => {
    ana = await newRescue(backend);
    dog = await ana.addDog();
  });

  describe.each([
    ['createDog', 'listDogs'],
    ['addRecord', 'listRecords'],
    ['addAdopter', 'listAdopters'],
    ['createFoster', 'listFosters'],
    ['createRun', 'listRuns'],
  ] as const)('%s sent twice', (create, list) => {
    it.each(['its own id', 'an idempotency key'])('with %s makes one', async (means) => {
      const [id, key] = means === 'its own id' ? [randomUUID()] : [undefined, randomUUID()];
      const body = { id, name: 'Kim', type: 'note', dogIds: [dog.dogId], ...minutesAgo(1) };
      const before = await ana.read(list, dog);
      const first = await ana.write(create, dog, body, key);
      expect(await ana.write(create, dog, body, key)).toEqual(first);
      expect(await ana.read(list, dog)).toHaveLength(before.length + 1);
    });
  });

  it('changes nothing on a repeated key, even after later edits', async () => {
    const key = randomUUID();
    await ana.write('markAdopted', dog, {}, key);
    await ana.write('updateDog', dog, { status: 'OnHold', leavingAdopted: { reason: 'mistake' } });
    const before = await ana.read('getFile', dog);
    await ana.write('markAdopted', dog, {}, key);
    expect(await ana.read('getFile', dog)).toEqual(before);
  });

  it('tells a repeat what the first time lost', async () => {
    await ana.write('updateDog', dog, { color: 'Red' });
    const [late, key] = [{ color: 'Tan', ...minutesAgo(10) }, randomUUID()];
    await ana.write('updateDog', dog, late, key);
    expect(await ana.write('updateDog', dog, late, key)).toMatchObject({ lostFields: ['color'] });
  });

  it('does not spend a key on a refusal', async () => {
    const key = randomUUID();
    await ana.write('closeFile', dog, { kind: 'transferred' });
    await expectRefusal(ana.write('markAdopted', dog, {}, key), 'fileClosed');
    await ana.write('reopenFile', dog, {});
    expect(await ana.write('markAdopted', dog, {}, key)).toMatchObject({ status: 'Adopted' });
  });

  it('takes a key that is used again for another dog as a new write', async () => {
    const [second, key] = [await ana.addDog(), randomUUID()];
    await ana.write('updateDog', dog, { color: 'Red' }, key);
    expect(await ana.write('updateDog', second, { color: 'Tan' }, key)).toMatchObject({
      color: 'Tan',
    });
  });

  it("takes keys on a rescue's own settings too", async () => {
    async function twice(
      name: 'replaceInviteCode' | 'leaveRescue' | 'createRescue',
      body?: object,
    ) {
      const key = randomUUID();
      const first = await ana.write(name, {}, body, key);
      expect(await ana.write(name, {}, body, key)).toEqual(first);
    }
    await twice('replaceInviteCode');
    await twice('leaveRescue', { rescueName: 'Happy Tails' });
    await twice('createRescue', { name: 'Next', state: 'TX', contactEmail: 'next@example.org' });
  });

  it("keeps one rescue's keys apart from another's", async () => {
    const other = await newRescue(backend);
    await ana.write('createDog', {}, { name: 'Ours' }, 'first');
    await other.write('createDog', {}, { name: 'Theirs' }, 'first');
    expect(await other.dogNames()).toEqual(['Theirs']);
  });
});
