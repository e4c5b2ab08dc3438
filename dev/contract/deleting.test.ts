import { expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, newCoordinator, newRescue } from './support/users.ts';

onEachBackend((backend) => {
  it('lets only an admin delete a dog', async () => {
    const ana = await newRescue(backend);
    const ben = await newCoordinator(backend, ana);
    await expectRefusal(ben.write('deleteDog', await ben.addDog()), 'adminOnly');
    expect(await ana.dogNames()).toEqual(['Biscuit']);
  });

  it("takes a deleted dog out of counts, alerts and its foster's care", async () => {
    const ana = await newRescue(backend);
    const dog = await ana.addDog();
    const { id: fosterId } = await ana.write('createFoster', {}, { name: 'The Lees' });
    await ana.write('placeDog', { fosterId }, dog);
    await ana.write('addRecord', dog, { type: 'hwTest', result: 'positive' });
    await ana.write('deleteDog', dog);
    expect(await ana.read('counts')).toMatchObject({ InFoster: 0 });
    expect(await ana.read('alerts')).toEqual([]);
    expect(await ana.read('getFoster', { fosterId })).toMatchObject({ dogCount: 0 });
  });

  it('lets no phone that was offline bring the dog or any part of it back', async () => {
    const ana = await newRescue(backend);
    const dog = await ana.addDog();
    const { id: recordId } = await ana.write('addRecord', dog, { type: 'note' });
    const { id: documentId } = await ana.addPicture(dog, 'photo');
    const { adopterId } = await ana.write('addAdopter', dog, { name: 'Kim' });
    await ana.write('deleteDog', dog);
    await ana.write('deleteDog', dog);

    const body = { id: dog.dogId, name: 'Biscuit', label: 'other' };
    for (const write of ['createDog', 'finishIntake', 'updateDog'] as const) {
      await expectRefusal(ana.write(write, dog, body), 'deleted');
    }
    await expectRefusal(ana.addPicture(dog, 'photo'), 'deleted');
    await expectRefusal(ana.read('getFile', dog), 'deleted');
    for (const write of ['updateRecord', 'updateDocument', 'updateAdopter'] as const) {
      await expectRefusal(ana.write(write, { recordId, documentId, adopterId }, body), 'deleted');
    }
  });
});
