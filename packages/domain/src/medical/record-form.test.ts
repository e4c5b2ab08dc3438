import { describe, expect, it } from 'vitest';
import { deskWithDog, deskWithRecords, TODAY } from '../../test/desk.ts';
import { openEditor } from '../../test/record-editor.ts';
import { id } from '../../test/values.ts';
import { futureDayMessage } from '../common/day.ts';
import { recordAfter } from './next-record.ts';
import { withType } from './record-form-changes.ts';
import { entryForAnotherDog, recordChanges } from './record-form-reading.ts';
import { dueOfferOf } from './record-form.ts';
import { dueBeforeDateMessage } from './record-inputs.ts';
import { recordTypes } from './record.ts';

describe('bad input', () => {
  it('names every wrong field at once', () => {
    const typed = { doseMg: '0', date: '6/20/2026', nextDue: '6/1/2026' };
    expect(openEditor(deskWithDog(), { type: 'doxy' }).problems(typed)).toEqual({
      doseMg: 'A dose must be greater than 0 mg.',
      date: futureDayMessage,
      nextDue: dueBeforeDateMessage,
    });
  });

  it.each([
    ['vaccine', 'name'],
    ['hwTest', 'result'],
    ['note', 'notes'],
  ] as const)('does not save a %s without its %s', (type, missing) => {
    expect(Object.keys(openEditor(deskWithDog(), { type }).problems())).toEqual([missing]);
  });
});

it("keeps the shared fields, and none of the old type's, between any two types", () => {
  const shared = { date: '2026-06-01', clinic: 'Oak', notes: 'Calm', documentId: id('label') };
  const own = { name: 'Old', doseMg: '5', frequency: 'Old', tagNumber: 'Old', nextDue: '1/1/30' };
  for (const from of recordTypes) {
    for (const to of recordTypes.filter((type) => type !== from)) {
      const { form } = openEditor(deskWithDog(), { type: from });
      const fresh = withType({ ...form, ...shared }, to, []);
      expect(withType({ ...form, ...shared, ...own, result: 'positive' }, to, [])).toEqual(fresh);
      expect(fresh).toMatchObject({ ...shared, type: to });
    }
  }
});

describe('the due date', () => {
  const rabies = openEditor(deskWithDog(), { type: 'vaccine', name: 'Rabies' });

  it.each([
    [{}, '2027-06-15'],
    [{ date: '3/4/26' }, '2027-03-04'],
    [{ date: '3/4/26', rabiesYears: '3' as const }, '2029-03-04'],
    [{ date: '3/4/26', nextDue: 'May 1 2027' }, '2027-05-01'],
    [{ nextDue: '' }, null],
    [{ date: '', dateUnknown: true }, null],
  ])('with %o is %s', (typed, due) => expect(rabies.read(typed).entry.nextDue).toBe(due));

  const step = { type: 'doxy', plan: 'slowKill', step: 'doxyStarted', date: '2026-06-01' };

  it('moves with a corrected date where it was the suggestion, and offers to stay', () => {
    const edit = openEditor(deskWithRecords({ step: { ...step, nextDue: '2026-06-29' } }), 'step');
    const form = { ...edit.form, date: '2026-06-03' };
    expect(edit.read(form).entry.nextDue).toBe('2026-07-01');
    expect(dueOfferOf(form, edit.setting)).toEqual({ kind: 'keep', day: '2026-06-29' });
  });

  it("stays where it was the vet's own, and offers to move", () => {
    const edit = openEditor(deskWithRecords({ step: { ...step, nextDue: '2026-07-10' } }), 'step');
    const form = { ...edit.form, date: '2026-06-03' };
    expect(edit.read(form).entry.nextDue).toBe('2026-07-10');
    expect(dueOfferOf(form, edit.setting)).toEqual({ kind: 'move', day: '2026-07-12' });
  });
});

it.each([
  { type: 'vaccine', name: 'Rabies', date: '2026-01-01', nextDue: '2029-01-01', tagNumber: '07' },
  { type: 'vaccine', name: 'Imrab', dateUnknown: true, tagNumber: '07' },
  { type: 'vaccine', name: 'DHPP', dateUnknown: true, nextDue: '2026-01-01' },
  { type: 'hwTest' },
  { type: 'wormer', doseMg: 1500.5, frequency: 'Daily' },
  { type: 'doxy', plan: 'slowKill', step: 'doxyStarted' },
])('changes only what was edited in %o', (record) => {
  const desk = deskWithRecords({ record });
  const read = openEditor(desk, 'record').read({ clinic: 'Oak' });
  expect(recordChanges(read, desk.record('record')!)).toEqual({ clinic: 'Oak' });
});

describe('also give to', () => {
  const puppy = { today: TODAY, birthDate: '2026-05-01', records: [] };

  it('gives each dog its own suggested date, unless one was typed', () => {
    const { read } = openEditor(deskWithDog(), { type: 'wormer' });
    expect(read().entry.nextDue).toBe('2026-07-15');
    expect(entryForAnotherDog(read(), puppy).nextDue).toBe('2026-06-29');
    expect(entryForAnotherDog(read({ nextDue: '7/1/26' }), puppy).nextDue).toBe('2026-07-01');
    expect(entryForAnotherDog(read({ nextDue: '' }), puppy).nextDue).toBeNull();
  });

  it('copies neither the tag nor the picture', () => {
    const { read } = openEditor(deskWithDog(), { type: 'vaccine', name: 'Rabies' });
    const typed = { tagNumber: '07', documentId: id('label'), rabiesYears: '3' as const };
    expect(entryForAnotherDog(read(typed), puppy)).toMatchObject({
      tagNumber: null,
      documentId: null,
      nextDue: '2029-06-15',
    });
  });
});

describe('the next dose of a reminder', () => {
  const dues = (first: object, typed: object) => {
    const desk = deskWithRecords({
      first: { ...first, date: '2026-06-01', nextDue: '2026-06-22' },
    });
    openEditor(desk, recordAfter(desk.record('first')!)).saveAs('second', typed);
    return desk.summary.careDues.map(({ recordId }) => recordId);
  };

  it('ends it, also when given early', () => {
    expect(dues({ type: 'vaccine', name: 'DHPP' }, { name: 'DA2PPv' })).toEqual([id('second')]);
    expect(dues({ type: 'surgery', name: 'Dental' }, { notes: 'Healed' })).toEqual([]);
  });

  it('leaves it standing when something else was given after all', () => {
    expect(dues({ type: 'vaccine', name: 'DHPP' }, { name: 'Rabies' })).toContain(id('first'));
    expect(dues({ type: 'preventative', name: 'Simparica Trio' }, { name: 'NexGard' })).toContain(
      id('first'),
    );
  });
});
