import { runExpo } from './steps.js';

// Hermes ships no compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

await runExpo([
  'export',
  ...['--platform', 'ios', '--platform', 'android', '--output-dir', '../../dist/phones'],
  ...(canCompile ? [] : ['--no-bytecode']),
]);
