import { join } from 'node:path';
import { root, runExpo, step } from './steps.js';

const BASE_PATH = '/app';
const output = join(root, 'dist/web');

/** The service worker holds every file of the app, so that a reload with no signal opens it. */
async function writeServiceWorker() {
  // Loaded only here, since it takes a second that a start with nothing to build can do without.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(output, 'service-worker.js'),
    globDirectory: output,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    // A file named after its content can come from the browser's cache, with no second download.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: `${BASE_PATH}/index.html`,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

await step(
  {
    title: 'Building the web app.',
    inputs: ['package-lock.json', 'apps/mobile', 'packages', 'scripts/build-web.js'],
    stamp: 'dist/web/.built',
  },
  async () => {
    await runExpo(['export', '--platform', 'web', '--output-dir', '../../dist/web'], {
      WEB_BASE_PATH: BASE_PATH,
    });
    await writeServiceWorker();
  },
);
