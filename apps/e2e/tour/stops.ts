import { randomUUID } from 'node:crypto';
import { recordTypes } from '@dogear/domain';
import { expect, type Page } from '@playwright/test';
import { button, visit } from '../support/app.ts';

/** An address, then the buttons to press or other things to do there. */
export type Stop = [path: string, ...steps: (string | RegExp | ((page: Page) => Promise<void>))[]];

const check = (name: string) => (page: Page) =>
  page.getByLabel(name, { exact: true }).last().click();
const search = (typed: string) => (page: Page) => page.getByRole('searchbox').fill(typed);
const pickStatus = (status: string) => async (page: Page) =>
  void (await page.getByRole('combobox', { name: 'Status' }).selectOption(status));

/** Every screen and dialog that a member can reach, by part of the app. */
export const memberStops: Record<string, (at) => Record<string, Stop>> = {
  dogs: (at) => ({
    dashboard: [''],
    'dog-list': ['dogs'],
    'no-match': ['dogs', search('nobody')],
    'list-and-dog': [at.inTreatment.replace('/', '?dogId=')],
    'dog-menu': [at.pending, 'More actions'],
    'delete-dog': [at.pending, 'More actions', 'Delete'],
    'delete-dog-name': [at.pending, 'More actions', 'Delete', 'Continue', 'Delete'],
    'deleted-dog': [`dogs/${randomUUID()}`],
    photo: [at.photo],
    'add-document': [at.pending, 'Add document'],
    changes: ['changes'],
  }),
  intake: (at) => ({
    'intake-identity': [at.draft, /^Step 1/],
    'intake-source': [at.draft, /^Step 2/],
    calendar: [at.draft, /^Step 2/, /^Calendar/],
    'intake-medical': [at.draft, /^Step 3/, check('DHPP'), check('Rabies'), check('In treatment')],
    'intake-behavior': [at.draft, /^Step 4/],
    'intake-photos': [at.draft, /^Step 5/],
    'discard-draft': [at.draft, 'Discard draft'],
    'intake-refused': [`intake/${randomUUID()}`, /^Step 5/, 'Finish'],
    littermates: [`${at.pending}/littermates`],
    'edit-profile': [`${at.pending}/edit`],
  }),
  medical: (at) => ({
    'dog-in-treatment': [at.inTreatment],
    'positive-dog': [at.positive],
    'start-treatment': [`${at.positive}/treatment`],
    'step-done': ['', /^Done: /],
    reschedule: ['', /^Reschedule: /],
    'no-longer-needed': ['', /^No longer needed: /],
    'all-alerts': ['due/alerts'],
    'all-unscheduled': ['due/unscheduled'],
    'all-care': ['due/care'],
  }),
  records: (at) => ({
    ...Object.fromEntries(
      recordTypes.map((type) => [`record-${type}`, [`${at.inTreatment}/record?type=${type}`]]),
    ),
    'also-give-to': [`${at.pending}/record?type=wormer`, /^Also give to/],
  }),
  placement: (at) => ({
    'pending-dog': [at.pending],
    'adopted-dog': [at.adopted],
    'closed-dog': [at.closed],
    'adopter-refused': [`${at.inTreatment}/adopter`, 'Save'],
    'mark-adopted': [at.pending, /^Mark adopted/],
    'end-application': [at.pending, /^End application/],
    'returned-or-mistake': [at.adopted, pickStatus('Available')],
    'close-file': [at.pending, 'More actions', 'Close file'],
    'choose-foster': [at.positive, 'Place with a foster'],
    fosters: ['fosters'],
    foster: [at.foster],
    'place-dog': [at.foster, 'Place dog'],
    'foster-form': ['foster-form'],
  }),
  network: (at) => ({
    transport: ['transport'],
    run: [at.run],
    invitation: [at.invitation],
    'cancel-run': [at.run, 'Cancel run'],
    'run-refused': ['transport/plan', 'Save'],
    network: ['network'],
    partner: [at.partner],
  }),
  settings: () => ({
    settings: ['settings'],
    'sign-out': ['settings', 'Sign out'],
    'rescue-profile': ['settings/rescue'],
    members: ['settings/members'],
    'member-menu': ['settings/members', /Coordinator/],
    'change-password': ['settings/password'],
    'leave-rescue': ['settings/leave'],
    'delete-account': ['settings/delete-account'],
  }),
};

export const tabStops: Record<string, Stop> = {
  dashboard: [''],
  dogs: ['dogs'],
  fosters: ['fosters'],
  transport: ['transport'],
  network: ['network'],
  settings: ['settings'],
  changes: ['changes'],
};

export const signedOutStops: Record<string, Stop> = {
  'sign-in': [''],
  'sign-in-refused': ['', 'Sign in'],
  server: ['', /^Server/],
  'new-account': ['', 'Create an account'],
  'reset-password': ['', 'Forgot your password?'],
};

export const newcomerStops: Record<string, Stop> = {
  welcome: [''],
  'create-rescue': ['', /^Create a rescue/],
  'join-rescue': ['', /^Enter an invite code/],
};

export async function goToStop(page: Page, [path, ...steps]: Stop) {
  await visit(page, path);
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : button(page, step).last().click());
  }
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
