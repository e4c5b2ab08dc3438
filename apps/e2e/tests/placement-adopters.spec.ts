import { button, chip, field, text } from '../support/app.ts';
import {
  addAdopter,
  confirmMove,
  expectStatus,
  fillIn,
  markAdopted,
  openAdopterForm,
  openDialog,
  pickStatus,
  signInAtDog,
  timeline,
} from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

test('bad input is named under its field, and nothing typed is lost', async ({ page, admin }) => {
  await admin.addDog({ name: 'Biscuit', intakeDate: '2025-01-10' });
  await signInAtDog(page, admin, 'Biscuit');

  await openAdopterForm(page);
  await fillIn(page, { Email: 'maria@', 'Application date': '1/1/2099', Notes: 'Fenced yard' });
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Enter a name.');
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/^Enter an email address/);
  await expect(field(page, 'Application date')).toHaveAccessibleDescription(/in the future/);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await fillIn(page, { Name: 'Maria Lopez', Email: '', 'Application date': '3/1/2025' });
  await button(page, 'Save').click();
  await expectStatus(page, 'Pending');
  await expect(text(page, 'Fenced yard')).toBeVisible();

  await markAdopted(page, '3/14/2025');
  await pickStatus(page, 'Available');
  await fillIn(page, { 'Return date': '3/13/2025', Reason: 'Allergies' });
  await button(page, 'Change status').click();
  await expect(openDialog(page).getByRole('alert')).toHaveText('Choose one of these.');
  await chip(page, 'Returned').click();
  await button(page, 'Change status').click();
  await expect(field(page, 'Return date')).toHaveAccessibleDescription(/before the adoption/);
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await confirmMove(page, 'Change status', undefined, { 'Return date': '4/2/2025' });
  await expect(timeline(page).first()).toContainText(/Allergies.*Apr 2, 2025/);
});

test('an old adoption is entered late, with its real day', async ({ page, admin }) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit', intakeDate: '2025-01-10' });
  await signInAtDog(page, admin, 'Biscuit');
  await addAdopter(page, 'Maria Lopez');
  await markAdopted(page, 'march 14 2025');

  await expect(timeline(page).first()).toContainText(/Adopted by Maria Lopez.*Mar 14, 2025/);
  await button(page, 'Back').click();
  await expect(button(page, 'Biscuit Adopted Maria Lopez · Mar 14, 2025')).toBeVisible();
  await expect
    .poll(() => admin.api.call('getDog', { dogId }))
    .toMatchObject({ adoptedDate: '2025-03-14' });
});

test('a returning applicant is recognised offline, by phone or email', async ({
  page,
  context,
  admin,
}) => {
  const maria = { name: 'Maria Lopez', phone: '(512) 555-0142', applicationDate: '2025-03-01' };
  const adoptOut = async (name, details) => {
    const { id: dogId } = await admin.addDog({ name, intakeDate: '2025-01-10' });
    await admin.write('addAdopter', { dogId }, { ...maria, ...details });
    await admin.write('markAdopted', { dogId }, { adoptedDate: '2025-03-14' });
    return { dogId };
  };
  await adoptOut('Biscuit', { email: 'maria@example.org', notes: 'About Biscuit' });
  await admin.write('updateDog', await adoptOut('Max', { address: '12 Oak Lane' }), {
    status: 'Available',
    leavingAdopted: { reason: 'returned', note: 'moving' },
  });
  await admin.addDog({ name: 'Pip' });
  await signInAtDog(page, admin, 'Pip');
  // After a restart the other dogs' files are in storage, not in memory.
  await page.reload();
  await openAdopterForm(page);
  await context.setOffline(true);

  await fillIn(page, { Email: ' Maria@Example.org' });
  await expect(text(page, 'Adopted Biscuit in March 2025')).toBeVisible();
  await fillIn(page, { Email: '', Phone: '512-555-0199' });
  await expect(text(page, 'Maria Lopez')).toBeHidden();
  await fillIn(page, { Phone: '+1 512.555.0142 ext. 7' });
  await expect(text(page, 'Returned Max: moving')).toBeVisible();

  await button(page, /^Fill in the rest/).click();
  await expect(field(page, 'Name')).toHaveValue('Maria Lopez');
  await expect(field(page, 'Phone')).toHaveValue('+1 512.555.0142 ext. 7');
  await expect(field(page, 'Email')).toHaveValue('maria@example.org');
  await expect(field(page, 'Address')).toHaveValue('12 Oak Lane');
  await expect(field(page, 'Notes')).toHaveValue('');
});

test('the foster is adopting', async ({ page, admin }) => {
  const lee = { name: 'Jo Lee', phone: '512-555-0199', email: 'jo@example.org', address: 'Elgin' };
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  const { id: fosterId } = await admin.write('createFoster', {}, lee);
  await admin.write('placeDog', { fosterId }, { dogId });
  await signInAtDog(page, admin, 'Biscuit');

  await openAdopterForm(page);
  await button(page, 'The foster is adopting').click();
  await button(page, 'Save').click();
  await markAdopted(page);

  await expect
    .poll(() => admin.api.call('listAdopters', { dogId }))
    .toMatchObject([{ ...lee, outcome: 'adopted' }]);
  expect(await admin.api.call('getFoster', { fosterId })).toMatchObject({ dogCount: 0 });
});

test('correcting an applicant changes no status, and a past one can still adopt', async ({
  page,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await admin.write('addAdopter', { dogId }, { name: 'Maria Lopez' });
  await admin.write('addAdopter', { dogId }, { name: 'Dana Reed' });
  await admin.write('updateDog', { dogId }, { status: 'OnHold' });
  await signInAtDog(page, admin, 'Biscuit');

  await button(page, /^Maria Lopez Passed over/).click();
  for (const name of ['Maria Lopez', 'Dana Reed']) {
    await button(page, `Edit ${name}`).click();
    await fillIn(page, { Phone: '512-555-0142' });
    await button(page, 'Save').click();
    await expect(button(page, `Call ${name}`)).toBeVisible();
  }
  await expectStatus(page, 'On Hold');

  await button(page, 'Mark adopted by Maria Lopez').click();
  await confirmMove(page, 'Mark adopted');
  await expect
    .poll(() => admin.api.call('listAdopters', { dogId }))
    .toMatchObject([
      { name: 'Maria Lopez', phone: '512-555-0142', outcome: 'adopted' },
      { name: 'Dana Reed', phone: '512-555-0142', outcome: 'passedOver' },
    ]);
});
