import Constants from 'expo-constants';

export const defaultServerUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';
