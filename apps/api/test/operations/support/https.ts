import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { scratchFolder } from './installation.ts';
import { runToEnd } from './processes.ts';
import { stamp } from './volunteer.ts';

export async function selfSignedCertificate() {
  const cwd = scratchFolder();
  const args = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem
    -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1`;
  await runToEnd('openssl', args.split(/\s+/), { cwd });
  return { TLS_CERT: join(cwd, 'cert.pem'), TLS_KEY: join(cwd, 'key.pem') };
}

/** Trusts one authority and no other, which `fetch` cannot be told to do. */
export const httpsClient =
  (url, authorityFile) =>
  async (path, { body, headers } = {}) => {
    const sent = request(url + path, {
      ca: readFileSync(authorityFile),
      method: body ? 'POST' : 'GET',
      headers: { ...(body && { 'Content-Type': 'application/json' }), ...headers },
    });
    const [reply] = await once(sent.end(JSON.stringify(body)), 'response');
    return { status: reply.statusCode, headers: reply.headers, text: await text(reply) };
  };

export async function expectToTakeInADog(send) {
  const headers = {};
  const call = async (path, body) => JSON.parse((await send(path, { body, headers })).text);
  const login = { email: `${randomUUID()}@example.org`, password: randomUUID() };
  const { token } = await call('/auth/register', { ...login, displayName: 'Operations admin' });
  headers.Authorization = `Bearer ${token}`;
  await call('/rescues', { name: 'Secure Rescue', state: 'TX', contactEmail: login.email });
  await call(`/dogs/${randomUUID()}/finish-intake`, { name: 'Biscuit', ...stamp() });

  expect(await call('/dogs')).toMatchObject([{ name: 'Biscuit', status: 'OnHold' }]);
  const reply = await send('/health', { headers: { Origin: 'https://elsewhere.example' } });
  expect(reply.headers).toHaveProperty('strict-transport-security');
  expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
}
