import { join } from 'node:path';
import type { Page } from '@playwright/test';

const IMAGES_FADE_IN_MS = 700;

export async function pictureOf(page: Page, path?: string) {
  await page.waitForTimeout(IMAGES_FADE_IN_MS);
  return page.screenshot({ path });
}

/** Saves a picture of the page in the folder that TOUR_PICTURES names, if it names one. */
export async function keepPicture(page: Page, name: string) {
  const folder = process.env.TOUR_PICTURES;
  if (folder) await pictureOf(page, join(folder, `${name}.png`));
}
