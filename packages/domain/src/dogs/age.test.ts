import { describe, expect, it } from 'vitest';
import { ben, Desk, deskWithDog, TODAY } from '../../test/desk.ts';
import { complaint } from '../../test/values.ts';
import { ageOn, ageTextSchema } from './age.ts';

describe('an age typed on 15 June 2026', () => {
  it.each([
    ['8 weeks', '2026-04-20'],
    ['8wks old', '2026-04-20'],
    ['8-week-old', '2026-04-20'],
    ['3 mo', '2026-03-15'],
    ['Six months', '2025-12-15'],
    ['2y', '2024-06-15'],
    ['2 y.o.', '2024-06-15'],
    ['About 2 YRS', '2024-06-15'],
    ['a year', '2025-06-15'],
    ['1.5 years', '2024-12-15'],
    ['1,5 years', '2024-12-15'],
    ['1 1/2 years', '2024-12-15'],
    ['1y6m', '2024-12-15'],
    ['9 years 2 months.', '2017-04-15'],
    ['8 years 0 months.', '2018-06-15'],
    ['34 years 0 months.', '1992-06-15'],
    ['10 days', '2026-06-05'],
  ])('%j means born about %s', (ageText, birthDate) =>
    expect(deskWithDog({ ageText }).dog).toMatchObject({ ageText, birthDate }),
  );

  it.each(['senior', 'young adult', '2-3 years', '10+ years', 'under 1 year', 'half a year'])(
    '%j is kept as text',
    (ageText) => expect(deskWithDog({ ageText }).dog).toMatchObject({ ageText, birthDate: null }),
  );

  it.each(['3', '1.5', '3.', '~3', 'about 3', '2 1/2'])('%j asks for its unit', (typed) =>
    expect(complaint(ageTextSchema, typed)).toMatch(/Add a unit/),
  );

  it('is questioned when no dog lives that long', () =>
    expect(complaint(ageTextSchema, '80 years')).toMatch(/Check the number/));
});

describe('a dog grows older', () => {
  it('so a puppy of 8 weeks is about 5 months, three months later', () => {
    const { dog } = deskWithDog({ ageText: '8 weeks' });
    expect(ageOn(dog, TODAY)).toEqual({ count: 8, unit: 'week', estimated: true });
    expect(ageOn(dog, '2026-09-15')).toEqual({ count: 5, unit: 'month', estimated: true });
    expect(ageOn(dog, '2029-06-15')).toEqual({ count: 3, unit: 'year', estimated: true });
  });

  it('from the day its age was typed, not the day its draft was finished', () => {
    const desk = new Desk();
    desk.send('createDog', { draft: true, ageText: '8 weeks', today: '2026-06-01' });
    desk.send('finishIntake', { name: 'Pip', ageText: '8 weeks', birthDate: null });
    expect(desk.dog.birthDate).toBe('2026-04-06');
  });

  it('on its birthday, when that is known', () => {
    const dog = { birthDate: '2023-06-16', ageText: null };
    expect(ageOn(dog, '2026-06-15')).toEqual({ count: 2, unit: 'year', estimated: false });
    expect(ageOn(dog, '2026-06-16')?.count).toBe(3);
  });
});

describe('an estimate never passes for a real birth date', () => {
  it.each([
    [{ birthDate: '2026-04-01' }, { birthDate: '2026-04-01', ageText: null }],
    [{ ageText: '2y' }, { birthDate: '2024-06-15', ageText: '2y' }],
    [{ ageText: 'senior' }, { birthDate: null, ageText: 'senior' }],
    [{ ageText: null }, { birthDate: null, ageText: null }],
    [{ birthDate: null }, { birthDate: null, ageText: null }],
    [{ color: 'Tan' }, { birthDate: '2026-04-20', ageText: '8 weeks' }],
  ])('when "8 weeks" is edited with %j', (edit, after) => {
    const desk = deskWithDog({ ageText: '8 weeks' });
    desk.send('updateDog', edit);
    expect(desk.dog).toMatchObject(after);
  });

  it("when its age lost to a teammate's", () => {
    const desk = deskWithDog();
    desk.send('updateDog', { ageText: 'senior' }, { at: 20, by: ben });
    expect(desk.send('updateDog', { ageText: '8 weeks' }, { at: 10 })).toEqual(['ageText']);
    expect(desk.dog).toMatchObject({ ageText: 'senior', birthDate: null });
  });

  it('and a real one outlasts a word such as "senior"', () => {
    const desk = deskWithDog({ birthDate: '2015-01-01' });
    desk.send('updateDog', { ageText: 'senior' });
    expect(ageOn(desk.dog, TODAY)).toEqual({ count: 11, unit: 'year', estimated: false });
  });
});

it('stops counting on the day that a dog died', () => {
  const closed = { kind: 'died', date: '2020-06-01', note: '' } as const;
  const dog = { birthDate: '2010-01-01', ageText: null, closed };
  expect(ageOn(dog, '2026-06-15')).toMatchObject({ count: 10, unit: 'year' });
});
