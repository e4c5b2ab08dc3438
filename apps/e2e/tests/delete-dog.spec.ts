import { button, field, heading, openDogNamed, openTab, signIn, text } from '../support/app.ts';
import { newTeammate } from '../support/people.ts';
import { answer } from '../support/settings.ts';
import { expect, test } from '../support/test.ts';
import { openRun } from '../support/transport.ts';
import { viewports } from '../support/viewports.ts';

async function deleteDog(page, name, typed = name) {
  await openDogNamed(page, name);
  await button(page, 'More actions').click();
  await answer(page, 'Delete');
  await expect(heading(page, `Delete ${name}?`)).toBeVisible();
  await answer(page, 'Continue');
  await field(page, 'Dog’s name').fill(typed);
  await answer(page, 'Delete');
}

const dogsOf = (person) => async () =>
  (await person.api.call('listDogs', {})).map(({ name }) => name);

test('acceptance check 7: deleting one dog of a run leaves the run with the other', async ({
  page,
  admin,
}) => {
  const dogs = [await admin.addDog({ name: 'Alder' }), await admin.addDog({ name: 'Birch' })];
  await admin.write('createRun', {}, { destination: 'Duluth', dogIds: dogs.map(({ id }) => id) });
  await signIn(page, admin);
  await deleteDog(page, 'Alder', ' aLDER ');
  await expect(heading(page, 'Dogs')).toBeVisible();
  await expect(button(page, /^Birch/)).toBeVisible();
  await expect(button(page, /^Alder/)).toBeHidden();

  await openRun(page, 'To Duluth 1 dog');
  await expect(button(page, /off the run$/)).toHaveAccessibleName('Take Birch off the run');
  await expect
    .poll(() => admin.api.call('listRuns', {}))
    .toMatchObject([{ dogRefs: [{ dogName: 'Birch' }] }]);
});

test('the wrong name deletes nothing', async ({ page, admin }) => {
  await admin.addDog({ name: 'Max' });
  await signIn(page, admin);
  await deleteDog(page, 'Max', 'Mac');
  await expect(text(page, 'That is not this dog’s name. Type Max.')).toBeVisible();
  await answer(page, 'Cancel');
  await expect(heading(page, 'Max')).toBeVisible();
  expect(await dogsOf(admin)()).toEqual(['Max']);
});

test("offline on a tablet, a run's only dog is deleted, and the run with it", async ({
  page,
  context,
  admin,
}) => {
  const { id } = await admin.addDog({ name: 'Max' });
  await admin.write('createRun', {}, { dogIds: [id] });
  await page.setViewportSize(viewports.tablet);
  await signIn(page, admin);
  await context.setOffline(true);
  await deleteDog(page, 'Max');
  await expect(heading(page, 'No dogs yet')).toBeVisible();
  await expect(heading(page, 'Choose a dog')).toBeHidden();
  await openTab(page, 'Transport');
  await expect(heading(page, 'No runs yet')).toBeVisible();
  expect(await dogsOf(admin)()).toEqual(['Max']);

  await context.setOffline(false);
  await expect.poll(dogsOf(admin)).toEqual([]);
  expect(await admin.api.call('listRuns', {})).toEqual([]);
});

test('a coordinator cannot delete a dog', async ({ page, admin }) => {
  await admin.addDog({ name: 'Max' });
  await signIn(page, await newTeammate(admin));
  await openDogNamed(page, 'Max');
  await button(page, 'More actions').click();
  await expect(button(page, 'Close file')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
});

test('a phone that was offline cannot bring a deleted dog back', async ({
  page,
  admin,
  anotherPhone,
}) => {
  await admin.addDog({ name: 'Max' });
  const away = await anotherPhone(await newTeammate(admin));
  await away.context().setOffline(true);
  await signIn(page, admin);
  await deleteDog(page, 'Max');
  await expect.poll(dogsOf(admin)).toEqual([]);

  await openDogNamed(away, 'Max');
  await away.getByRole('switch', { name: 'Share with partner rescues' }).click();
  await expect(text(away, '1 change waiting')).toBeVisible();
  await away.context().setOffline(false);
  await expect(text(away, 'This dog was deleted.')).toBeVisible();
  await expect(heading(away, 'This dog is no longer here')).toBeVisible();
  expect(await dogsOf(admin)()).toEqual([]);
});

test('the page of a dog that a teammate deletes leads back to the list', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  for (const viewport of [viewports.phone, viewports.tablet]) {
    const { id: dogId } = await admin.addDog({ name: 'Max' });
    await page.setViewportSize(viewport);
    await page.reload();
    await openDogNamed(page, 'Max');
    await admin.api.call('deleteDog', { dogId });
    await page.reload();
    await button(page, 'Go to Dogs').click();
    await expect(heading(page, 'This dog is no longer here')).toBeHidden();
    await expect(button(page, /^Biscuit/)).toBeVisible();
  }
});
