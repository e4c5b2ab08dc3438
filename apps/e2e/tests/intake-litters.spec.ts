import {
  actionCounter,
  button,
  chip,
  field,
  heading,
  openDogNamed,
  section,
  signIn,
  text,
} from '../support/app.ts';
import {
  draftRow,
  finishIntake,
  jumpToStep,
  savedFile,
  startIntake,
  tick,
  untilStored,
} from '../support/intake.ts';
import { fillIn } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

const dogsOf = (person) => person.api.call('listDogs', { query: {} });

test('a dog takes at most 15 actions, and a litter of eight at most 23', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  const actions = actionCounter();
  await actions.tap(button(page, 'New intake'));
  await actions.type(field(page, 'Name'), 'Willow');
  await actions.type(field(page, 'Breed'), 'Beagle');
  await actions.tap(chip(page, 'Female'));
  await actions.type(field(page, 'Age or birth date'), '8 weeks');
  await actions.type(field(page, 'Microchip'), '985112008498826');
  await actions.tap(button(page, 'Next'));
  await actions.tap(chip(page, 'Shelter pull'));
  await actions.tap(button(page, 'Next'));
  await actions.tap(tick(page, 'DA2PPv'));
  await actions.tap(tick(page, 'Bordetella'));
  await actions.tap(button(page, 'Next'));
  await actions.tap(button(page, 'Next'));
  await actions.tap(button(page, 'Finish'));
  await expect(heading(page, 'Willow')).toBeVisible();
  expect(actions.total).toBeLessThanOrEqual(15);

  await actions.tap(button(page, 'Add littermates'));
  for (const [row, name] of ['Ash', 'Birch', 'Cedar', 'Elm', 'Fir', 'Hazel', 'Oak'].entries()) {
    await actions.type(field(page, `Littermate ${row + 1}`), name);
  }
  await actions.tap(button(page, 'Add 7 littermates'));
  expect(actions.total).toBeLessThanOrEqual(23);

  await expect.poll(() => dogsOf(admin)).toHaveLength(8);
  const dogs = await dogsOf(admin);
  for (const { id } of dogs) {
    expect(await savedFile(admin, id)).toMatchObject({
      dog: { breed: 'Beagle', birthDate: dogs.at(-1).birthDate, sourceType: 'shelter pull' },
      records: [{ name: 'DA2PPv' }, { name: 'Bordetella' }],
    });
  }
});

test("littermates' rows survive a reload, wait under Drafts, and are mended in place", async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Willow' });
  await signIn(page, admin);
  await openDogNamed(page, 'Willow');
  await button(page, 'More actions').click();
  await button(page, 'Add littermates').click();
  await field(page, 'Littermate 1').fill('Ash');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Elm');
  const elm = page.getByRole('group', { name: 'Littermate 2' });
  await chip(elm, 'Male').click();
  await button(elm, /^More/).click();
  await fillIn(page, { Weight: '3 lb 4 oz', Microchip: '12345' });
  await untilStored(page, '"12345"');
  await page.reload();

  await button(page, 'Back').click();
  await draftRow(page, 'Littermates of Willow').click();
  await button(page, 'Add 2 littermates').click();
  await expect(field(elm, 'Microchip')).toBeFocused();
  await expect(text(elm, 'This has 5.')).toBeVisible();
  await field(elm, 'Microchip').fill('');
  await button(page, 'Add 2 littermates').click();

  await expect(button(page, 'On Hold: 3')).toBeVisible();
  await expect(heading(page, 'Drafts')).toBeHidden();
  await expect
    .poll(() => dogsOf(admin))
    .toMatchObject([
      { name: 'Ash' },
      { name: 'Elm', sex: 'M', weightLb: 3.25 },
      { name: 'Willow' },
    ]);
});

test('another from the same source has step 2 filled in, and the offer stays until dismissed', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await startIntake(page, 'Ash');
  await jumpToStep(page, 2);
  await chip(page, 'Shelter pull').click();
  await fillIn(page, {
    'Intake date': '5/1/24',
    'Shelter’s ID': 'A-1',
    'Source notes': 'Hays County',
  });
  await savedFile(admin, await finishIntake(page));
  await page.reload();

  await button(page, 'Another from the same source').click();
  await field(page, 'Name').fill('Elm');
  expect((await savedFile(admin, await finishIntake(page))).dog).toMatchObject({
    name: 'Elm',
    intakeDate: '2024-05-01',
    sourceType: 'shelter pull',
    sourceNotes: 'Hays County',
    shelterId: '',
  });
  await button(page, 'No more dogs').click();
  await expect(section(page, 'Intake finished')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'On Hold: 2')).toBeVisible();
});
