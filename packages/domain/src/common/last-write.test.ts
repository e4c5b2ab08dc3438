import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ben, deskWithDog, minute } from '../../test/desk.ts';
import { SEED } from '../../test/values.ts';

it("keeps a weight saved offline beside a teammate's later color", () => {
  const desk = deskWithDog({ weightLb: 40, color: 'Tan' });
  desk.send('updateDog', { color: 'Red' }, { at: 20, by: ben });
  expect(desk.send('updateDog', { weightLb: 42 }, { at: 10 })).toEqual([]);
  expect(desk.dog).toMatchObject({ weightLb: 42, color: 'Red', updatedAt: minute(20) });
});

it('names the fields that lost, and not those that agree', () => {
  const desk = deskWithDog();
  desk.send('updateDog', { weightLb: 44, color: 'Red' }, { at: 20, by: ben });
  const lost = desk.send('updateDog', { weightLb: 42, color: 'Red', breed: 'Lab' }, { at: 10 });
  expect(lost).toEqual(['weightLb']);
  expect(desk.dog).toMatchObject({ weightLb: 44, breed: 'Lab' });
});

it('keeps a cleared field cleared against an older value', () => {
  const desk = deskWithDog({ microchip: '123456789', breed: 'Lab' });
  desk.send('updateDog', { microchip: null, breed: null }, { at: 20 });
  desk.send('updateDog', { microchip: '987654321', breed: 'Pug' }, { at: 10, by: ben });
  expect(desk.dog).toMatchObject({ microchip: null, breed: '' });
});

it('counts a time ahead of the clock as now, so that it cannot block later edits', () => {
  const desk = deskWithDog();
  desk.send('updateDog', { color: 'Red', updatedAt: '2099-01-01T00:00:00Z' });
  desk.send('updateDog', { color: 'Tan' }, { at: 1_439 });
  expect(desk.dog.color).toBe('Tan');
});

it("ends with each field's latest value, in whatever order the edits arrive", () => {
  const edit = fc.record({
    at: fc.integer({ min: 2, max: 500 }),
    field: fc.constantFrom('breed', 'color', 'sourceNotes'),
    value: fc.constantFrom('', 'one', 'two'),
  });
  const arrivals = fc.uniqueArray(edit, { selector: ({ at }) => at, minLength: 1 });
  const property = fc.property(arrivals, (edits) => {
    const desk = deskWithDog();
    for (const { at, field, value } of edits) desk.send('updateDog', { [field]: value }, { at });
    const inOrder = edits.toSorted((a, b) => a.at - b.at).map(({ field, value }) => [field, value]);
    expect(desk.dog).toMatchObject(Object.fromEntries(inOrder));
  });
  fc.assert(property, { seed: SEED });
});
