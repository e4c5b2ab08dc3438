import { randomUUID } from 'node:crypto';
import { bareCode } from '@dogear/domain';
import { button, field, heading, signIn, text } from '../support/app.ts';
import { newTeammate } from '../support/people.ts';
import { answer, openSetting, storedOn } from '../support/settings.ts';
import { expect, test } from '../support/test.ts';

const inviteCodeOf = async (admin) => (await admin.api.call('getRescue', {})).inviteCode;

async function giveRole(page, name, action) {
  await button(page, new RegExp(`^${name} (Admin|Coordinator)`)).click();
  await answer(page, action);
  await expect(heading(page, new RegExp(`^Make ${name}`))).toBeVisible();
  await answer(page, action);
}

test("a failed save of the rescue's profile keeps the form, and Retry sends it", async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin);
  await openSetting(page, 'Rescue profile');
  await field(page, 'Rescue name').fill('Third Chance Dogs');
  await field(page, 'State').fill('new mexico');
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, 'Offline — try again')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(button(page, 'Rescue profile Third Chance Dogs')).toBeVisible();
  expect(await admin.api.call('getRescue', {})).toMatchObject({ state: 'NM' });
});

test("the invite code is shared with the server's address, and can be replaced", async ({
  page,
  context,
  admin,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const code = await inviteCodeOf(admin);
  await signIn(page, admin);
  await openSetting(page, 'Share');
  await expect(text(page, 'Copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  for (const part of [code, admin.serverUrl, 'Second Chance Dogs']) expect(copied).toContain(part);

  const shown = text(page, /^\w{5}-\w{5}$/);
  const shownCode = async () => bareCode(await shown.innerText());
  expect(await shownCode()).toBe(code);
  await button(page, 'Replace').click();
  await answer(page, 'Replace');
  await expect.poll(shownCode).not.toBe(code);
  expect(await shownCode()).toBe(await inviteCodeOf(admin));
});

test('the last admin can step down only after making another', async ({ page, admin }) => {
  await newTeammate(admin);
  await signIn(page, admin);
  await button(page, 'Settings').click();
  await expect(text(page, 'Last backup')).toBeVisible();
  await button(page, /^Members and roles/).click();
  await giveRole(page, 'Avery', 'Make coordinator');
  await expect(text(page, 'Make another member an admin first.')).toBeVisible();

  await giveRole(page, 'Sam', 'Make admin');
  await expect(button(page, 'Sam Admin')).toBeVisible();
  await giveRole(page, 'Avery', 'Make coordinator');
  await expect(text(page, 'Coordinator · You')).toBeVisible();
  await expect(button(page, 'Sam Admin')).toBeHidden();
  await button(page, 'Back').click();
  await expect(text(page, 'ask an admin for the invite code')).toBeVisible();
  await expect(text(page, /^(Invite code|Last backup)$/)).toHaveCount(0);
});

test("a removed member's phone is wiped, and the invite code is replaced", async ({
  page,
  admin,
  anotherPhone,
}) => {
  await admin.addDog({ name: 'Biscuit' });
  const code = await inviteCodeOf(admin);
  const sams = await anotherPhone(await newTeammate(admin));
  await expect.poll(() => storedOn(sams)).toContain('Biscuit');
  await signIn(page, admin);
  await openSetting(page, 'Members and roles');
  await button(page, /^Sam/).click();
  await answer(page, 'Remove from rescue');
  await answer(page, 'Remove');
  await expect(heading(page, '1 member')).toBeVisible();

  await expect(heading(sams, 'Welcome, Sam')).toBeVisible();
  await expect(text(sams, 'You are no longer in the rescue')).toBeVisible();
  await expect.poll(() => storedOn(sams)).not.toContain('Biscuit');
  expect(await inviteCodeOf(admin)).not.toBe(code);
});

test("an admin's reset code lets a coordinator set a new password, once", async ({
  page,
  admin,
  anotherPhone,
}) => {
  const sam = await newTeammate(admin);
  const admins = await anotherPhone(admin);
  await openSetting(admins, 'Members and roles');
  await button(admins, /^Sam/).click();
  await button(admins, /^Make a reset code/).click();
  const code = await text(admins.getByRole('dialog'), /^[A-Z\d-]{6,}$/).innerText();

  await page.goto(admin.serverUrl);
  await button(page, 'Forgot your password?').click();
  await field(page, 'Email').fill(sam.email);
  await field(page, 'Reset code').fill(code.toLowerCase());
  await field(page, 'New password').fill(randomUUID());
  await button(page, 'Set password and sign in').click();
  await expect(heading(page, 'Second Chance Dogs')).toBeVisible();

  const again = sam.api.call('resetPassword', {
    body: { email: sam.email, code, newPassword: randomUUID() },
  });
  await expect(again).rejects.toMatchObject({ code: 'wrongResetCode' });
});

test('admins are shown a failed backup, beside the last good one', async ({ page, admin }) => {
  const json = { lastBackupAt: '2026-03-10T12:00:00.000Z', failedAt: '2026-04-10T12:00:00.000Z' };
  await page.route('**/backups/status', (route) => route.fulfill({ json }));
  await signIn(page, admin);
  await button(page, 'Settings').click();
  await expect(text(page, /^It failed on Apr \d+, 2026/)).toBeVisible();
  await expect(text(page, /^Last good backup: Mar \d+, 2026/)).toBeVisible();
});
