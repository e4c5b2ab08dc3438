import { chromiumOptions } from '@dogear/dev/chromium';
import { defineConfig } from '@playwright/test';
import { viewports } from './support/viewports.ts';

export default defineConfig({
  projects: ['tests', 'screenshots'].map((name) => ({ name, testDir: name })),
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  // A test that needs its second go is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  // Longer than the app's ten seconds between pulls.
  expect: { timeout: 25_000 },
  use: {
    viewport: viewports.phone,
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
