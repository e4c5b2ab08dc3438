import { beforeEach, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, minutesAgo, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  let ana: User, foster: { fosterId: string };

  beforeEach(async () => {
    ana = await newRescue(backend);
    const { id } = await ana.write('createFoster', {}, { name: 'The Lees', ...minutesAgo(60) });
    foster = { fosterId: id };
  });

  it('lists fosters in name order, each with the dogs that it has, whatever their status', async () => {
    await ana.write('createFoster', {}, { name: 'élise Park' });
    const dog = await ana.addDog();
    expect(await ana.write('placeDog', foster, dog)).toMatchObject({
      ...foster,
      status: 'InFoster',
    });
    await ana.write('updateDog', dog, { status: 'Available' });
    expect(await ana.read('listFosters')).toMatchObject([
      { name: 'élise Park', dogCount: 0 },
      { name: 'The Lees', dogCount: 1 },
    ]);
  });

  it('edits a foster field by field, and names what is wrong', async () => {
    await ana.write('updateFoster', foster, { phone: '555-0102' });
    const late = await ana.write('updateFoster', foster, {
      phone: '555-0101',
      notes: 'Cats',
      ...minutesAgo(10),
    });
    expect(late).toMatchObject({ phone: '555-0102', notes: 'Cats', lostFields: ['phone'] });
    await expectRefusal(ana.write('updateFoster', foster, { email: 'lees' }), 'invalid', 'email');
    await expectRefusal(ana.write('createFoster', {}, { name: ' ' }), 'invalid', 'name');
  });

  it('deletes a foster only once its dogs are moved', async () => {
    const dog = await ana.addDog();
    await ana.write('placeDog', foster, dog);
    await expectRefusal(ana.write('deleteFoster', foster), 'fosterHasDogs');
    expect(await ana.write('removeFoster', dog, {})).toMatchObject({
      status: 'OnHold',
      fosterId: null,
    });
    await ana.write('deleteFoster', foster);
    expect(await ana.read('listFosters')).toEqual([]);
    await expectRefusal(ana.read('getFoster', foster), 'deleted');
    await expectRefusal(ana.write('placeDog', foster, dog), 'notFound');
  });

  it("refuses another rescue's foster, and another rescue's dog", async () => {
    const stranger = await newRescue(backend);
    const theirDog = await stranger.addDog();
    await expectRefusal(stranger.read('getFoster', foster), 'forbidden');
    await expectRefusal(stranger.write('placeDog', foster, theirDog), 'forbidden');
    await expectRefusal(ana.write('placeDog', foster, theirDog), 'forbidden');
  });
});
