import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '@dogear/api/src/cli/serve.ts';
import { readSettings } from '@dogear/api/src/config/settings.ts';

// The one place where Dogear listens beyond loopback without TLS, so its data is always scratch.

const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tailscale|wg)/i;

function lanAddress(): string {
  const cards = Object.entries(networkInterfaces()).filter(([name]) => !VIRTUAL.test(name));
  const addresses = cards.flatMap(([, each]) => each ?? []);
  const lan = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lan?.address ?? '127.0.0.1';
}

const dataDir = mkdtempSync(join(tmpdir(), 'dogear-dev-'));
const address = process.env.HOST ?? lanAddress();
const settings = readSettings({
  PORT: process.env.PORT,
  HOST: process.env.HOST ?? '0.0.0.0',
  DATA_DIR: dataDir,
  LOG_LEVEL: 'warn',
});
const apiUrl = `http://${address}:${settings.port}`;
console.log(`Phones will call ${apiUrl}, unencrypted. Its data is deleted when you stop.`);

const expoProgram = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoProgram, 'start'], {
  cwd: join(import.meta.dirname, '../apps/mobile'),
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    ...process.env,
    APP_ENV: 'development',
    API_URL: apiUrl,
  },
  stdio: 'inherit',
});
// Expo takes Ctrl+C for itself.
expo.once('exit', () => process.kill(process.pid, 'SIGTERM'));

try {
  await serve(settings);
} finally {
  expo.kill();
  rmSync(dataDir, { recursive: true, force: true });
}
