import { AxeBuilder } from '@axe-core/playwright';
import { button, heading, openTab, signIn, submitSignIn } from '../support/app.ts';
import { goOffline } from '../support/offline.ts';
import { newAccount } from '../support/people.ts';
import { expect } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';
import { demoPerson, demoPlaces, testOnDemo } from '../tour/demo-test.ts';
import { keepPicture } from '../tour/pictures.ts';
import {
  goToStop,
  memberStops,
  newcomerStops,
  signedOutStops,
  tabStops,
  type Stop,
} from '../tour/stops.ts';

// As everywhere, a console error or a request to another host fails these too.
const test = testOnDemo();
test.describe.configure({ timeout: 600_000 });

async function auditScreen(page, name: string) {
  for (const shape of ['tablet', 'phone'] as const) {
    await page.setViewportSize(viewports[shape]);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      const ground = colorScheme === 'dark' ? 'rgb(0, 0, 0)' : 'rgb(242, 242, 247)';
      await expect(page.locator('main')).toHaveCSS('background-color', ground);
      const view = `${shape}-${colorScheme}/${name}`;
      await keepPicture(page, view);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      expect
        .soft(violations.map(({ id, nodes }) => `${view}: ${id}: ${nodes[0].html.slice(0, 200)}`))
        .toEqual([]);
    }
  }
}

async function audit(page, stops: Record<string, Stop>, state = '') {
  for (const [name, stop] of Object.entries(stops)) {
    await goToStop(page, stop);
    await auditScreen(page, state + name);
  }
}

for (const [part, stopsAt] of Object.entries(memberStops)) {
  test(`axe finds nothing in either theme: ${part}`, async ({ page, server }) => {
    const admin = await demoPerson(server.url);
    await signIn(page, admin);
    await audit(page, stopsAt(await demoPlaces(admin)));
  });
}

test('axe finds nothing in an empty rescue, online or offline', async ({ page, admin }) => {
  await signIn(page, admin);
  await audit(page, tabStops, 'empty-');
  await goOffline(page);
  await audit(page, tabStops, 'offline-');
});

test('axe finds nothing on a new phone whose rescue is downloading, or cannot', async ({
  page,
  admin,
}) => {
  await page.context().route('**/sync*', () => {});
  await submitSignIn(page, admin);
  await expect(button(page, 'Downloading your rescue')).toBeVisible();
  for (const state of ['loading', 'not-downloaded']) {
    if (state === 'not-downloaded') await goOffline(page);
    for (const tab of ['Dashboard', 'Dogs', 'Fosters', 'Transport']) {
      await openTab(page, tab);
      await auditScreen(page, `${state}-${tab.toLowerCase()}`);
    }
  }
});

test('axe finds nothing on the way in', async ({ page, server }) => {
  await page.goto(server.url);
  await audit(page, signedOutStops);

  const { email, password } = await newAccount(server.url, 'Robin');
  await submitSignIn(page, { serverUrl: server.url, email, password });
  await expect(heading(page, 'Welcome, Robin')).toBeVisible();
  await audit(page, newcomerStops);
});
