import { randomUUID } from 'node:crypto';
import { derivedId } from '@dogear/domain';
import { claimReceipt, findOutcome, saveOutcome, type ReceiptKey } from '../db/receipts.ts';
import type { Visitor } from './caller.ts';

type Author = Visitor & { account: { uid: string } };

/** All that a receipt keeps of a write. A repeat reads the rest of its answer afresh. */
export interface Outcome {
  lostFields?: string[];
}

const receiptKeyOf = ({ account, receiptId }: Author): ReceiptKey | null =>
  receiptId ? { accountId: account.uid, id: receiptId } : null;

export async function isRepeat(author: Author): Promise<boolean> {
  const key = receiptKeyOf(author);
  return key !== null && (await findOutcome(author.db, key)) !== undefined;
}

/** Within a transaction, makes a change unless the request is a repeat. */
export async function unlessRepeat(
  author: Author,
  change: () => Promise<Outcome | void>,
): Promise<Outcome> {
  const key = receiptKeyOf(author);
  if (key && !(await claimReceipt(author.db, key))) {
    return { ...(await findOutcome(author.db, key)) };
  }
  const { lostFields = [] } = (await change()) ?? {};
  if (lostFields.length === 0) return {};
  if (key) await saveOutcome(author.db, key, { lostFields });
  return { lostFields };
}

/** The id for a create that brings none. A repeat gets the same one. */
export const idOfCreation = ({ account, receiptId }: Author) =>
  receiptId ? derivedId(account.uid, receiptId) : randomUUID();
