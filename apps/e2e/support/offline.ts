import type { Page } from '@playwright/test';

/** The service worker takes a page over only once it holds every file of the app. */
export const untilAppIsCached = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** Cuts this device's signal. A reload still opens the app. */
export async function goOffline(page: Page) {
  await untilAppIsCached(page);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
