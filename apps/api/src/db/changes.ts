import { prepared } from './prepared.ts';
import { ownRows, type Scope } from './scope.ts';
import type { Tables } from './tables.ts';

type ChangeRow = Tables['changes'];

/** A change's place in the order of sending. */
export type ChangePosition = Pick<ChangeRow, 'priority' | 'kind' | 'id'>;

/** The changes made after revision `since`, up to `upTo`, that are sent later than `after`. */
export interface ChangeSpan {
  since: number;
  upTo: number;
  after?: ChangePosition;
}

export const saveChange = prepared((db, { rescueId, kind, id, ...change }: ChangeRow) =>
  db
    .insertInto('changes')
    .values({ rescueId, kind, id, ...change })
    .onConflict((conflict) => conflict.columns(['rescueId', 'kind', 'id']).doUpdateSet(change)),
);

export function changesIn(scope: Scope, { since, upTo, after }: ChangeSpan, limit: number) {
  let changes = ownRows(scope, 'changes')
    .select(['priority', 'kind', 'id', 'bytes', 'gone'])
    .where('revision', '>', since)
    .where('revision', '<=', upTo);
  if (since === 0) changes = changes.where('gone', '=', 0);
  if (after) {
    changes = changes.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('priority', 'kind', 'id'), '>', tuple(after.priority, after.kind, after.id)),
    );
  }
  return changes.orderBy('priority').orderBy('kind').orderBy('id').limit(limit).execute();
}
