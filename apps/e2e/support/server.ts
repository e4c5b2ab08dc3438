import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const program = join(import.meta.dirname, '../../../dist/dogear.js');

async function launch(dataDir: string, port: string) {
  const child = spawn(process.execPath, [program, 'serve'], {
    env: { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: port },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let printed = '';
  const url = await new Promise<string>((resolve, reject) => {
    function read(chunk) {
      printed = (printed + chunk).slice(-2000);
      const [address] = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(printed) ?? [];
      if (address) resolve(address);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('exit', () => reject(new Error(`The server stopped: ${printed}`)));
  });
  const stop = () => Promise.all([once(child, 'exit'), child.kill()]);
  return { url, stop };
}

/** The built server, as an operator runs it, on scratch data. */
export async function startServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'dogear-e2e-'));
  let running = await launch(dataDir, '0');
  const { url } = running;
  return {
    url,
    async restart() {
      await running.stop();
      running = await launch(dataDir, new URL(url).port);
    },
    async stop() {
      await running.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
