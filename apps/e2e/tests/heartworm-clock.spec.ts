import { addSpan } from '@dogear/domain';
import { button, field, openDogNamed, signIn, text } from '../support/app.ts';
import {
  alertCards,
  backToDashboard,
  dogWithRecords,
  enterRecord,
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

// The server refuses a future day, so these clocks run in the past.
async function setClock(page, instant: string) {
  await page.clock.setSystemTime(instant);
  await page.clock.fastForward('00:11');
}

test.describe(() => {
  test.use({ timezoneId: 'UTC' });

  test('a dog goes from positive test to negative retest with one alert at a time', async ({
    page,
    admin,
  }) => {
    const turnTo = (day: string, days = 0) => setClock(page, `${addSpan(day, { days })}T09:00Z`);
    await dogWithRecords(admin, { name: 'Biscuit', intakeDate: '2024-01-02' });
    await page.clock.install({ time: '2024-01-10T09:00Z' });
    await signIn(page, admin);
    await openDogNamed(page, 'Biscuit');
    await enterRecord(page, 'Heartworm test', { choose: ['Positive'] });
    await backToDashboard(page);
    await turnTo('2024-01-12');
    await expectOnlyAlert(page, 'red', 'Positive test', '2 days overdue');
    await expect(text(page, 'nothing scheduled')).toBeHidden();
    await expect(button(page, /^(Reschedule|No longer needed)/)).toHaveCount(0);
    await button(alertCards(page), /^Start treatment/).click();
    await saveRecord(page, { choose: ['Twice a day'], fill: { 'Dose (mg)': '200' } });

    // Each step is given a day late, which moves those after it.
    for (const [task, due] of [
      ['Finish doxycycline', '2024-02-09'],
      ['Injection 1', '2024-03-13'],
      ['Injection 2', '2024-04-13'],
      ['Injection 3', '2024-04-15'],
      ['Antigen retest', '2025-01-16'],
    ]) {
      if (task === 'Injection 3') {
        await expectOnlyAlert(page, 'amber', task, 'due tomorrow');
      } else {
        await turnTo(due, -4);
        await expectNoAlerts(page);
        await turnTo(due, -3);
        await expectOnlyAlert(page, 'amber', task, 'due in 3 days');
      }
      await turnTo(due);
      await expectOnlyAlert(page, 'amber', task, 'due today');
      await page.clock.fastForward('15:00:00');
      await expectOnlyAlert(page, 'red', task, '1 day overdue');
      await markStepDone(page, { choose: task === 'Antigen retest' ? ['Negative'] : [] });
    }

    await expectNoAlerts(page);
    await expect(text(page, 'nothing scheduled')).toBeHidden();
    await expect.poll(() => admin.api.call('alerts', { query: {} })).toEqual([]);
    await openDogNamed(page, 'Biscuit');
    await expect(glanceRow(page, 'Heartworm')).toHaveText(/Current.*Negative/);
    await expect(timeline(page)).toBeHidden();
  });
});

// New York's and Auckland's clocks change in the night after the day given.
for (const [timezoneId, day, offset, offsetAfter] of [
  ['Pacific/Honolulu', '2024-03-09', '-10:00', '-10:00'],
  ['America/New_York', '2024-03-09', '-05:00', '-04:00'],
  ['Pacific/Auckland', '2024-04-06', '+13:00', '+12:00'],
]) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a date entered at 23:30 in ${timezoneId} is that day everywhere`, async ({
      page,
      admin,
    }) => {
      const surgery = { type: 'surgery', date: '2024-03-01' };
      const dog = await dogWithRecords(admin, { name: 'Biscuit', intakeDate: day }, surgery);
      const nextDue = addSpan(day, { days: 1 });
      await page.clock.install({ time: `${day}T23:30${offset}` });
      await signIn(page, admin);
      await openDogNamed(page, 'Biscuit');
      await expect(medicalHistory(page)).toContainText('Mar 1, 2024');
      await openNewRecord(page, 'Doxycycline');
      await expect(field(page, 'Date')).toHaveValue(shownDay(day));
      await saveRecord(page, { fill: { 'Next due': 'tomorrow' } });
      await expect.poll(dog.records).toMatchObject([{ date: day, nextDue }, surgery]);

      await backToDashboard(page);
      await expectOnlyAlert(page, 'amber', 'Doxycycline', 'due tomorrow');
      await setClock(page, `${nextDue}T23:30${offsetAfter}`);
      await expectOnlyAlert(page, 'amber', 'Doxycycline', 'due today');
      await page.clock.fastForward('30:00');
      await expectOnlyAlert(page, 'red', 'Doxycycline', '1 day overdue');
    });
  });
}
