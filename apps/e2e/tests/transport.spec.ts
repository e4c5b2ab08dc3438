import { button, field, heading, openTab, section, signIn, text, visit } from '../support/app.ts';
import { tabTo } from '../support/keyboard.ts';
import { newPartner } from '../support/network.ts';
import { answer } from '../support/settings.ts';
import { expect, test } from '../support/test.ts';
import { addDogsToRun, openRun, planRun } from '../support/transport.ts';
import { viewports } from '../support/viewports.ts';

const runsOf = (person) => async () =>
  (await person.api.call('listRuns', {})).map((run) => ({
    ...run,
    dogs: run.dogRefs.map(({ dogName }) => dogName).sort(),
  }));

test('a run with a partner goes from invitation to completion', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const partner = await newPartner(admin);
  await admin.addDog({ name: 'Biscuit', breed: 'Beagle' });
  for (const name of ['Juniper', 'Moss']) await partner.addDog({ name });
  await signIn(page, admin);
  await planRun(page, ['Biscuit'], [partner.name]);
  await expect(heading(page, 'Austin to Duluth')).toBeVisible();

  const theirs = await anotherPhone(partner, { viewport: viewports.tablet });
  await openRun(theirs, 'Austin to Duluth Invited');
  await expect(text(theirs, 'Second Chance Dogs invited your rescue')).toBeVisible();
  await expect(button(theirs, 'Add dogs')).toBeHidden();
  await button(theirs, 'Join this run').click();
  await addDogsToRun(theirs, 'Juniper', 'Moss');
  await button(theirs, 'Take Moss off the run').click();
  await expect(text(theirs, 'Biscuit')).toBeVisible();
  await expect(text(theirs, 'Beagle')).toBeHidden();
  await expect(button(theirs, /Biscuit|Edit run|Mark in transit|Cancel run/)).toHaveCount(0);
  await expect.poll(runsOf(admin)).toMatchObject([{ dogs: ['Biscuit', 'Juniper'] }]);

  await button(page, 'Mark in transit').click();
  await answer(page, 'Mark in transit');
  await expect(text(page, 'Juniper')).toBeVisible();
  await expect(button(page, /Juniper/)).toHaveCount(0);
  await button(page, 'Mark completed').click();
  await expect(heading(page, 'Mark this run completed?')).toBeVisible();
  await answer(page, 'Mark completed');
  await expect(button(page, /Add dogs|Edit run|Mark|Cancel run/)).toHaveCount(0);
  await expect(heading(theirs, 'Completed')).toBeVisible();
  await expect(button(theirs, 'Take Juniper off the run')).toBeHidden();
});

test("offline edits to a run are sent on reconnecting, and keep a teammate's", async ({
  page,
  context,
  admin,
}) => {
  const [biscuit, , moss] = await Promise.all(
    ['Biscuit', 'Juniper', 'Moss'].map((name) => admin.addDog({ name })),
  );
  const { id: runId } = await admin.write(
    'createRun',
    {},
    { destination: 'Duluth', dogIds: [biscuit.id] },
  );
  await signIn(page, admin);
  await context.setOffline(true);
  await admin.write('updateRun', { runId }, { pickup: 'Waco', dogIds: [biscuit.id, moss.id] });

  await openRun(page, 'To Duluth');
  await button(page, 'Edit run').click();
  await button(page, 'Take Biscuit off the run').click();
  await addDogsToRun(page, 'Juniper');
  await field(page, 'Destination').fill('Fargo');
  await button(page, 'Save').click();
  await button(page, 'Mark in transit').click();
  await answer(page, 'Mark in transit');
  await expect(heading(page, 'To Fargo')).toBeVisible();
  await expect(button(page, 'Mark completed')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(runsOf(admin))
    .toMatchObject([
      { pickup: 'Waco', destination: 'Fargo', status: 'inTransit', dogs: ['Juniper', 'Moss'] },
    ]);
});

test('a run with no dog is refused, in the form and on its page', async ({ page, admin }) => {
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await openTab(page, 'Transport');
  await button(page, 'Plan a run').click();
  await field(page, 'Destination').fill('Duluth');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose at least one dog for this run.')).toBeInViewport();
  await expect(field(page, 'Destination')).toHaveValue('Duluth');

  await addDogsToRun(page, 'Biscuit');
  await button(page, 'Save').click();
  await expect(heading(page, 'To Duluth')).toBeVisible();
  await button(page, 'Take Biscuit off the run').click();
  await expect(
    text(page, 'A run needs a dog. Add another first, or cancel the run.'),
  ).toBeVisible();
  await expect.poll(runsOf(admin)).toMatchObject([{ dogs: ['Biscuit'] }]);
});

test("a run planned from a dog's page is listed there, and folds away once cancelled", async ({
  page,
  admin,
}) => {
  const { id } = await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await visit(page, `dogs/${id}`);
  await button(page, 'Plan a run').click();
  await field(page, 'Destination').fill('Duluth');
  await button(page, 'Save').click();
  await button(section(page, 'Transport'), /^To Duluth Planned/).click();
  await button(page, 'Cancel run').click();
  await answer(page, 'Not now');
  await button(page, 'Cancel run').click();
  await answer(page, 'Cancel run');
  await expect.poll(runsOf(admin)).toMatchObject([{ status: 'cancelled' }]);

  await visit(page, 'transport');
  await expect(button(page, 'Show 1 cancelled')).toBeVisible();
  await expect(button(page, /To Duluth/)).toBeHidden();
  await button(page, 'Show 1 cancelled').click();
  await expect(button(page, /To Duluth/)).toBeVisible();
});

test('a run planned offline with a dog that was deleted meanwhile can be mended', async ({
  page,
  context,
  admin,
}) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await admin.addDog({ name: 'Juniper' });
  await signIn(page, admin);
  await context.setOffline(true);
  await planRun(page, ['Biscuit', 'Juniper']);
  await expect(heading(page, 'Austin to Duluth')).toBeVisible();
  await admin.api.call('deleteDog', { dogId });
  await context.setOffline(false);

  await button(page, /needs a look/).click();
  await button(page, /^Edit/).click();
  await button(page, 'Take A deleted dog off the run').click();
  await button(page, 'Save').click();
  await expect
    .poll(runsOf(admin))
    .toMatchObject([{ partnerName: 'Northbound Paws', dogs: ['Juniper'] }]);
});

test('a run is planned with a partner and set off by keyboard alone', async ({ page, admin }) => {
  const partner = await newPartner(admin);
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  for (const control of [
    page.getByRole('tab', { name: 'Transport' }),
    button(page, 'New run'),
    button(page, 'Add dogs'),
    page.getByRole('checkbox', { name: 'Biscuit' }),
    button(page, 'Use 1 dog'),
    page.getByRole('checkbox', { name: partner.name }),
    button(page, 'Save'),
    button(page, 'Mark in transit'),
    button(page.getByRole('dialog'), 'Mark in transit'),
  ]) {
    await tabTo(page, control);
    await page.keyboard.press('Enter');
  }
  await expect.poll(runsOf(partner)).toMatchObject([{ status: 'inTransit', dogs: ['Biscuit'] }]);
});
