import { expect, type Page } from '@playwright/test';
import { button, chip, field, heading, section } from './app.ts';
import type { Person } from './people.ts';

export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** A chip of one question, where several questions offer the same words. */
export const answer = (page: Page, question: string, choice: string) =>
  chip(page.getByRole('radiogroup', { name: question, exact: true }), choice);

export const draftRow = (page: Page, name: string) => button(page, new RegExp(`^${name} `));

export const jumpToStep = (page: Page, step: number) =>
  button(page, new RegExp(`^Step ${step}:`)).click();

/** From the Dashboard or the list of dogs. */
export async function startIntake(page: Page, name?: string) {
  await button(page, 'New intake').click();
  await expect(heading(page, 'Identity')).toBeVisible();
  if (name) await field(page, 'Name').fill(name);
}

/** From any step. Ends on the dog's page, and returns its id. */
export async function finishIntake(page: Page): Promise<string> {
  await jumpToStep(page, 5);
  await expect(page).toHaveURL(/intake\//);
  const dogId = new URL(page.url()).pathname.split('/').at(-1);
  await button(page, 'Finish').click();
  await expect(section(page, 'Intake finished')).toBeVisible();
  return dogId;
}

/** A dog's file, once its finished intake has reached the server. */
export async function savedFile({ api }: Person, dogId: string) {
  await expect(async () => expect((await api.call('getDog', { dogId })).draft).toBe(false)).toPass({
    timeout: 25_000,
  });
  return api.call('getFile', { dogId });
}

/** A test can close the app sooner after a keystroke than any hand, and so before the write has ended. */
export async function untilStored(page: Page, typed: string) {
  async function storedValues() {
    const { origins } = await page.context().storageState({ indexedDB: true });
    const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap(({ stores }) => stores);
    return stores.flatMap(({ records }) => records.map(({ value }) => value)).join();
  }
  await expect.poll(storedValues).toContain(typed);
}
