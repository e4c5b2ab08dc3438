import { randomUUID } from 'node:crypto';
import {
  answerLink,
  listRescue,
  Refusal,
  requestLink,
  requireItem,
  runAfterParting,
  type Link,
  type ParsedRequest,
} from '@dogear/domain';
import {
  connectionsOf,
  deleteLink,
  findLink,
  linkWith,
  partnerIdsOf,
  saveLink,
} from '../db/connections.ts';
import { partnerViewsJson } from '../db/dog-lists.ts';
import { searchDirectory } from '../db/rescues.ts';
import { runsOf } from '../db/runs.ts';
import type { Scope } from '../db/scope.ts';
import type { MemberCaller } from './caller.ts';
import { Encoded } from './encoded.ts';
import { unlessRepeat } from './idempotency.ts';
import { reviseRuns } from './runs.ts';
import { noteTeamChange, writeToRescue, type Write } from './write.ts';

export { connectionsOf };

const endsOf = (link: Link) => [link.fromRescueId, link.toRescueId];

const requireLink = async (scope: Scope, id: string) =>
  requireItem(await findLink(scope, id), 'connection');

async function connectionWith(scope: Scope, otherId: string) {
  const connection = (await connectionsOf(scope)).find(({ rescue }) => rescue.id === otherId);
  return requireItem(connection, 'connection');
}

async function leaveEachOthersRuns(write: Write, { fromRescueId, toRescueId }: Link) {
  await reviseRuns(write, await runsOf(write), (run) => {
    if (run.ownerRescueId === fromRescueId) return runAfterParting(run, toRescueId);
    return run.ownerRescueId === toRescueId ? runAfterParting(run, fromRescueId) : run;
  });
}

export const requestConnection = (
  { body: { toRescueId } }: ParsedRequest<'requestConnection'>,
  caller: MemberCaller,
) =>
  writeToRescue(caller, async (write) => {
    await unlessRepeat(write, async () => {
      const request = { id: randomUUID(), fromRescueId: write.rescueId, toRescueId };
      const link = requestLink(await linkWith(write, toRescueId), request);
      await noteTeamChange(write, endsOf(link));
      if (!write.revisions.get(toRescueId)) {
        throw new Refusal('notFound', 'There is no such rescue.');
      }
      await saveLink(write.db, link);
    });
    return connectionWith(write, toRescueId);
  });

export const answerConnection = (
  { connectionId, body }: ParsedRequest<'answerConnection'>,
  caller: MemberCaller,
) =>
  writeToRescue(caller, async (write) => {
    const asked = await requireLink(write, connectionId);
    await unlessRepeat(write, async () => {
      const link = answerLink(asked, write.rescueId, body.status);
      await noteTeamChange(write, endsOf(link));
      if (link.status !== 'accepted') await leaveEachOthersRuns(write, link);
      await saveLink(write.db, link);
    });
    return connectionWith(write, asked.fromRescueId);
  });

export const endConnection = (
  { connectionId }: ParsedRequest<'endConnection'>,
  caller: MemberCaller,
) =>
  writeToRescue(caller, async (write) => {
    await unlessRepeat(write, async () => {
      const link = await requireLink(write, connectionId);
      await noteTeamChange(write, endsOf(link));
      await leaveEachOthersRuns(write, link);
      await deleteLink(write.db, link.id);
    });
  });

export async function searchRescues({ query }: ParsedRequest<'searchRescues'>, scope: Scope) {
  const { rescues, total } = await searchDirectory(scope, query);
  const partnerIds = await partnerIdsOf(scope);
  const listed = rescues.map((rescue) => listRescue(rescue, partnerIds.has(rescue.id)));
  return new Encoded([JSON.stringify(listed)], total);
}

/** The only way into another rescue's rows. What is read there must pass the domain's partner view. */
export async function partnerScope(scope: Scope, rescueId: string): Promise<Scope> {
  if ((await linkWith(scope, rescueId))?.status === 'accepted') return { db: scope.db, rescueId };
  throw new Refusal('forbidden', 'Connect with this rescue to see its dogs.');
}

export const listPartnerDogs = async (
  { rescueId }: ParsedRequest<'listPartnerDogs'>,
  scope: Scope,
) => new Encoded(await partnerViewsJson(await partnerScope(scope, rescueId)));
