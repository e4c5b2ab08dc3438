import { dayOf, type DogearApi, type DogSummary, type Instant, type Member } from '@dogear/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inOrderMade, ownList, type OwnListName, type OwnLists } from './own-list.ts';
import { openServerCopy, type ServerCopy } from './server-copy.ts';
import { openShelf, readFolder, type DeviceStorage, type Shelf } from './shelf.ts';
import type { RescueEvent, RescueState } from './state.ts';

/** What the offline copy needs of the device that it runs on. */
export interface Device {
  storage: DeviceStorage;
  now: () => Date;
  newId: () => string;
  /** Deletes a picture that was kept for upload. */
  dropPicture: (localUri: string) => Promise<void>;
}

export interface PhoneOptions {
  api: DogearApi;
  member: Member;
  device: Device;
  onEvent: (event: RescueEvent) => void;
}

/** The parts that the editing, sending, pulling and uploading modules share. */
export interface Phone extends Omit<PhoneOptions, 'member'>, OwnLists {
  shelf: Shelf;
  copy: ServerCopy;
  store: StoreApi<RescueState>;
  /** What the store's `dogsById` reads. */
  shownDogs: Map<string, DogSummary>;
  /** Queue entries and uploads that the server has taken, and that no pull has brought back yet. */
  acknowledged: Set<string>;
  /** Queue entries that the server broke on during this sync. */
  faulted: Set<string>;
  closed: boolean;
  today: () => string;
  /** Now by the server's clock, and later than both the last stamp and `after`. */
  stamp: (after?: Instant) => Instant;
}

export async function openPhone({ member, ...options }: PhoneOptions): Promise<Phone> {
  const { device } = options;
  const shelf = await openShelf(device.storage, member);
  const keys = await shelf.keys();
  const copy = await openServerCopy(shelf, keys);
  const stored = async <Name extends OwnListName>(name: Name) =>
    inOrderMade([...(await readFolder<RescueState[Name][number]>(shelf, keys, name)).values()]);
  const own = {
    queue: await stored('queue'),
    notices: await stored('notices'),
    uploads: await stored('uploads'),
    drafts: await stored('drafts'),
  };
  const store = createStore<RescueState>(() => ({
    member,
    dogs: [],
    dogsById: new Map(),
    files: new Map(),
    fosters: [],
    runs: [],
    team: null,
    complete: copy.position().complete,
    reach: 'online',
    ...own,
  }));

  // The device's clock may have been set back since these were made, and new ones must follow them.
  let lastStamp = Math.max(
    0,
    ...Object.values(own).map((items) => Date.parse(items.at(-1)?.at ?? '') || 0),
  );
  const parts = { store, shelf, files: copy.files };
  return {
    ...options,
    shelf,
    copy,
    store,
    queue: ownList('queue', parts),
    notices: ownList('notices', parts),
    uploads: ownList('uploads', parts),
    drafts: ownList('drafts', parts),
    shownDogs: new Map(),
    acknowledged: new Set(),
    faulted: new Set(),
    closed: false,
    today: () => dayOf(device.now()),
    stamp(after) {
      const corrected = device.now().getTime() + copy.position().clockOffsetMs;
      lastStamp = Math.max(corrected, lastStamp + 1, after ? Date.parse(after) + 1 : 0);
      return new Date(lastStamp).toISOString();
    },
  };
}
