import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeRescue, tap, type } from '@/test/launch';

test('offline, a run is planned and set off while the directory waits for a signal', async () => {
  const rescue = await fakeRescue();
  await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();
  await screen.findByRole('button', { name: 'On Hold: 1' });
  rescue.conditions.offline = true;

  await tap(/Network/, /tab|button/);
  await screen.findByRole('heading', { name: 'Offline — try again' });
  await tap(/Transport/, /tab|button/);
  await tap('Plan a run');
  await tap('Add dogs');
  await tap(/Biscuit/, 'checkbox');
  await tap('Use 1 dog');
  await type('Destination', 'Duluth');
  await tap('Save');
  await screen.findByRole('heading', { name: 'To Duluth' });
  expect(await rescue.api.call('listRuns', {})).toEqual([]);

  rescue.conditions.offline = false;
  await tap('Mark in transit');
  await screen.findByRole('heading', { name: 'Mark this run in transit?' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Mark in transit' }).at(-1));
  await screen.findByText('The run is in transit');
  await waitFor(async () =>
    expect(await rescue.api.call('listRuns', {})).toMatchObject([
      { destination: 'Duluth', status: 'inTransit', dogRefs: [{ dogName: 'Biscuit' }] },
    ]),
  );
});
