import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const program = join(import.meta.dirname, '../dist/dogear.js');

async function launch(settings: NodeJS.ProcessEnv) {
  // No other setting is passed on, so this can never write to a real database or bucket.
  const child = spawn(process.execPath, [program, 'serve'], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress(printed: Buffer) {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(String(printed)) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress).resume();
      resolve(address);
    });
    void ended.then(() => reject(new Error('The server stopped before it was listening.')));
  });
  return { url, pid: child.pid, stop: () => Promise.all([ended, child.kill()]) };
}

/** The built server, as an operator runs it, on scratch data that `stop` deletes. */
export async function startBuiltServer(settings: NodeJS.ProcessEnv = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'dogear-scratch-'));
  let running = await launch({ PORT: '0', ...settings, DATA_DIR: dataDir });
  const { url } = running;
  return {
    url,
    dataDir,
    pid: () => running.pid,
    async restart() {
      await running.stop();
      running = await launch({ ...settings, DATA_DIR: dataDir, PORT: new URL(url).port });
    },
    async stop() {
      await running.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;
