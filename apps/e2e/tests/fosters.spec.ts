import { button, field, heading, openTab, signIn, text } from '../support/app.ts';
import {
  addFoster,
  confirmMove,
  expectStatus,
  fillIn,
  openDialog,
  placeDog,
  placeWithFoster,
  signInAtDog,
  timeline,
} from '../support/placement.ts';
import { expect, test } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';

test('acceptance check 5: a dog placed with a foster is In Foster, and the foster shows 1 dog', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await admin.write('createDog', {}, { name: 'Max', status: 'Adopted' });
  const { id: fosterId } = await admin.write('createFoster', {}, { name: 'The Lees' });
  await signIn(page, admin);
  await openTab(page, 'Fosters');
  await button(page, 'The Lees No dogs').click();
  await button(page, 'Place dog').click();
  await expect(button(openDialog(page), /^(Biscuit|Max)/)).toHaveText([/Biscuit/]);
  await button(openDialog(page), /^Biscuit/).click();

  await button(page, 'Back').click();
  await expect(button(page, 'The Lees 1 dog Biscuit')).toBeVisible();
  await openTab(page, 'Dogs');
  await expect(button(page, /^Biscuit In Foster/)).toBeVisible();
  await expect.poll(() => admin.api.call('getFoster', { fosterId })).toMatchObject({ dogCount: 1 });
});

test('fosters are added, edited, given dogs and deleted offline', async ({
  page,
  context,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await context.setOffline(true);
  await openTab(page, 'Fosters');
  await expect(heading(page, 'No fosters yet')).toBeVisible();
  await addFoster(page, 'The Lees', { Phone: '(512) 555-0142' });
  await addFoster(page, 'The Parks');

  await button(page, /^The Parks/).click();
  await placeDog(page, 'Biscuit');
  await button(page, 'Delete foster').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('This foster still has dogs');
  await button(page, 'Remove Biscuit from this foster').click();
  await confirmMove(page, 'Remove');
  await button(page, 'Delete foster').click();
  await button(page, 'Delete').click();
  await expect(text(page, '1 foster')).toBeVisible();

  await button(page, /^The Lees/).click();
  await placeDog(page, 'Biscuit');
  await button(page, 'Edit foster').click();
  await fillIn(page, { Email: 'Lees@Example.org' });
  await button(page, 'Save').click();
  await expect(button(page, 'Email The Lees')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => admin.api.call('listFosters', {}))
    .toMatchObject([{ phone: '(512) 555-0142', email: 'lees@example.org', dogCount: 1 }]);
});

test('from a dog’s page: place it, move it to a foster added on the spot, remove it', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await admin.write('createFoster', {}, { name: 'The Lees' });
  await signInAtDog(page, admin, 'Biscuit');
  await placeWithFoster(page, 'The Lees');

  await button(page, 'Move to another foster').click();
  await page.getByRole('searchbox').fill('Kim Nguyen');
  await button(page, 'Add “Kim Nguyen” as a new foster').click();
  await expect(field(page, 'Name')).toHaveValue('Kim Nguyen');
  await button(page, 'Save and place Biscuit').click();
  await expect
    .poll(() => admin.api.call('listFosters', {}))
    .toMatchObject([
      { name: 'Kim Nguyen', dogCount: 1 },
      { name: 'The Lees', dogCount: 0 },
    ]);

  await button(page, 'Remove Biscuit from this foster').click();
  await confirmMove(page, 'Remove', undefined, { Note: 'Chased the cat' });
  await expectStatus(page, 'On Hold');
  await expect(timeline(page)).toContainText([
    /Left Kim Nguyen.*Chased the cat/,
    'Placed with Kim Nguyen',
    'Placed with The Lees',
  ]);
});

test('on a tablet a foster opens beside the list, and an edit keeps a teammate’s', async ({
  page,
  admin,
}) => {
  const lees = { name: 'The Lees', phone: '(512) 555-0142' };
  const { id: fosterId } = await admin.write('createFoster', {}, lees);
  await admin.write('createFoster', {}, { name: 'The Parks' });
  await page.setViewportSize(viewports.tablet);
  await signIn(page, admin);
  await openTab(page, 'Fosters');
  await page.getByRole('searchbox').fill('5550142');
  await expect(button(page, /^The /)).toHaveCount(1);
  await button(page, /^The Lees/).click();
  await expect(button(page, 'Call The Lees')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();

  await button(page, 'Edit foster').click();
  await fillIn(page, { Notes: 'No cats' });
  await admin.write('updateFoster', { fosterId }, { address: '12 Oak Lane' });
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.api.call('getFoster', { fosterId }))
    .toMatchObject({ address: '12 Oak Lane', notes: 'No cats' });
});

test('a notes field grows to show all of a long note', async ({ page, admin }) => {
  await signIn(page, admin);
  await openTab(page, 'Fosters');
  await button(page, 'New foster').click();
  const notes = field(page, 'Notes');
  await notes.fill('Has a fenced yard and two cats. '.repeat(30));
  const hidden = () => notes.evaluate((box) => box.scrollHeight - box.clientHeight);
  await expect.poll(hidden).toBe(0);
});
