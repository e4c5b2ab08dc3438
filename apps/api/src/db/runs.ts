import type { Run, Slot } from '@dogear/domain';
import type { Expression, NotNull } from 'kysely';
import { notYours, ownRows, type Scope } from './scope.ts';
import { slotOf } from './stored-text.ts';
import type { Database } from './tables.ts';

/** A run belongs to several rescues, so the domain's `requireRun` says who may read it. */
export async function loadRunSlot(db: Database, id: string): Promise<Slot<Run>> {
  const row = await db.selectFrom('runs').select('run').where('id', '=', id).executeTakeFirst();
  return slotOf(row?.run);
}

export async function loadRuns(db: Database, ids: string[] | Expression<unknown>): Promise<Run[]> {
  if (Array.isArray(ids) && ids.length === 0) return [];
  const rows = await db
    .selectFrom('runs')
    .select('run')
    .where('id', 'in', ids as string[])
    .$narrowType<{ run: NotNull }>()
    .execute();
  return rows.map(({ run }) => JSON.parse(run));
}

/** The runs that a rescue owns or is invited to. */
export const runsOf = (scope: Scope) =>
  loadRuns(
    scope.db,
    ownRows(scope, 'changes').select('id').where('kind', '=', 'run').where('gone', '=', 0),
  );

export const runsCarrying = (db: Database, dogId: string) =>
  loadRuns(db, db.selectFrom('runDogs').select('runId').where('dogId', '=', dogId));

/** Stores a run, or for null the mark that it was deleted. Returns the JSON that was stored. */
export async function saveRun(
  db: Database,
  { id, ownerRescueId }: Pick<Run, 'id' | 'ownerRescueId'>,
  content: Run | null,
): Promise<string | null> {
  const run = content && JSON.stringify(content);
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('runs')
    .values({ id, ownerRescueId, run })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ run }).where('runs.ownerRescueId', '=', ownerRescueId),
    )
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) throw notYours();

  await db.deleteFrom('runDogs').where('runId', '=', id).execute();
  const carried = content?.dogRefs.map(({ dogId }) => ({ runId: id, dogId })) ?? [];
  if (carried.length > 0) await db.insertInto('runDogs').values(carried).execute();
  return run;
}
