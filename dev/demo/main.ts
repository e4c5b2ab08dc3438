import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { seedDemo } from './index.ts';

const program = join(import.meta.dirname, '../../dist/dogear.js');
const dataDir = mkdtempSync(join(tmpdir(), 'dogear-demo-'));

// No other setting is passed on, so the demo can never write to a real database or bucket.
const server = spawn(process.execPath, [program, 'serve'], {
  env: { DATA_DIR: dataDir, PORT: process.env.PORT ?? '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.once('close', (status) => {
  rmSync(dataDir, { recursive: true, force: true });
  process.exit(process.exitCode ?? status);
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => server.kill());

const serverUrl = await new Promise<string>((resolve) => {
  createInterface(server.stdout).on('line', (line) => {
    const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (address) resolve(address);
  });
});

try {
  console.error('▸ Filling the demo rescue');
  const logins = await seedDemo(serverUrl);
  console.log(`\nThe demo is at ${serverUrl}/app/\n`);
  for (const [role, { email, password }] of Object.entries(logins)) {
    console.log(`  ${role.padEnd(13)}${email.padEnd(21)}${password}`);
  }
  console.log('\nIts people and dogs are made up. Ctrl+C stops it and deletes its data.');
} catch (error) {
  if (!server.killed) console.error(error);
  process.exitCode = 1;
  server.kill();
}
