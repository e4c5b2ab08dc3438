import { expect, test } from 'vitest';
import { blankContact } from '../common/contact.ts';
import { createdClocks } from '../common/last-write.ts';
import { fosterHomes, searchFosters } from './foster-homes.ts';

const foster = (id: string, details: object) => ({
  id,
  rescueId: 'ours',
  ...blankContact,
  ...createdClocks('2026-06-15T00:00:00.000Z'),
  ...details,
});

const homes = fosterHomes(
  [
    foster('munoz', { name: 'The Muñoz family', phone: '+1 (512) 555-0142', address: 'Elgin' }),
    foster('oneil', { name: "Pat O'Neil", phone: '737-555-0199 x4', email: 'pat@example.org' }),
  ],
  [
    { name: 'Biscuit', fosterId: 'munoz' },
    { name: 'Max', fosterId: null },
    { name: 'Pip', fosterId: 'munoz' },
  ],
);

test("a foster's dogs are those that name it", () => {
  expect(homes.map(({ dogs }) => dogs.map(({ name }) => name))).toEqual([['Biscuit', 'Pip'], []]);
});

test.each([
  [' ', ['munoz', 'oneil']],
  ['MUNOZ', ['munoz']],
  ['o’neil', ['oneil']],
  ['512.555', ['munoz']],
  ['1 737 555 0199', ['oneil']],
  ['pat@', ['oneil']],
  ['elgin', ['munoz']],
  ['bisc', ['munoz']],
  ['Max', []],
  ['unit 5', []],
  ['%', []],
])('searching fosters for "%s"', (typed, ids) =>
  expect(searchFosters(homes, typed).map(({ id }) => id)).toEqual(ids),
);
