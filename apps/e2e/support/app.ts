import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from './people.ts';

// Screens under the open one stay in the page, hidden. Finding by role passes them over.
type Within = Page | Locator;
export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (within: Within, name: string | RegExp) =>
  within.getByRole('textbox', { name, exact: true });
export const chip = (within: Within, name: string | RegExp) =>
  within.getByRole('radio', { name, exact: true });
export const heading = (within: Within, name: string | RegExp) =>
  within.getByRole('heading', { name, exact: true });
export const section = (within: Within, name: string) =>
  within.getByRole('region', { name, exact: true });
export const text = (within: Within, words: string | RegExp) =>
  within.getByText(words).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openDogNamed(page: Page, name: string) {
  await openTab(page, 'Dogs');
  await button(page, new RegExp(`^${name}\\s`)).click();
  await expect(section(page, 'Placement')).toBeVisible();
}

/** Opens a screen by its address, as a reload does. */
export const visit = (page: Page, path: string) =>
  page.goto(new URL(`/app/${path}`, page.url()).href);

type Login = Pick<Person, 'serverUrl' | 'email' | 'password'>;

export async function submitSignIn(page: Page, { serverUrl, email, password }: Login) {
  await page.goto(serverUrl);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Signs in as a member, and waits until the phone holds the rescue. */
export async function signIn(page: Page, login: Login) {
  const lastPage = page.waitForResponse(
    async (response) => response.url().includes('/sync') && !(await response.json()).more,
  );
  await submitSignIn(page, login);
  await lastPage;
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(heading(page, 'Dashboard')).toBeHidden();
}

/** Counts what a job costs its user: a tap or a typed field is 1, a dropdown 2. */
export function actionCounter() {
  const counter = {
    total: 0,
    tap: (target: Locator) => ((counter.total += 1), target.click()),
    type: (target: Locator, typed: string) => ((counter.total += 1), target.fill(typed)),
    pick: (target: Locator, label: string) => (
      (counter.total += 2),
      target.selectOption({ label })
    ),
  };
  return counter;
}
