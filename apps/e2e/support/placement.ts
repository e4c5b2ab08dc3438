import { expect, type Page } from '@playwright/test';
import { button, chip, field, openDogNamed, section, signIn } from './app.ts';
import type { Person } from './people.ts';

export async function signInAtDog(page: Page, person: Person, name: string) {
  await signIn(page, person);
  await openDogNamed(page, name);
}

// Unless it says otherwise, each step starts and ends on a dog's page.

export const statusPicker = (page: Page) => page.getByRole('combobox', { name: 'Status' });
export const placement = (page: Page) => section(page, 'Placement');
export const openDialog = (page: Page) => page.getByRole('dialog');
export const timeline = (page: Page) => placement(page).getByRole('article');

export const pickStatus = (page: Page, label: string) => statusPicker(page).selectOption({ label });

export const expectStatus = (page: Page, label: string) =>
  expect(statusPicker(page).locator('option:checked')).toHaveText(label);

/** Types into a form or a dialog, by the labels of its fields. */
export async function fillIn(page: Page, typed: Record<string, string>) {
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
}

/** Answers the open dialog, and waits for it to close. */
export async function confirmMove(page: Page, label: string, choice?: string, typed = {}) {
  if (choice) await chip(openDialog(page), choice).click();
  await fillIn(page, typed);
  await button(openDialog(page), label).click();
  await expect(openDialog(page)).toBeHidden();
}

export const openAdopterForm = (page: Page) =>
  button(placement(page), /^Add (adopter|another applicant)$/).click();

export async function addAdopter(page: Page, name: string, typed = {}) {
  await openAdopterForm(page);
  await fillIn(page, { Name: name, ...typed });
  await button(page, 'Save').click();
  await expectStatus(page, 'Pending');
}

export async function markAdopted(page: Page, day?: string) {
  await pickStatus(page, 'Adopted');
  await confirmMove(page, 'Mark adopted', undefined, day ? { 'Adoption date': day } : {});
  await expectStatus(page, 'Adopted');
}

export async function endApplication(page: Page, reason: string, note = '') {
  await button(page, 'End application').click();
  await confirmMove(page, 'End application', reason, { Note: note });
}

export async function takeBack(page: Page, reason: string, status = 'Available') {
  await pickStatus(page, status);
  await confirmMove(page, 'Change status', 'Returned', { Reason: reason });
  await expectStatus(page, status);
}

export async function placeWithFoster(page: Page, name: string) {
  await button(page, /^(Place with a|Move to another) foster$/).click();
  await openDialog(page).getByRole('button', { name }).click();
  await expectStatus(page, 'In Foster');
}

export async function closeFile(page: Page, kind: string, note = '') {
  await button(page, 'More actions').click();
  await button(page, 'Close file').click();
  await confirmMove(page, 'Close file', kind, { Note: note });
}

/** Starts and ends on the Fosters tab. */
export async function addFoster(page: Page, name: string, typed = {}) {
  await button(page, 'New foster').click();
  await fillIn(page, { Name: name, ...typed });
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name })).toBeVisible();
}

/** Starts and ends on a foster's page. */
export async function placeDog(page: Page, name: string) {
  await button(page, 'Place dog').click();
  await openDialog(page).getByRole('button', { name }).click();
  await expect(button(page, `Remove ${name} from this foster`)).toBeVisible();
}
