import { describe, expect, it } from 'vitest';
import { deskWithDog } from '../../test/desk.ts';
import { refusalOf } from '../../test/values.ts';
import { dogStatuses } from '../dogs/dog.ts';
import { answerLink, listRescue, requestLink } from './connection.ts';
import { isShownToPartners, partnerPhotoOf, partnerViewOf } from './partner-view.ts';

describe('a connection', () => {
  const ask = { id: 'first', fromRescueId: 'a', toRescueId: 'b' };
  const askBack = { id: 'second', fromRescueId: 'b', toRescueId: 'a' };
  const pending = requestLink(undefined, ask);

  it('stays pending however often one side asks', () =>
    expect(requestLink(pending, { ...ask, id: 'again' })).toEqual({ ...ask, status: 'pending' }));

  it('is made when each side asks', () =>
    expect(requestLink(pending, askBack)).toEqual({ ...ask, status: 'accepted' }));

  it('is answered only by the rescue that was asked', () => {
    expect(answerLink(pending, 'b', 'accepted').status).toBe('accepted');
    expect(refusalOf(() => answerLink(pending, 'a', 'accepted'))?.code).toBe('forbidden');
  });

  it.each([ask, askBack])('needs a new answer after it was declined', (request) =>
    expect(requestLink(answerLink(pending, 'b', 'declined'), request).status).toBe('pending'),
  );

  it('is never with oneself', () =>
    expect(refusalOf(() => requestLink(undefined, { ...ask, toRescueId: 'a' }))?.status).toBe(400));
});

it('lists name and state, the email once connected, and never the invite code', () => {
  const listed = { id: 'a', name: 'Happy Tails', state: 'TX' };
  const rescue = { ...listed, contactEmail: 'hi@example.org', inviteCode: 'SECRET' };
  expect(listRescue(rescue, false)).toEqual(listed);
  expect(listRescue(rescue, true)).toEqual({ ...listed, contactEmail: 'hi@example.org' });
});

describe('a partner', () => {
  it.each(dogStatuses)('sees a dog that is %s only if Available and shared', (status) => {
    for (const sharedToNetwork of [true, false]) {
      const desk = deskWithDog({ status, sharedToNetwork });
      desk.addPicture('front');
      const shown = sharedToNetwork && status === 'Available';
      expect(isShownToPartners(desk.dog)).toBe(shown);
      expect(partnerPhotoOf(desk.file) !== undefined).toBe(shown);
    }
  });

  it('gets exactly the profile fields and the first photo', () =>
    expect(Object.keys(partnerViewOf(deskWithDog().file)).sort()).toEqual(
      'ageText birthDate breed color id name photoUrl sex weightLb'.split(' '),
    ));
});
