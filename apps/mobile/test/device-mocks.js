// Only the device is mocked. Screens, stores and rules are the real ones.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-linking', () => ({
  createURL: () => 'dogear://',
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
