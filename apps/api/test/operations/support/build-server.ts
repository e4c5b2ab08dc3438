import { join } from 'node:path';
import { runToEnd } from './processes.ts';

export const checkout = join(import.meta.dirname, '../../../../..');

export async function setup() {
  await runToEnd(process.execPath, ['scripts/build-server.js'], { cwd: checkout });
}
