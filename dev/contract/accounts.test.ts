import { describe, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, newAccount, newCoordinator, newRescue, User } from './support/users.ts';

onEachBackend((backend) => {
  const nobody = () => backend.connect({ token: () => null });

  async function signIn({ login }: User, typed = {}) {
    const { token } = await nobody().call('login', { body: { ...login, ...typed } });
    return new User(backend.connect({ token: () => token }), login);
  }

  it('tells its health to anyone, and nothing else', async () => {
    expect(await nobody().call('health', {})).toMatchObject({ status: 'ok' });
    await expectRefusal(nobody().call('listDogs', {}), 'notSignedIn');
    await expectRefusal(backend.connect({ token: () => 'made-up' }).call('me', {}), 'notSignedIn');
  });

  describe('registering', () => {
    it('makes an account with no rescue', async () => {
      const ana = await newAccount(backend);
      expect(await ana.read('me')).toEqual({
        uid: expect.any(String),
        email: ana.login.email,
        displayName: 'Ana',
        rescueId: null,
        role: null,
      });
      await expectRefusal(ana.read('listDogs'), 'noRescue');
    });

    it('refuses a taken email in any case, and a short password', async () => {
      const { login } = await newAccount(backend);
      const register = (typed: object) =>
        nobody().call('register', { body: { ...login, ...typed } });
      await expectRefusal(register({ email: login.email.toUpperCase() }), 'emailTaken');
      await expectRefusal(register({ password: 'short' }), 'invalid', 'password');
    });
  });

  it('signs in with an email in any case, and signs out one device only', async () => {
    const phone = await newAccount(backend);
    const tablet = await signIn(phone, { email: ` ${phone.login.email.toUpperCase()} ` });
    await phone.write('logout');
    await expectRefusal(phone.read('me'), 'notSignedIn');
    expect(await tablet.read('me')).toMatchObject({ email: phone.login.email });
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const ana = await newAccount(backend);
    const answerTo = (typed: object) => signIn(ana, typed).catch((refusal) => refusal.toJSON());
    const wrongPassword = await answerTo({ password: 'not the one' });
    expect(wrongPassword.code).toBe('wrongCredentials');
    expect(await answerTo({ email: 'unknown@example.org' })).toEqual(wrongPassword);
  });

  it('changes a password, which signs out the other devices', async () => {
    const phone = await newAccount(backend);
    const tablet = await signIn(phone);
    const change = (currentPassword: string) =>
      phone.write('changePassword', {}, { currentPassword, newPassword: 'three good dogs' });
    await expectRefusal(change('not the one'), 'invalid', 'currentPassword');
    await change(phone.login.password);
    await expectRefusal(tablet.read('me'), 'notSignedIn');
    await expectRefusal(signIn(phone), 'wrongCredentials');
    const again = await signIn(phone, { password: 'three good dogs' });
    expect(await again.read('me')).toEqual(await phone.read('me'));
  });

  describe('a reset code', () => {
    it('works once, and signs out every device', async () => {
      const ana = await newRescue(backend);
      const ben = await newCoordinator(backend, ana);
      const { uid, email } = await ben.read('me');
      const { code } = await ana.write('createResetCode', { uid });
      const reset = (typed: string) =>
        nobody().call('resetPassword', {
          body: { email, code: typed, newPassword: 'a new start' },
        });
      await expectRefusal(reset('WRONG'), 'wrongResetCode');
      const { token } = await reset(` ${code.toLowerCase()} `);
      expect(await backend.connect({ token: () => token }).call('me', {})).toMatchObject({ uid });
      await expectRefusal(ben.read('me'), 'notSignedIn');
      await expectRefusal(reset(code), 'wrongResetCode');
      await signIn(ben, { password: 'a new start' });
    });

    it('is made only by an admin, for a coordinator of their own rescue', async () => {
      const ana = await newRescue(backend);
      const ben = await newCoordinator(backend, ana);
      const { uid } = await ben.read('me');
      await expectRefusal(ben.write('createResetCode', { uid }), 'adminOnly');
      await expectRefusal(
        (await newRescue(backend)).write('createResetCode', { uid }),
        'forbidden',
      );
      await ana.write('updateMember', { uid }, { role: 'admin' });
      await expectRefusal(ana.write('createResetCode', { uid }), 'forbidden');
    });
  });

  it("deletes an account, and the rescue with its last member's", async () => {
    const ana = await newRescue(backend, { name: 'Short Lived' });
    const ben = await newCoordinator(backend, ana);
    const { password } = ana.login;
    await expectRefusal(ana.write('deleteAccount', {}, { password }), 'lastAdmin');
    await expectRefusal(ben.write('deleteAccount', {}, { password: 'no' }), 'invalid', 'password');
    await ben.write('deleteAccount', {}, { password });
    await expectRefusal(ben.read('me'), 'notSignedIn');
    await expectRefusal(signIn(ben), 'wrongCredentials');

    await expectRefusal(ana.write('deleteAccount', {}, { password }), 'invalid', 'rescueName');
    await ana.write('deleteAccount', {}, { password, rescueName: 'short lived' });
    const other = await newRescue(backend);
    expect(await other.read('searchRescues', { query: { q: 'Short Lived' } })).toEqual([]);
  });
});
