import { button, chip, heading, openDogNamed, signIn, text } from '../support/app.ts';
import {
  finishIntake,
  jumpToStep,
  savedFile,
  startIntake,
  tick,
  untilStored,
} from '../support/intake.ts';
import { goOffline, goOnline } from '../support/offline.ts';
import { newTeammate } from '../support/people.ts';
import { addPhotos, expectColor, photos } from '../support/pictures.ts';
import { expect, test } from '../support/test.ts';

test('an offline intake with three photos survives two reloads, and reaches a second device', async ({
  page,
  admin,
  anotherPhone,
}) => {
  await signIn(page, admin);
  await goOffline(page);
  await startIntake(page, 'Biscuit');
  await jumpToStep(page, 3);
  await tick(page, 'Rabies').click();
  await chip(page, 'Negative').click();
  await jumpToStep(page, 5);
  await addPhotos(page, await photos('red', 'green', 'blue'));
  await button(page, /^Photo 3 of 3/).click();
  await button(page, 'Make first').click();
  await untilStored(page, '"firstPhotoId":"');

  await page.reload();
  await expect(text(page, 'Waiting to upload')).toHaveCount(3);
  const dogId = await finishIntake(page);
  await expect(page).toHaveURL(new RegExp(`dogs/${dogId}`));
  await page.reload();
  await expect(heading(page, 'Biscuit')).toBeVisible();
  await goOnline(page);
  await expect.poll(async () => (await savedFile(admin, dogId)).documents).toHaveLength(3);

  const theirs = await anotherPhone(await newTeammate(admin));
  await expect(button(theirs, 'On Hold: 1')).toBeVisible();
  await expect(heading(theirs, 'Drafts')).toBeHidden();
  await openDogNamed(theirs, 'Biscuit');
  await expectColor(button(theirs, /^Photo 1 of 3/), 'blue');
  await expect(text(theirs, /Negative/).first()).toBeVisible();
  expect((await savedFile(admin, dogId)).records).toMatchObject([
    { name: 'Rabies' },
    { result: 'negative' },
  ]);
});

test('a photo taken before anything is typed makes a draft', async ({ page, admin }) => {
  await signIn(page, admin);
  await startIntake(page);
  await jumpToStep(page, 5);
  await addPhotos(page, await photos('red'));
  await button(page, 'Save and close').click();
  await expect(button(page, /^Unnamed dog Step 5/)).toBeVisible();
  await expect.poll(() => admin.api.call('listDrafts', {})).toHaveLength(1);
  const [{ id: dogId }] = await admin.api.call('listDrafts', {});
  await expect.poll(() => admin.api.call('listDocuments', { dogId })).toHaveLength(1);
});
