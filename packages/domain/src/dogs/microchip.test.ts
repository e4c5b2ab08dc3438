import { expect, it } from 'vitest';
import { complaint } from '../../test/values.ts';
import { microchipSchema } from './microchip.ts';

it.each([
  ['985112000123456', '985112000123456'],
  ['985 112 000 123 456\r\n', '985112000123456'],
  ['985.112000123456', '985112000123456'],
  ['FDX-B 985-112-000-123-456', '985112000123456'],
  ['FDXB: 985112000123456', '985112000123456'],
  ['#985112000123456', '985112000123456'],
  ['\u202d985–112000123456\u202c', '985112000123456'],
  ['AVID*012*345*678', '012345678'],
  ['avid 012 345 678', '012345678'],
  ['0A11675477', '0A11675477'],
  ['fdxa 4c21 07 19ab', '4C210719AB'],
  ['  ', null],
  [null, null],
])('reads %j as %j', (typed, chip) => expect(microchipSchema.parse(typed)).toBe(chip));

it.each(['12345', '12345678', '12345678901', '98511200012345', '9851120001234567', 'AVID', '--'])(
  'gives %j the length error',
  (typed) => expect(complaint(microchipSchema, typed)).toMatch(/9, 10 or 15 digits/),
);

it.each([
  ['OA11675477', /letter O/],
  ['98511200o123456', /letter O/],
  ['123456E78', /Only 10-digit/],
  ['98511200012345A', /Only 10-digit/],
  ['0G11675477', /“G”/],
  ['9.85112E+14', /“\+”/],
  ['none', /“N”/],
  [123456789, /as text/],
])('says what is wrong with %j', (typed, reason) =>
  expect(complaint(microchipSchema, typed)).toMatch(reason),
);
