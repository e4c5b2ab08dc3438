import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

// This file runs before anything is installed, so it uses Node alone.

export const root = join(import.meta.dirname, '..');

export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function run(command, { cwd = '.', env } = {}) {
  const { status } = spawnSync(command, {
    cwd: join(root, cwd),
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function addToHash(hash, path) {
  if (statSync(join(root, path)).isFile()) {
    hash.update(path).update(readFileSync(join(root, path)));
    return;
  }
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!/^(\.|node_modules$|dist$)/.test(name)) addToHash(hash, join(path, name));
  }
}

/** Does `work` unless it has already been done for these `inputs`. */
export function step({ title, inputs, stamp }, work) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const input of inputs) addToHash(hash, input);
  const fingerprint = hash.digest('hex');
  const stampPath = join(root, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === fingerprint) return;

  console.log(`▸ ${title}`);
  work();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, fingerprint);
}
