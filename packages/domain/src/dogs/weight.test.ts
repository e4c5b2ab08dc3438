import { expect, it } from 'vitest';
import { complaint } from '../../test/values.ts';
import { weightSchema } from './weight.ts';

it.each([
  [42, 42],
  ['42', 42],
  ['42.5', 42.5],
  ['42,5', 42.5],
  ['42 lbs', 42],
  [' 42LB. ', 42],
  ['42#', 42],
  ['about 42 pounds', 42],
  ['~42', 42],
  ['.5', 0.5],
  ['42 1/2 lbs', 42.5],
  ['42½', 42.5],
  ['19 kg', 41.9],
  ['19,5kg', 43],
  ['8 oz', 0.5],
  ['3 lb 8 oz', 3.5],
  ['3lbs, 4oz', 3.25],
  ['0', 0],
  [250, 250],
  ['', null],
  [null, null],
])('reads %j as %j lb', (typed, pounds) => expect(weightSchema.parse(typed)).toBe(pounds));

it.each([-1, '-1', 250.1, '251 lbs', '114 kg'])('refuses %j as out of range', (typed) =>
  expect(complaint(weightSchema, typed)).toMatch(/between 0 and 250/),
);

it.each(['heavy', '40-45', '42 stone', '4 2', '1e2', '4.2.1', '42 constructor', NaN, true])(
  'shows how to write a weight in place of %j',
  (typed) => expect(complaint(weightSchema, typed)).toMatch(/such as 42/),
);

it('does not guess whether a comma marks thousands', () =>
  expect(complaint(weightSchema, '1,250')).toMatch(/1250 or 1\.25/));
