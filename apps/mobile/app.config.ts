import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const isRelease = process.env.APP_ENV !== 'development';
const appId = isRelease ? 'app.dogear.rescue' : 'app.dogear.rescue.dev';

const BUILD_NUMBER = 1;

// Android allows AsyncStorage 6 MB unless told, which is about 900 dogs.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' } as const;

const config: ExpoConfig = {
  name: isRelease ? 'Dogear' : 'Dogear (development)',
  slug: 'dogear',
  description: 'Intake, medical records and placement for dog rescues.',
  scheme: 'dogear',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/themed-icon.png',
      backgroundColor: '#0062c6',
    },
  },
  web: { output: 'single', lang: 'en', favicon: './assets/favicon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH, reactCompiler: true },
  plugins: [
    'expo-font',
    'expo-image',
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 120,
        backgroundColor: '#f2f2f7',
        dark: { image: './assets/mark.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dogear uses the camera to photograph dogs and their paperwork.',
        photosPermission: 'Dogear adds the photos that you choose to a dog’s file.',
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL, allowsPlainHttp: !isRelease },
};

export default withGradleProperties(config, (gradle) => {
  const others = gradle.modResults.filter(
    (item) => !('key' in item) || item.key !== STORAGE_SIZE.key,
  );
  return { ...gradle, modResults: [...others, STORAGE_SIZE] };
});
