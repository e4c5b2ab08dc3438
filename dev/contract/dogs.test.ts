import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, minutesAgo, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  let ana: User;
  beforeEach(async () => void (ana = await newRescue(backend)));

  it('starts with five counts of 0, and makes a dog of a name alone', async () => {
    const none = { Available: 0, Pending: 0, Adopted: 0, InFoster: 0, OnHold: 0 };
    expect(await ana.read('counts')).toEqual(none);
    const dog = await ana.write('createDog', {}, { name: ' Biscuit ' });
    expect(dog).toMatchObject({ name: 'Biscuit', status: 'OnHold', sharedToNetwork: false });
    expect(await ana.read('getDog', { dogId: dog.id })).toEqual(dog);
    expect(await ana.read('listDogs')).toEqual([dog]);
    expect(await ana.read('counts')).toEqual({ ...none, OnHold: 1 });
  });

  it('reads values as they are typed, and keeps a cleared one cleared', async () => {
    const dog = await ana.addDog({ weightLb: '19 kg', microchip: 'AVID*012*345*678' });
    expect(await ana.read('getDog', dog)).toMatchObject({ weightLb: 41.9, microchip: '012345678' });
    await ana.write('updateDog', dog, { microchip: null });
    expect(await ana.read('getDog', dog)).toMatchObject({ weightLb: 41.9, microchip: null });
  });

  it('names each refused value under its field, and saves nothing', async () => {
    const faults = {
      name: 'x'.repeat(61),
      weightLb: 251,
      microchip: '12345',
      birthDate: '2025-02-30',
      intakeDate: '2099-01-01',
      updatedAt: undefined,
    };
    for (const [field, value] of Object.entries(faults)) {
      await expectRefusal(ana.addDog({ [field]: value }), 'invalid', field);
    }
    await expectRefusal(ana.dogNames({ limit: 1_001 }), 'invalid', 'limit');
    await expectRefusal(ana.dogNames({ status: 'Lost' }), 'invalid', 'status');
    expect(await ana.dogNames()).toEqual([]);
  });

  it('lets the last write win per field, and says what lost', async () => {
    const dog = await ana.addDog();
    const later = await ana.write('updateDog', dog, { color: 'Red', ...minutesAgo(5) });
    expect(later).not.toHaveProperty('lostFields');
    const earlier = await ana.write('updateDog', dog, {
      color: 'Tan',
      weightLb: 42,
      ...minutesAgo(10),
    });
    expect(earlier).toMatchObject({ color: 'Red', weightLb: 42, lostFields: ['color'] });
  });

  it("counts a time ahead of the server's clock as now", async () => {
    const dog = await ana.addDog();
    const ahead = await ana.write('updateDog', dog, { color: 'Red', ...minutesAgo(-600) });
    expect(Date.parse(ahead.updatedAt)).toBeLessThanOrEqual(Date.now());
    expect(await ana.write('updateDog', dog, { color: 'Tan' })).toMatchObject({ color: 'Tan' });
  });

  it("refuses an unknown dog, and another rescue's in a path or a body", async () => {
    const dog = await ana.addDog();
    const stranger = await newRescue(backend);
    await expectRefusal(ana.read('getDog', { dogId: randomUUID() }), 'notFound');
    await expectRefusal(stranger.read('listRecords', dog), 'forbidden');
    await expectRefusal(stranger.write('updateDog', dog, { name: 'Mine' }), 'forbidden');
    await expectRefusal(stranger.addDog({ id: dog.dogId }), 'forbidden');
    expect(await stranger.dogNames()).toEqual([]);
  });

  describe('the list', () => {
    beforeEach(async () => {
      await ana.addDog({ name: 'Zoé', breed: 'Labrador', status: 'Pending' });
      await ana.addDog({ name: 'TT', breed: 'Lab mix', microchip: '4c21 07 19ab' });
      await ana.addDog({ name: 'abby', breed: 'Irish Setter', status: 'Pending' });
      await ana.addDog({ name: "O'Malley", breed: '100% hound' });
    });

    it('comes in name order, in pages', async () => {
      expect(await ana.dogNames()).toEqual(['abby', "O'Malley", 'TT', 'Zoé']);
      expect(await ana.dogNames({ limit: 2, offset: 1 })).toEqual(["O'Malley", 'TT']);
    });

    it('is searched as people type', async () => {
      const searches = {
        zoe: ['Zoé'],
        TT: ['TT', 'abby'],
        'o’mal': ["O'Malley"],
        '4C210719AB': ['TT'],
        '07-19 ab': ['TT'],
        '%': ["O'Malley"],
        _: [],
        '\\': [],
      };
      for (const [q, names] of Object.entries(searches)) {
        expect(await ana.dogNames({ q }), q).toEqual(names);
      }
      expect(await ana.dogNames({ q: 'lab', status: 'Pending' })).toEqual(['Zoé']);
    });
  });
});
