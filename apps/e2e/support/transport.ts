import type { Page } from '@playwright/test';
import { button, field, openTab } from './app.ts';

export async function addDogsToRun(page: Page, ...names: string[]) {
  await button(page, 'Add dogs').click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, /^Use \d+ dogs?$/).click();
}

/** Plans a run from Austin to Duluth, and ends on its page. */
export async function planRun(page: Page, dogNames: string[], invitedNames: string[] = []) {
  await openTab(page, 'Transport');
  await button(page, 'New run').click();
  await addDogsToRun(page, ...dogNames);
  await field(page, 'Pickup').fill('Austin');
  await field(page, 'Destination').fill('Duluth');
  await field(page, 'Date').fill('tomorrow');
  await field(page, 'Transport partner').fill('Northbound Paws');
  for (const name of invitedNames) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
}

export async function openRun(page: Page, route: string) {
  await openTab(page, 'Transport');
  await button(page, new RegExp(route)).click();
}
