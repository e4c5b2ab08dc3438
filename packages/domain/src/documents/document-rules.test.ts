import { beforeEach, expect, it } from 'vitest';
import { ben, deskWithDog, type Desk } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';
import { partnerPhotoOf } from '../index.ts';

let desk: Desk;

beforeEach(() => {
  desk = deskWithDog({ status: 'Available', sharedToNetwork: true });
  desk.addPicture('label', 'vaccine label');
  desk.addPicture('front');
  desk.addPicture('side');
});

function expectToLead(name: string) {
  expect(desk.summary.photo?.id).toBe(id(name));
  expect(partnerPhotoOf(desk.file)?.id).toBe(id(name));
}

it('leads with the earliest photo, until another is made first', () => {
  expectToLead('front');
  desk.send('updateDog', { firstPhotoId: id('side') });
  expectToLead('side');
});

it('never leads with paperwork', () => {
  desk.send('updateDog', { firstPhotoId: id('label') });
  expectToLead('front');
  desk.send('updateDocument', { label: 'certificate' }, { documentId: id('front') });
  expectToLead('side');
});

it('files an upload that arrives twice once', () => {
  desk.addPicture('front');
  expect(desk.file.documents).toHaveLength(3);
});

it('leaves nothing pointing at a deleted picture, even after a late edit', () => {
  const pointAtSide = (record: string, sending = {}) => {
    desk.send('updateDog', { firstPhotoId: id('side') }, sending);
    desk.addRecord(record, { type: 'note', documentId: id('side') }, sending);
  };
  pointAtSide('before');
  desk.send('deleteDocument', {}, { documentId: id('side') });
  pointAtSide('after', { by: ben });
  expect(desk.dog.firstPhotoId).toBeNull();
  expect(desk.file.records).toMatchObject([{ documentId: null }, { documentId: null }]);
  expect(refusalOf(() => desk.addPicture('side'))?.code).toBe('deleted');
});
