import { describe, expect, it } from 'vitest';
import { ben, deskWithRecords, TODAY } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';

const faultsOf = (record: object) => refusalOf(() => deskWithRecords({ record }))?.fields;

const doxy = {
  type: 'doxy',
  date: '2026-05-01',
  nextDue: '2026-05-29',
  doseMg: 200,
  frequency: 'Twice a day',
  plan: 'threeInjections',
  step: 'doxyStarted',
  clinic: 'Oak Vets',
  notes: 'With food',
};
const onDoxy = { recordId: id('doxy') };

it('needs only a type, and shows who entered it', () =>
  expect(deskWithRecords({ note: { type: 'note' } }).record('note')).toMatchObject({
    date: TODAY,
    enteredBy: { displayName: 'Ana' },
  }));

describe('a dose', () => {
  it.each([0, -5, '0 mg'])('of %j is refused', (doseMg) =>
    expect(faultsOf({ ...doxy, doseMg })).toEqual({ doseMg: 'A dose must be greater than 0 mg.' }),
  );

  it.each([
    ['200MG', 200],
    ['2,5', 2.5],
    ['', null],
  ])('of %j is %j', (doseMg, read) =>
    expect(deskWithRecords({ doxy: { ...doxy, doseMg } }).record('doxy')?.doseMg).toBe(read),
  );

  it.each(['2 ml', '1 g', '10 mg/kg', '1,000'])('of %j is not guessed at', (doseMg) =>
    expect(faultsOf({ ...doxy, doseMg })).toHaveProperty('doseMg'),
  );
});

it("refuses a due date before the record's own, whichever of the two is edited", () => {
  expect(faultsOf({ ...doxy, nextDue: '2026-04-30' })).toHaveProperty('nextDue');
  expect(faultsOf({ ...doxy, nextDue: doxy.date })).toBeUndefined();
  const desk = deskWithRecords({ doxy });
  const refusal = refusalOf(() => desk.send('updateRecord', { date: '2026-05-30' }, onDoxy));
  expect(refusal?.fields).toHaveProperty('nextDue');
});

describe('changing the type', () => {
  it("keeps the shared fields and none of the old type's", () => {
    const desk = deskWithRecords({ doxy });
    desk.send('updateRecord', { type: 'note' }, onDoxy);
    expect(desk.record('doxy')).toMatchObject({
      ...{ type: 'note', date: '2026-05-01', clinic: 'Oak Vets', notes: 'With food' },
      ...{ doseMg: null, frequency: null, nextDue: null, plan: null, step: null },
    });
  });

  it('keeps a due date that the new type has too, so that no alert goes quiet', () => {
    const desk = deskWithRecords({ doxy });
    desk.send('updateRecord', { type: 'hwTreatment' }, onDoxy);
    expect(desk.record('doxy')).toMatchObject({ frequency: null, step: null });
    expect(desk.alerts()).toMatchObject([{ dueDate: '2026-05-29' }]);
  });

  it("is not undone by an older edit of the old type's fields", () => {
    const desk = deskWithRecords({ doxy });
    desk.send('updateRecord', { type: 'note' }, { ...onDoxy, at: 20 });
    const lost = desk.send('updateRecord', { doseMg: 100 }, { ...onDoxy, at: 10, by: ben });
    expect([lost, desk.record('doxy')?.doseMg]).toEqual([['doseMg'], null]);
  });
});

describe('a course', () => {
  const after = (name: string) => ({ ...doxy, followsRecordId: id(name) });

  it("cannot follow another dog's record, or run in a circle", () => {
    expect(faultsOf(after('elsewhere'))).toHaveProperty('followsRecordId');
    const desk = deskWithRecords({ doxy, second: after('doxy') });
    for (const name of ['doxy', 'second']) {
      const loop = () => desk.send('updateRecord', { followsRecordId: id(name) }, onDoxy);
      expect(refusalOf(loop)?.fields).toHaveProperty('followsRecordId');
    }
  });

  it('reopens nothing when a step in its middle is deleted', () => {
    const desk = deskWithRecords({ doxy, second: after('doxy'), third: after('second') });
    desk.send('deleteRecord', {}, { recordId: id('second') });
    expect(desk.alerts()).toMatchObject([{ recordId: id('third') }]);
  });

  it('keeps a step given offline after a teammate deleted the one before', () => {
    const desk = deskWithRecords({ doxy });
    desk.send('deleteRecord', {}, onDoxy);
    desk.addRecord('second', after('doxy'), { by: ben });
    expect(desk.alerts()).toMatchObject([{ recordId: id('second') }]);
  });
});

it('never revives a deleted record', () => {
  const desk = deskWithRecords({ doxy });
  desk.send('deleteRecord', {}, onDoxy);
  expect(refusalOf(() => desk.addRecord('doxy', doxy))?.code).toBe('deleted');
  expect(refusalOf(() => desk.send('updateRecord', { notes: 'x' }, onDoxy))?.code).toBe('deleted');
});

it('reopens nothing when a step arrives after the one before it was deleted', () => {
  const step = (date, follows?) => ({
    type: 'doxy',
    date,
    nextDue: date,
    followsRecordId: follows && id(follows),
  });
  const desk = deskWithRecords({ first: step('2026-04-01'), second: step('2026-05-01', 'first') });
  desk.send('deleteRecord', {}, { recordId: id('second') });
  desk.addRecord('third', step(TODAY, 'second'), { by: ben });
  expect(desk.alerts().map(({ recordId }) => recordId)).toEqual([id('third')]);
});
