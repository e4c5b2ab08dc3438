import { defineConfig } from 'vitest/config';

const support = 'test/operations/support';

const withOnlyNode = {
  include: ['src/**/*.test.ts', 'test/api/**/*.test.ts', 'test/operations/*.test.ts'],
  globalSetup: [`${support}/build-server.ts`],
};

const withRealServices = {
  include: [
    'test/operations/{backup,restore,formats,upgrade}.test.ts',
    'test/operations/full/*.test.ts',
  ],
  globalSetup: [`${support}/build-server.ts`, `${support}/start-services.ts`],
  testTimeout: 600_000,
  maxWorkers: 2,
};

export default defineConfig(({ mode }) => ({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    ...(mode === 'operations' ? withRealServices : withOnlyNode),
  },
}));
