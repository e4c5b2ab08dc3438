import { range } from 'es-toolkit/math';
import { afterEach, expect, test, vi } from 'vitest';
import { foundRescue, recruit, serverForSuite, signUp, visit } from '../support/people.ts';

const server = serverForSuite({ requestsPerMinute: 40, trustProxy: true });
const nobody = visit(server);
afterEach(() => void vi.useRealTimers());

const tally = async (times: number, call: () => Promise<string>) => {
  const counts = {};
  for (const verdict of await Promise.all(range(times).map(call))) {
    counts[verdict] = (counts[verdict] ?? 0) + 1;
  }
  return counts;
};

test('requests are limited for each sign-in, until Retry-After has passed', async () => {
  const person = await signUp(server);
  const phone = visit(server, (await nobody.must('POST /auth/login', person.credentials)).token);
  expect(await tally(45, () => phone.verdict('GET /me'))).toEqual({ 200: 40, '429 tooFast': 5 });
  expect(await person.verdict('GET /me')).toBe('200');

  const seconds = Number((await phone.send('GET /me')).headers.get('Retry-After'));
  expect(seconds).toBeGreaterThan(0);
  expect(seconds).toBeLessThanOrEqual(60);
  vi.setSystemTime(Date.now() + seconds * 1000);
  expect(await phone.verdict('GET /me')).toBe('200');
});

test('thirty volunteers on one Wi-Fi register, join, mistype and sign in together', async () => {
  const admin = await foundRescue(server);
  const arrive = async () => {
    const { credentials } = await recruit(server, admin);
    await nobody.send('POST /auth/login', { ...credentials, password: 'a slip' });
    return nobody.verdict('POST /auth/login', credentials);
  };
  expect(await tally(30, arrive)).toEqual({ 200: 30 });
});

test('right passwords never count against an account', async () => {
  const { credentials } = await signUp(server);
  const signIn = () => nobody.verdict('POST /auth/login', credentials);
  expect(await tally(16, signIn)).toEqual({ 200: 16 });
});

test('ten wrong passwords stop that address for 15 minutes, and not the owner elsewhere', async () => {
  const { email, password } = await signUp(server);
  const signIn = (typed: string, address = '192.0.2.1') =>
    nobody.verdict('POST /auth/login', { email, password: typed }, { 'X-Forwarded-For': address });
  const guesses = await tally(14, () => signIn('a guess'));
  expect(guesses).toEqual({ '401 wrongCredentials': 10, '429 tooFast': 4 });
  expect(await signIn(password)).toBe('429 tooFast');
  expect(await signIn(password, '192.0.2.2')).toBe('200');
  vi.setSystemTime(Date.now() + 15 * 60_000);
  expect(await signIn(password)).toBe('200');
});

test.each([
  ['POST /rescues/join', { inviteCode: 'WRONG' }, '404 wrongInviteCode'],
  ['POST /auth/reset-password', { code: 'WRONG' }, '400 wrongResetCode'],
  ['POST /auth/change-password', { currentPassword: 'wrong' }, '400 invalid'],
  ['POST /me/delete', { password: 'wrong' }, '400 invalid'],
])('%s takes ten wrong guesses', async (route, guess, refusal) => {
  const { verdict, email } = await signUp(server);
  const body = { ...guess, email, newPassword: 'long enough' };
  expect(await tally(12, () => verdict(route, body))).toEqual({ [refusal]: 10, '429 tooFast': 2 });
});
