import { Refusal } from '@dogear/domain';
import { isOutage } from '../db/outage.ts';
import {
  deleteSignIn,
  deleteSignInsUnusedSince,
  findSignIn,
  insertSignIn,
  touchSignIn,
} from '../db/sign-ins.ts';
import type { Database } from '../db/tables.ts';
import type { Caller, Visitor } from './caller.ts';
import { DAY_MS, HOUR_MS, instantIn, thisInstant } from './clock.ts';
import { digestOf, newToken } from './secrets.ts';

/** A use is written down once an hour, so a token is given that hour on top of its 90 days. */
const USE_NOTED_EVERY_MS = HOUR_MS;
const oldestLivingUse = () => instantIn(-90 * DAY_MS - USE_NOTED_EVERY_MS);

const notSignedIn = () => new Refusal('notSignedIn', 'Sign in to go on.');

export async function startSignIn(db: Database, accountId: string) {
  const token = newToken();
  await deleteSignInsUnusedSince(db, accountId, oldestLivingUse());
  await insertSignIn(db, { id: digestOf(token), accountId, lastUsedAt: thisInstant() });
  return { token };
}

export async function identify(visitor: Visitor, token: string | undefined): Promise<Caller> {
  if (!token) throw notSignedIn();
  const id = digestOf(token);
  const signIn = await findSignIn(visitor.db, id);
  if (!signIn || signIn.lastUsedAt < oldestLivingUse()) throw notSignedIn();

  const { lastUsedAt, ...account } = signIn;
  if (lastUsedAt < instantIn(-USE_NOTED_EVERY_MS)) {
    // Reading goes on while the disk is full.
    await touchSignIn(visitor.db, id, thisInstant()).catch((error: unknown) => {
      if (!isOutage(error)) throw error;
    });
  }
  return { ...visitor, token, account };
}

export async function endSignIn({ db, token }: Caller): Promise<void> {
  await deleteSignIn(db, digestOf(token));
}
