import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, newCoordinator, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  let ana: User, dog: { dogId: string };

  beforeEach(async () => {
    ana = await newRescue(backend);
    dog = await ana.addDog();
  });

  it('files an upload once, however often it arrives', async () => {
    const picture = await ana.addPicture(dog, 'vaccine label');
    expect(picture).toMatchObject({
      ...dog,
      label: 'vaccine label',
      mediaKey: expect.any(String),
      thumbUrl: expect.stringMatching(/^\//),
    });
    expect(await ana.addPicture(dog, 'vaccine label', picture.id)).toEqual(picture);
    expect(await ana.read('listDocuments', dog)).toEqual([picture]);
  });

  it('relabels a picture, and deletes it for good, from its record too', async () => {
    const { id: documentId } = await ana.addPicture(dog, 'other');
    await ana.write('addRecord', dog, { type: 'healthCert', documentId });
    await ana.write('updateDocument', { documentId }, { label: 'certificate' });
    expect(await ana.read('listDocuments', dog)).toMatchObject([{ label: 'certificate' }]);
    await ana.write('deleteDocument', { documentId });
    await expectRefusal(ana.addPicture(dog, 'other', documentId), 'deleted');
    expect(await ana.read('getFile', dog)).toMatchObject({
      documents: [],
      records: [{ documentId: null }],
    });
  });

  it("keeps a draft's photos when it is finished", async () => {
    const draft = await ana.addDog({ draft: true });
    const photo = await ana.addPicture(draft, 'photo');
    await ana.write('finishIntake', draft, {});
    expect(await ana.read('listDocuments', draft)).toEqual([photo]);
  });

  it.each(['discardDraft', 'deleteDog'] as const)(
    "hides a draft's photos after %s, and brings them back with a late finish",
    async (discard) => {
      const draft = await ana.addDog({ draft: true });
      const photos = [await ana.addPicture(draft, 'photo'), await ana.addPicture(draft, 'photo')];
      const ben = await newCoordinator(backend, ana);
      await ben.write(discard, draft);
      await ben.write(discard, draft);
      await expectRefusal(ana.read('listDocuments', draft), 'deleted');

      await expectRefusal(ana.write('finishIntake', draft, {}), 'invalid', 'name');
      const stranger = await newRescue(backend);
      await expectRefusal(stranger.write('finishIntake', draft, { name: 'Pip' }), 'forbidden');
      await ana.write('finishIntake', draft, { name: 'Pip' });
      expect(await ben.read('listDocuments', draft)).toEqual(photos);

      await ben.write('deleteDocument', { documentId: photos[0]?.id });
      await ana.write('finishIntake', draft, { name: 'Pip' });
      expect(await ben.read('listDocuments', draft)).toEqual(photos.slice(1));
    },
  );

  it("refuses an unknown label, an unknown dog and another rescue's", async () => {
    await expectRefusal(ana.addPicture(dog, 'selfie' as never), 'invalid', 'label');
    await expectRefusal(ana.addPicture({ dogId: randomUUID() }, 'photo'), 'notFound');
    await expectRefusal((await newRescue(backend)).addPicture(dog, 'photo'), 'forbidden');
  });
});
