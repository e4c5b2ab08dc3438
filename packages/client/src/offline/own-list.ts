import { compareText } from '@dogear/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { FileCache } from './file-cache.ts';
import type { Shelf } from './shelf.ts';
import type { OwnItem, RescueState } from './state.ts';

export type OwnListName = 'queue' | 'notices' | 'uploads' | 'drafts';

export const inOrderMade = <Item extends OwnItem>(items: Item[]) =>
  items.sort((a, b) => compareText(a.at, b.at));

/** A list that exists only on this phone. Each item has its own key, so one write never risks another. */
export function ownList<Name extends OwnListName>(
  name: Name,
  { store, shelf, files }: { store: StoreApi<RescueState>; shelf: Shelf; files: FileCache },
) {
  type Item = RescueState[Name][number];
  const keyOf = (id: string) => `${name}/${id}`;
  const all = (): Item[] => store.getState()[name];
  const without = (ids: string[]) => all().filter(({ id }) => !ids.includes(id));

  const list = {
    all,
    find: (id: string) => all().find((item) => item.id === id),
    write: (items: Item[]) => files.writeMakingRoom(items.map((item) => [keyOf(item.id), item])),
    show(items: Item[]) {
      store.setState({ [name]: inOrderMade([...without(items.map(({ id }) => id)), ...items]) });
    },
    /** Shows the items only once they are on disk. */
    async put(items: Item[]) {
      await list.write(items);
      list.show(items);
    },
    async remove(ids: string[]) {
      if (ids.length === 0) return;
      store.setState({ [name]: without(ids) });
      await shelf.remove(ids.map(keyOf));
    },
  };
  return list;
}

export type OwnLists = { [Name in OwnListName]: ReturnType<typeof ownList<Name>> };
