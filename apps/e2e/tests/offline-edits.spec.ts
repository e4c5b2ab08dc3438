import { randomUUID } from 'node:crypto';
import {
  button,
  chip,
  field,
  heading,
  openDogNamed,
  openTab,
  signIn,
  submitSignIn,
  text,
} from '../support/app.ts';
import { finishIntake, jumpToStep, startIntake } from '../support/intake.ts';
import { alertCards } from '../support/medical.ts';
import { goOffline, goOnline } from '../support/offline.ts';
import { newTeammate } from '../support/people.ts';
import { expect, test } from '../support/test.ts';

async function editProfile(page, label, typed) {
  await button(page, 'Edit profile').click();
  await field(page, label).fill(typed);
  await button(page, 'Save').click();
}

test('acceptance check 10: a weight edited in airplane mode reaches a second device', async ({
  page,
  admin,
  anotherPhone,
}) => {
  await admin.addDog({ name: 'Biscuit', weightLb: 30 });
  await signIn(page, admin);
  const second = await anotherPhone(await newTeammate(admin));
  await openDogNamed(second, 'Biscuit');

  await goOffline(page);
  await openDogNamed(page, 'Biscuit');
  await editProfile(page, 'Weight', '42,5');
  await expect(text(page, '42.5 lb')).toBeVisible();
  await expect(page).toHaveURL(/dogs\/[\w-]+$/);
  await page.reload();
  await expect(text(page, '42.5 lb')).toBeVisible();
  await expect(button(page, 'Offline · 1 change waiting')).toBeVisible();

  await editProfile(second, 'Color', 'Sandy');
  await goOnline(page);
  for (const device of [page, second]) {
    await expect(text(device, '42.5 lb')).toBeVisible();
    await expect(text(device, 'Sandy')).toBeVisible();
  }
  await expect(button(page, /waiting/)).toBeHidden();
});

test('a 401 leads to Sign in and loses no queued edit', async ({ page, admin }) => {
  const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await goOffline(page);
  await openDogNamed(page, 'Biscuit');
  await editProfile(page, 'Weight', '42');
  await expect(text(page, '42 lb')).toBeVisible();

  const newPassword = randomUUID();
  await admin.api.call('changePassword', {
    body: { currentPassword: admin.password, newPassword },
  });
  await goOnline(page);
  await expect(text(page, 'You were signed out')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Email')).toHaveValue(admin.email);
  await field(page, 'Password').fill(newPassword);
  await button(page, 'Sign in').click();
  await expect.poll(async () => (await admin.api.call('getDog', { dogId })).weightLb).toBe(42);
});

test.describe('when the server lets a save down', () => {
  // Requests can be intercepted only without the service worker.
  test.use({ serviceWorkers: 'block' });
  const isDogRoute = ({ pathname }) => pathname.startsWith('/dogs/');

  test('one that does not get through shows the retry toast, and its form can be reopened', async ({
    page,
    admin,
  }) => {
    const { id: dogId } = await admin.addDog({ name: 'Biscuit' });
    await signIn(page, admin);
    await openDogNamed(page, 'Biscuit');
    await page.route(isDogRoute, (route) => route.abort());
    await editProfile(page, 'Weight', '42');

    await expect(button(page.getByRole('alert'), 'Retry')).toBeVisible();
    await button(page, 'Review').click();
    await button(page, 'Change to Biscuit').click();
    await expect(field(page, 'Weight')).toHaveValue(/^42/);
    await page.unrouteAll();
    await expect.poll(async () => (await admin.api.call('getDog', { dogId })).weightLb).toBe(42);
  });

  test('one that the server breaks on stays in sight, and goes through by itself later', async ({
    page,
    admin,
  }) => {
    const { id: dogId } = await admin.addDog({ name: 'Biscuit', weightLb: 30 });
    await signIn(page, admin);
    await openDogNamed(page, 'Biscuit');
    const error = { code: 'serverFault', message: 'Something went wrong on the server.' };
    await page.route(isDogRoute, (route) => route.fulfill({ status: 500, json: { error } }));
    await editProfile(page, 'Weight', '42');

    await expect(button(page, '1 change needs a look')).toBeVisible();
    await expect(text(page, '42 lb')).toBeVisible();
    await button(page, 'Review').click();
    await expect(page.getByRole('group', { name: 'Change to Biscuit' })).toContainText(
      'keeps trying',
    );
    await expect(button(page, 'Edit')).toBeHidden();
    await page.unrouteAll();
    await expect(heading(page, 'Everything is saved')).toBeVisible();
    expect((await admin.api.call('getDog', { dogId })).weightLb).toBe(42);
  });

  test('one that is refused waits with its values, and can be edited and sent again', async ({
    page,
    admin,
  }) => {
    const { id: dogId } = await admin.addDog({ name: 'Biscuit', weightLb: 30 });
    await signIn(page, admin);
    await openDogNamed(page, 'Biscuit');
    const error = { code: 'conflict', message: 'That clashes with another change.' };
    await page.route(isDogRoute, (route) => route.fulfill({ status: 409, json: { error } }), {
      times: 1,
    });
    await editProfile(page, 'Weight', '42');

    await button(page, 'Review').click();
    const change = page.getByRole('group', { name: 'Change to Biscuit' });
    await expect(change).toContainText(error.message);
    await expect(change).toContainText('Weight: 42');
    await button(change, 'Edit').click();
    await expect(field(page, 'Weight')).toHaveValue(/^42/);
    await field(page, 'Weight').fill('43');
    await button(page, 'Save').click();
    await expect(heading(page, 'Everything is saved')).toBeVisible();
    expect((await admin.api.call('getDog', { dogId })).weightLb).toBe(43);
  });
});

test("a new phone shows the server's counts and dogs until its first pull ends", async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await page.context().route('**/sync*', () => {});
  await submitSignIn(page, admin);

  await expect(button(page, 'On Hold: 1')).toBeVisible();
  await expect(button(page, 'Downloading your rescue')).toBeVisible();
  await expect(heading(page, 'No dogs yet')).toBeHidden();
  await goOffline(page);
  await expect(button(page, 'On Hold: Unknown')).toBeVisible();
  await goOnline(page);
  await page.reload();
  await openDogNamed(page, 'Biscuit');
});

test("during its first pull, a phone's own work counts beside the server's alerts", async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit', records: [{ type: 'hwTest', result: 'positive' }] });
  await page.context().route('**/sync*', () => {});
  await submitSignIn(page, admin);
  await expect(alertCards(page)).toHaveCount(1);
  await openTab(page, 'Dogs');
  await expect(page.getByRole('searchbox')).toBeVisible();

  await startIntake(page, 'Hank');
  await jumpToStep(page, 3);
  await chip(page, 'Positive').click();
  await finishIntake(page);
  await button(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await expect(alertCards(page)).toHaveCount(2);
});
