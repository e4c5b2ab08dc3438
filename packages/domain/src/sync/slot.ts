import { Refusal } from '../common/refusal.ts';

/** What a store holds under an id: the thing, the mark that it was deleted, or nothing yet. */
export type Slot<Item> = Item | 'deleted' | undefined;

export function requireItem<Item extends object>(slot: Slot<Item>, noun: string): Item {
  if (slot === 'deleted') throw new Refusal('deleted', `This ${noun} was deleted.`);
  if (!slot) throw new Refusal('notFound', `There is no such ${noun}.`);
  return slot;
}
