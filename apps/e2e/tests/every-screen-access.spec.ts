import { AxeBuilder } from '@axe-core/playwright';
import { button, field, heading, signIn } from '../support/app.ts';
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

async function audit(page, stops: Record<string, Stop>, state = '') {
  for (const [name, stop] of Object.entries(stops)) {
    await goToStop(page, stop);
    for (const shape of ['tablet', 'phone'] as const) {
      await page.setViewportSize(viewports[shape]);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const ground = colorScheme === 'dark' ? 'rgb(0, 0, 0)' : 'rgb(242, 242, 247)';
        await expect(page.locator('main')).toHaveCSS('background-color', ground);
        const view = `${shape}-${colorScheme}/${state}${name}`;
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

test('axe finds nothing on the way in', async ({ page, server }) => {
  await page.goto(server.url);
  await audit(page, signedOutStops);

  const { email, password } = await newAccount(server.url, 'Robin');
  await page.reload();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Welcome, Robin')).toBeVisible();
  await audit(page, newcomerStops);
});
