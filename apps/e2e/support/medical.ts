import { randomUUID } from 'node:crypto';
import { addSpan, dayOf } from '@dogear/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { button, chip, field, openTab, section } from './app.ts';
import type { Person } from './people.ts';

export const daysFromNow = (days: number) => addSpan(dayOf(new Date()), { days });

/** A day as the app shows it. */
export const shownDay = (day: string) =>
  new Date(day).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

/** A dog on the server, with records. A record with `follows` answers the one before it. */
export async function dogWithRecords(person: Person, profile, ...records) {
  const dogId = randomUUID();
  await person.write('finishIntake', { dogId }, profile);
  let previous: string | undefined;
  for (const { follows, ...record } of records) {
    const id = randomUUID();
    const followsRecordId = follows && previous;
    await person.write('addRecord', { dogId }, { id, followsRecordId, ...record });
    previous = id;
  }
  return { dogId, records: () => person.api.call('listRecords', { dogId }) };
}

const group = (page: Page, name: string | RegExp) => page.getByRole('group', { name, exact: true });
export const alertCards = (page: Page) => group(page, /^Heartworm care (overdue|due soon): /);
export const timeline = (page: Page) => group(page, 'Heartworm timeline');
export const medicalHistory = (page: Page) => group(page, 'Medical history');
export const glanceRow = (page: Page, topic: string) =>
  button(section(page, 'Medical'), new RegExp(`^${topic}`)).first();
export const dropdown = (page: Page, name: string) =>
  page.getByRole('combobox', { name, exact: true });

const ALERT_COLORS = { red: 'rgb(201, 11, 0)', amber: 'rgb(146, 89, 0)' };

/** The Dashboard has this alert and no other. */
export async function expectOnlyAlert(
  page: Page,
  color: keyof typeof ALERT_COLORS,
  task: string,
  when: string,
) {
  await expect(alertCards(page)).toHaveCount(1);
  await expect(alertCards(page)).toContainText(task);
  await expect(alertCards(page).getByText(when, { exact: true })).toHaveCSS(
    'color',
    ALERT_COLORS[color],
  );
}

export const expectNoAlerts = (page: Page) =>
  expect(section(page, 'Heartworm alerts')).toContainText('No heartworm alerts');

export const expectProblem = (input: Locator, message: string | RegExp) =>
  expect(input).toHaveAccessibleDescription(message);

/** From a dog's page on a phone. */
export async function backToDashboard(page: Page) {
  await button(page, 'Back').click();
  await openTab(page, 'Dashboard');
}

interface RecordSteps {
  /** Labels of the chips to tap. */
  choose?: (string | RegExp)[];
  /** What to type, by the label of its field. */
  fill?: Record<string, string>;
}

export async function fillRecord(page: Page, { choose = [], fill = {} }: RecordSteps) {
  for (const label of choose) await chip(page, label).click();
  for (const [label, typed] of Object.entries(fill)) await field(page, label).fill(typed);
}

export async function saveRecord(page: Page, steps: RecordSteps = {}) {
  await fillRecord(page, steps);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** From a dog's page. `type` is as the picker words it, such as "Heartworm test". */
export async function openNewRecord(page: Page, type: string) {
  await button(page, 'Add record').click();
  await dropdown(page, 'Record type').selectOption({ label: type });
}

export async function enterRecord(page: Page, type: string, steps?: RecordSteps) {
  await openNewRecord(page, type);
  await saveRecord(page, steps);
}

export async function markStepDone(page: Page, steps?: RecordSteps) {
  await button(page, /^Done: /).click();
  await saveRecord(page, steps);
}
