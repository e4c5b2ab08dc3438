import { configDefaults, defineConfig } from 'vitest/config';

// The shelter replay needs a file that is not in the repository, so it runs only when asked for.
export default defineConfig(({ mode }) => ({
  test: {
    ...(mode === 'shelter'
      ? { include: ['shelter/*.test.ts'] }
      : { exclude: [...configDefaults.exclude, 'shelter/**'] }),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
