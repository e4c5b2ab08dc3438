import sharp from 'sharp';
import { button, text } from '../support/app.ts';
import {
  addPhotos,
  canvas,
  chooseFiles,
  expectColor,
  jpegFile,
  openNewDog,
  photo,
} from '../support/pictures.ts';
import { expect, test } from '../support/test.ts';

test('each bad file is refused by name, and the good one picked with them goes through', async ({
  page,
  admin,
}) => {
  const dog = await openNewDog(page, admin);
  const good = await photo('green');
  const cut = async (format) => {
    const whole = await canvas('red').toFormat(format).toBuffer();
    return { name: `cut.${format}`, mimeType: `image/${format}`, buffer: whole.subarray(0, -100) };
  };
  const bad = [
    [
      { name: 'bill.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
      'not a picture',
    ],
    [jpegFile('notes.jpg', Buffer.from('Feed twice a day')), 'not a picture'],
    [jpegFile('empty.jpg', Buffer.alloc(0)), 'not a picture'],
    [await cut('jpeg'), 'file is missing'],
    [await cut('png'), 'file is missing'],
    [await cut('webp'), 'file is missing'],
    [jpegFile('heavy.jpg', Buffer.concat([good.buffer], 20 * 2 ** 20 + 1)), 'over 20 MB'],
    [
      jpegFile('poster.jpg', await canvas('red', 10_000, 5_001).jpeg().toBuffer()),
      'over 50 megapixels',
    ],
  ] as const;

  await button(page, 'Add photo').click();
  await chooseFiles(page, [...bad.map(([file]) => file), good]);
  for (const [{ name }, reason] of bad) {
    await expect(text(page, new RegExp(`${name} was not added\\. [^.]*${reason}`))).toBeVisible();
  }
  await expect(text(page, '1 picture was added.')).toBeVisible();
  await button(page, 'Close').click();
  await expectColor(button(page, 'Photo 1 of 1'), 'green');
  await expect.poll(dog.storedLabels).toEqual(['photo']);
});

test('a picture is made an upright, scaled-down JPEG without tags before it leaves', async ({
  page,
  admin,
}) => {
  await openNewDog(page, admin);
  await page.evaluate(() => {
    const send = fetch;
    window.sent = [];
    window.fetch = async (url, request) => {
      if (request?.body instanceof FormData)
        window.sent.push(await request.body.get('file').bytes());
      return send(url, request);
    };
  });
  const sideways = canvas('red', 4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '30/1 16/1 0/1' } });
  await addPhotos(page, [
    jpegFile('sideways.jpg', await sideways.jpeg().toBuffer()),
    {
      name: 'scan.png',
      mimeType: 'image/png',
      buffer: await canvas('transparent').png().toBuffer(),
    },
  ]);

  await page.waitForFunction(() => window.sent.length === 2);
  const [upright, scan] = (await page.evaluate(() => window.sent)).map((bytes) => sharp(bytes));
  const { format, width, height, exif } = await upright.metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 1536, 2048, undefined]);
  expect((await scan.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
