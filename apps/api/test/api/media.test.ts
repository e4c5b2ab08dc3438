import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { foundRescue, serverForSuite, takeIn, type Admin } from '../support/people.ts';
import { addPhoto, photoForm, plainPicture, uploadForm } from '../support/pictures.ts';

const server = serverForSuite();
let admin: Admin;
let dogId: string;

beforeEach(async () => {
  admin = await foundRescue(server);
  dogId = (await takeIn(admin)).id;
});
afterEach(() => void vi.restoreAllMocks().useRealTimers());

const upload = (form: unknown, headers?: object) =>
  admin.send(`POST /dogs/${dogId}/documents`, form, headers);
const opened = async (url: string) => sharp((await admin.send(`GET ${url}`)).bytes);
const objects = () => server.media.list(`${admin.rescue.id}/`);
const noise = () => sharp(randomBytes(270_000), { raw: { width: 300, height: 300, channels: 3 } });
const MEGABYTE = 1024 * 1024;

test('a photo taken sideways is stored upright, with no EXIF, beside a thumbnail', async () => {
  const whiteOnTheLeft = plainPicture(1200, 600, 'black')
    .composite([{ input: await plainPicture(600, 600, 'white').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const { body, status } = await upload(uploadForm(await whiteOnTheLeft.jpeg().toBuffer()));
  expect(status).toBe(201);

  for (const [url, width] of [
    [body.url, 600],
    [body.thumbUrl, 200],
  ]) {
    const picture = await opened(url);
    const { exif, xmp, orientation, ...shape } = await picture.metadata();
    expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined]);
    expect(shape).toMatchObject({ format: 'jpeg', width, height: width * 2 });
    const pixels = await picture.greyscale().raw().toBuffer();
    expect([pixels[width - 1] > 200, pixels.at(-width)! < 50]).toEqual([true, true]);
  }
});

test.each(['jpeg', 'png', 'webp'] as const)('a %s is taken, unless cut short', async (format) => {
  const whole = await noise().toFormat(format).toBuffer();
  for (const kept of [20, whole.length / 2, whole.length * 0.95]) {
    const { verdict, body } = await upload(uploadForm(whole.subarray(0, kept), {}, 'Max.img'));
    expect(verdict).toBe('400 notAnImage');
    expect(body.error.fields.file).toContain('“Max.img” is damaged or cut short');
  }
  expect(await objects()).toEqual([]);
  expect((await upload(uploadForm(whole))).status).toBe(201);
});

test.each([
  ['SVG', async () => '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['HEIC', async () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['PDF', async () => '%PDF-1.7'],
  ['GIF', () => plainPicture().gif().toBuffer()],
  ['TIFF', () => plainPicture().tiff().toBuffer()],
  ['not a picture', async () => 'name,breed'],
  ['empty', async () => ''],
])('a file that is %s is refused as that, whatever it is called', async (what, content) => {
  const { verdict, body } = await upload(uploadForm(await content()));
  expect(verdict).toBe('400 notAnImage');
  expect(body.error.message).toMatch(new RegExp(`dog.jpg.*${what}`));
});

test('20 MB and 50 megapixels are the most that is taken', async () => {
  const small = await plainPicture().jpeg().toBuffer();
  const padded = (bytes: number) => upload(uploadForm(Buffer.concat([small], bytes)));
  expect((await padded(20 * MEGABYTE)).status).toBe(201);
  for (const bytes of [20 * MEGABYTE + 1, 30 * MEGABYTE]) {
    const { verdict, body } = await padded(bytes);
    expect([verdict, body.error.message]).toEqual(['413 tooLarge', expect.stringMatching(/20 MB/)]);
  }
  const vast = await upload(uploadForm(await plainPicture(10_001, 5_000).jpeg().toBuffer()));
  expect(vast.verdict).toBe('413 tooLarge');
  expect(vast.body.error.message).toContain('“dog.jpg” is over 50 megapixels');
});

test('an interlaced picture that would not fit in memory is refused from its header', async () => {
  const jpeg = await plainPicture()
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const frame = jpeg.indexOf('ffc2', 0, 'hex');
  for (const heightThenWidth of [5, 7]) jpeg.writeUInt16BE(7_000, frame + heightThenWidth);
  const { verdict, body } = await upload(uploadForm(jpeg));
  expect(verdict).toBe('413 tooLarge');
  expect(body.error.message).toContain('interlaced');
});

test('parts come in any order, and a repeat stores nothing twice', async () => {
  const id = randomUUID();
  const fileFirst = new FormData();
  for (const [name, part] of [...(await photoForm({ id }))].reverse()) fileFirst.set(name, part);
  const [first, second] = await Promise.all([upload(fileFirst), upload(await photoForm({ id }))]);
  expect(first.body).toMatchObject({ id, label: 'photo' });
  expect(second.body).toEqual(first.body);
  await expect.poll(objects).toHaveLength(2);
  expect(await admin.verdict(`GET ${first.body.url}`)).toBe('200');
});

test('a form that is wrong, cut off or no form at all is refused', async () => {
  const noFile = await photoForm();
  noFile.delete('file');
  expect((await upload(noFile)).body.error.fields).toHaveProperty('file');
  expect((await upload(await photoForm({ label: 'x' }))).body.error.fields).toHaveProperty('label');

  const twoFiles = await photoForm();
  twoFiles.append('file', twoFiles.get('file')!);
  const cutOff = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const answers = [
    await upload(twoFiles),
    await upload(cutOff, { 'Content-Type': 'multipart/form-data; boundary=b' }),
    await upload(cutOff, { 'Content-Type': 'multipart/form-data' }),
    await upload({ label: 'photo' }),
    await upload(undefined),
  ];
  expect(answers.map(({ verdict }) => verdict)).toEqual(answers.map(() => '400 invalid'));
});

test("a member's cache must ask before each use", async () => {
  const { url, id } = await addPhoto(admin, dogId);
  const { headers } = await admin.send(`GET ${url}`);
  expect(headers.get('Cache-Control')).toBe('private, no-cache');
  const held = { 'If-None-Match': headers.get('ETag') };
  expect(await admin.verdict(`GET ${url}`, undefined, held)).toBe('304');
  await admin.must(`DELETE /documents/${id}`);
  expect(await admin.verdict(`GET ${url}`, undefined, held)).toBe('410 deleted');
});

test('a deleted document takes only its own media along', async () => {
  await addPhoto(admin, dogId);
  const kept = await objects();
  await admin.must(`DELETE /documents/${(await addPhoto(admin, dogId)).id}`);
  await expect.poll(objects).toEqual(kept);
});

test('media that could not be removed while the store was down goes later', async () => {
  await addPhoto(admin, dogId);
  const down = vi.spyOn(server.media, 'remove').mockRejectedValue(new Error('down'));
  expect(await admin.verdict(`DELETE /dogs/${dogId}`)).toBe('204');
  expect(await objects()).toHaveLength(2);
  down.mockRestore();
  await server.restart();
  await expect.poll(objects).toEqual([]);
});

test('an upload that the store half takes is not filed, and its half is removed', async () => {
  const filed = await addPhoto(admin, dogId);
  const kept = await objects();
  vi.spyOn(server.media, 'put').mockRejectedValueOnce(new Error('down'));
  expect((await upload(await photoForm())).verdict).toBe('503 unavailable');
  expect(await admin.must(`GET /dogs/${dogId}/documents`)).toEqual([filed]);
  await expect.poll(objects).toHaveLength(3);

  vi.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await server.restart();
  await expect.poll(objects).toEqual(kept);
});
