import { afterEach, describe, expect, it, vi } from 'vitest';
import { deskWithDog, deskWithRecords } from '../../test/desk.ts';
import { complaint, refusalOf } from '../../test/values.ts';
import {
  addSpan,
  dateOf,
  dayOf,
  daysBetween,
  daySchema,
  instantSchema,
  latestDayOnEarth,
} from './day.ts';

describe('a calendar day', () => {
  it.each(['2026-02-30', '2026-02-29', '2026-04-31', '2026-13-01', '2026-00-10'])(
    'refuses %s, which does not exist',
    (day) => expect(complaint(daySchema, day)).toMatch(/does not exist/),
  );

  it('takes a leap day', () => expect(daySchema.parse(' 2024-02-29 ')).toBe('2024-02-29'));

  it('is never an instant', () =>
    expect(complaint(daySchema, '2026-03-01T00:00:00Z')).toMatch(/YYYY-MM-DD/));

  it.each(['0226-03-01', '2206-03-01'])('questions the year of %s', (day) =>
    expect(complaint(daySchema, day)).toMatch(/year/),
  );

  it.each([
    ['2026-01-31', { months: 1 }, '2026-02-28'],
    ['2024-01-31', { months: 1 }, '2024-02-29'],
    ['2024-02-29', { years: 1 }, '2025-02-28'],
    ['2026-05-31', { months: 9 }, '2027-02-28'],
    ['2026-12-20', { weeks: 2 }, '2027-01-03'],
  ])('%s + %o is %s', (day, span, sum) => expect(addSpan(day, span)).toBe(sum));
});

describe('the future', () => {
  it('starts after the last day that has begun on earth, at UTC+14', () => {
    expect(latestDayOnEarth('2026-06-15T09:59:59.999Z')).toBe('2026-06-15');
    expect(latestDayOnEarth('2026-06-15T10:00:00.000Z')).toBe('2026-06-16');
  });

  const date = '2026-06-16';
  it.each([
    ['updateDog', { birthDate: date }, 'birthDate'],
    ['updateDog', { intakeDate: date }, 'intakeDate'],
    ['updateDog', { leavingAdopted: { reason: 'returned', date } }, 'leavingAdopted.date'],
    ['addRecord', { type: 'note', date }, 'date'],
    ['finishIntake', { records: [{ type: 'note' }, { type: 'note', date }] }, 'records.1.date'],
    ['addAdopter', { name: 'Kim', applicationDate: date }, 'applicationDate'],
    ['markAdopted', { adoptedDate: date }, 'adoptedDate'],
    ['closeFile', { kind: 'died', date }, 'date'],
  ] as const)('is refused in %s %j', (type, body, field) => {
    const refusal = refusalOf(() => deskWithDog().send(type, body));
    expect(refusal?.fields).toEqual({ [field]: expect.stringMatching(/future/) });
  });

  it('is allowed for a due date', () => {
    const desk = deskWithRecords({ shot: { type: 'vaccine', nextDue: '2029-06-15' } });
    expect(desk.record('shot')?.nextDue).toBe('2029-06-15');
  });
});

it('reads an instant with any offset as UTC', () =>
  expect(instantSchema.parse('2026-06-15T23:30:00-10:00')).toBe('2026-06-16T09:30:00.000Z'));

it("dates a record by its author's day, not by UTC's", () => {
  const desk = deskWithRecords({ note: { type: 'note', today: '2026-06-14' } });
  expect(desk.record('note')?.date).toBe('2026-06-14');
});

describe.each([
  ['Pacific/Honolulu', '2026-06-16T09:30:00Z'],
  ['America/New_York', '2026-06-16T03:30:00Z'],
  ['Pacific/Auckland', '2026-06-15T11:30:00Z'],
])('on a phone in %s', (zone, halfPastEleven) => {
  afterEach(() => vi.unstubAllEnvs());

  it('23:30 is still today, and half an hour later is tomorrow', () => {
    vi.stubEnv('TZ', zone);
    expect(dayOf(new Date(halfPastEleven))).toBe('2026-06-15');
    expect(dayOf(new Date(Date.parse(halfPastEleven) + 30 * 60_000))).toBe('2026-06-16');
  });

  // The middle days are when New York's clocks change, then Auckland's.
  it.each([
    ['2026-03-07', '2026-03-08', '2026-03-09'],
    ['2026-10-31', '2026-11-01', '2026-11-02'],
    ['2026-04-04', '2026-04-05', '2026-04-06'],
    ['2026-09-26', '2026-09-27', '2026-09-28'],
  ])('%s, %s and %s follow one another', (before, day, after) => {
    vi.stubEnv('TZ', zone);
    expect(dayOf(dateOf(day))).toBe(day);
    expect(dayOf(new Date(`${day}T23:30:00`))).toBe(day);
    expect([addSpan(before, { days: 1 }), addSpan(day, { days: 1 })]).toEqual([day, after]);
    expect(daysBetween(before, after)).toBe(2);

    const desk = deskWithRecords({ doxy: { type: 'doxy', date: '2026-01-01', nextDue: day } });
    expect(desk.alerts(day)).toMatchObject([{ level: 'dueSoon', dueDate: day }]);
    expect(desk.alerts(after)).toMatchObject([{ level: 'overdue', dueDate: day }]);
  });
});
