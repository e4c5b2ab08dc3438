import { button, chip, field, openDogNamed, openTab, text } from '../support/app.ts';
import { newTeammate } from '../support/people.ts';
import {
  addAdopter,
  confirmMove,
  expectStatus,
  markAdopted,
  openDialog,
  pickStatus,
  placeWithFoster,
  signInAtDog,
} from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

const serverHas = (admin, dogId, dog) =>
  expect.poll(() => admin.api.call('getDog', { dogId })).toMatchObject(dog);

const reviewChanges = (page) => button(page, /1 change needs a look/).click();

for (const first of ['adoption', 'foster placement']) {
  test(`an adoption beats an offline foster placement when the ${first} arrives first`, async ({
    page,
    admin,
    anotherPhone,
  }) => {
    const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
    await admin.write('createFoster', {}, { name: 'The Lees' });
    const sam = await anotherPhone(await newTeammate(admin));
    await signInAtDog(page, admin, 'Biscuit');
    await openDogNamed(sam, 'Biscuit');
    for (const phone of [page, sam]) await phone.context().setOffline(true);

    await markAdopted(page);
    await placeWithFoster(sam, 'The Lees');
    const [early, late] = first === 'adoption' ? [page, sam] : [sam, page];
    await early.context().setOffline(false);
    await serverHas(admin, dogId, { status: early === page ? 'Adopted' : 'InFoster' });
    await late.context().setOffline(false);

    await expectStatus(sam, 'Adopted');
    await reviewChanges(sam);
    await expect(sam.getByRole('group', { name: 'Biscuit' })).toContainText(
      /Avery .*adopted.* stands/,
    );
    await serverHas(admin, dogId, { status: 'Adopted', fosterId: null });
    await expectStatus(page, 'Adopted');
  });
}

test('an applicant typed offline is kept when a teammate has adopted the dog out', async ({
  page,
  context,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  const sam = await newTeammate(admin);
  await signInAtDog(page, admin, 'Biscuit');
  await context.setOffline(true);
  await sam.write('addAdopter', { dogId }, { name: 'Dana Reed' });
  await sam.write('markAdopted', { dogId });
  await addAdopter(page, 'Maria Lopez', { Phone: '512-555-0142' });
  await context.setOffline(false);

  await expect(text(page, /^Adopted by Dana Reed on/)).toBeVisible();
  await reviewChanges(page);
  await expect(
    text(page, /^Sam recorded “Adopted by Dana Reed”.* Your applicant is kept/),
  ).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Maria Lopez Passed over/).click();
  await expect(text(page, '512-555-0142')).toBeVisible();
});

test('a teammate’s newer applicant is not adopted to by accident', async ({ page, admin }) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await admin.write('addAdopter', { dogId }, { name: 'Maria Lopez' });
  const sam = await newTeammate(admin);
  await signInAtDog(page, admin, 'Biscuit');

  await button(page, 'Mark adopted').click();
  await sam.write('addAdopter', { dogId }, { name: 'Dana Reed' });
  await expect(text(page, 'Dana Reed applied').first()).toBeVisible();
  await expect(openDialog(page)).toContainText('Going home with Maria Lopez');
  await confirmMove(page, 'Mark adopted');

  await expect
    .poll(() => admin.api.call('listAdopters', { dogId }))
    .toMatchObject([
      { name: 'Maria Lopez', outcome: 'adopted' },
      { name: 'Dana Reed', outcome: 'passedOver' },
    ]);
});

test('a dialog that a teammate’s adoption overtook says so, and keeps its note', async ({
  page,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await admin.write('addAdopter', { dogId }, { name: 'Maria Lopez' });
  await signInAtDog(page, admin, 'Biscuit');

  await button(page, 'End application').click();
  await chip(page, 'No reply').click();
  await field(page, 'Note').fill('Called twice');
  await (await newTeammate(admin)).write('markAdopted', { dogId });
  await expect(text(page, /^Adopted by Maria Lopez on/)).toBeVisible();
  await button(openDialog(page), 'End application').click();

  await expect(openDialog(page)).toContainText('Sam marked Biscuit adopted');
  await expect(field(page, 'Note')).toHaveValue('Called twice');
});

test('counts change offline, and then on a teammate’s open Dashboard', async ({
  page,
  context,
  admin,
  anotherPhone,
}) => {
  for (const name of ['Biscuit', 'Max']) await admin.addDog({ name });
  const sam = await anotherPhone(await newTeammate(admin));
  await signInAtDog(page, admin, 'Biscuit');

  await context.setOffline(true);
  await pickStatus(page, 'Available');
  await button(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await expect(button(page, 'Available: 1')).toBeVisible();
  await expect(button(page, 'On Hold: 1')).toBeVisible();
  await expect(button(sam, 'On Hold: 2')).toBeVisible();

  await context.setOffline(false);
  await expect(button(sam, 'Available: 1')).toBeVisible();
  await expect(button(sam, 'On Hold: 1')).toBeVisible();
});
