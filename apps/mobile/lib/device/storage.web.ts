import type { DeviceStorage } from '@dogear/client';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

// AsyncStorage is localStorage in a browser, which stops at 5 MB.
const store = createStore('dogear', 'records');

export const deviceStorage: DeviceStorage = {
  keys: () => keys<string>(store),
  getMany: (wanted) => getMany<string>(wanted, store),
  setMany: (entries) => setMany(entries, store),
  removeMany: (unwanted) => delMany(unwanted, store),
};
