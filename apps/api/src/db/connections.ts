import { listRescue, type Connection, type Link } from '@dogear/domain';
import { notYours, type Scope } from './scope.ts';
import type { Database } from './tables.ts';

type End = 'fromRescueId' | 'toRescueId';

/** The rescue's connections, each with the other rescue as this one may see it. */
export async function connectionsOf({ db, rescueId }: Scope): Promise<Connection[]> {
  const seenFrom = (own: End, other: End) =>
    db
      .selectFrom('connections')
      .innerJoin('rescues', 'rescues.id', other)
      .select(['connections.id as id', 'fromRescueId', 'toRescueId', 'status'])
      .select(['rescues.id as otherId', 'name', 'state', 'contactEmail', 'nameKey'])
      .where(own, '=', rescueId);
  const rows = await seenFrom('fromRescueId', 'toRescueId')
    .unionAll(seenFrom('toRescueId', 'fromRescueId'))
    .orderBy('nameKey')
    .orderBy('otherId')
    .execute();
  return rows.map(({ id, fromRescueId, toRescueId, status, otherId, ...other }) => {
    const rescue = listRescue({ ...other, id: otherId }, status === 'accepted');
    return { id, fromRescueId, toRescueId, status, rescue };
  });
}

export async function partnerIdsOf(scope: Scope): Promise<Set<string>> {
  const accepted = (await connectionsOf(scope)).filter(({ status }) => status === 'accepted');
  return new Set(accepted.map(({ rescue }) => rescue.id));
}

export const linkWith = ({ db, rescueId }: Scope, otherId: string) =>
  db
    .selectFrom('connections')
    .selectAll()
    .where(({ and, or }) =>
      or([
        and({ fromRescueId: rescueId, toRescueId: otherId }),
        and({ fromRescueId: otherId, toRescueId: rescueId }),
      ]),
    )
    .executeTakeFirst();

export async function findLink({ db, rescueId }: Scope, id: string): Promise<Link | undefined> {
  const [link] = await db.selectFrom('connections').selectAll().where('id', '=', id).execute();
  if (link && link.fromRescueId !== rescueId && link.toRescueId !== rescueId) throw notYours();
  return link;
}

export const saveLink = (db: Database, { id, ...link }: Link) =>
  db
    .insertInto('connections')
    .values({ id, ...link })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(link))
    .execute();

export const deleteLink = (db: Database, id: string) =>
  db.deleteFrom('connections').where('id', '=', id).execute();
