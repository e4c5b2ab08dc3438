import { pickedAsset, picker } from '@/test/picture-mocks';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { printAsync } from 'expo-print';
import { connectToServer } from '@/lib/api/connect';
import { printPage } from '@/lib/summary/paper';
import { isCutShort } from './cut-short';
import { dropPicture, viewableUri } from './kept-pictures';
import { pickFrom } from './picker';
import { clearPictureCache } from './picture-cache';
import { printableUri } from './re-encode';
import { takeIn } from './take-in';

const serverUrl = 'https://dogear.example.org';
const api = connectToServer({ serverUrl, token: () => 'secret' });
const keptFile = async ({ localUri }) => new File(await viewableUri(localUri));

async function pick(assets, addUploads = jest.fn()) {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets });
  const files = await pickFrom('library', true);
  const { refusals } = await takeIn({ addUploads }, { dogId: 'biscuit', label: 'photo' }, files);
  return { refusals, uploads: addUploads.mock.calls.flat(2) };
}

describe('a picked picture', () => {
  test.each([
    [4032, 3024, 'jpeg 2048x1536'],
    [3024, 4032, 'jpeg 1536x2048'],
    [640, 480, 'jpeg 640x480'],
    [9000, 2, 'jpeg 2048x1'],
  ])('of %i by %i is kept as %s, outside the cache', async (width, height, content) => {
    const asset = pickedAsset('IMG_1.HEIC', width, height);
    const { uploads } = await pick([asset]);
    const kept = await keptFile(uploads[0]);
    expect(kept.textSync()).toBe(content);
    expect(kept.uri).toContain(Paths.document.uri);
    expect(new File(asset.uri).exists).toBe(false);

    await dropPicture(uploads[0].localUri);
    expect(kept.exists).toBe(false);
  });

  test('is refused by name, and the others go through', async () => {
    const { refusals, uploads } = await pick([
      pickedAsset('notes.jpg', 0, 0, 'Feed twice a day'),
      pickedAsset('poster.jpg', 10_000, 5_001),
      pickedAsset('largest.jpg', 10_000, 5_000),
      pickedAsset('raw.jpg', 100, 100, new Uint8Array(20 * 2 ** 20 + 1)),
    ]);
    expect(uploads.map(({ fileName }) => fileName)).toEqual(['largest.jpg']);
    expect(refusals).toEqual([
      expect.stringMatching(/^notes\.jpg .* not a picture/),
      expect.stringMatching(/^poster\.jpg .* 50 megapixels/),
      expect.stringMatching(/^raw\.jpg .* 20 MB/),
    ]);
  });

  test('that cannot be queued says why, and leaves no file behind', async () => {
    const folder = new Directory(Paths.document, 'uploads');
    if (folder.exists) folder.delete();
    const full = jest
      .fn()
      .mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    const { refusals } = await pick([pickedAsset('IMG_1.HEIC')], full);
    expect(refusals).toEqual([expect.stringContaining('no room left')]);
    expect(folder.list()).toEqual([]);
  });
});

describe('an upload', () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  test('posts the kept file as multipart, and caches it as the server’s picture', async () => {
    const [queued] = (await pick([pickedAsset('IMG_1.HEIC')])).uploads;
    const { uri } = await keptFile(queued);
    const cache = jest.spyOn(Image, 'writeToCacheAsync').mockResolvedValue();
    upload.mockResolvedValue({ status: 201, body: '{"url":"/whole","thumbUrl":"/small"}' });

    await api.upload(queued);
    expect(upload.mock.contexts.at(-1).uri).toBe(uri);
    expect(upload).toHaveBeenLastCalledWith(
      `${serverUrl}/dogs/biscuit/documents`,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: { id: queued.id, label: 'photo' },
        headers: { Authorization: 'Bearer secret' },
      }),
    );
    expect(cache.mock.calls).toEqual([
      [uri, `${serverUrl}/whole`],
      [uri, `${serverUrl}/small`],
    ]);
  });

  test('that the server turns down rejects, though the device calls it done', async () => {
    const [queued] = (await pick([pickedAsset('IMG_1.HEIC')])).uploads;
    const error = { code: 'tooLarge', message: 'Too many pictures.' };
    upload.mockResolvedValue({ status: 413, body: JSON.stringify({ error }) });
    await expect(api.upload(queued)).rejects.toMatchObject(error);
  });
});

describe('printing', () => {
  const page = { title: '../Zoé / "Z" medical summary', html: '<p>Rabies</p>' };

  test('sends a PDF with a safe name, which signing out wipes with the pictures', async () => {
    await printPage(page);
    const pdf = new File(printAsync.mock.lastCall[0].uri);
    expect(decodeURI(pdf.uri)).toBe(`${Paths.cache.uri}handouts/Zoé-Z-medical-summary.pdf`);
    expect(pdf.textSync()).toBe(page.html);

    const wipes = ['clearMemoryCache', 'clearDiskCache'].map((name) =>
      jest.spyOn(Image, name).mockResolvedValue(true),
    );
    await clearPictureCache();
    for (const wipe of wipes) expect(wipe).toHaveBeenCalled();
    expect(pdf.exists).toBe(false);
  });

  test('leaves no copy of the photo in the cache folder', async () => {
    const { uri } = pickedAsset('IMG_1.HEIC');
    const cached = () => Paths.cache.list().map((item) => item.uri);
    const before = cached();
    expect(await printableUri({ uri })).toMatch(/^data:image\/jpeg;base64,./);
    expect(cached()).toEqual(before);
  });

  test('takes a closed print sheet for no failure, and a failed job for one', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printPage(page)).resolves.toBeUndefined();
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printPage(page)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

describe.each(
  Object.entries({
    'a JPEG with a thumbnail':
      '\xff\xd8\xff\xe1\0\x08\xff\xd8\xff\xda\xff\xd9\xff\xda\0\x02scan\xff\0\xff\xd9',
    'a PNG': '\x89PNG\r\n\x1a\nchunks\0\0\0\0IEND\xae\x42\x60\x82',
    'a WebP': 'RIFF\x0c\0\0\0WEBPVP8 data',
  }),
)('%s', (_, content) => {
  const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

  test('is whole, also with a motion photo’s video after it', () => {
    expect(isCutShort(bytesOf(content))).toBe(false);
    expect(isCutShort(bytesOf(`${content}video\xff\xda\0`))).toBe(false);
  });

  test('is cut short wherever it is cut', () => {
    for (let length = 12; length < content.length; length++) {
      expect(isCutShort(bytesOf(content.slice(0, length)))).toBe(true);
    }
  });
});
