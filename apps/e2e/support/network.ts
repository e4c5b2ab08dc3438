import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, openTab } from './app.ts';
import { newRescue, type Person } from './people.ts';

const rescueIdOf = async (person: Person) => (await person.api.call('getRescue', {})).id;

/** Another rescue's admin. Tests share a server and its directory, so the name is made unique. */
export async function newNeighbour(serverUrl: string, state = 'MN') {
  const name = `Ten Lakes ${randomUUID().slice(0, 8)}`;
  const admin = await newRescue(serverUrl, name, state);
  return { ...admin, name, rescueId: await rescueIdOf(admin) };
}

export const askToConnect = async (from: Person, to: Person) =>
  from.api.call('requestConnection', { body: { toRescueId: await rescueIdOf(to) } });

export async function newPartner(admin: Person) {
  const partner = await newNeighbour(admin.serverUrl);
  await askToConnect(admin, partner);
  await askToConnect(partner, admin);
  return partner;
}

export async function searchDirectory(page: Page, name: string) {
  await openTab(page, 'Network');
  await page.getByRole('searchbox', { name: 'Search: Name of a rescue' }).fill(name);
}

export async function openPartner(page: Page, name: string) {
  await openTab(page, 'Network');
  await button(page, new RegExp(`^${name}`)).click();
}
