import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a program and collects what it prints. */
export function launch(program, args, options = {}) {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (printed.stdout += chunk));
  child.stderr.on('data', (chunk) => (printed.stderr += chunk));
  child.on('error', (error) => (printed.stderr += error.message));
  let running = true;
  const ended = new Promise((resolve) => {
    child.on('close', (status) => {
      running = false;
      resolve({ status, ...printed });
    });
  });
  const output = () => printed.stdout + printed.stderr;

  return {
    pid: child.pid,
    ended,
    output,
    isRunning: () => running,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    async prints(pattern) {
      while (!pattern.test(output())) {
        if (!running) throw new Error(`${program} ended without printing ${pattern}:\n${output()}`);
        await sleep(10);
      }
      return pattern.exec(output());
    },
  };
}

export async function runToEnd(program, args, options) {
  const result = await launch(program, args, options).ended;
  if (result.status !== 0) throw new Error(`${program} failed:\n${result.stdout}${result.stderr}`);
  return result.stdout;
}
