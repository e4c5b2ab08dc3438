import { randomUUID } from 'node:crypto';
import { button, field, heading, signIn, text } from '../support/app.ts';
import { expect, test } from '../support/test.ts';

async function createAccount(page, serverUrl) {
  await page.goto(serverUrl);
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Robin');
  await field(page, 'Email').fill(` ${randomUUID()}@Example.org `);
  await field(page, 'Password').fill(randomUUID());
  await button(page, 'Create account').click();
  await expect(heading(page, 'Welcome, Robin')).toBeVisible();
}

test('acceptance check 1: a new rescue shows five counts of 0 and "No dogs yet"', async ({
  page,
  server,
}) => {
  await createAccount(page, server.url);
  await button(page, /^Create a rescue/).click();
  await field(page, 'Rescue name').fill('Hill Country Hounds');
  await field(page, 'State').fill('texas');
  await button(page, 'Create rescue').click();

  await expect(heading(page, 'Hill Country Hounds')).toBeVisible();
  for (const status of ['Available', 'Pending', 'Adopted', 'In Foster', 'On Hold']) {
    await expect(button(page, `${status}: 0`)).toBeVisible();
  }
  await expect(heading(page, 'No dogs yet')).toBeVisible();
  await expect(button(page, 'Start an intake')).toBeVisible();
});

test('a wrong invite code is named and kept, and the right one works however it is typed', async ({
  page,
  admin,
}) => {
  const { inviteCode } = await admin.api.call('getRescue', {});
  await createAccount(page, admin.serverUrl);
  await button(page, /^Enter an invite code/).click();
  await field(page, 'Invite code').fill('WRONGCODE');
  await button(page, 'Join rescue').click();
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expect(field(page, 'Invite code')).toHaveValue('WRONGCODE');

  await field(page, 'Invite code').fill(` ${inviteCode.toLowerCase()} `);
  await button(page, 'Join rescue').click();
  await expect(heading(page, 'Second Chance Dogs')).toBeVisible();
});

test('a wrong password and an unknown email get the same answer', async ({ page, admin }) => {
  const answers = [];
  for (const email of [admin.email, `${randomUUID()}@example.org`]) {
    await page.goto(admin.serverUrl);
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(randomUUID());
    await button(page, 'Sign in').click();
    answers.push(await page.getByRole('alert').innerText());
    await expect(field(page, 'Email')).toHaveValue(email);
  }
  expect(answers[0]).toMatch(/password/i);
  expect(answers[1]).toBe(answers[0]);
});

test('the server address must be https', async ({ page, server }) => {
  await page.goto(server.url);
  await button(page, /^Server: /).click();
  await field(page, 'Server address').fill('http://dogear.example.org');
  await button(page, 'Save').click();
  await expect(text(page, 'Use an https address')).toBeVisible();
});

test('a second tab takes over, and the first can take back', async ({ page, context, admin }) => {
  await signIn(page, admin);
  const second = await context.newPage();
  await second.goto(admin.serverUrl);
  await expect(heading(second, 'Second Chance Dogs')).toBeVisible();

  await admin.addDog({ name: 'Biscuit' });
  await button(page, 'Use it here').click();
  await expect(heading(second, 'Dogear is open in another tab')).toBeVisible();
  await expect(button(page, 'On Hold: 1')).toBeVisible();
});
