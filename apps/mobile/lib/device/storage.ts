import type { DeviceStorage } from '@dogear/client';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage: DeviceStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
