// The camera, the library, the image codecs and the printer. Expo's own mock keeps the files in memory.
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

// A picture here is a file that spells out its format and size, such as `heic 4032x3024`.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (source) => mockDecoding(source) },
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: async ({ html }) => mockCacheFile('pdf', html),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const { randomUUID } = require('node:crypto');
const { File, Paths } = require('expo-file-system');
const { Image } = require('expo-image');
const picker = require('expo-image-picker');

function mockCacheFile(extension, content) {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(content);
  return file;
}

function mockDecoding(uri) {
  let [size] = new File(uri).textSync().match(/\d+x\d+/) ?? [];
  const context = {
    release() {},
    resize: ({ width, height }) => ((size = `${width}x${height}`), context),
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const [width, height] = size.split('x').map(Number);
      async function saveAsync({ format, base64 }) {
        const saved = mockCacheFile(format, `${format} ${width}x${height}`);
        return { uri: saved.uri, base64: base64 ? saved.base64Sync() : undefined };
      }
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

jest.spyOn(Image, 'loadAsync').mockImplementation(async ({ uri }) => uri);

/** What the user says, or has already said, when asked for the `Camera` or the `MediaLibrary`. */
function answerPermission(kind, answer, { alreadyAsked = false } = {}) {
  let status = alreadyAsked ? answer : 'undetermined';
  const current = async () => ({ status, granted: status === 'granted' });
  picker[`get${kind}PermissionsAsync`].mockImplementation(current);
  picker[`request${kind}PermissionsAsync`].mockImplementation(() => ((status = answer), current()));
}

function pickedAsset(fileName, width = 4032, height = 3024, content = `heic ${width}x${height}`) {
  return { fileName, width, height, uri: mockCacheFile('heic', content).uri };
}

beforeEach(() => {
  answerPermission('Camera', 'granted');
  answerPermission('MediaLibrary', 'granted');
});

module.exports = { picker, answerPermission, pickedAsset };
