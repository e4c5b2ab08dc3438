import { button, field, openTab, signIn, text } from '../support/app.ts';
import { draftRow, finishIntake, savedFile, startIntake } from '../support/intake.ts';
import { fillIn } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

test('a dog is found however its chip or name was typed, an exact name first', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Abe', breed: 'Irish Setter' });
  await admin.addDog({ name: 'Betty', breed: 'Rottweiler' });
  await signIn(page, admin);
  await openTab(page, 'Dogs');
  for (const [name, chip] of [
    ['Zoé', '4c21 07 19ab'],
    ['TT', '0A11675477'],
  ]) {
    await startIntake(page, name);
    await fillIn(page, { Microchip: chip });
    await finishIntake(page);
    await button(page, 'Back').click();
  }

  for (const [term, found] of Object.entries({
    '4C210719AB': [/Zoé/],
    '0a11 67 5477': [/TT/],
    zoe: [/Zoé/],
    TT: [/TT/, /Abe/, /Betty/],
  })) {
    await page.getByRole('searchbox').fill(term);
    await expect(button(page, / On Hold /)).toHaveText(found);
  }
});

test('a puppy entered as 8 weeks reads about 5 months three months later, however late its draft is finished', async ({
  page,
  admin,
}) => {
  await page.clock.setSystemTime('2024-03-01T12:00');
  await signIn(page, admin);
  await startIntake(page, 'Pip');
  await field(page, 'Age or birth date').fill('8 weeks');
  await button(page, 'Save and close').click();
  await expect.poll(() => admin.api.call('listDrafts', {})).toHaveLength(1);

  await page.clock.setSystemTime('2024-06-01T12:00');
  await page.reload();
  await expect(draftRow(page, 'Pip')).toContainText('Started 92 days ago');
  await draftRow(page, 'Pip').click();
  const { dog } = await savedFile(admin, await finishIntake(page));
  await expect(text(page, 'about 5 months')).toBeVisible();
  expect(dog).toMatchObject({ birthDate: '2024-01-05', intakeDate: '2024-03-01' });
});
