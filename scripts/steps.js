import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

// This file runs before anything is installed, so it uses Node alone.

export const root = join(import.meta.dirname, '..');

const stopSignals = ['SIGINT', 'SIGTERM'];

/** Runs a program to its end. If it fails or is stopped, this process ends too. */
export async function run(program, args, { cwd = '.', env, shell } = {}) {
  const child = spawn(program, args, {
    cwd: join(root, cwd),
    env: { ...process.env, ...env },
    shell,
    // All progress goes to stderr, since callers of `npm pack` read its stdout.
    stdio: ['inherit', process.stderr, 'inherit'],
  });
  const passOn = (signal) => child.kill(signal);
  for (const signal of stopSignals) process.on(signal, passOn);
  const [status] = await once(child, 'exit');
  for (const signal of stopSignals) process.off(signal, passOn);
  if (status !== 0 || child.killed) process.exit(status ?? 1);
}

export const runScript = (name) => run(process.execPath, [`scripts/${name}.js`]);

export const runExpo = (args, env) =>
  run(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd: 'apps/mobile',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

function addToHash(hash, path) {
  if (statSync(join(root, path)).isFile()) {
    hash.update(path).update(readFileSync(join(root, path)));
    return;
  }
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!/^(\.|node_modules$|dist$)/.test(name)) addToHash(hash, join(path, name));
  }
}

function fingerprintOf(inputs) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const input of inputs) addToHash(hash, input);
  return hash.digest('hex');
}

export const isDone = ({ inputs, stamp }) =>
  existsSync(join(root, stamp)) &&
  readFileSync(join(root, stamp), 'utf8') === fingerprintOf(inputs);

export function markDone({ inputs, stamp }, fingerprint = fingerprintOf(inputs)) {
  mkdirSync(dirname(join(root, stamp)), { recursive: true });
  writeFileSync(join(root, stamp), fingerprint);
}

/** Does `work` unless it has already been done for the same `inputs`. */
export async function step(about, work) {
  if (isDone(about)) return;
  const fingerprint = fingerprintOf(about.inputs);
  console.error(`▸ ${about.title}`);
  await work();
  markDone(about, fingerprint);
}

export const installing = {
  title: 'Installing packages. The first time takes a few minutes.',
  inputs: ['package-lock.json'],
  stamp: 'node_modules/.dogear-installed',
};
