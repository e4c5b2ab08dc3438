import { idSchema } from '@dogear/domain';
import { uniq } from 'es-toolkit/array';
import { notYours, ownRowsById, type Scope } from '../db/scope.ts';

const RESCUE_FIELDS = ['rescueId', 'ownerRescueId', 'fromRescueId'];

type Sent = Record<string, unknown> | null | undefined;

/**
 * The token and the path say whose a thing is, so the schemas drop a `rescueId` or `dogId` that
 * comes beside them. One that names another rescue's is refused here, so it is not just ignored.
 */
export async function refuseOtherOwners(scope: Scope, ...unparsed: unknown[]): Promise<void> {
  const parts = (unparsed as Sent[]).flatMap((part) => [part, part?.records].flat() as Sent[]);
  const named = (field: string) =>
    parts.flatMap((part) => (typeof part?.[field] === 'string' && part[field].toLowerCase()) || []);

  if (RESCUE_FIELDS.flatMap(named).some((id) => id !== scope.rescueId)) throw notYours();
  const dogIds = named('dogId').filter((id) => idSchema.safeParse(id).success);
  await ownRowsById(scope, 'dogs', uniq(dogIds), ['id']);
}
