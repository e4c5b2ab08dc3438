import type { Page } from '@playwright/test';
import { button } from './app.ts';

/** Presses a dialog's button, whose label the page beneath may have too. */
export const answer = (page: Page, label: string) =>
  button(page.getByRole('dialog'), label).click();

export async function openSetting(page: Page, row: string) {
  await button(page, 'Settings').click();
  await button(page, new RegExp(`^${row}`)).click();
}

/** All that the app keeps in this browser, as text. */
export const storedOn = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
