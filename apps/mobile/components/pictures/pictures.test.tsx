import { answerPermission, pickedAsset, picker } from '@/test/picture-mocks';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { rootNavigation } from '@/lib/routes/routes';
import { fakeRescue, tap } from '@/test/launch';
// Compiled here, where no test's time limit is running.
import './ZoomStage';

const picks = (...names) => ({ canceled: false, assets: names.map((name) => pickedAsset(name)) });

async function openBiscuit() {
  const rescue = await fakeRescue();
  const { id: dogId } = await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();
  await screen.findByLabelText('On Hold: 1');
  act(() => rootNavigation.navigate('Dog', { dogId }));
  const expectStored = (...labels) =>
    waitFor(async () => {
      const stored = await rescue.api.call('listDocuments', { dogId });
      expect(stored.map(({ label }) => label)).toEqual(labels);
    });
  return { ...rescue, expectStored };
}

beforeEach(() => jest.clearAllMocks());

test('acceptance check 11: with the camera denied, Add photo explains and the library works', async () => {
  answerPermission('Camera', 'denied', { alreadyAsked: true });
  picker.launchImageLibraryAsync.mockResolvedValue(picks('IMG_1.HEIC', 'IMG_2.HEIC'));
  const rescue = await openBiscuit();

  await tap('Add photo');
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  await tap('Choose from library');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  await rescue.expectStored('photo', 'photo');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the notice of a denied camera goes once it is allowed in Settings', async () => {
  answerPermission('Camera', 'denied', { alreadyAsked: true });
  await openBiscuit();
  await tap('Add photo');
  await screen.findByText(/not allowed to use the camera/);

  answerPermission('Camera', 'granted', { alreadyAsked: true });
  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state)));
  }
  await waitFor(() => expect(screen.queryByText(/not allowed to use the camera/)).toBeNull());
});

test('no dialog covers the picker, and the dialog is there when nothing was picked', async () => {
  let closePicker;
  picker.launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (closePicker = resolve)));
  await openBiscuit();
  await tap('Add photo');
  await tap('Choose from library');
  await waitFor(() => expect(picker.launchImageLibraryAsync).toHaveBeenCalled());
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);

  await act(async () => closePicker({ canceled: true, assets: null }));
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test('with the library denied, a link leads to Settings and the camera works', async () => {
  answerPermission('MediaLibrary', 'denied');
  picker.launchCameraAsync.mockResolvedValue(picks(null));
  const rescue = await openBiscuit();

  await tap('Add document');
  await tap('Certificate', 'radio');
  expect(screen.queryByText('Open Settings')).toBeNull();
  await tap('Choose from library');
  await screen.findByText(/not allowed to open your photo library/);
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();

  await tap('Take a photo');
  await rescue.expectStored('certificate');
  await tap('Certificate');
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a photo taken while the system shut the app down still reaches its dog', async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const rescue = await openBiscuit();
  await tap('Add photo');
  await tap('Take a photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  picker.getPendingResultAsync.mockResolvedValueOnce(picks(null));
  await rescue.reopen();
  await rescue.expectStored('photo');
});

test('the summary is shared offline as a PDF named after the dog, with its photo inside', async () => {
  picker.launchCameraAsync.mockResolvedValue(picks(null));
  const rescue = await openBiscuit();
  rescue.conditions.offline = true;
  await tap('Add photo');
  await tap('Take a photo');
  await screen.findByText('Waiting to upload');

  await tap('Medical summary');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toMatch(/\/Biscuit-medical-summary\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(new File(uri).textSync()).toContain(`data:image/jpeg;base64,${btoa('jpeg 2048x1536')}`);
});
