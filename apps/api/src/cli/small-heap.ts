import { constants } from 'node:os';
import { parentPort, Worker } from 'node:worker_threads';

/**
 * V8 sizes its heap by the machine, and on a large one lets over 100 MB of garbage gather. The
 * server holds about 20 MB, so the old generation's limit only makes V8 collect sooner.
 */
const resourceLimits = {
  maxYoungGenerationSizeMb: 6,
  maxOldGenerationSizeMb: 512,
};

/** Runs this command in a worker: the one way to size a heap that needs no flag to `node`. */
export function runInSmallHeap(program: URL): void {
  const argv = process.argv.slice(2);
  const worker = new Worker(program, { argv, resourceLimits, stdout: true, stderr: true });
  worker.on('exit', (status) => (process.exitCode = status));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => worker.postMessage(signal));
  for (const name of ['stdout', 'stderr'] as const) {
    // A log that goes to a full disk loses lines, and must neither end the server nor stop for good.
    process[name].on('error', () => {});
    worker[name].on('data', (text) => process[name].write(text));
  }
}

/** In that worker, a signal acts as it would in a process: unless it is listened for, it ends it. */
export function hearStopSignals(): void {
  parentPort?.on('message', (signal: NodeJS.Signals) => {
    if (!process.emit(signal, signal)) process.exit(128 + constants.signals[signal]);
  });
  parentPort?.unref();
}
