import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { viewports } from './support/viewports.ts';

const chromium =
  process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  // Longer than the app's ten seconds between pulls.
  expect: { timeout: 25_000 },
  use: {
    viewport: viewports.phone,
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium, args: ['--disable-gpu', '--disable-quic'] },
  },
});
