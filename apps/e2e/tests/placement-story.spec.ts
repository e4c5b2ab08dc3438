import { actionCounter, button, chip, field, openTab, text } from '../support/app.ts';
import {
  addAdopter,
  closeFile,
  confirmMove,
  endApplication,
  expectStatus,
  fillIn,
  markAdopted,
  openDialog,
  pickStatus,
  placement,
  placeWithFoster,
  signInAtDog,
  statusPicker,
  takeBack,
  timeline,
} from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

test('fostered, applied for, withdrawn, adopted, returned and adopted again', async ({
  page,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await admin.write('createFoster', {}, { name: 'The Lees' });
  await signInAtDog(page, admin, 'Biscuit');

  await placeWithFoster(page, 'The Lees');
  await addAdopter(page, 'Maria Lopez');
  await button(page, 'Fostered by The Lees · Maria Lopez applied').click();
  await expect(button(page, 'End application')).toBeInViewport();
  await endApplication(page, 'Withdrew', 'Landlord said no');
  await expectStatus(page, 'In Foster');
  await addAdopter(page, 'Dana Reed');
  await markAdopted(page);
  await expect(button(page, 'Move to another foster')).toBeHidden();
  await takeBack(page, 'moving');
  await addAdopter(page, 'Omar Haddad');
  await markAdopted(page);

  await expect(button(page, /^Maria Lopez Withdrew .* Landlord said no/)).toBeVisible();
  await expect(button(page, /^Dana Reed Adopted .* Returned .* moving/)).toBeVisible();
  await expect(button(page, 'Edit Omar Haddad')).toBeVisible();
  await button(placement(page), 'Show all 9').click();
  await expect(timeline(page)).toContainText([
    /Adopted by Omar Haddad.*\d{4} · Avery.*Adopted/,
    /Omar Haddad applied.*Pending/,
    /Returned by Dana Reed.*moving.*Available/,
    'Adopted by Dana Reed',
    'Dana Reed applied',
    /Maria Lopez withdrew.*Landlord said no.*In Foster/,
    'Maria Lopez applied',
    'Placed with The Lees',
    'Taken in',
  ]);
  await expect
    .poll(() => admin.api.call('listAdopters', { dogId }))
    .toMatchObject([{ outcome: 'withdrew' }, { outcome: 'returned' }, { outcome: 'adopted' }]);
});

test('adopting a dog out to a new adopter takes at most 6 actions, and no scrolling', async ({
  page,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await signInAtDog(page, admin, 'Biscuit');

  const actions = actionCounter();
  await expect(button(page, 'Add adopter').first()).toBeInViewport();
  await actions.tap(button(page, 'Add adopter').first());
  await actions.type(field(page, 'Name'), 'Maria Lopez');
  await actions.type(field(page, 'Phone'), '(512) 555-0142 x12');
  await actions.tap(button(page, 'Save'));
  await expect(button(page, 'Mark adopted')).toBeInViewport();
  await actions.tap(button(page, 'Mark adopted'));
  await actions.tap(button(openDialog(page), 'Mark adopted'));

  await expect(openDialog(page)).toBeHidden();
  await expectStatus(page, 'Adopted');
  expect(actions.total).toBeLessThanOrEqual(6);
  await expect
    .poll(() => admin.api.call('listAdopters', { dogId }))
    .toMatchObject([{ name: 'Maria Lopez', phone: '(512) 555-0142 x12', outcome: 'adopted' }]);
});

test('Mark adopted warns without blocking, then offers the medical summary', async ({
  page,
  admin,
}) => {
  const doxy = { type: 'doxy', date: '2025-03-01', nextDue: '2025-03-29' };
  await admin.addDog({ name: 'Biscuit', records: [doxy] });
  await signInAtDog(page, admin, 'Biscuit');

  await pickStatus(page, 'Adopted');
  await expect(openDialog(page)).toContainText(/open heartworm step.*Mar 29, 2025/);
  await expect(openDialog(page)).toContainText('no spay/neuter record');
  await confirmMove(page, 'Cancel');
  await expectStatus(page, 'On Hold');

  await markAdopted(page);
  await expect(button(placement(page), /summary/i)).toBeVisible();
});

test('a status with nobody behind it goes through, and offers the form', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await signInAtDog(page, admin, 'Biscuit');

  await pickStatus(page, 'Pending');
  await expect(text(page, 'No adopter is on file')).toBeVisible();
  await pickStatus(page, 'In Foster');
  await expect(button(page, 'Choose a foster')).toBeVisible();
  await markAdopted(page);
  await expect(button(page, 'Add adopter')).toHaveCount(1);
  await button(page, 'Add adopter').click();
  await fillIn(page, { Name: 'Maria Lopez' });
  await button(page, 'Save').click();
  await expect(text(page, /^Adopted by Maria Lopez on/)).toBeVisible();

  await pickStatus(page, 'Pending');
  await fillIn(page, { 'Return date': 'half typed' });
  await confirmMove(page, 'Change status', 'A mistake');
  await expect(timeline(page).first()).toContainText('Adoption undone as a mistake');
  await expect(button(page, 'End application')).toBeVisible();
});

test('a closed file leaves the counts, is found under Closed, and can be reopened', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await signInAtDog(page, admin, 'Biscuit');
  await closeFile(page, 'Back with its owner', 'Chip traced');
  await expect(statusPicker(page)).toBeHidden();
  await expect(button(page, 'Add adopter')).toBeHidden();

  await button(page, 'Back').click();
  await expect(button(page, /^Biscuit/)).toBeHidden();
  await openTab(page, 'Dashboard');
  await expect(button(page, 'On Hold: 0')).toBeVisible();
  await openTab(page, 'Dogs');
  await chip(page, 'Closed').click();
  await button(page, /^Biscuit Closed Back with its owner/).click();

  await button(page, 'Reopen').click();
  await confirmMove(page, 'Reopen file', undefined, { Note: 'Found loose again' });
  await expect(timeline(page)).toContainText([
    /File reopened.*Found loose again/,
    /File closed: back with its owner.*Chip traced/,
  ]);
  await button(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await expect(button(page, 'On Hold: 1')).toBeVisible();
});
