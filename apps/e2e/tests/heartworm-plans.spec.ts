import { button, chip, field, heading, openDogNamed, signIn } from '../support/app.ts';
import { tabTo } from '../support/keyboard.ts';
import {
  backToDashboard,
  daysFromNow,
  dogWithRecords,
  dropdown,
  expectNoAlerts,
  expectOnlyAlert,
  glanceRow,
  markStepDone,
  medicalHistory,
  openNewRecord,
  saveRecord,
  shownDay,
  timeline,
} from '../support/medical.ts';
import { expect, test } from '../support/test.ts';

const biscuit = { name: 'Biscuit' };
const positive = { type: 'hwTest', result: 'positive', date: daysFromNow(-400) };
const injection = (step: string, given: number, due: number) => ({
  type: 'hwTreatment',
  plan: 'threeInjections',
  step,
  date: daysFromNow(given),
  nextDue: daysFromNow(due),
  follows: true,
});
const expectNextDue = (page, days: number) =>
  expect(field(page, 'Next due')).toHaveValue(shownDay(daysFromNow(days)));

test('offline, slow kill starts mid-course and goes on until a test is negative', async ({
  page,
  context,
  admin,
}) => {
  await dogWithRecords(admin, biscuit, positive);
  await signIn(page, admin);
  await context.setOffline(true);
  await button(page, 'Start treatment for Biscuit').click();
  await chip(page, 'Slow kill').click();
  await dropdown(page, 'Step').selectOption('Monthly moxidectin');
  await saveRecord(page, { fill: { Date: daysFromNow(-40) } });
  await markStepDone(page);
  await expectNoAlerts(page);

  await openDogNamed(page, 'Biscuit');
  await button(page, 'Record an antigen test').click();
  await saveRecord(page, { choose: ['Waiting for result'] });
  await expect(button(page, /^Done: Monthly moxidectin/)).toBeVisible();
  await button(page, 'Enter the test result').click();
  await saveRecord(page, { choose: ['Negative'] });
  await expect(glanceRow(page, 'Heartworm')).toContainText('Current');
  await expect(timeline(page)).toBeHidden();

  await context.setOffline(false);
  const inAYear = { query: { today: daysFromNow(365) } };
  await expect.poll(() => admin.api.call('alerts', inAYear)).toEqual([]);
});

test("the vet's own dates are typed, and none is suggested", async ({ page, admin }) => {
  await dogWithRecords(admin, biscuit, positive);
  await signIn(page, admin);
  await button(page, 'Start treatment for Biscuit').click();
  await chip(page, /own dates/).click();
  await expect(field(page, 'Next due')).toHaveValue('');
  await saveRecord(page, { fill: { 'Next due': 'today' } });
  await button(page, /^Done: Doxycycline/).click();
  await dropdown(page, 'Record type').selectOption('Heartworm treatment');
  await saveRecord(page, { choose: ['Melarsomine'], fill: { 'Next due': 'tomorrow' } });
  await expectOnlyAlert(page, 'amber', 'Heartworm treatment', 'due tomorrow');
});

test('a record added by hand asks which step it answers, and carries on its plan', async ({
  page,
  admin,
}) => {
  await dogWithRecords(admin, biscuit, positive, injection('injection1', -30, 0));
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await openNewRecord(page, 'Heartworm treatment');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose a step');
  await saveRecord(page, { choose: ['Injection 2 due today'] });
  await backToDashboard(page);
  await expectOnlyAlert(page, 'amber', 'Injection 3', 'due tomorrow');
});

test('the due date follows the date until it is set by hand, and then offers to move', async ({
  page,
  admin,
}) => {
  const doxy = { ...injection('doxyFinished', -35, -3), type: 'doxy', doseMg: 200 };
  await dogWithRecords(admin, biscuit, positive, doxy);
  await signIn(page, admin);
  await button(page, /^Done: Injection 1/).click();
  await expect(field(page, 'Dose (mg)')).toHaveValue('');
  await expectNextDue(page, 30);
  await field(page, 'Date').fill('yesterday');
  await expectNextDue(page, 29);
  await field(page, 'Next due').fill(daysFromNow(40));
  await field(page, 'Date').fill(daysFromNow(-2));
  await expectNextDue(page, 40);
  await saveRecord(page);

  await openDogNamed(page, 'Biscuit');
  await button(medicalHistory(page), /^Injection 1/).click();
  await field(page, 'Date').fill(daysFromNow(-5));
  await button(page, `Move to ${shownDay(daysFromNow(37))}`).click();
  await saveRecord(page);
  await expect(timeline(page)).toContainText(`Due ${shownDay(daysFromNow(37))}`);
});

test('a retest that waits for its result keeps the dog on the Dashboard', async ({
  page,
  admin,
}) => {
  await dogWithRecords(admin, biscuit, positive, injection('injection3', -270, 0));
  await signIn(page, admin);
  await markStepDone(page, { choose: ['Waiting for result'] });
  await button(page, 'Biscuit Heartworm positive, nothing scheduled').click();
  await button(page, 'Enter the test result').click();
  await saveRecord(page, { choose: ['Positive'] });
  await backToDashboard(page);
  await expectOnlyAlert(page, 'red', 'Positive test', 'needs a plan now');
});

test('a test, its plan and a step are recorded by keyboard alone', async ({ page, admin }) => {
  async function press(target, key = 'Enter') {
    await tabTo(page, target);
    await page.keyboard.press(key);
  }
  const dog = await dogWithRecords(admin, biscuit);
  await signIn(page, admin);
  await press(page.getByRole('tab', { name: 'Dogs' }));
  await press(button(page, /^Biscuit/));
  await press(button(page, 'Add record'));
  await press(dropdown(page, 'Record type'), 'ArrowDown');
  await press(chip(page, 'Positive'), 'Space');
  await press(button(page, 'Save'));
  await press(button(page, 'Start treatment for Biscuit'));
  await expect(heading(page, 'Start treatment')).toBeVisible();
  await press(field(page, 'Dose (mg)'), '9');
  await press(button(page, 'Save'));
  await press(button(page, /^Reschedule: /));
  await press(field(page, 'New due date'), 'ControlOrMeta+a');
  await page.keyboard.type('tomorrow\n');
  await expect(timeline(page)).toContainText('due tomorrow');
  await press(button(page, /^Done: /));
  await press(button(page, 'Save'));
  await expect
    .poll(dog.records)
    .toMatchObject([{ step: 'doxyFinished' }, { doseMg: 9 }, { result: 'positive' }]);
});
