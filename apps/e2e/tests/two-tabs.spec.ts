import { button, field, heading, openDogNamed, signIn } from '../support/app.ts';
import { finishIntake, savedFile, startIntake, untilStored } from '../support/intake.ts';
import { expect, test } from '../support/test.ts';

async function takeBackFromAnotherTab(page, { serverUrl }) {
  const second = await page.context().newPage();
  await second.goto(serverUrl);
  await expect(heading(second, 'Second Chance Dogs')).toBeVisible();
  await button(page, 'Use it here').click();
  await expect(button(page, 'Use it here')).toBeHidden();
  await second.close();
}

test('an intake and its littermates go on in a tab that takes back', async ({ page, admin }) => {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await takeBackFromAnotherTab(page, admin);
  await field(page, 'Weight').fill('42');
  const { dog } = await savedFile(admin, await finishIntake(page));
  expect(dog).toMatchObject({ name: 'Biscuit', weightLb: 42 });

  await button(page, 'Add littermates').click();
  await field(page, 'Littermate 1').fill('Crumb');
  await takeBackFromAnotherTab(page, admin);
  await field(page, 'Littermate 2').fill('Waffle');
  await untilStored(page, 'Waffle');
  await expect(field(page, 'Littermate 1')).toHaveValue('Crumb');
});

test("a dog's open form keeps what was typed in a tab that takes back", async ({ page, admin }) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await button(page, 'Edit profile').click();
  await field(page, 'Weight').fill('42');
  await takeBackFromAnotherTab(page, admin);
  await button(page, 'Save').click();
  await expect.poll(() => admin.api.call('getDog', { dogId })).toMatchObject({ weightLb: 42 });
});
