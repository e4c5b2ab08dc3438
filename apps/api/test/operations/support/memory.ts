import { readdirSync, readFileSync } from 'node:fs';
import { attempt, sumBy } from 'es-toolkit';
import { onTestFinished } from 'vitest';

const proc = (path) => readFileSync(`/proc/${path}`, 'utf8');
const megabytes = (status, name) => new RegExp(`${name}:\\s+(\\d+)`).exec(status)[1] / 1024;

/** The kernel lists a child under the thread that started it. */
const childrenOf = (pid) =>
  readdirSync(`/proc/${pid}/task`).flatMap(
    (thread) => attempt(() => proc(`${pid}/task/${thread}/children`).match(/\d+/g))[1] ?? [],
  );

/** Without the pages of Node and libvips, which it shares with the server. */
function decoderPeak(pid) {
  const status = proc(`${pid}/status`);
  return megabytes(status, 'VmHWM') - megabytes(status, 'RssFile');
}

/**
 * Its function gives the server's peak plus its decoders' peak, in megabytes, by the kernel's own
 * marks. What never reached a cap would never have been stopped by it.
 */
export function watchMemory(pid) {
  let decoders = 0;
  const watching = setInterval(() => {
    const unlessEnded = (child) => attempt(() => decoderPeak(child))[1] ?? 0;
    decoders = Math.max(decoders, sumBy(childrenOf(pid), unlessEnded));
  }, 10);
  onTestFinished(() => clearInterval(watching));
  return () => megabytes(proc(`${pid}/status`), 'VmHWM') + decoders;
}
