import type { Database, Tables } from './tables.ts';

export type ReceiptKey = Omit<Tables['receipts'], 'outcome'>;

/** False if the key is already used. A twin request still in flight is waited for. */
export async function claimReceipt(db: Database, key: ReceiptKey): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('receipts')
    .values({ ...key, outcome: '{}' })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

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
