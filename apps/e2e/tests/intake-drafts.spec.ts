import { button, chip, field, heading, openTab, signIn, text } from '../support/app.ts';
import {
  draftRow,
  finishIntake,
  jumpToStep,
  savedFile,
  startIntake,
  tick,
  untilStored,
} from '../support/intake.ts';
import { newTeammate } from '../support/people.ts';
import { fillIn } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

const sharedDrafts = (person) => expect.poll(() => person.api.call('listDrafts', {}));

/** Leaves the wizard open at step 4, with a rabies vaccine that the server knows of. */
async function shareBiscuit(page, admin): Promise<string> {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await jumpToStep(page, 3);
  await tick(page, 'Rabies').click();
  await button(page, 'Next').click();
  await sharedDrafts(admin).toMatchObject([{ name: 'Biscuit', intake: { step: 4 } }]);
  return (await admin.api.call('listDrafts', {}))[0].id;
}

test('acceptance check 3: after the app is killed, the draft resumes at step 3 with its data', async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await field(page, 'Weight').fill('heavy');
  await jumpToStep(page, 2);
  await chip(page, 'Stray').click();
  await button(page, 'Next').click();
  await tick(page, 'DHPP').click();
  await field(page, 'Medical notes').fill('Limps on the left');
  await untilStored(page, 'Limps on the left');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(admin.serverUrl);
  await expect(button(reopened, 'On Hold: 0')).toBeVisible();
  await button(reopened, 'Biscuit Step 3 of 5 · Started today').click();
  await expect(heading(reopened, 'Medical history')).toBeVisible();
  await expect(tick(reopened, 'DHPP')).toBeChecked();
  await expect(field(reopened, 'Medical notes')).toHaveValue('Limps on the left');
  await button(reopened, 'Back').click();
  await expect(chip(reopened, 'Stray')).toBeChecked();
  await button(reopened, 'Step 1: Identity, needs a correction').click();
  await expect(field(reopened, 'Weight')).toHaveValue('heavy');
});

test('several drafts are listed, a look without typing makes none, and discarding asks first', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await startIntake(page);
  await jumpToStep(page, 5);
  await button(page, 'Close').click();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(heading(page, 'Drafts')).toBeHidden();
  for (const name of ['Ash', 'Elm']) {
    await startIntake(page, name);
    await button(page, 'Save and close').click();
  }
  await sharedDrafts(admin).toHaveLength(2);

  await openTab(page, 'Dogs');
  await button(page, 'Discard draft: Ash').click();
  await button(page, 'Keep draft').click();
  await button(page, 'Discard draft: Elm').click();
  await button(page, 'Discard').click();
  await sharedDrafts(admin).toMatchObject([{ name: 'Ash' }]);

  await draftRow(page, 'Ash').click();
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await sharedDrafts(admin).toEqual([]);
  await expect(heading(page, 'No dogs yet')).toBeVisible();
  await expect(heading(page, 'Drafts')).toBeHidden();
});

test('a teammate finishes a draft, and the phone that has it open is told', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const dogId = await shareBiscuit(page, admin);
  const theirs = await anotherPhone(await newTeammate(admin));
  await draftRow(theirs, 'Biscuit').click();
  await field(theirs, 'Behavior notes').fill('Shy');
  await finishIntake(theirs);
  expect(await savedFile(admin, dogId)).toMatchObject({
    dog: { name: 'Biscuit', behaviorNotes: 'Shy' },
    records: [{ name: 'Rabies' }],
  });

  await button(page, 'Open Biscuit').click();
  await button(page, 'Back').click();
  await expect(button(page, 'On Hold: 1')).toBeVisible();
  await expect(heading(page, 'Drafts')).toBeHidden();
});

test('finishing with a double tap, and again on another phone, makes one dog and one set of records', async ({
  page,
  context,
  admin,
  anotherPhone,
}) => {
  const dogId = await shareBiscuit(page, admin);
  await context.setOffline(true);
  await field(page, 'Behavior notes').fill('Shy');
  await button(page, 'Next').click();
  await button(page, 'Finish').evaluate((finish: HTMLElement) => [finish.click(), finish.click()]);
  const theirs = await anotherPhone(await newTeammate(admin));
  await draftRow(theirs, 'Biscuit').click();
  await savedFile(admin, await finishIntake(theirs));

  await context.setOffline(false);
  await expect
    .poll(() => admin.api.call('listDogs', { query: {} }))
    .toMatchObject([{ id: dogId, behaviorNotes: 'Shy' }]);
  expect((await savedFile(admin, dogId)).records).toHaveLength(1);
});

test('answers that a teammate finished without can still be added', async ({ page, admin }) => {
  const dogId = await shareBiscuit(page, admin);
  await admin.write('finishIntake', { dogId });
  await expect(text(page, 'finished on another device')).toBeVisible();
  await finishIntake(page);
  await expect
    .poll(() => admin.api.call('listRecords', { dogId }))
    .toMatchObject([{ name: 'Rabies' }]);
});

test('a draft that a teammate discards while it is open loses nothing', async ({ page, admin }) => {
  const dogId = await shareBiscuit(page, admin);
  await admin.api.call('discardDraft', { dogId });
  await expect(text(page, 'discarded on another device')).toBeVisible();
  await finishIntake(page);
  expect(await savedFile(admin, dogId)).toMatchObject({
    dog: { name: 'Biscuit' },
    records: [{ name: 'Rabies' }],
  });
});

test('a draft made through the API opens with its fields', async ({ page, admin }) => {
  const fields = { name: 'Goose', weightLb: 55, intakeDate: '2024-05-01' };
  await admin.write('createDog', {}, { ...fields, draft: true });
  await signIn(page, admin);
  await draftRow(page, 'Goose').click();
  await expect(field(page, 'Weight')).toHaveValue('55');
  await fillIn(page, { Color: 'Red' });
  const { dog } = await savedFile(admin, await finishIntake(page));
  expect(dog).toMatchObject({ ...fields, color: 'Red' });
});
