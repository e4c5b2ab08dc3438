import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serverForSuite, visit } from '../support/people.ts';

const PAGE = '<!doctype html><title>Dogear</title>';
const BUNDLE = '_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const FONT = 'assets/__node_modules/@fonts/Inter.0123456789abcdef0123456789abcdef.ttf';
const CONTENT = 'console.log(1);\n'.repeat(1_000);

const folder = mkdtempSync(join(tmpdir(), 'dogear-web-'));
const webRoot = join(folder, 'web');
const files = {
  'index.html': PAGE,
  [BUNDLE]: CONTENT,
  [FONT]: CONTENT,
  '../beside.txt': 'private',
};
for (const [name, content] of Object.entries(files)) {
  mkdirSync(dirname(join(webRoot, name)), { recursive: true });
  writeFileSync(join(webRoot, name), content);
}
afterAll(() => rmSync(folder, { recursive: true }));

const browser = visit(serverForSuite({ webRoot }));

test('the root leads to the app', async () => {
  const { status, headers } = await browser.send('GET /');
  expect([status, headers.get('Location')]).toEqual([302, '/app/']);
});

test.each(['/app', '/app/', '/app/dogs/123?q=a.b'])('%s is the page, never stale', async (path) => {
  const { status, bytes, headers } = await browser.send(`GET ${path}`);
  expect([status, bytes.toString(), headers.get('Cache-Control')]).toEqual([200, PAGE, 'no-cache']);
});

test.each([BUNDLE, FONT])('%s is compressed and kept for a year', async (name) => {
  const { bytes, headers } = await browser.send(`GET /app/${name}`);
  expect(bytes.toString()).toBe(CONTENT);
  expect(headers.get('Content-Encoding')).toMatch(/gzip|br/);
  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test.each(['GET /app/gone.js', 'GET /app/..%2fbeside.txt', 'POST /app/dogs'])(
  '%s is not found',
  async (route) => expect(await browser.verdict(route)).toBe('404 notFound'),
);

test('the page may use its own scripts, inline styles and local pictures, and nothing else', async () => {
  const { headers } = await browser.send('GET /app/');
  const policy = headers.get('Content-Security-Policy');
  expect(policy).toContain("default-src 'self';style-src 'self' 'unsafe-inline';");
  expect(policy).toMatch(/img-src 'self' blob: data:;.*connect-src 'self' blob: data:;/);
  expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Strict-Transport-Security')).toContain('max-age');
});

test.each(['OPTIONS /dogs', 'GET /health'])('%s lets no other origin in', async (route) => {
  const asking = { Origin: 'https://example.org', 'Access-Control-Request-Method': 'GET' };
  const { headers } = await browser.send(route, undefined, asking);
  expect([...headers.keys()].filter((name) => name.startsWith('access-control'))).toEqual([]);
});
