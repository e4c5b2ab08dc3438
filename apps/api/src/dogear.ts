import { runInSmallHeap } from './cli/small-heap.ts';

// Whatever Dogear writes holds people's details.
process.umask(0o077);

// A bundle of its own, so that a thread that only starts the server does not hold all of it too.
const main = new URL('main.js', import.meta.url);

if (process.argv[2] === 'serve') runInSmallHeap(main);
else await import(main.href);
