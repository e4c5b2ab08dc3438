const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'color',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/device-mocks.js'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
