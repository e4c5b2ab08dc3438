import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '@dogear/domain';
import { createProgram } from './cli/program.ts';
import { hearStopSignals } from './cli/small-heap.ts';
import { causeOf, OperatorError } from './config/operator-error.ts';

// Once bundled, this file sits beside the web build.
const webRoot = join(import.meta.dirname, 'web');

hearStopSignals();

try {
  await createProgram(existsSync(join(webRoot, 'index.html')) ? webRoot : undefined).parseAsync();
} catch (error) {
  const isForeseen = error instanceof OperatorError || error instanceof Refusal;
  console.error(isForeseen ? error.message : `Dogear failed: ${causeOf(error)}`);
  process.exit(1);
}
