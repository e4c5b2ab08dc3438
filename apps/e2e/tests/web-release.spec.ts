import { once } from 'node:events';
import { createServer } from 'node:http';
import { startBuiltServer } from '@dogear/dev/built-server';
import { expect, test as base } from '@playwright/test';
import { button } from '../support/app.ts';
import { goOffline, untilAppIsCached } from '../support/offline.ts';

const NEXT_TITLE = 'Dogear, the next release';

const asNextRelease = (file: string) =>
  file
    .replace('<title>Dogear</title>', `<title>${NEXT_TITLE}</title>`)
    .replace('"index.html",revision:"', '$&next');

/** The real server's web app, behind a relay that can pass it off as a later release. */
const test = base.extend<{ publishRelease: () => void }>({
  publishRelease: [
    async ({ page }, provide) => {
      const server = await startBuiltServer();
      let published = false;
      const relay = createServer(async (request, response) => {
        const answer = await fetch(`${server.url}${request.url}`);
        const file = Buffer.from(await answer.arrayBuffer()).toString('latin1');
        for (const name of ['content-type', 'cache-control'])
          response.setHeader(name, answer.headers.get(name) ?? '');
        response.writeHead(answer.status).end(published ? asNextRelease(file) : file, 'latin1');
      });
      await once(relay.listen(0, '127.0.0.1'), 'listening');
      await page.goto(`http://127.0.0.1:${relay.address().port}/app/`);
      await untilAppIsCached(page);

      await provide(() => (published = true));
      await page.close();
      await once(relay.close(), 'close');
      await server.stop();
    },
    { auto: true },
  ],
});

test('any address of the app opens with no signal', async ({ page }) => {
  await goOffline(page);
  await page.goto(new URL('dogs/never-visited?status=Pending', page.url()).href);
  await expect(button(page, 'Sign in')).toBeVisible();
});

// The browser takes a moment to see that the app has been closed.
function closeAndOpen(page) {
  const address = page.url();
  return expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(1_000);
    await page.goto(address);
    expect(await page.title()).toBe(NEXT_TITLE);
  }).toPass({ timeout: 60_000 });
}

for (const [way, takeIt] of [
  ['when the user asks', (page) => button(page, 'Reload').click()],
  ['by itself at the next start', closeAndOpen],
] as const) {
  test(`a new release interrupts nobody, and opens ${way}`, async ({ page, publishRelease }) => {
    publishRelease();
    await page.reload();
    await expect(button(page, 'Reload')).toBeVisible();
    await expect(page).toHaveTitle('Dogear');

    await takeIt(page);
    await expect(page).toHaveTitle(NEXT_TITLE);
    await expect(button(page, 'Sign in')).toBeVisible();
  });
}
