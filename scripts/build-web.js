import { runExpo, step } from './steps.js';

await step(
  {
    title: 'Building the web app.',
    inputs: ['package-lock.json', 'apps/mobile', 'packages'],
    stamp: 'dist/web/.built',
  },
  () =>
    runExpo(['export', '--platform', 'web', '--output-dir', '../../dist/web'], {
      WEB_BASE_PATH: '/app',
    }),
);
