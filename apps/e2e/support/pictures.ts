import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, chip } from './app.ts';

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
