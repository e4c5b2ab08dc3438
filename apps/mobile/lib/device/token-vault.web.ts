import { deviceStorage } from './storage';

const KEY = 'session-token';

/** A browser has no keychain, so the token stays in this origin's own storage. */
export const tokenVault = {
  read: async () => (await deviceStorage.getMany([KEY]))[0] ?? null,
  keep: (token: string) => deviceStorage.setMany([[KEY, token]]),
  forget: () => deviceStorage.removeMany([KEY]),
};
