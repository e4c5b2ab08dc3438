import { beforeEach, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import {
  expectRefusal,
  minutesAgo,
  newCoordinator,
  newRescue,
  type User,
} from './support/users.ts';

onEachBackend((backend) => {
  let ana: User, dog: { dogId: string }, foster: { fosterId: string };

  beforeEach(async () => {
    ana = await newRescue(backend);
    dog = await ana.addDog();
    foster = { fosterId: (await ana.write('createFoster', {}, { name: 'The Lees' })).id };
  });

  it("tells a dog's whole story: fostered, withdrawn, adopted, returned, adopted again", async () => {
    await ana.write('placeDog', foster, dog);
    await ana.write('addAdopter', dog, { name: 'Kim' });
    expect(await ana.write('endApplication', dog, { reason: 'withdrew' })).toMatchObject(foster);
    await ana.write('addAdopter', dog, { name: 'Lou' });
    const adopted = await ana.write('markAdopted', dog, { adoptedDate: '2026-02-01' });
    expect(adopted).toMatchObject({ fosterId: null, adoptedDate: '2026-02-01' });
    const leavingAdopted = { reason: 'returned', date: '2026-03-01', note: 'Moving' };
    await ana.write('updateDog', dog, { status: 'Available', leavingAdopted });
    await ana.write('addAdopter', dog, { name: 'Max' });
    await ana.write('markAdopted', dog, {});

    expect(await ana.read('listAdopters', dog)).toMatchObject([
      { name: 'Kim', outcome: 'withdrew' },
      { name: 'Lou', outcome: 'returned', endedDate: '2026-03-01', endNote: 'Moving' },
      { name: 'Max', outcome: 'adopted' },
    ]);
    const path = 'OnHold InFoster Pending InFoster Pending Adopted Available Pending Adopted'.split(
      ' ',
    );
    expect(await ana.read('listStatusChanges', dog)).toMatchObject(
      path.slice(1).map((to, step) => ({ from: path[step], to, by: { displayName: 'Ana' } })),
    );
    expect(await ana.read('counts')).toMatchObject({ Adopted: 1, Pending: 0, OnHold: 0 });
  });

  it("corrects an adopter's details without changing the status", async () => {
    const { adopterId } = await ana.write('addAdopter', dog, { name: 'Kim' });
    await ana.write('markAdopted', dog, {});
    const corrected = await ana.write('updateAdopter', { adopterId }, { phone: '555-0101 x2' });
    expect(corrected).toMatchObject({ name: 'Kim', phone: '555-0101 x2' });
    expect(await ana.dogNames({ status: 'Adopted' })).toEqual(['Biscuit']);
    await expectRefusal(
      ana.write('updateAdopter', { adopterId }, { email: 'kim' }),
      'invalid',
      'email',
    );
  });

  it('refuses to leave Adopted without an answer, or with a return before the adoption', async () => {
    await expectRefusal(ana.write('endApplication', dog, { reason: 'declined' }), 'noApplication');
    await ana.write('markAdopted', dog, { adoptedDate: '2026-02-01' });
    const leave = (leavingAdopted?: object) =>
      ana.write('updateDog', dog, { status: 'Available', leavingAdopted });
    await expectRefusal(leave(), 'dogAdopted');
    await expectRefusal(
      leave({ reason: 'returned', date: '2026-01-31' }),
      'invalid',
      'leavingAdopted.date',
    );
  });

  it.each(['first', 'second'])(
    'lets an adoption that arrives %s outrank a foster',
    async (order) => {
      const ben = await newCoordinator(backend, ana);
      const adopt = () => ana.write('markAdopted', dog, { seenHistory: 0, ...minutesAgo(10) });
      const place = () =>
        ben.write('placeDog', foster, { ...dog, seenHistory: 0, ...minutesAgo(5) });
      if (order === 'first') {
        await adopt();
        await expectRefusal(place(), 'dogAdopted');
      } else {
        await place();
        await adopt();
        const { history } = await ben.read('getFile', dog);
        expect(history.at(-1)?.overrides).toEqual([(await ben.read('me')).uid]);
      }
      expect(await ben.read('getDog', dog)).toMatchObject({ status: 'Adopted', fosterId: null });
      expect(await ben.read('getFoster', foster)).toMatchObject({ dogCount: 0 });
    },
  );

  it('loses none of many applicants that arrive at once', async () => {
    const names = [...'ABCDEFGHIJKL'];
    await Promise.all(names.map((name) => ana.write('addAdopter', dog, { name })));
    const adopters = await ana.read('listAdopters', dog);
    expect(adopters.map(({ name }) => name).sort()).toEqual(names);
    expect(adopters.filter(({ outcome }) => outcome === null)).toHaveLength(1);
  });

  it('shows a closed file only under Closed, until it is reopened', async () => {
    await ana.write('placeDog', foster, dog);
    await ana.write('closeFile', dog, { kind: 'returnedToOwner', note: 'Chip traced' });
    expect(await ana.read('counts')).toMatchObject({ InFoster: 0 });
    expect(await ana.read('getFoster', foster)).toMatchObject({ dogCount: 0 });
    expect(await ana.dogNames()).toEqual([]);
    expect(await ana.dogNames({ status: 'Closed' })).toEqual(['Biscuit']);
    await ana.write('reopenFile', dog, {});
    expect(await ana.dogNames({ status: 'InFoster' })).toEqual(['Biscuit']);
  });
});
