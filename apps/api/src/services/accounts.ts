import { randomUUID } from 'node:crypto';
import { invalidFields, Refusal, type ParsedRequest } from '@dogear/domain';
import {
  deleteLoneAccount,
  findAccount,
  insertAccount,
  noResetCode,
  updateAccount,
  type AccountRow,
} from '../db/accounts.ts';
import { deleteSignInsOf } from '../db/sign-ins.ts';
import { asMember, type Caller, type Visitor } from './caller.ts';
import { thisInstant } from './clock.ts';
import { depart } from './departures.ts';
import { isRepeat, unlessRepeat } from './idempotency.ts';
import { digestOf, hashPassword, isPasswordOf } from './secrets.ts';
import { startSignIn } from './sign-ins.ts';
import { writeToRescue } from './write.ts';

const wrongCredentials = () =>
  new Refusal('wrongCredentials', 'The email or the password is wrong.');

function wrongResetCode() {
  const message = 'This code is wrong or has expired. Ask an admin for a new one.';
  return new Refusal('wrongResetCode', message, { code: message });
}

export async function login({ body }: ParsedRequest<'login'>, { db }: Visitor) {
  const account = await findAccount(db, 'email', body.email);
  if (!(await isPasswordOf(account, body.password)) || !account) throw wrongCredentials();
  const { id, passwordHash } = account;
  return db.transaction().execute(async (trx) => {
    // A password changed while this one was being checked must not leave a sign-in behind.
    const unchanged = await updateAccount(trx, { id, passwordHash }, { passwordHash });
    if (!unchanged) throw wrongCredentials();
    return startSignIn(trx, id);
  });
}

/** Whether this very request already set the account's password, and its reply was lost. */
const wasDoneFor = async (visitor: Visitor, account: AccountRow | undefined) =>
  account !== undefined && isRepeat({ ...visitor, account: { uid: account.id } });

/** Within a transaction, makes this the account's only sign-in. */
async function signInAfresh(visitor: Visitor, uid: string) {
  await unlessRepeat({ ...visitor, account: { uid } }, async () => {
    await deleteSignInsOf(visitor.db, uid);
  });
  return startSignIn(visitor.db, uid);
}

export async function register({ body }: ParsedRequest<'register'>, visitor: Visitor) {
  const { email, displayName, password } = body;
  const existing = await findAccount(visitor.db, 'email', email);
  if (await wasDoneFor(visitor, existing)) return login({ body }, visitor);

  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  return visitor.db.transaction().execute(async (db) => {
    if (!(await insertAccount(db, { id, email, displayName, passwordHash }))) {
      const message = 'This email already has an account. Sign in instead.';
      throw new Refusal('emailTaken', message, { email: message });
    }
    return signInAfresh({ ...visitor, db }, id);
  });
}

export async function resetPassword({ body }: ParsedRequest<'resetPassword'>, visitor: Visitor) {
  const { email, code, newPassword: password } = body;
  const account = await findAccount(visitor.db, 'email', email);
  if (await wasDoneFor(visitor, account)) return login({ body: { email, password } }, visitor);

  const resetCodeHash = digestOf(email, code);
  const expired = (account?.resetExpiresAt ?? '') <= thisInstant();
  if (account?.resetCodeHash !== resetCodeHash || expired) throw wrongResetCode();
  const changes = { passwordHash: await hashPassword(password), ...noResetCode };
  return visitor.db.transaction().execute(async (db) => {
    const unused = await updateAccount(db, { id: account.id, resetCodeHash }, changes);
    if (!unused) throw wrongResetCode();
    return signInAfresh({ ...visitor, db }, account.id);
  });
}

async function confirmPassword({ db, account }: Caller, field: string, typed: string) {
  if (!(await isPasswordOf(await findAccount(db, 'id', account.uid), typed))) {
    throw invalidFields({ [field]: 'That is not your password.' });
  }
}

export async function changePassword({ body }: ParsedRequest<'changePassword'>, caller: Caller) {
  await confirmPassword(caller, 'currentPassword', body.currentPassword);
  const id = caller.account.uid;
  const passwordHash = await hashPassword(body.newPassword);
  await caller.db.transaction().execute((db) =>
    unlessRepeat({ ...caller, db }, async () => {
      await updateAccount(db, { id }, { passwordHash, ...noResetCode });
      await deleteSignInsOf(db, id, digestOf(caller.token));
    }),
  );
}

async function eraseAccount({ db, account }: Caller): Promise<void> {
  if (!(await deleteLoneAccount(db, account.uid))) {
    throw new Refusal('conflict', 'Your account has just changed. Try again.');
  }
}

export async function deleteAccount({ body }: ParsedRequest<'deleteAccount'>, caller: Caller) {
  await confirmPassword(caller, 'password', body.password);
  if (!caller.account.rescueId) return eraseAccount(caller);
  await writeToRescue(asMember(caller), async (write) => {
    await depart(write, body.rescueName);
    await eraseAccount(write);
  });
}
