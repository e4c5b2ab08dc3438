import { blankRun, runEdits } from './run-form';

const before = {
  ...blankRun('2027-03-01', 'alder'),
  pickup: 'Austin',
  invitedRescueIds: ['north'],
};

test('an edit sends only the fields that changed', () => {
  expect(runEdits('run', before, { ...before, pickup: '', invitedRescueIds: ['north'] })).toEqual([
    { type: 'updateRun', runId: 'run', body: { pickup: '' } },
  ]);
});

test("swapping a run's only dog adds before it removes, so the run is never empty", () => {
  expect(runEdits('run', before, { ...before, dogIds: ['birch'] })).toEqual([
    { type: 'addRunDog', runId: 'run', body: { dogId: 'birch' } },
    { type: 'removeRunDog', runId: 'run', dogId: 'alder' },
  ]);
});
