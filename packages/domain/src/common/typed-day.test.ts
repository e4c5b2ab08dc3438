import { expect, it } from 'vitest';
import { TODAY } from '../../test/desk.ts';
import { complaint } from '../../test/values.ts';
import { optionalTypedDay, readTypedDay, typedDay } from './typed-day.ts';

it.each([
  '3/4/2026',
  '03/04/26',
  '3-4-2026',
  '3.4.2026',
  ' 3 / 4 / 2026 ',
  '3–4–2026',
  '03042026',
  '030426',
  '2026-03-04',
  '2026/3/4',
  '20260304',
  'March 4, 2026',
  'mar. 4th 2026',
  'Wed, Mar 4, 2026',
  '4 March 2026',
  '04MAR26',
  '4-Mar-2026',
])('reads %j as 4 March 2026', (typed) =>
  expect(readTypedDay(typed, TODAY)).toEqual({ day: '2026-03-04' }),
);

it.each([
  ['Today', '2026-06-15'],
  ['yesterday ', '2026-06-14'],
  ['tomorrow', '2026-06-16'],
  ['Sept 1 2025', '2025-09-01'],
])('reads %j as %s', (typed, day) => expect(readTypedDay(typed, TODAY)).toEqual({ day }));

it.each([
  ['3/4', /Add the year/],
  ['March 4', /Add the year/],
  ['14/3/2026', /month first/],
  ['2/30/2026', /does not exist/],
  ['3/4/0226', /year/],
  ['0/4/2026', /month\/day\/year/],
  ['last spring', /month\/day\/year/],
])('says how to mend %j', (typed, advice) =>
  expect(complaint(typedDay(TODAY), typed)).toMatch(advice),
);

it('refuses tomorrow unless the field is for a day to come', () => {
  expect(typedDay(TODAY).parse('6/15/2026')).toBe(TODAY);
  expect(complaint(typedDay(TODAY), '6/16/2026')).toMatch(/future/);
  expect(typedDay(TODAY, { allowFuture: true }).parse('6/16/2026')).toBe('2026-06-16');
});

it('lets only an optional field be empty', () => {
  expect(optionalTypedDay(TODAY).parse('  ')).toBeNull();
  expect(complaint(typedDay(TODAY), '')).toBe('Enter a date.');
});

it('questions a day to come that is over five years away', () => {
  const due = typedDay(TODAY, { allowFuture: true });
  expect(due.parse('6/15/31')).toBe('2031-06-15');
  expect(complaint(due, '6/16/62')).toMatch(/over 5 years away/);
});
