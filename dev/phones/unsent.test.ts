import { randomUUID } from 'node:crypto';
import { changesIn, draftStanding, unsentWork } from '@dogear/client';
import { expect, test } from 'vitest';
import { createFakeBackend } from '../fake/index.ts';
import { teamOn } from './test/team.ts';

async function share(phone, id, step, answers) {
  await phone.rescue.typeIntoDraft(id, step, answers);
  await phone.rescue.shareDraft(id, {});
}

test("a dog's draft saves and its finish are one change", async () => {
  const { phones } = await teamOn(createFakeBackend().connect, 1);
  const [phone] = phones;
  phone.conditions.offline = true;
  const [first, second] = [randomUUID(), randomUUID()];
  for (const step of [2, 3, 4, 5]) {
    for (const id of [first, second]) await share(phone, id, step, { name: 'Pup' });
  }
  await phone.edit('finishIntake', first, { name: 'Pup' });
  expect(changesIn(phone.state().queue).map(({ command }) => command)).toMatchObject([
    { type: 'createDog', dogId: second },
    { type: 'finishIntake', dogId: first },
  ]);

  await phone.rescue.typeIntoDraft(second, 1, { color: 'Red' });
  expect(unsentWork(phone.state())).toEqual({ changes: 1, photos: 0, drafts: 1 });
});

test.each([
  ['leftOver', 'finishIntake'],
  ['discarded', 'discardDraft'],
])('a %s draft is unsent work, though all of it was once shared', async (standing, ending) => {
  const { phones, syncAll } = await teamOn(createFakeBackend().connect);
  const [mine, theirs] = phones;
  const id = randomUUID();
  await share(mine, id, 2, { name: 'Pup', color: 'Red' });
  await syncAll();
  await theirs.edit(ending, id, { name: 'Pup' });
  await theirs.sync();
  await mine.rescue.addUploads([
    { id: randomUUID(), dogId: id, label: 'photo', localUri: 'pup.jpg', fileName: 'pup.jpg' },
  ]);
  await mine.sync();
  expect(draftStanding(mine.state(), id)).toBe(standing);
  expect(unsentWork(mine.state()).drafts).toBe(1);
});
