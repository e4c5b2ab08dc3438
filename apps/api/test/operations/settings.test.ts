import { existsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { requireEncryption } from '../../src/config/encryption.ts';
import { readSettings } from '../../src/config/settings.ts';
import { installation, scratchFolder } from './support/installation.ts';
import { freePort } from './support/processes.ts';

const keys = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'never-print-this' };
const nobodyListens = `127.0.0.1:${await freePort()}`;

async function refusal(settings) {
  const { status, stderr } = await installation(settings).attempt('serve');
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toHaveLength(1);
  expect(stderr).not.toContain('never-print-this');
  return stderr;
}

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['HOST', { HOST: 'http://localhost' }],
  ['REQUESTS_PER_MINUTE', { REQUESTS_PER_MINUTE: '0' }],
  ['BEHIND_TLS_PROXY', { BEHIND_TLS_PROXY: 'perhaps' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
  ['DATABASE_URL', { DATABASE_URL: `mysql://me:never-print-this@${nobodyListens}/dogs` }],
  ['DATABASE_URL', { DATABASE_URL: `postgres://me:never-print-this@${nobodyListens}/dogs` }],
  ['TLS_KEY', { TLS_CERT: 'cert.pem' }],
  ['TLS_CERT', { TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' }],
  ['TLS_CERT', { TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename }],
  ['MEDIA_BUCKET_URL', { MEDIA_BUCKET_URL: 's3://photos', ...keys }],
  ['MEDIA_BUCKET_URL', { MEDIA_BUCKET_URL: `http://${nobodyListens}/photos`, ...keys }],
  ['S3_ACCESS_KEY_ID', { BACKUP_BUCKET_URL: `http://${nobodyListens}/backups` }],
])('a wrong %s stops the start with one line that names it: %j', async (name, settings) => {
  expect(await refusal(settings)).toMatch(new RegExp(`^${name} `));
});

test.each(['DATA_DIR', 'BACKUP_DIR'])('a %s that is a file stops the start', async (name) => {
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, '');
  expect(await refusal({ [name]: file })).toContain(name);
});

test('a port in use stops the start', async () => {
  const { url } = await installation().serve();
  expect(await refusal({ PORT: new URL(url).port })).toMatch(/^PORT .*in use/);
});

test('listening beyond loopback needs a certificate or a declared proxy', async () => {
  expect(await refusal({ HOST: '0.0.0.0' })).toMatch(/TLS_CERT and TLS_KEY, or BEHIND_TLS_PROXY/);
  const check = (settings) => () => requireEncryption(readSettings(settings));
  expect(check({ HOST: '::' })).toThrow(/unencrypted/);
  expect(check({ HOST: '127.0.0.1.example.org' })).toThrow(/unencrypted/);
  expect(check({ HOST: '0.0.0.0', BEHIND_TLS_PROXY: 'false' })).toThrow(/unencrypted/);
  expect(check({ HOST: '0.0.0.0', BEHIND_TLS_PROXY: 'true' })).not.toThrow();
  expect(check({ HOST: '0.0.0.0', TLS_CERT: 'a', TLS_KEY: 'b' })).not.toThrow();
});

test('settings are read as people write them', () => {
  const typed = { PORT: ' 8080 ', BEHIND_TLS_PROXY: 'Yes', LOG_LEVEL: 'WARN', DATABASE_URL: '' };
  expect(readSettings(typed)).toMatchObject({
    port: 8080,
    behindTlsProxy: true,
    logLevel: 'warn',
    databaseUrl: undefined,
  });
  expect(readSettings({})).toMatchObject({ port: 4280, host: '127.0.0.1' });
});

test.each([
  ['', '.dogear'],
  ['~/rescue', 'rescue'],
  ['our data', 'our data'],
])('DATA_DIR=%j keeps the data in %s, for its owner alone', async (DATA_DIR, folder) => {
  const site = installation({ DATA_DIR });
  await (await site.serve()).prints(/Backed up/);
  expect(existsSync(join(site.env.HOME, folder, 'backups'))).toBe(true);
  expect(statSync(join(site.env.HOME, folder)).mode & 0o777).toBe(0o700);
});

test.each([
  ['true', 401],
  ['false', 429],
])(
  "BEHIND_TLS_PROXY=%s decides whether a proxy's word counts",
  async (BEHIND_TLS_PROXY, another) => {
    const { url } = await installation({ BEHIND_TLS_PROXY }).serve();
    async function mistype(forwardedFor) {
      const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor };
      const body = JSON.stringify({ email: 'nobody@example.org', password: 'mistyped' });
      return (await fetch(`${url}/auth/login`, { method: 'POST', headers, body })).status;
    }
    for (let count = 0; count < 10; count++) await mistype(`198.51.100.${count}, 192.0.2.1`);
    expect(await mistype('198.51.100.99, 192.0.2.1')).toBe(429);
    expect(await mistype('192.0.2.2')).toBe(another);
  },
);
