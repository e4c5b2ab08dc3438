import { expect, type Page } from '@playwright/test';
import { button, chip, field, heading, section } from './app.ts';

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

/** Types into the fields with these labels. */
export async function fillIn(page: Page, typed: Record<string, string>) {
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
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
