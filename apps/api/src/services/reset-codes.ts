import { emailSchema, parseOrRefuse, Refusal, type ParsedRequest } from '@dogear/domain';
import { findAccount, updateAccount, type AccountRow } from '../db/accounts.ts';
import type { Database } from '../db/tables.ts';
import type { MemberCaller } from './caller.ts';
import { DAY_MS, instantIn } from './clock.ts';
import { unlessRepeat } from './idempotency.ts';
import { requireTeammate } from './members.ts';
import { codeFrom, digestOf, newCode } from './secrets.ts';
import { writeToRescue } from './write.ts';

async function saveResetCode(db: Database, account: AccountRow | undefined, code: string) {
  if (!account) throw new Refusal('notFound', 'No account has this email.');
  const expiresAt = instantIn(DAY_MS);
  const reset = { resetCodeHash: digestOf(account.email, code), resetExpiresAt: expiresAt };
  await updateAccount(db, { id: account.id }, reset);
  return { code, expiresAt };
}

/** For the server's operator: a one-time code for any account. Throws a `Refusal` if there is none. */
export async function createResetCodeForEmail(db: Database, email: string) {
  const account = await findAccount(db, 'email', parseOrRefuse(emailSchema, email));
  return saveResetCode(db, account, newCode());
}

export const createResetCode = ({ uid }: ParsedRequest<'createResetCode'>, caller: MemberCaller) =>
  writeToRescue(caller, async (write) => {
    const { db, token, receiptId } = write;
    if ((await requireTeammate(write, uid)).role === 'admin') {
      throw new Refusal('forbidden', "Only the server's operator can make a code for an admin.");
    }
    // A repeat must give the same code, which is stored nowhere. Nor is the token.
    const code = receiptId ? codeFrom(token, receiptId) : newCode();
    await unlessRepeat({ ...write, receiptId: receiptId && digestOf(token, code) }, async () => {
      await saveResetCode(db, await findAccount(db, 'id', uid), code);
    });
    const saved = await findAccount(db, 'id', uid);
    return { code, expiresAt: saved?.resetExpiresAt ?? write.context.now };
  });
