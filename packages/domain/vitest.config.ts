import { defineConfig } from 'vitest/config';

// The rules keep no state, so test files can share their modules. Property tests need the time.
export default defineConfig({ test: { isolate: false, testTimeout: 120_000 } });
