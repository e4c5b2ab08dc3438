import { expoEnvironment, run, step } from './steps.js';

step(
  {
    title: 'Building the web app.',
    inputs: ['package-lock.json', 'apps/mobile', 'packages'],
    stamp: 'dist/web/.built',
  },
  () =>
    run('npx expo export apps/mobile --platform web --output-dir ../../dist/web', {
      env: expoEnvironment,
    }),
);
