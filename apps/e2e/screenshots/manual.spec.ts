import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { heading, signIn } from '../support/app.ts';
import { goOffline } from '../support/offline.ts';
import { pickStatus } from '../support/placement.ts';
import { expect } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';
import { demoPerson, demoPlaces, testOnDemo } from '../tour/demo-test.ts';
import { pictureOf } from '../tour/pictures.ts';
import { goToStop, memberStops, type Stop } from '../tour/stops.ts';

const FOLDER = join(import.meta.dirname, '../../../docs/pictures');
const FRAME = { top: 16, bottom: 16, left: 12, right: 12, background: '#d8d8de' };
const UNDER_THE_BAR = '72px';

const test = testOnDemo();
test.use({ deviceScaleFactor: 1.5 });

const scrollTo = (title: string) => (page: Page) =>
  heading(page, title)
    .or(page.getByRole('group', { name: title, exact: true }))
    .evaluate((element, margin) => {
      element.style.scrollMarginTop = margin;
      element.scrollIntoView();
    }, UNDER_THE_BAR);

/** Saves screens side by side as one picture. */
async function draw(page: Page, name: string, stops: Stop[]) {
  const screens = [];
  for (const stop of stops) {
    await goToStop(page, stop);
    screens.push(
      await sharp(await pictureOf(page))
        .extend(FRAME)
        .toBuffer(),
    );
  }
  const row =
    screens.length > 1 ? sharp(screens, { join: { across: screens.length } }) : sharp(screens[0]);
  await row.webp({ quality: 85 }).toFile(join(FOLDER, `${name}.webp`));
}

test("draws the manual's pictures from the demo rescue", async ({ page, server }) => {
  const admin = await demoPerson(server.url);
  const at = await demoPlaces(admin);
  const stops = Object.assign({}, ...Object.values(memberStops).map((stopsAt) => stopsAt(at)));
  const named = (...names: string[]) => names.map((name) => stops[name]);
  const timeline: Stop = [at.inTreatment, scrollTo('Heartworm timeline')];
  await signIn(page, admin);

  await draw(page, 'overview', [...named('dashboard', 'intake-identity', 'pending-dog'), timeline]);
  await draw(page, 'intake', named('intake-medical', 'intake-photos', 'littermates'));
  await draw(page, 'medical', [
    [at.pending, scrollTo('Medical')],
    ...named('record-vaccine', 'start-treatment'),
  ]);
  await draw(page, 'placement', [
    [at.pending, scrollTo('Placement')],
    [at.pending, scrollTo('Timeline')],
    stops['returned-or-mistake'],
  ]);
  await draw(page, 'partners', named('foster', 'run', 'partner'));

  await page.setViewportSize(viewports.tablet);
  await page.emulateMedia({ colorScheme: 'dark' });
  await goOffline(page);
  async function changeOffline() {
    await pickStatus(page, 'Available');
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
  }
  await draw(page, 'offline', [[stops['list-and-dog'][0], changeOffline]]);
});
