import { prepared } from './prepared.ts';
import type { Database, Tables } from './tables.ts';

export type ReceiptKey = Omit<Tables['receipts'], 'outcome'>;

const insertReceipt = prepared((db, key: ReceiptKey) =>
  db
    .insertInto('receipts')
    .values({ ...key, outcome: '{}' })
    .onConflict((conflict) => conflict.doNothing()),
);

/** False if the key is already used. A twin request still in flight is waited for. */
export const claimReceipt = async (db: Database, key: ReceiptKey) =>
  Boolean((await insertReceipt(db, key)).numAffectedRows);

export const saveOutcome = (db: Database, key: ReceiptKey, outcome: object) =>
  db
    .updateTable('receipts')
    .set({ outcome: JSON.stringify(outcome) })
    .where(({ and }) => and(key))
    .execute();

export async function findOutcome(db: Database, key: ReceiptKey): Promise<object | undefined> {
  const receipt = await db
    .selectFrom('receipts')
    .select('outcome')
    .where(({ and }) => and(key))
    .executeTakeFirst();
  return receipt && JSON.parse(receipt.outcome);
}
