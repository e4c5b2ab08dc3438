import {
  actionCounter,
  button,
  chip,
  field,
  heading,
  openDogNamed,
  signIn,
  text,
} from '../support/app.ts';
import {
  alertCards,
  backToDashboard,
  daysFromNow,
  dogWithRecords,
  dropdown,
  expectNoAlerts,
  expectOnlyAlert,
  expectProblem,
  markStepDone,
  medicalHistory,
  saveRecord,
  shownDay,
  timeline,
} from '../support/medical.ts';
import { newTeammate } from '../support/people.ts';
import { expect, test } from '../support/test.ts';

const biscuit = { name: 'Biscuit' };
const positive = { type: 'hwTest', result: 'positive', date: daysFromNow(-95) };
const injection1 = {
  type: 'hwTreatment',
  plan: 'threeInjections',
  step: 'injection1',
  date: daysFromNow(-32),
  nextDue: daysFromNow(-2),
  follows: true,
};

test('acceptance check 4: doxycycline due yesterday is a red overdue alert', async ({
  page,
  admin,
}) => {
  const doxy = { type: 'doxy', doseMg: 100, date: daysFromNow(-29), nextDue: daysFromNow(-1) };
  await dogWithRecords(admin, biscuit, doxy);
  await signIn(page, admin);
  await expectOnlyAlert(page, 'red', 'Doxycycline', '1 day overdue');
  await button(alertCards(page), /^Biscuit/).click();
  await expect(heading(page, 'Biscuit')).toBeVisible();
});

test('a positive test and a started plan with its dose take at most 11 actions', async ({
  page,
  admin,
}) => {
  const dog = await dogWithRecords(admin, biscuit);
  await signIn(page, admin);
  const user = actionCounter();
  await user.tap(page.getByRole('tab', { name: 'Dogs' }));
  await user.tap(button(page, /^Biscuit/));
  await user.tap(button(page, 'Add record'));
  await user.pick(dropdown(page, 'Record type'), 'Heartworm test');
  await user.tap(chip(page, 'Positive'));
  await user.tap(button(page, 'Save'));
  await user.tap(button(page.getByRole('alert'), 'Start treatment'));
  await expect(field(page, 'Dose (mg)')).toHaveValue('');
  await user.type(field(page, 'Dose (mg)'), '200');
  await user.tap(button(page, 'Save'));

  expect(user.total).toBeLessThanOrEqual(11);
  await expect(timeline(page)).toContainText(`Due ${shownDay(daysFromNow(28))}`);
  await expect(timeline(page)).toContainText(`Expected ${shownDay(daysFromNow(91))}`);
  await expect(timeline(page)).toContainText('Exercise restriction');
  await expect
    .poll(dog.records)
    .toMatchObject([{ step: 'doxyStarted', doseMg: 200 }, { result: 'positive' }]);
});

test('offline, a step is rescheduled, dropped with a reason, and reopened by deleting that', async ({
  page,
  context,
  admin,
}) => {
  const dog = await dogWithRecords(admin, biscuit, positive, injection1);
  await signIn(page, admin);
  await expectOnlyAlert(page, 'red', 'Injection 2', '2 days overdue');
  await context.setOffline(true);

  await button(page, /^Reschedule: /).click();
  await field(page, 'New due date').fill(daysFromNow(-40));
  await button(page, 'Save').click();
  await expectProblem(field(page, 'New due date'), /cannot be before/);
  await field(page, 'New due date').fill('tomorrow');
  await button(page, 'Save').click();
  await expectOnlyAlert(page, 'amber', 'Injection 2', 'due tomorrow');

  await button(page, /^No longer needed: /).click();
  await button(page, 'Save').click();
  await expectProblem(field(page, 'Reason'), /Say why/);
  await field(page, 'Reason').fill('Kidney values too high');
  await button(page, 'Save').click();
  await expectNoAlerts(page);

  await button(page, 'Biscuit Heartworm positive, nothing scheduled').click();
  await button(medicalHistory(page), /^No longer needed: Injection 2.*Kidney values/).click();
  await button(page, 'Delete record').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Biscuit')).toBeVisible();
  await backToDashboard(page);
  await expectOnlyAlert(page, 'amber', 'Injection 2', 'due tomorrow');
  await markStepDone(page);
  await expectOnlyAlert(page, 'amber', 'Injection 3', 'due tomorrow');

  expect(await dog.records()).toMatchObject([{ nextDue: injection1.nextDue }, {}]);
  await context.setOffline(false);
  await expect
    .poll(dog.records)
    .toMatchObject([{ step: 'injection2', doseMg: null }, { nextDue: daysFromNow(1) }, {}]);
});

test('two phones that mark one step done leave one next step', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const dog = await dogWithRecords(admin, biscuit, positive, injection1);
  await signIn(page, admin);
  const phones = [page, await anotherPhone(await newTeammate(admin))];
  for (const phone of phones) {
    await expectOnlyAlert(phone, 'red', 'Injection 2', '2 days overdue');
    await phone.context().setOffline(true);
  }
  await markStepDone(phones[0], { fill: { 'Dose (mg)': '55' } });
  await markStepDone(phones[1], { fill: { Notes: 'Left side' } });
  for (const phone of phones) await phone.context().setOffline(false);

  await expect.poll(dog.records).toMatchObject([{ doseMg: 55, notes: 'Left side' }, {}, {}]);
  for (const phone of phones) {
    await openDogNamed(phone, 'Biscuit');
    await expect(button(medicalHistory(phone), /^Injection 2/)).toHaveText(/55 mg.*Left side/);
    await backToDashboard(phone);
    await expectOnlyAlert(phone, 'amber', 'Injection 3', 'due tomorrow');
  }
});

test('a second, different plan is refused, and opens again with what was typed', async ({
  page,
  context,
  admin,
}) => {
  const dog = await dogWithRecords(admin, biscuit, positive);
  await signIn(page, admin);
  await context.setOffline(true);
  await button(page, 'Start treatment for Biscuit').click();
  await saveRecord(page, { fill: { 'Dose (mg)': '200' } });
  const [{ id: followsRecordId }] = await dog.records();
  await admin.write('addRecord', { dogId: dog.dogId }, { ...injection1, followsRecordId });
  await context.setOffline(false);

  await button(page, /needs a look/).click();
  await button(page, /^Edit/).click();
  await expect(field(page, 'Dose (mg)')).toHaveValue('200');
  await saveRecord(page, { choose: ['None of these'], fill: { 'Next due': '' } });
  await expect.poll(dog.records).toMatchObject([{ doseMg: 200, nextDue: null }, {}, {}]);
});

test('the Dashboard counts the alerts and reminders that it leaves out, and opens them', async ({
  page,
  admin,
}) => {
  for (let late = 12; late > 0; late--) {
    const due = { date: daysFromNow(-40), nextDue: daysFromNow(-late) };
    const records = ['doxy', 'wormer'].map((type) => ({ type, ...due }));
    await dogWithRecords(admin, { name: late === 1 ? 'Last' : `Pup ${late}` }, ...records);
  }
  await signIn(page, admin);
  for (const more of ['Show 4 more alerts', 'Show 6 more reminders']) {
    await expect(text(page, 'Last')).toBeHidden();
    await button(page, more).click();
    await expect(button(page, 'Back')).toBeVisible();
    await page.mouse.move(200, 400);
    await expect
      .poll(async () => (await page.mouse.wheel(0, 600), button(page, /^Last /).count()))
      .toBe(1);
    await button(page, 'Back').click();
  }
});
