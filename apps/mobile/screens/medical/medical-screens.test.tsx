import { addSpan, dayOf } from '@dogear/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fakeRescue, tap, type } from '@/test/launch';

const daysFromNow = (days: number) => addSpan(dayOf(new Date()), { days });

async function openWith(record: object) {
  const rescue = await fakeRescue();
  const { id: dogId } = await rescue.addDog({ name: 'Biscuit', records: [record] });
  await rescue.open();
  return (newest: object) =>
    waitFor(async () =>
      expect(await rescue.api.call('listRecords', { dogId })).toMatchObject([newest, record]),
    );
}

it('starts treatment from the alert of a positive test, and refuses a dose of 0', async () => {
  const saved = await openWith({ type: 'hwTest', result: 'positive', date: daysFromNow(-2) });
  await screen.findByText('2 days overdue');
  await tap('Start treatment for Biscuit');
  await tap('Slow kill', 'radio');
  await type('Dose (mg)', '0');
  await tap('Save');
  await screen.findByText('A dose must be greater than 0 mg.');
  await type('Dose (mg)', '150');
  await tap('Save');

  await screen.findByText('No heartworm alerts');
  await saved({ plan: 'slowKill', step: 'doxyStarted', doseMg: 150, nextDue: daysFromNow(28) });
});

it("marks a step done from the timeline on the dog's page", async () => {
  const saved = await openWith({
    type: 'hwTreatment',
    plan: 'threeInjections',
    step: 'injection1',
    date: daysFromNow(-30),
    nextDue: daysFromNow(0),
  });
  await tap(/^Biscuit/);
  await screen.findByText(/^Exercise restriction/);
  await tap('Done: Injection 2 for Biscuit');
  await tap('Save');

  await screen.findByRole('button', { name: 'Done: Injection 3 for Biscuit' });
  await saved({ step: 'injection2', doseMg: null, nextDue: daysFromNow(1) });
});

it('asks before dropping the reason that a step is no longer needed', async () => {
  const saved = await openWith({ type: 'doxy', date: daysFromNow(-28), nextDue: daysFromNow(0) });
  await tap(/^No longer needed: /);
  await type('Reason', 'The vet stopped it');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Save');
  await saved({ type: 'note', notes: 'The vet stopped it' });
});
