import { join } from 'node:path';
import { root, runScript } from './steps.js';

// package.json runs this as `exec node … || node …`. Without `exec`, Debian's shell would swallow
// the stop signal that npm passes on; Windows has no `exec`, and goes on to the second half.

await runScript('install');
if (!process.argv.includes('--api-only')) await runScript('build-web');
await runScript('build-server');

// npm runs scripts in the checkout's root, but a relative setting means where the user typed it.
process.chdir(process.env.INIT_CWD ?? '.');
process.env.DATA_DIR ||= join(root, 'data');
process.argv.splice(2, Infinity, 'serve');
await import(new URL('../dist/dogear.js', import.meta.url));
