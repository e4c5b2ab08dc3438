import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Chance that is the same for the same seed. */
export function seededDice(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    digits: (count: number) => Array.from({ length: count }, () => between(0, 9)).join(''),
  };
}

export type Dice = ReturnType<typeof seededDice>;
