import { button, field, heading, openDogNamed, signIn } from '../support/app.ts';
import { jumpToStep, startIntake } from '../support/intake.ts';
import { expect, test } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';

test('a double tap on the last Next does not finish the intake', async ({ page, admin }) => {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await jumpToStep(page, 4);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Next').dblclick({ delay: 50 });
  await page.clock.resume();
  await button(page, 'Finish').click({ trial: true });
  await expect
    .poll(() => admin.api.call('listDrafts', {}))
    .toMatchObject([{ intake: { step: 5 } }]);
});

test('an intake dated before the birth is questioned', async ({ page, admin }) => {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await field(page, 'Age or birth date').fill('3/14/2025');
  await jumpToStep(page, 2);
  await expect(field(page, 'Intake date')).toHaveAccessibleDescription('');
  await field(page, 'Intake date').fill('3/13/2025');
  await expect(field(page, 'Intake date')).toHaveAccessibleDescription(/born, on Mar 14, 2025/);
});

test.describe('with an applicant', () => {
  test.beforeEach(async ({ page, admin }) => {
    const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
    await admin.write('addAdopter', { dogId }, { name: 'Kim' });
    await signIn(page, admin);
  });

  test("the browser's Back asks before dropping a dialog's note", async ({ page }) => {
    await openDogNamed(page, 'Biscuit');
    await button(page, /^End application/).click();
    await field(page, 'Note').fill('Landlord said no');
    await page.goBack();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Note')).toHaveValue('Landlord said no');
  });

  test("the browser's Back leaves no dialog over another screen", async ({ page }) => {
    await page.setViewportSize(viewports.tablet);
    await openDogNamed(page, 'Biscuit');
    await button(page, 'Mark adopted').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(heading(page, 'Second Chance Dogs')).toBeVisible();
  });

  test('an adoption dated before the intake is questioned', async ({ page }) => {
    await openDogNamed(page, 'Biscuit');
    await button(page, 'Mark adopted').click();
    await field(page, 'Adoption date').fill('1/7/2020');
    await expect(field(page, 'Adoption date')).toHaveAccessibleDescription(
      /before this dog was taken in/,
    );
  });

  test('closing the tab on a form with typing asks first', async ({ page }) => {
    await openDogNamed(page, 'Biscuit');
    await button(page, 'Edit profile').click();
    await field(page, 'Color').fill('Sandy');
    const asked = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    await (await asked).dismiss();
    await expect(field(page, 'Color')).toHaveValue('Sandy');
  });
});
