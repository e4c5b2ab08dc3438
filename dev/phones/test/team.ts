import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../../apps/api/test/support/test-server.ts';
import { serverAt } from '../../sample/sign-up.ts';
import { phoneOf } from './phone.ts';

const NAMES = ['Avery', 'Blake', 'Casey'];

/** A new rescue whose members each have a synced phone. `server` is its admin's direct line. */
export async function teamOn(connect, size = 2) {
  const lines = [];
  for (const displayName of NAMES.slice(0, size)) {
    const body = { displayName, email: `${randomUUID()}@example.org`, password: randomUUID() };
    const { token } = await connect({ token: () => null }).call('register', { body });
    lines.push(connect({ token: () => token }));
  }
  const [server, ...others] = lines;
  const { inviteCode } = await server.call('createRescue', {
    body: { name: 'Second Chance Dogs', state: 'TX', contactEmail: 'team@example.org' },
  });
  for (const line of others) await line.call('joinRescue', { body: { inviteCode } });
  const phones = await Promise.all(lines.map((line) => phoneOf(line)));
  const syncAll = async () => {
    for (const phone of [...phones, ...phones]) await phone.sync();
  };
  await syncAll();
  return { server, phones, syncAll };
}

/** Starts the real server for the file's tests, and returns how to connect to it. */
export function realServer(options = undefined) {
  let server;
  beforeAll(async () => void (server = await startTestServer(options)));
  afterAll(() => server.stop());
  return (device) => serverAt(server.url).connect(device);
}
