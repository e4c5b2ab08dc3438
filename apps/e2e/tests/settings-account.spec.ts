import { randomUUID } from 'node:crypto';
import { button, field, heading, openTab, signIn, text } from '../support/app.ts';
import { newTeammate } from '../support/people.ts';
import { answer, openSetting, storedOn } from '../support/settings.ts';
import { expect, test } from '../support/test.ts';
import { planRun } from '../support/transport.ts';

const logIn = ({ api, email, password }) => api.call('login', { body: { email, password } });

test('changing the password signs out another device, and not this one', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const other = await anotherPhone(admin);
  const password = randomUUID();
  await signIn(page, admin);
  await openSetting(page, 'Change password');
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(password);
  await button(page, 'Change password').click();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription(/password/);

  await field(page, 'Current password').fill(admin.password);
  await button(page, 'Change password').click();
  await expect(text(other, 'You were signed out')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Settings')).toBeVisible();
  await signIn(other, { ...admin, password });
});

test('signing out warns of unsent work, then wipes the device', async ({
  page,
  context,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  const sam = await newTeammate(admin);
  await signIn(page, sam);
  await context.setOffline(true);
  await planRun(page, ['Biscuit']);
  await expect(heading(page, 'Austin to Duluth')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await button(page, 'Settings').click();
  for (const [row, retreat] of [
    ['Leave the rescue', 'Back'],
    ['Delete my account', 'Back'],
    ['Sign out', 'Cancel'],
  ]) {
    await button(page, row).click();
    await expect(text(page, 'will be lost: 1 change.')).toBeVisible();
    await button(page, retreat).click();
  }
  expect(await storedOn(page)).toContain('Duluth');

  await button(page, 'Sign out').click();
  await answer(page, 'Discard and sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(/Biscuit|Duluth|@example/);
  await context.setOffline(false);
  await field(page, 'Email').fill(sam.email);
  await field(page, 'Password').fill(sam.password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'On Hold: 1')).toBeVisible();
  expect(await admin.api.call('listRuns', {})).toEqual([]);
});

test('a member leaves, and then deletes the account that has no rescue', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  const sam = await newTeammate(admin);
  await signIn(page, sam);
  await openSetting(page, 'Leave the rescue');
  await expect(text(page, 'You will lose access to Second Chance Dogs')).toBeVisible();
  await button(page, 'Leave the rescue').click();
  await expect(heading(page, 'Welcome, Sam')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain('Biscuit');
  expect(await admin.api.call('listMembers', {})).toHaveLength(1);

  await button(page, 'Delete my account').click();
  await field(page, 'Password').fill(sam.password);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(logIn(sam)).rejects.toMatchObject({ code: 'wrongCredentials' });
  expect(await admin.api.call('listDogs', {})).toHaveLength(1);
});

test('the only admin of a team is sent to make another before leaving', async ({ page, admin }) => {
  await newTeammate(admin);
  await signIn(page, admin);
  await openSetting(page, 'Leave the rescue');
  await expect(text(page, 'Make another member an admin first.')).toBeVisible();
  await expect(button(page, 'Leave the rescue')).toBeHidden();
  await button(page, 'Members and roles').click();
  await expect(button(page, 'Sam Coordinator')).toBeVisible();
});

test('the last member who leaves and starts again lands on an empty Dashboard', async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await openSetting(page, 'Leave the rescue');
  await field(page, 'Type the rescue’s name to confirm').fill('Second Chance Dogs');
  await button(page, 'Leave the rescue').click();
  await button(page, /^Create a rescue/).click();
  await field(page, 'Rescue name').fill('Fresh Start');
  await field(page, 'State').fill('TX');
  await button(page, 'Create rescue').click();
  await expect(heading(page, 'Fresh Start')).toBeVisible();
  await expect(heading(page, 'No dogs yet')).toBeVisible();
});

test("the last member deletes the account only after typing the rescue's name", async ({
  page,
  admin,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  await signIn(page, admin);
  await openSetting(page, 'Delete my account');
  const rescueName = field(page, 'Type the rescue’s name to confirm');
  await field(page, 'Password').fill(admin.password);
  await button(page, 'Delete my account').click();
  await expect(rescueName).toHaveAccessibleDescription(/Type its name to confirm/);
  expect(await admin.api.call('listDogs', {})).toHaveLength(1);

  // The next pull is refused before the deletion's own answer arrives, as with a large rescue.
  await page.route('**/me/delete', async (route) => {
    const response = await route.fetch();
    await expect(button(page, 'Sign in')).toBeVisible();
    await route.fulfill({ response });
  });
  await rescueName.fill(' second chance dogs ');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(/Biscuit|@example/);
  await expect(logIn(admin)).rejects.toMatchObject({ code: 'wrongCredentials' });
});
