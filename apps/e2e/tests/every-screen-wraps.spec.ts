import { signIn } from '../support/app.ts';
import { expect } from '../support/test.ts';
import { viewports } from '../support/viewports.ts';
import { demoPerson, demoPlaces, testOnDemo } from '../tour/demo-test.ts';
import { stretchEverything } from '../tour/long-values.ts';
import { keepPicture } from '../tour/pictures.ts';
import { goToStop, memberStops, signedOutStops, type Stop } from '../tour/stops.ts';
import { doubleText, unreadableTexts } from '../tour/text-layout.ts';

const test = testOnDemo(stretchEverything);
test.use({ viewport: viewports.smallPhone });
test.describe.configure({ timeout: 600_000 });

async function checkWrapping(page, stops: Record<string, Stop>) {
  for (const [name, stop] of Object.entries(stops)) {
    await goToStop(page, stop);
    await keepPicture(page, `long-values/${name}`);
    expect.soft(await unreadableTexts(page), name).toEqual([]);
    await doubleText(page);
    await keepPicture(page, `large-text/${name}`);
    expect.soft(await unreadableTexts(page), `${name} at 200%`).toEqual([]);
  }
}

for (const [part, stopsAt] of Object.entries(memberStops)) {
  test(`long values wrap at 320 wide and at 200% text: ${part}`, async ({ page, server }) => {
    const admin = await demoPerson(server.url);
    await signIn(page, admin);
    await checkWrapping(page, stopsAt(await demoPlaces(admin)));
  });
}

test('the way in wraps at 320 wide and at 200% text', async ({ page, server }) => {
  await page.goto(server.url);
  await checkWrapping(page, signedOutStops);
});
