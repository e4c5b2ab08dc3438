import { beforeEach, expect, it } from 'vitest';
import { ben, deskWithRecords, type Desk } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';
import { openSteps } from './heartworm.ts';

const injection = (step: string, follows: string, date: string, nextDue: string | null) => ({
  type: 'hwTreatment',
  plan: 'threeInjections',
  followsRecordId: id(follows),
  step,
  date,
  nextDue,
});
const first = injection('injection1', 'doxy', '2026-05-01', '2026-05-31');

let desk: Desk;
const nextDues = () => openSteps(desk.file.records).map(({ nextDue }) => nextDue);

beforeEach(() => {
  const doxy = { type: 'doxy', date: '2026-03-30', nextDue: '2026-05-01' };
  desk = deskWithRecords({ doxy, anas: { ...first, notes: 'Left side' } });
});

it('leaves one record and one next step, with what each phone knew', () => {
  const lost = desk.addRecord('bens', { ...first, doseMg: 50, notes: 'Sore' }, { by: ben });
  expect([lost, nextDues()]).toEqual([[], ['2026-05-31']]);
  expect(desk.file.records).toHaveLength(2);
  expect(desk.record('anas')).toMatchObject({ doseMg: 50, notes: 'Left side\nSore' });
});

it('tells the second phone where it differed', () => {
  const bens = injection('injection1', 'doxy', '2026-05-02', '2026-06-01');
  expect(desk.addRecord('bens', bens, { by: ben })).toEqual(['date', 'nextDue']);
  expect(nextDues()).toEqual(['2026-05-31']);
});

it("applies the second phone's later edits and steps to the record that was kept", () => {
  desk.addRecord('bens', first, { by: ben });
  desk.send('updateRecord', { clinic: 'Oak Vets' }, { recordId: id('bens'), by: ben });
  desk.addRecord('next', injection('injection2', 'bens', '2026-05-31', '2026-06-01'), { by: ben });
  expect(desk.record('anas')?.clinic).toBe('Oak Vets');
  expect(nextDues()).toEqual(['2026-06-01']);
});

it("keeps the first phone's record when the second takes its own back", () => {
  desk.addRecord('bens', first, { by: ben });
  desk.send('deleteRecord', {}, { recordId: id('bens'), by: ben });
  expect(nextDues()).toEqual(['2026-05-31']);
});

it('refuses a different treatment that would make a second next step', () => {
  const other = { ...first, plan: 'slowKill', step: 'moxidectin' };
  const refusal = refusalOf(() => desk.addRecord('bens', other, { by: ben }));
  expect(refusal).toMatchObject({
    code: 'stepAlreadyDone',
    message: expect.stringMatching(/^Ana/),
  });
});

it('keeps the next step when the second phone said "no longer needed"', () => {
  desk.addRecord('bens', { type: 'note', followsRecordId: id('doxy') }, { by: ben });
  expect(nextDues()).toEqual(['2026-05-31']);
});

it('does not bring back a due date that was cleared on purpose', () => {
  desk.send('updateRecord', { nextDue: null }, { recordId: id('anas') });
  expect(desk.addRecord('bens', first, { by: ben })).toEqual(['nextDue']);
  expect(nextDues()).toEqual([]);
});

it('keeps both results when two phones disagree about a retest', () => {
  const retest = { type: 'hwTest', step: 'retest', followsRecordId: id('anas') };
  desk.addRecord('negative', { ...retest, result: 'negative' });
  desk.addRecord('positive', { ...retest, result: 'positive' }, { by: ben });
  expect(desk.alerts()).toMatchObject([{ recordId: id('positive') }]);
});
