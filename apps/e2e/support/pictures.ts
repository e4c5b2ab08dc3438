import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, chip, signIn, visit } from './app.ts';
import type { Person } from './people.ts';

const COLORS = ['red', 'green', 'blue'] as const;
type Color = (typeof COLORS)[number];

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const canvas = (background: string, width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 4, background } });

export const jpegFile = (name: string, buffer: Buffer): TestFile => ({
  name,
  mimeType: 'image/jpeg',
  buffer,
});

/** A photo of one color, by which `expectColor` knows it again. */
export const photo = async (color: Color) =>
  jpegFile(`${color}.jpg`, await canvas(color).jpeg().toBuffer());

export const photos = (...colors: Color[]) => Promise.all(colors.map(photo));

/** Answers the dialog that asks where pictures come from. */
export async function chooseFiles(page: Page, files: TestFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles(files);
}

async function addThrough(page: Page, action: string, files: TestFile[], label?: string) {
  await button(page, action).click();
  if (label) await chip(page, label).click();
  await chooseFiles(page, files);
  await expect(page.getByRole('heading', { name: action })).toBeHidden();
}

/** On a dog's page, or at the intake's last step. */
export const addPhotos = (page: Page, files: TestFile[]) => addThrough(page, 'Add photo', files);

/** On a dog's page. */
export const addDocument = (page: Page, label: string, file: TestFile) =>
  addThrough(page, 'Add document', [file], label);

/** In the record editor. */
export const attachPhoto = (page: Page, file: TestFile) =>
  addThrough(page, 'Attach a photo', [file]);

/** Waits until the topmost picture inside `frame` has loaded and is of that color. */
export async function expectColor(frame: Locator, color: Color) {
  const strongestChannel = () =>
    frame
      .locator('img')
      .last()
      .evaluate((image: HTMLImageElement) => {
        if (image.naturalWidth === 0) return -1;
        const pixel = new OffscreenCanvas(1, 1).getContext('2d');
        pixel.drawImage(image, 0, 0, 1, 1);
        const channels = [...pixel.getImageData(0, 0, 1, 1).data.slice(0, 3)];
        return channels.indexOf(Math.max(...channels));
      });
  await expect.poll(async () => COLORS[await strongestChannel()]).toBe(color);
}

/** Signs in, and opens the page of a new dog. */
export async function openNewDog(page: Page, admin: Person, fields = {}) {
  const { id } = await admin.addDog({ name: 'Biscuit', ...fields });
  await signIn(page, admin);
  await visit(page, `dogs/${id}`);
  await expect(button(page, 'Add photo')).toBeVisible();
  const storedLabels = async () =>
    (await admin.api.call('listDocuments', { dogId: id })).map(({ label }) => label);
  return { id, storedLabels };
}

/** Asks for the medical summary, and opens what went to the printer as a page of its own. */
export async function printSummary(page: Page): Promise<Page> {
  await page.evaluate(() => {
    window.printed = undefined;
    document.addEventListener(
      'load',
      ({ target: frame }) =>
        frame.contentWindow?.addEventListener('beforeprint', () => (window.printed = frame.srcdoc)),
      { capture: true },
    );
  });
  await button(page, 'Medical summary').last().click();
  const printed = await page.waitForFunction(() => window.printed);
  const [paper] = await Promise.all([page.waitForEvent('popup'), page.evaluate(() => void open())]);
  await paper.setContent(await printed.jsonValue());
  return paper;
}
