import type { Person } from './calls.ts';
import type { Dice } from './dice.ts';

const FIRST_NAMES = `Alicia Andre Beth Carlos Dana Devon Elena Frank Grace Hana Imani Jordan Kevin
  Lena Marcus Nadia Omar Priya Quinn Rosa Simon Tessa Victor Wendy`.split(/\s+/);
const LAST_NAMES = `Alvarez Bennett Chen Dawson Ellis Flores Greene Hughes Ibarra Jensen Kowalski
  Lindqvist Morales Nguyen Okafor Patel Reyes Sullivan Tran Whitaker`.split(/\s+/);
const STREETS = ['Pecan Street', 'Live Oak Lane', 'Mesquite Drive', 'Cedar Bend', 'Juniper Court'];
const TOWNS = ['Austin', 'Buda', 'Kyle', 'Round Rock', 'San Marcos', 'Georgetown'];

/** Somebody made up, with a phone number and an email domain that are reserved for fiction. */
export function samplePerson(dice: Dice): Person {
  const [first, last] = [dice.pick(FIRST_NAMES), dice.pick(LAST_NAMES)];
  return {
    name: `${first} ${last}`,
    phone: `(${dice.pick([210, 254, 361, 512, 737, 830, 979])}) 555-01${dice.digits(2)}`,
    email: `${first}.${last}${dice.digits(2)}@example.org`.toLowerCase(),
    address: `${dice.between(100, 9_800)} ${dice.pick(STREETS)}, ${dice.pick(TOWNS)}, TX`,
  };
}
