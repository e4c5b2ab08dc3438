import { startBuiltServer, type BuiltServer } from '@dogear/dev/built-server';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { signIn } from './app.ts';
import { newRescue, type Person } from './people.ts';

// The browser's own note of a request that failed or was refused, which tests cause on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

function watch(context: BrowserContext, serverUrl: string, faults: string[]) {
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
      faults.push(message.text());
  });
  context.on('request', (request) => {
    const url = request.url();
    if (!/^(blob|data|about):/.test(url) && new URL(url).origin !== serverUrl)
      faults.push(`Request to ${url}`);
  });
  context.on('response', (response) => {
    const isAppFile = response.url().startsWith(`${serverUrl}/app/`);
    if (isAppFile && response.status() >= 400)
      faults.push(`${response.status()} for ${response.url()}`);
  });
}

interface Fixtures {
  /** Every test fails on a console error, or on a request to any host but the app's own server. */
  faults: string[];
  /** The admin of a new, empty rescue. */
  admin: Person;
  /** Another device, signed in. */
  anotherPhone: (person: Person, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: BuiltServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startBuiltServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  faults: [
    async ({ context, server }, provide) => {
      const faults: string[] = [];
      watch(context, server.url, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  admin: async ({ server }, provide) => provide(await newRescue(server.url)),
  anotherPhone: async ({ browser, server, faults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (person, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, server.url, faults);
      const page = await context.newPage();
      await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
