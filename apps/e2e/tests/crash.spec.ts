import { button, heading, openDogNamed, openTab, signIn } from '../support/app.ts';
import { goOffline, goOnline } from '../support/offline.ts';
import { expectStatus, pickStatus } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';
import { keepPicture } from '../tour/pictures.ts';

/** Breaks the browser's number formatting, which the Dashboard needs, until the result is called. */
const breakNumbers = (page) =>
  page.evaluateHandle(() => {
    const numbers = Object.getPrototypeOf(0);
    const working = numbers.toLocaleString;
    numbers.toLocaleString = () => {
      throw new Error('Broken on purpose');
    };
    return () => (numbers.toLocaleString = working);
  });

test('the error screen recovers without losing the queue', async ({ page, admin, faults }) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await goOffline(page);
  await openDogNamed(page, 'Biscuit');
  await pickStatus(page, 'Available');
  await expectStatus(page, 'Available');
  await button(page, 'Back').click();
  const mend = await breakNumbers(page);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(heading(page, 'Dogear hit a problem')).toBeVisible();
  await keepPicture(page, 'crash');
  expect(faults.splice(0).join()).toContain('Broken on purpose');

  await mend.evaluate((undo) => void undo());
  await button(page, 'Start again').click();
  await openTab(page, 'Dashboard');
  await expect(button(page, 'Available: 1')).toBeVisible();
  await expect(button(page, 'Offline · 1 change waiting')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(async () => (await admin.api.call('getDog', { dogId })).status)
    .toBe('Available');
});
