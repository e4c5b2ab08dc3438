import { randomBytes } from 'node:crypto';
import type { Database } from './tables.ts';

const insertEpoch = (db: Database) =>
  db.insertInto('installation').values({ id: 1, epoch: randomBytes(6).toString('hex') });

export async function ensureEpoch(db: Database): Promise<void> {
  await insertEpoch(db)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call after a restore: every phone's next pull is then a full one. */
export async function replaceEpoch(db: Database): Promise<void> {
  await insertEpoch(db)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({ epoch: ref('excluded.epoch') })),
    )
    .execute();
}

export const readEpoch = (db: Database) =>
  db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
