import { Picker } from '@react-native-picker/picker';
import { fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { Dialog } from 'react-native-paper';
import { fakeRescue, tap, type } from '@/test/launch';

const openFosters = () => tap(/^Fosters/, Platform.OS === 'ios' ? 'button' : 'tab');

async function openAdopterForm() {
  await tap('On Hold: 1');
  await tap(/Biscuit/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Add adopter' }))[0]);
}

const tapInDialog = (name) =>
  fireEventAsync.press(within(screen.UNSAFE_getByType(Dialog)).getByRole('button', { name }));

async function pickStatus(status) {
  // iOS turns a wheel in a dialog, where Android drops a list down.
  if (Platform.OS === 'ios') await tap('Status');
  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', status);
  if (Platform.OS === 'ios') await tapInDialog('Done');
}

test('a dog gets an adopter, is adopted and comes back', async () => {
  const rescue = await fakeRescue();
  const { id: dogId } = await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();

  await openAdopterForm();
  await type('Name', 'Maria Lopez');
  await tap('Save');
  await screen.findByRole('button', { name: 'End application' });
  await pickStatus('Adopted');
  expect(await screen.findByText('Biscuit has no spay/neuter record.')).toBeOnTheScreen();
  await tapInDialog('Mark adopted');
  await screen.findByText(/^Adopted by Maria Lopez on/);

  await pickStatus('Available');
  await tap('Returned', 'radio');
  await type('Reason', 'moving');
  await tap('Change status');
  await waitFor(async () =>
    expect(await rescue.api.call('listAdopters', { dogId })).toMatchObject([
      { name: 'Maria Lopez', outcome: 'returned', endNote: 'moving' },
    ]),
  );
});

test('a foster is called, texted and emailed through the phone’s own apps', async () => {
  const rescue = await fakeRescue();
  const lee = {
    name: 'Jo Lee',
    phone: 'work (512) 555-0142 ext. 12',
    email: 'jo?cc=x@example.org',
  };
  await rescue.write('createFoster', {}, lee);
  await rescue.open();
  await openFosters();
  await tap(/Jo Lee/);

  for (const way of ['Call', 'Text', 'Email']) await tap(`${way} Jo Lee`);
  expect(jest.mocked(openURL).mock.calls.flat()).toEqual([
    'tel:5125550142,12',
    'sms:5125550142',
    'mailto:jo%3Fcc%3Dx@example.org',
  ]);

  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));
  await tap('Call Jo Lee');
  expect(await screen.findByText(/This device has no app for that/)).toBeOnTheScreen();
});

test.each([
  ['adopter', openAdopterForm, 'listAdopters'],
  ['foster', () => openFosters().then(() => tap('New foster')), 'listFosters'],
])('a new %s that the server refused opens as typed, and is saved once', async (_, open, list) => {
  const rescue = await fakeRescue();
  const { id: dogId } = await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();
  await open();
  await type('Name', 'Maria Lopez');
  rescue.conditions.forbidden = true;
  await tap('Save');
  await tap(/1 change needs a look/);
  rescue.conditions.forbidden = false;

  await tap('Edit');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Maria Lopez');
  await type('Phone', '512-555-0142');
  await tap('Save');
  await screen.findByText('Everything is saved');
  expect(await rescue.api.call(list, { dogId })).toMatchObject([
    { name: 'Maria Lopez', phone: '512-555-0142' },
  ]);
});
