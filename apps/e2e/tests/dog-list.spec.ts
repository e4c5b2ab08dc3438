import { button, chip, field, heading, openTab, signIn, text } from '../support/app.ts';
import { expectStatus, pickStatus, signInAtDog } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';

const rows = (page) => page.getByRole('button', { name: /^\S.* (Available|Pending|On Hold) \S/ });

test('acceptance check 12: Pending plus "lab" lists only Pending dogs with lab in breed or name', async ({
  page,
  admin,
}) => {
  for (const [name, breed, status] of [
    ['Max', 'Labrador Retriever', 'Pending'],
    ['Calabash', 'Beagle', 'Pending'],
    ['Rex', 'Boxer', 'Pending'],
    ['Daisy', 'Lab mix', 'Available'],
  ]) {
    await admin.write('createDog', {}, { name, breed, status });
  }
  await signIn(page, admin);
  await openTab(page, 'Dogs');
  await expect(rows(page)).toHaveCount(4);
  await chip(page, 'Pending').click();
  await page.getByRole('searchbox').fill('lab');

  await expect(rows(page)).toHaveCount(2);
  await expect(button(page, /^Max/)).toBeVisible();
  await expect(button(page, /^Calabash/)).toBeVisible();
});

test('a count card opens exactly its dogs, whatever was searched before', async ({
  page,
  admin,
}) => {
  await admin.write('createDog', {}, { name: 'Max', status: 'Available' });
  await admin.write('createDog', {}, { name: 'Rex', status: 'Available' });
  await admin.addDog({ name: 'Daisy' });
  await signIn(page, admin);
  await openTab(page, 'Dogs');
  await page.getByRole('searchbox').fill('nobody');
  await expect(heading(page, 'No dogs match')).toBeVisible();

  await openTab(page, 'Dashboard');
  await button(page, 'Available: 2').click();
  await expect(chip(page, 'Available')).toBeChecked();
  await expect(rows(page)).toHaveCount(2);
});

test('a list that is out of sight during an edit still draws only the rows in view', async ({
  page,
  admin,
}) => {
  for (let number = 100; number < 160; number += 1) await admin.addDog({ name: `Dog ${number}` });
  await signInAtDog(page, admin, 'Dog 100');
  await pickStatus(page, 'Available');
  await expectStatus(page, 'Available');
  await expect(page.getByText('Dog 159')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(button(page, /^Dog 100 Available/)).toBeVisible();
  await expect(page.getByText('Dog 159')).toHaveCount(0);
});

for (const shape of ['tablet', 'uprightTablet'] as const) {
  test(`the list and the dog stand side by side at ${viewports[shape].width} wide`, async ({
    page,
    admin,
  }) => {
    await admin.addDog({ name: 'Biscuit', color: 'Brindle' });
    await page.setViewportSize(viewports[shape]);
    await signIn(page, admin);
    await openTab(page, 'Dogs');
    await button(page, /^Biscuit/).click();

    await expect(text(page, 'Brindle')).toBeVisible();
    const row = await button(page, /^Biscuit/).boundingBox();
    const name = await heading(page, 'Biscuit').boundingBox();
    expect(name.x).toBeGreaterThan(row.x + row.width);
  });
}

test('a tablet turned narrow keeps the open dog, and a note being typed', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await page.setViewportSize({ width: 1133, height: 744 });
  await signIn(page, admin);
  await openTab(page, 'Dogs');
  await button(page, /^Biscuit/).click();
  await button(page, 'More actions').click();
  await button(page, 'Close file').click();
  await field(page, 'Note').fill('Went home with her owner');

  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(field(page, 'Note')).toHaveValue('Went home with her owner');
  await field(page, 'Note').clear();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Biscuit On Hold/)).toBeVisible();
});

test('a list can shrink while the browser is still measuring its rows', async ({ page, admin }) => {
  for (const name of ['Ace', 'Bo', 'Cleo', 'Zed']) await admin.addDog({ name });
  await page.clock.install();
  await signIn(page, admin);
  await openTab(page, 'Dogs');
  await expect(rows(page)).toHaveCount(4);

  // The list and then its rows report a new size from timers. The search comes before the last.
  const drawFrame = () => page.screenshot();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.setViewportSize(viewports.smallPhone);
  await drawFrame();
  await page.clock.runFor(1);
  await drawFrame();
  await page.getByRole('searchbox').fill('zed');
  await expect(rows(page)).toHaveCount(1);
  await page.clock.runFor(100);
  await expect(button(page, /^Zed/)).toBeVisible();
});
