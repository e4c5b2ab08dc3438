import { zip } from 'es-toolkit/array';
import { oneAtATime } from './one-at-a-time.ts';

/** The version of what a phone stores. Raise it only together with a migration in `openShelf`. */
export const STORAGE_FORMAT = 1;

/** A device's key-value storage: AsyncStorage on a phone, IndexedDB in a browser. */
export interface DeviceStorage {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | null | undefined)[]>;
  setMany(entries: [string, string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Owner {
  uid: string;
  rescueId: string;
}

export class NewerStorage extends Error {
  override readonly name = 'NewerStorage';
}

export type ShelfEntry = [key: string, value: unknown];

/** One account's part of the device's storage, for one rescue. Calls take effect in order. */
export interface Shelf {
  keys(): Promise<string[]>;
  read<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  write(entries: ShelfEntry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Waits for the calls made so far, and refuses any more. */
  close(): Promise<void>;
}

const prefixOf = ({ uid, rescueId }: Owner) => `dogear/${uid}/${rescueId}/`;

export async function wipeShelf(storage: DeviceStorage, owner: Owner): Promise<void> {
  await storage.removeMany((await storage.keys()).filter((key) => key.startsWith(prefixOf(owner))));
}

export async function openShelf(storage: DeviceStorage, owner: Owner): Promise<Shelf> {
  const prefix = prefixOf(owner);
  const full = (key: string) => prefix + key;
  const inTurn = oneAtATime();
  let closed = false;
  const whileOpen = <Result>(work: () => Promise<Result>) =>
    closed ? Promise.reject(new Error('This copy of the rescue is closed.')) : inTurn(work);

  const shelf: Shelf = {
    keys: async () =>
      (await whileOpen(() => storage.keys()))
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: async (keys) =>
      (await whileOpen(() => storage.getMany(keys.map(full)))).map((text) =>
        text ? JSON.parse(text) : undefined,
      ),
    // A phone's storage takes an empty list for a mistake.
    async write(entries) {
      if (entries.length === 0) return;
      await whileOpen(() =>
        storage.setMany(entries.map(([key, value]) => [full(key), JSON.stringify(value)])),
      );
    },
    async remove(keys) {
      if (keys.length > 0) await whileOpen(() => storage.removeMany(keys.map(full)));
    },
    close() {
      closed = true;
      return inTurn(async () => {});
    },
  };

  const [format] = await shelf.read<number>(['format']);
  if (format === undefined) await shelf.write([['format', STORAGE_FORMAT]]);
  else if (format > STORAGE_FORMAT) throw new NewerStorage('A newer Dogear saved this data.');
  return shelf;
}

/** Everything stored as `folder/NAME`, by name, of the `keys` that the shelf had at the start. */
export async function readFolder<Value>(shelf: Shelf, keys: string[], folder: string) {
  const prefix = `${folder}/`;
  const inFolder = keys.filter((key) => key.startsWith(prefix));
  const stored = new Map<string, Value>();
  for (const [key, value] of zip(inFolder, await shelf.read<Value>(inFolder))) {
    if (value !== undefined) stored.set(key.slice(prefix.length), value);
  }
  return stored;
}
