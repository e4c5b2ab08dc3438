import { addSpan, dayOf } from '@dogear/domain';
import { button, chip, field, heading, openTab, section, signIn, text } from '../support/app.ts';
import {
  answer,
  finishIntake,
  jumpToStep,
  savedFile,
  startIntake,
  tick,
} from '../support/intake.ts';
import { tabTo } from '../support/keyboard.ts';
import { fillIn } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';

test('acceptance check 2: Biscuit appears in Dogs, On Hold, and is counted', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await button(page, 'Start an intake').click();
  await field(page, 'Name').fill('Biscuit');
  for (let step = 2; step <= 5; step += 1) {
    await button(page, 'Next').click();
    await expect(text(page, `Step ${step} of 5`)).toBeVisible();
  }
  await button(page, 'Finish').click();
  await expect(heading(page, 'Biscuit')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'On Hold: 1')).toBeVisible();
  await expect(heading(page, 'Drafts')).toBeHidden();
  await openTab(page, 'Dogs');
  await expect(button(page, /^Biscuit On Hold/)).toBeVisible();
});

test('acceptance check 6: a microchip of 12345 blocks the save with a length error', async ({
  page,
  admin,
}) => {
  const lengthError = text(page, 'A microchip number has 9, 10 or 15 digits. This has 5.');
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await field(page, 'Microchip').fill('12345');
  await expect(lengthError).toBeHidden();
  await button(page, 'Next').click();
  await expect(lengthError).toBeInViewport({ ratio: 1 });
  await expect(heading(page, 'Identity')).toBeVisible();

  await jumpToStep(page, 5);
  await button(page, 'Finish').click();
  await expect(field(page, 'Microchip')).toBeFocused();
  await expect(lengthError).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => admin.api.call('listDrafts', {}))
    .toMatchObject([{ microchip: null, intake: { answers: { microchip: '12345' } } }]);
});

test('a missing name blocks only Finish', async ({ page, admin }) => {
  await signIn(page, admin);
  await startIntake(page);
  await button(page, 'Next').click();
  await expect(heading(page, 'Source and intake')).toBeVisible();
  await jumpToStep(page, 5);
  await button(page, 'Finish').click();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Name')).toHaveAccessibleDescription("Enter the dog's name.");
});

test('every answer reaches the file, and a positive test alerts at once', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Rex', breed: 'Lab/Hound' });
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await field(page, 'Breed').fill('lab');
  await page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first().click();
  await fillIn(page, {
    'Age or birth date': '3/14/22',
    Weight: '19 kg',
    Microchip: '4c21 07 19ab',
  });
  await expect(field(page, 'Weight')).toHaveAccessibleDescription('Read as 41.9 lb');
  await expect(field(page, 'Microchip')).toHaveAccessibleDescription('Read as 4C210719AB');
  await button(page, 'Next').click();
  await fillIn(page, { 'Intake date': '5/1/2024', 'Shelter’s ID': 'A-1042' });
  await chip(page, 'Shelter pull').click();
  await button(page, 'Next').click();
  for (const name of ['Bordetella', 'Rabies', 'Rabies date unknown', 'Preventative']) {
    await tick(page, name).click();
  }
  await field(page, 'Preventative product').fill('Bravecto');
  await chip(page, 'Positive').click();
  await button(page, 'Next').click();
  await answer(page, 'Good with cats', 'No').click();
  await button(page, 'Next').click();
  await expect(text(page, 'Rabies (date unknown) · Heartworm positive')).toBeVisible();

  expect(await savedFile(admin, await finishIntake(page))).toMatchObject({
    dog: {
      breed: 'Lab/Hound',
      birthDate: '2022-03-14',
      weightLb: 41.9,
      microchip: '4C210719AB',
      intakeDate: '2024-05-01',
      sourceType: 'shelter pull',
      shelterId: 'A-1042',
      goodWithCats: 'no',
    },
    records: [
      { name: 'Bordetella', date: '2024-05-01', nextDue: '2025-05-01' },
      { name: 'Rabies', dateUnknown: true, nextDue: null },
      { type: 'hwTest', result: 'positive' },
      { name: 'Bravecto', nextDue: '2024-07-24' },
    ],
  });
  await button(page, 'Back').click();
  await expect(text(page, /Positive test, not treated/)).toBeVisible();
});

test('a dog that arrives in treatment gets its next step scheduled', async ({ page, admin }) => {
  const today = dayOf(new Date());
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await jumpToStep(page, 3);
  for (const choice of ['In treatment', 'Three injections', 'Injection 1']) {
    await chip(page, choice).click();
  }
  await button(page, 'Next').click();
  await expect(field(page, 'Date of that step')).toHaveAccessibleDescription(/Enter the day/);
  await field(page, 'Date of that step').fill(addSpan(today, { days: -28 }));

  expect((await savedFile(admin, await finishIntake(page))).records).toHaveLength(2);
  expect(await admin.api.call('alerts', { query: { today } })).toMatchObject([
    { task: 'injection2', level: 'dueSoon', dueDate: addSpan(today, { days: 2 }) },
  ]);
});

test('a chip that the rescue has warns, links to that dog, and does not block', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Rex', microchip: '4C210719AB' });
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await field(page, 'Microchip').fill('4c21-0719-ab');
  await expect(text(page, 'Rex already has this microchip')).toBeInViewport({ ratio: 1 });
  await button(page, 'Open Rex').click();
  await expect(heading(page, 'Rex')).toBeVisible();
  await button(page, 'Back').click();

  const { dog } = await savedFile(admin, await finishIntake(page));
  expect(dog).toMatchObject({ name: 'Biscuit', microchip: '4C210719AB' });
});

test("the browser's Back from the new dog does not return to the wizard", async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await finishIntake(page);
  await page.goBack();
  await expect(button(page, 'On Hold: 1')).toBeVisible();
});

test('a tablet opens the new dog beside the list', async ({ page, admin }) => {
  await page.setViewportSize(viewports.tablet);
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await finishIntake(page);
  await expect(heading(page, 'Biscuit')).toBeVisible();
  await expect(button(page, /^Biscuit On Hold/)).toBeVisible();
});

test('an intake can be done by keyboard alone', async ({ page, admin }) => {
  const { keyboard } = page;
  async function press(target, key = 'Enter') {
    await tabTo(page, target);
    await keyboard.press(key);
  }
  await signIn(page, admin);
  await press(button(page, 'New intake'));
  await expect(field(page, 'Name')).toBeFocused();
  await keyboard.type('Biscuit');
  await keyboard.press('Enter');
  await keyboard.type('beag');
  await press(button(page, 'Beagle'));
  await expect(field(page, 'Breed')).toBeFocused();
  await press(chip(page, 'Female'), 'Space');
  await press(button(page, 'Next'));
  await keyboard.press('Tab');
  await expect(field(page, 'Intake date')).toBeFocused();
  for (const choice of [
    chip(page, 'Stray'),
    tick(page, 'Rabies'),
    answer(page, 'House-trained', 'Yes'),
  ]) {
    await press(choice, 'Space');
    await press(button(page, 'Next'));
  }
  await press(button(page, 'Finish'));

  await expect(section(page, 'Intake finished')).toBeVisible();
  await expect
    .poll(() => admin.api.call('listDogs', { query: {} }))
    .toMatchObject([
      { name: 'Biscuit', breed: 'Beagle', sex: 'F', sourceType: 'stray', houseTrained: 'yes' },
    ]);
});
