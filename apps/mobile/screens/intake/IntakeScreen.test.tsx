import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { useSession } from '@/stores/session';
import { fakeRescue, tap, type } from '@/test/launch';

const expectDogs = ({ api }, dogs) =>
  waitFor(async () => expect(await api.call('listDogs', { query: {} })).toMatchObject(dogs));

async function biscuitAtStepThree() {
  await tap('New intake');
  await type('Name', 'Biscuit');
  await tap('Step 3: Medical history');
  await tap('Rabies', 'checkbox');
}

test('an offline intake resumes where the app was killed, and its littermates follow', async () => {
  const rescue = await fakeRescue();
  await rescue.open();
  rescue.conditions.offline = true;
  await biscuitAtStepThree();

  await rescue.reopen();
  await tap(/^Biscuit/);
  expect(await screen.findByRole('checkbox', { name: 'Rabies' })).toBeChecked();
  await tap('Next');
  await tap('Next');
  await tap('Finish');
  await tap('Add littermates');
  await type('Littermate 1', 'Crumb');
  rescue.conditions.offline = false;
  await tap('Add 1 littermate');
  await expectDogs(rescue, [{ name: 'Biscuit' }, { name: 'Crumb' }]);
});

test('a finish that fails and one that works feel different', async () => {
  const [haptic, failed, worked] = Platform.select({
    ios: [notificationAsync, 'error', 'success'],
    android: [performAndroidHapticsAsync, 'long-press', 'context-click'],
  });
  await (await fakeRescue()).open();
  await tap('New intake');
  await tap('Step 5: Photos');
  await tap('Finish');
  await type('Name', 'Biscuit');
  expect(haptic).toHaveBeenLastCalledWith(failed);
  await tap('Step 5: Photos');
  await tap('Finish');
  await screen.findByRole('heading', { name: 'Biscuit' });
  expect(haptic).toHaveBeenLastCalledWith(worked);
});

test('a vaccine that was tapped follows a corrected intake date', async () => {
  await (await fakeRescue()).open();
  await biscuitAtStepThree();
  await tap('Step 2: Source and intake');
  await type('Intake date', '6/1/2025');
  await tap('Next');
  expect(await screen.findByDisplayValue('6/1/2025')).toHaveAccessibleName(/Rabies/);
});

test('a finish that the server refused reopens in the wizard with its answers', async () => {
  const rescue = await fakeRescue();
  await rescue.open();
  await biscuitAtStepThree();
  await tap('Step 5: Photos');
  await waitFor(async () =>
    expect(await rescue.api.call('listDrafts', {})).toMatchObject([{ intake: { step: 5 } }]),
  );
  await act(useSession.getState().rescue.sync);
  rescue.conditions.forbidden = true;
  await tap('Finish');
  await tap(/needs a look/);
  rescue.conditions.forbidden = false;

  await tap('Edit');
  await tap('Step 1: Identity');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Biscuit');
  await type('Color', 'Red');
  await tap('Step 5: Photos');
  await tap('Finish');
  await expectDogs(rescue, [{ name: 'Biscuit', color: 'Red' }]);
  const [{ id: dogId }] = await rescue.api.call('listDogs', { query: {} });
  expect(await rescue.api.call('listRecords', { dogId })).toMatchObject([{ name: 'Rabies' }]);
});
