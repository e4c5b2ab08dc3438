import { once } from 'node:events';
import { request } from 'node:http';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { installation } from './support/installation.ts';
import { phone, stamp, withBiscuit } from './support/volunteer.ts';

test('--help explains every command', async () => {
  const site = installation();
  const overview = await site.run('--help');
  for (const command of ['serve', 'backup', 'restore', 'move', 'reset-password']) {
    expect(overview).toContain(command);
    expect(await site.run(command, '--help')).toContain(`Usage: dogear ${command}`);
  }
});

test('reset-password prints a code that sets a new password', async () => {
  const { site, admin } = await withBiscuit(installation());
  const { email } = admin.login;
  const [, code] = /code: (\S+)/.exec(await site.run('reset-password', ` ${email.toUpperCase()}`));
  const body = { email, code, newPassword: randomUUID() };
  const { token } = await phone(site).call('resetPassword', { body });
  expect(await phone(site, token).dogNames()).toEqual(['Biscuit']);

  expect(await site.attempt('reset-password', 'nobody@example.org')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^No account.*\n$/),
  });
});

test.each([['backup'], ['reset-password', 'a@example.org']])(
  '%s says so when it is pointed at no data',
  async (...args) => {
    expect(await installation().attempt(...args)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/no Dogear data.*DATA_DIR/),
    });
  },
);

test('a stop answers the request in hand, even when the signal comes twice', async () => {
  const { site, server, admin } = await withBiscuit(installation());
  const slow = request(`${server.url}/dogs`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  await admin.dogNames();
  server.stop('SIGINT');
  await server.prints(/Stopping/);
  server.stop('SIGINT');
  const [reply] = await once(slow.end(JSON.stringify({ name: 'Late', ...stamp() })), 'response');

  expect(reply.resume().statusCode).toBe(201);
  expect(await server.ended).toMatchObject({ status: 0 });
  await site.serve();
  expect(await admin.dogNames()).toEqual(['Biscuit', 'Late']);
});

test("the log is JSON, without tokens, passwords or people's details", async () => {
  const { server, admin } = await withBiscuit(installation({ LOG_LEVEL: 'debug' }));
  await admin.call('listDogs', { query: { q: 'Marguerite' } });
  const { stdout, stderr } = await server.stop();
  const entries = stdout.split('\n').filter((line) => line.startsWith('{'));
  expect(entries.map((line) => JSON.parse(line).msg)).toContain('Backed up');
  for (const secret of [admin.token, admin.login.email, admin.login.password, 'Marguerite']) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
