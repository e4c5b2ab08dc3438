import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import {
  expectRefusal,
  newCoordinator,
  newPartner,
  newRescue,
  type User,
} from './support/users.ts';

onEachBackend((backend) => {
  let ana: User;
  beforeEach(async () => void (ana = await newRescue(backend)));

  it('searches the directory by name and state, in pages, showing no more than those', async () => {
    const rio = await newRescue(backend, { name: 'Río Hounds', state: 'NM' });
    await newRescue(backend, { name: 'alamo hounds' });
    const found = async (query: object, user = ana) =>
      (await user.read('searchRescues', { query })).map(({ name }) => name);
    expect(await found({ q: 'HOUNDS' })).toEqual(['alamo hounds', 'Río Hounds']);
    expect(await found({ q: 'hounds', limit: 1, offset: 1 })).toEqual(['Río Hounds']);
    expect(await found({ state: 'new mexico' })).toEqual(['Río Hounds']);
    expect(await found({ q: 'hounds' }, rio)).toEqual(['alamo hounds']);
    expect(await found({ q: '%' })).toEqual([]);
    expect(await ana.read('searchRescues', { query: { q: 'rio' } })).toEqual([
      { id: await rio.rescueId(), name: 'Río Hounds', state: 'NM' },
    ]);
  });

  describe('a request to connect', () => {
    let other: User, request: { connectionId: string };
    const ask = async (from: User, to: User) =>
      from.write('requestConnection', {}, { toRescueId: await to.rescueId() });

    beforeEach(async () => {
      other = await newRescue(backend, { contactEmail: 'other@example.org' });
      request = { connectionId: (await ask(ana, other)).id };
    });

    it('is accepted only by the rescue that was asked, and then shows the email', async () => {
      await expectRefusal(
        ana.write('answerConnection', request, { status: 'accepted' }),
        'forbidden',
      );
      expect((await ana.read('listConnections'))[0]?.rescue).not.toHaveProperty('contactEmail');
      await other.write('answerConnection', request, { status: 'accepted' });
      expect(await ana.read('listConnections')).toMatchObject([
        { status: 'accepted', rescue: { contactEmail: 'other@example.org' } },
      ]);
    });

    it('connects two rescues that ask each other', async () => {
      expect(await ask(ana, other)).toMatchObject({ status: 'pending' });
      await ask(other, ana);
      expect(await ana.read('listConnections')).toMatchObject([{ status: 'accepted' }]);
    });

    it('opens nothing while pending or declined', async () => {
      const rescueId = await other.rescueId();
      await expectRefusal(ana.read('listPartnerDogs', { rescueId }), 'forbidden');
      await other.write('answerConnection', request, { status: 'declined' });
      await expectRefusal(ana.read('listPartnerDogs', { rescueId }), 'forbidden');
    });

    it('can be taken back, but not by a third rescue', async () => {
      await expectRefusal((await newRescue(backend)).write('endConnection', request), 'forbidden');
      await ana.write('endConnection', request);
      expect(await other.read('listConnections')).toEqual([]);
    });

    it('comes from an admin, to another rescue that exists', async () => {
      await expectRefusal(ask(await newCoordinator(backend, ana), other), 'adminOnly');
      await expectRefusal(ask(ana, ana), 'invalid', 'toRescueId');
      await expectRefusal(
        ana.write('requestConnection', {}, { toRescueId: randomUUID() }),
        'notFound',
      );
    });
  });

  it('shows a partner the shared, Available dogs: profile and first photo only', async () => {
    const { partner, connectionId } = await newPartner(backend, ana);
    const rescueId = await ana.rescueId();
    const seen = () => partner.read('listPartnerDogs', { rescueId });
    const profile = {
      name: 'Ace',
      breed: 'Pug',
      sex: 'M',
      birthDate: '2020-01-01',
      ageText: null,
      weightLb: 18,
      color: 'Fawn',
    };
    const shared = { status: 'Available', sharedToNetwork: true };
    const dog = await ana.addDog({ ...profile, ...shared, behaviorNotes: 'Private' });
    await ana.addDog({ status: 'Available' });
    await ana.addDog({ sharedToNetwork: true });
    await ana.addPicture(dog, 'vaccine label');
    await ana.addPicture(dog, 'photo');
    const first = await ana.addPicture(dog, 'photo');
    await ana.write('updateDog', dog, { firstPhotoId: first.id });
    expect(await seen()).toEqual([{ id: dog.dogId, ...profile, photoUrl: first.url }]);

    await ana.write('addAdopter', dog, { name: 'Kim' });
    expect(await seen()).toEqual([]);
    await ana.write('endConnection', { connectionId });
    await expectRefusal(seen(), 'forbidden');
  });
});
