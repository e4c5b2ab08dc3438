import { afterEach, expect, test, vi } from 'vitest';
import { createResetCodeForEmail } from '../../src/services/reset-codes.ts';
import { foundRescue, recruit, serverForSuite, signUp, visit } from '../support/people.ts';
import { everythingStored } from '../support/stored.ts';

const server = serverForSuite();
const nobody = visit(server);
const newPassword = 'a new pass phrase';

const passDays = (days: number) => vi.setSystemTime(Date.now() + days * 24 * 60 * 60 * 1000);
afterEach(() => void vi.useRealTimers());

const reset = (email: string, code: string) =>
  nobody.verdict('POST /auth/reset-password', { email, code, newPassword });

test('passwords are stored as Argon2id, and tokens and reset codes as hashes', async () => {
  const admin = await foundRescue(server);
  const member = await recruit(server, admin);
  const key = { 'Idempotency-Key': 'one' };
  const { code } = await admin.must(`POST /members/${member.uid}/reset-code`, undefined, key);
  const stored = await everythingStored(server);
  expect(stored).toContain('$argon2id$v=19$m=7168,t=5,p=1$');
  for (const secret of [admin.password, admin.token, code]) expect(stored).not.toContain(secret);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await signUp(server);
  const password = 'not the password';
  const wrong = await nobody.send('POST /auth/login', { email, password });
  const unknown = await nobody.send('POST /auth/login', { email: `x${email}`, password });
  expect(wrong.verdict).toBe('401 wrongCredentials');
  expect(unknown.bytes).toEqual(wrong.bytes);
});

test('a password is the same however a keyboard composes its accents', async () => {
  const account = { email: 'zoe@example.org', displayName: 'Zoé', password: 'café au lait' };
  await nobody.must('POST /auth/register', account);
  const decomposed = { ...account, password: account.password.normalize('NFD') };
  expect(await nobody.verdict('POST /auth/login', decomposed)).toBe('200');
});

test('a token lasts 90 days from its last use, through a restart', async () => {
  const person = await signUp(server);
  await server.restart();
  for (const days of [89.9, 89.9]) {
    passDays(days);
    expect(await person.verdict('GET /me')).toBe('200');
  }
  passDays(90.1);
  expect(await person.verdict('GET /me')).toBe('401 notSignedIn');
});

test('reading writes nothing', async () => {
  const admin = await foundRescue(server);
  const before = await everythingStored(server);
  passDays(0.01);
  await admin.must('GET /sync');
  expect(await everythingStored(server)).toBe(before);
});

test('a wrong current password is a field error, and does not sign the caller out', async () => {
  const person = await signUp(server);
  const change = { currentPassword: 'wrong', newPassword };
  const changed = await person.send('POST /auth/change-password', change);
  const deleted = await person.send('POST /me/delete', { password: 'wrong' });
  expect([changed.verdict, deleted.verdict]).toEqual(['400 invalid', '400 invalid']);
  expect(changed.body.error.fields).toHaveProperty('currentPassword');
  expect(deleted.body.error.fields).toHaveProperty('password');
  expect(await person.verdict('GET /me')).toBe('200');
});

test("the operator's code resets an admin's password once, and ends every sign-in", async () => {
  const admin = await foundRescue(server);
  const { code } = await createResetCodeForEmail(server.db, ` ${admin.email.toUpperCase()} `);
  const verdicts = await Promise.all([1, 2].map(() => reset(admin.email, code.toLowerCase())));
  expect(verdicts.sort()).toEqual(['200', '400 wrongResetCode']);
  expect(await admin.verdict('GET /me')).toBe('401 notSignedIn');
  await expect(createResetCodeForEmail(server.db, 'no@example.org')).rejects.toThrow('No account');
});

test('a reset code ends after a day, and when its coordinator is promoted or removed', async () => {
  const admin = await foundRescue(server);
  const endings = [
    (uid: string) => admin.must(`PATCH /members/${uid}`, { role: 'admin' }),
    (uid: string) => admin.must(`DELETE /members/${uid}`),
    () => passDays(1.01),
  ];
  for (const end of endings) {
    const { uid, email } = await recruit(server, admin);
    const { code } = await admin.must(`POST /members/${uid}/reset-code`);
    await end(uid);
    expect(await reset(email, code)).toBe('400 wrongResetCode');
  }
});

test("an admin's reset codes end when that admin is demoted, is removed or leaves", async () => {
  const admin = await foundRescue(server);
  const endings = [
    (other) => admin.must(`PATCH /members/${other.uid}`, { role: 'coordinator' }),
    (other) => admin.must(`DELETE /members/${other.uid}`),
    (other) => other.must('POST /rescue/leave', {}),
  ];
  const { uid, email } = await recruit(server, admin);
  for (const end of endings) {
    const other = await recruit(server, admin);
    await admin.must(`PATCH /members/${other.uid}`, { role: 'admin' });
    const { code } = await other.must(`POST /members/${uid}/reset-code`);
    await end(other);
    expect(await reset(email, code)).toBe('400 wrongResetCode');
  }
});
