import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  keep: (token: string) => SecureStore.setItemAsync(KEY, token),
  forget: () => SecureStore.deleteItemAsync(KEY),
};
