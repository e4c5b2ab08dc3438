import { expect, type Locator, type Page } from '@playwright/test';

const MOST_STOPS = 100;

/** Presses Tab until the target has the focus. */
export async function tabTo(page: Page, target: Locator) {
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}
