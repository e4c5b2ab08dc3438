import { invalidFields, Refusal } from '@dogear/domain';
import type { Handlers } from './caller.ts';
import { leaveRescue } from './team.ts';
import type { FakeAccount, World } from './world.ts';

const accountWith = (world: World, email: string) =>
  [...world.accounts.values()].find((account) => account.email === email);

function signIn(world: World, { uid }: FakeAccount) {
  const token = world.newId();
  world.signIns.set(token, uid);
  return { token };
}

function replacePassword(world: World, account: FakeAccount, password: string, keptToken?: string) {
  account.password = password;
  account.reset = undefined;
  for (const [token, uid] of world.signIns) {
    if (uid === account.uid && token !== keptToken) world.signIns.delete(token);
  }
}

function checkPassword(account: FakeAccount, typed: string, field: string): void {
  if (typed !== account.password) throw invalidFields({ [field]: 'That is not your password.' });
}

export const accountHandlers = {
  health: () => ({ status: 'ok', version: 'fake' }),

  register({ body }, { world }) {
    if (accountWith(world, body.email)) {
      const message = 'This email already has an account. Sign in instead.';
      throw new Refusal('emailTaken', message, { email: message });
    }
    const account = { uid: world.newId(), ...body };
    world.accounts.set(account.uid, account);
    return signIn(world, account);
  },

  login({ body }, { world }) {
    const account = accountWith(world, body.email);
    if (account?.password !== body.password) {
      throw new Refusal('wrongCredentials', 'The email or the password is wrong.');
    }
    return signIn(world, account);
  },

  logout(_, { world, token }) {
    world.signIns.delete(token);
  },

  changePassword({ body }, { world, account, token }) {
    checkPassword(account, body.currentPassword, 'currentPassword');
    replacePassword(world, account, body.newPassword, token);
  },

  resetPassword({ body }, { world }) {
    const account = accountWith(world, body.email);
    if (account?.reset?.code !== body.code || account.reset.expiresAt <= world.now()) {
      const message = 'This code is wrong or has expired. Ask an admin for a new one.';
      throw new Refusal('wrongResetCode', message, { code: message });
    }
    replacePassword(world, account, body.newPassword);
    return signIn(world, account);
  },

  me(_, { account: { uid, email, displayName, membership } }) {
    return { uid, email, displayName, rescueId: null, role: null, ...membership };
  },

  deleteAccount({ body }, caller) {
    const { world, account } = caller;
    checkPassword(account, body.password, 'password');
    if (account.membership) leaveRescue({ body }, caller);
    world.accounts.delete(account.uid);
  },
} satisfies Partial<Handlers>;
