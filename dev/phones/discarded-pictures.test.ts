import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { plainPicture } from '../../apps/api/test/support/pictures.ts';
import { jpegUri } from '../sample/index.ts';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();

test('a draft finished offline, after a teammate discarded it, keeps its uploaded photos', async () => {
  const { phones, syncAll } = await teamOn(connect);
  const [avery, blake] = phones;
  const [dogId, id] = [randomUUID(), randomUUID()];
  const localUri = jpegUri(await plainPicture().jpeg().toBuffer());
  await avery.rescue.typeIntoDraft(dogId, 5, { name: 'Pup' });
  await avery.rescue.shareDraft(dogId, { name: 'Pup' });
  await avery.rescue.addUploads([{ id, dogId, label: 'photo', localUri, fileName: 'IMG_1.jpg' }]);
  await syncAll();
  expect(avery.droppedPictures).toEqual([localUri]);

  avery.conditions.offline = true;
  await blake.edit('discardDraft', dogId);
  await syncAll();
  await avery.edit('finishIntake', dogId, { name: 'Pup' });
  avery.conditions.offline = false;
  await syncAll();

  for (const phone of phones) {
    expect(await phone.fileOf(dogId)).toMatchObject({ dog: { draft: false }, documents: [{ id }] });
  }
});
