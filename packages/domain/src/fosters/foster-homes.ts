import { foldText } from '../common/text.ts';
import type { Dog } from '../dogs/dog.ts';
import { phoneDigits } from '../placement/phone-number.ts';
import type { Foster } from './foster.ts';

type Fostered = Pick<Dog, 'name' | 'fosterId'>;

export type FosterHome<Item = Fostered> = Foster & { dogs: Item[] };

/** Each foster with its dogs: those that name it, whatever their status. */
export function fosterHomes<Item extends Fostered>(fosters: Foster[], dogs: Item[]) {
  const homes = new Map<string | null, FosterHome<Item>>(
    fosters.map((foster) => [foster.id, { ...foster, dogs: [] }]),
  );
  for (const dog of dogs) homes.get(dog.fosterId)?.dogs.push(dog);
  return [...homes.values()];
}

/** Finds fosters by name, email, address, the digits of a phone, or the name of a dog they have. */
export function searchFosters<Home extends FosterHome>(homes: Home[], typed: string): Home[] {
  const text = foldText(typed);
  if (!text) return homes;
  const digits = /\p{L}/u.test(text) ? '' : phoneDigits(text);
  return homes.filter(
    ({ name, email, address, phone, dogs }) =>
      (digits !== '' && phoneDigits(phone).includes(digits)) ||
      [name, email, address, ...dogs.map((dog) => dog.name)].some((value) =>
        foldText(value).includes(text),
      ),
  );
}
