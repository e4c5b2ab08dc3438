import { givenFields, profileFields } from '@dogear/domain';
import { button, field, heading, openDogNamed, signIn, text } from '../support/app.ts';
import { answer, savedFile } from '../support/intake.ts';
import { fillIn } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

test("Edit sends only what changed, so a teammate's edit made meanwhile survives", async ({
  page,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({
    name: 'Biscuit',
    ageText: '2 years',
    color: 'Tan',
    microchip: '4C210719AB',
  });
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await button(page, 'Edit profile').click();
  await fillIn(page, { Name: ' Biscuit ', Weight: '42,5', Microchip: '' });
  await answer(page, 'Good with dogs', 'Yes').click();
  await admin.write('updateDog', { dogId }, { color: 'Red' });

  const sent = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await button(page, 'Save').click();
  expect(givenFields((await sent).request().postDataJSON(), profileFields)).toEqual({
    weightLb: 42.5,
    microchip: null,
    goodWithDogs: 'yes',
  });
  await expect(text(page, '42.5 lb')).toBeVisible();
  expect((await savedFile(admin, dogId)).dog.color).toBe('Red');
});

test('Edit names a refused value, and asks before dropping changes', async ({ page, admin }) => {
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription("Enter the dog's name.");
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Name').fill('Biscuit ');
  await button(page, 'Save').click();
  await expect(heading(page, 'Biscuit')).toBeVisible();
});
