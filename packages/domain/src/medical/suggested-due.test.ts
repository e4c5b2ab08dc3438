import { describe, expect, it } from 'vitest';
import { deskWithRecords } from '../../test/desk.ts';
import { suggestNextDue } from './suggested-due.ts';
import { stepAfter } from './treatment-plans.ts';

function dueAfter(record: any, birthDate: string | null = null, earlier = {}) {
  const { records } = deskWithRecords(earlier).file;
  return suggestNextDue({ date: '2026-01-31', ...record }, { birthDate, records });
}

describe('a heartworm step given on 31 January 2026', () => {
  it.each([
    ['threeInjections', 'doxy', 'doxyStarted', 'doxyFinished', '2026-02-28'],
    ['threeInjections', 'doxy', 'doxyFinished', 'injection1', '2026-03-04'],
    ['threeInjections', 'hwTreatment', 'injection1', 'injection2', '2026-03-02'],
    ['threeInjections', 'hwTreatment', 'injection2', 'injection3', '2026-02-01'],
    ['threeInjections', 'hwTreatment', 'injection3', 'retest', '2026-10-31'],
    ['slowKill', 'doxy', 'doxyStarted', 'doxyFinished', '2026-02-28'],
    ['slowKill', 'doxy', 'doxyFinished', 'moxidectin', '2026-02-28'],
    ['slowKill', 'hwTreatment', 'moxidectin', 'moxidectin', '2026-02-28'],
  ] as const)('%s, %s %s: %s is due %s', (plan, type, step, next, due) => {
    expect(stepAfter({ plan, step })?.step).toBe(next);
    expect(dueAfter({ type, plan, step })).toBe(due);
  });

  it("has no suggestion under the vet's own dates, or with no plan", () => {
    expect(dueAfter({ type: 'hwTreatment', plan: 'vetDates', step: 'injection1' })).toBeNull();
    expect(dueAfter({ type: 'hwTreatment' })).toBeNull();
  });

  it('of slow kill is monthly until a negative antigen test', () => {
    const dose = { type: 'hwTreatment', plan: 'slowKill', step: 'moxidectin', date: '2026-03-10' };
    const positive = { type: 'hwTest', result: 'positive', date: '2024-01-01' };
    const after = (name: string) =>
      dueAfter(dose, null, {
        positive,
        negative: { type: 'hwTest', result: 'negative', date: '2026-03-01', name },
      });
    expect(after('Microfilaria')).toBe('2026-04-10');
    expect(after('Antigen')).toBeNull();
  });
});

describe('other care given on 31 January 2026', () => {
  it.each([
    ['vaccine', 'Bordetella', '2027-01-31'],
    ['vaccine', 'Oral bordatella', '2027-01-31'],
    ['vaccine', 'Rabies', '2027-01-31'],
    ['vaccine', 'Lepto', null],
    ['preventative', 'Heartgard Plus', '2026-02-28'],
    ['preventative', 'Something new', '2026-02-28'],
    ['preventative', 'bravecto®', '2026-04-25'],
    ['preventative', 'ProHeart 6', '2026-07-31'],
    ['preventative', 'pro heart-12', '2027-01-31'],
    ['healthCert', null, '2026-03-02'],
    ['spayNeuter', null, null],
    ['note', null, null],
  ])('%s %s is next due %s', (type, name, due) => expect(dueAfter({ type, name })).toBe(due));

  it.each([
    ['negative', '2027-01-31'],
    ['positive', null],
    [null, null],
  ])('a heartworm test that is %s is next due %s', (result, due) =>
    expect(dueAfter({ type: 'hwTest', result })).toBe(due),
  );

  const first = { type: 'vaccine', name: 'DA2PPv', date: '2026-01-10' };
  it.each([
    ['a first dose, at any age', '2020-01-01', {}, '2026-02-21'],
    ['a day short of 20 weeks', '2025-09-14', { first }, '2026-02-21'],
    ['at 20 weeks', '2025-09-13', { first }, '2027-01-31'],
    ['at an unknown age', null, { first }, '2027-01-31'],
    [
      'after a dose of unknown date',
      null,
      { first: { ...first, dateUnknown: true } },
      '2026-02-21',
    ],
  ])('DHPP: %s', (_, birthDate, earlier, due) =>
    expect(dueAfter({ type: 'vaccine', name: 'DHPP' }, birthDate, earlier)).toBe(due),
  );

  it.each([
    ['a day short of 12 weeks', '2025-11-09', '2026-02-14'],
    ['at 12 weeks', '2025-11-08', '2026-02-28'],
    ['at an unknown age', null, '2026-02-28'],
  ])('a wormer: %s', (_, birthDate, due) =>
    expect(dueAfter({ type: 'wormer' }, birthDate)).toBe(due),
  );

  it('suggests nothing from a date that is unknown', () =>
    expect(dueAfter({ type: 'vaccine', name: 'Rabies', dateUnknown: true })).toBeNull());
});
