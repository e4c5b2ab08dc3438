import { foldText, type Foster, type Slot } from '@dogear/domain';
import type { NotNull } from 'kysely';
import { ownRows, ownRowsById, saveOwnRow, type Scope } from './scope.ts';
import { orderKey, slotOf } from './stored-text.ts';

export async function loadFosters(scope: Scope, ids: string[]): Promise<Map<string, Slot<Foster>>> {
  const rows = await ownRowsById(scope, 'fosters', ids, ['id', 'foster']);
  return new Map(rows.map(({ id, foster }) => [id, slotOf<Foster>(foster)]));
}

export async function fostersOf(scope: Scope): Promise<Foster[]> {
  const rows = await ownRows(scope, 'fosters')
    .select('foster')
    .where('foster', 'is not', null)
    .$narrowType<{ foster: NotNull }>()
    .orderBy('nameKey')
    .orderBy('id')
    .execute();
  return rows.map(({ foster }) => JSON.parse(foster));
}

/** Returns the JSON that was stored. */
export async function saveFoster(scope: Scope, id: string, foster: Foster | 'deleted') {
  const columns =
    foster === 'deleted'
      ? { nameKey: '', foster: null }
      : { nameKey: orderKey(foldText(foster.name)), foster: JSON.stringify(foster) };
  await saveOwnRow(scope, 'fosters', id, columns);
  return columns.foster;
}

/** How many dogs each foster has, or only the one named. */
export async function countFosterDogs(scope: Scope, onlyFosterId?: string) {
  const rows = await ownRows(scope, 'dogs')
    .select(({ fn }) => ['fosterId', fn.countAll().as('count')])
    .where('fosterId', onlyFosterId ? '=' : 'is not', onlyFosterId ?? null)
    .groupBy('fosterId')
    .execute();
  const counts = new Map(rows.map(({ fosterId, count }) => [fosterId, Number(count)]));
  return (fosterId: string) => counts.get(fosterId) ?? 0;
}
