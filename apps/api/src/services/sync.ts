import type { SubjectKind, SyncPage, Team } from '@dogear/domain';
import { membersOf } from '../db/accounts.ts';
import { changesIn, type ChangeSpan } from '../db/changes.ts';
import { connectionsOf } from '../db/connections.ts';
import { revisionsOf } from '../db/rescues.ts';
import { loadRuns } from '../db/runs.ts';
import { ownRowsById, type Scope } from '../db/scope.ts';
import { jsonArray } from '../db/stored-text.ts';
import { noRescue, type MemberCaller } from './caller.ts';
import { thisInstant } from './clock.ts';
import { Encoded } from './encoded.ts';
import { rescueOf } from './rescues.ts';
import { readCursor, writeCursor } from './sync-cursor.ts';

const PAGE_ITEMS = 250;
const PAGE_BYTES = 2_000_000;

async function timelineOf(scope: Scope) {
  const revisions = await revisionsOf(scope);
  if (!revisions) throw noRescue();
  return { ...revisions, rescueId: scope.rescueId };
}

async function teamOf(caller: MemberCaller): Promise<Team> {
  const members = await membersOf(caller);
  // The role as of this page's revision decides whether the invite code is in it.
  const member = members.find(({ uid }) => uid === caller.member.uid);
  if (!member) throw noRescue();
  const rescue = await rescueOf({ ...caller, member });
  return { rescue, members, connections: await connectionsOf(caller) };
}

/** As many of a span's changes as fit in a page, and at least one. */
async function nextChanges(scope: Scope, span: ChangeSpan) {
  const waiting = await changesIn(scope, span, PAGE_ITEMS + 1);
  let bytes = 0;
  const changes = waiting.slice(0, PAGE_ITEMS).filter((change, position) => {
    bytes += change.bytes;
    return position === 0 || bytes <= PAGE_BYTES;
  });
  return { changes, after: changes.length < waiting.length ? changes.at(-1) : undefined };
}

/**
 * A pull walks a fixed span of revisions in order of priority. Whatever changes meanwhile moves
 * beyond that span, and comes in the one that follows it.
 */
async function readPage(caller: MemberCaller, cursor?: string): Promise<Encoded> {
  const timeline = await timelineOf(caller);
  const resumed = readCursor(timeline, cursor);
  const span = resumed ?? { since: 0, upTo: timeline.revision };
  const { changes, after } = await nextChanges(caller, span);
  const idsOf = (kind: SubjectKind) =>
    changes.filter((change) => change.kind === kind && !change.gone).map(({ id }) => id);

  const page: Omit<SyncPage, 'files' | 'fosters'> = {
    cursor: writeCursor(timeline, { ...span, after }),
    more: after !== undefined || span.upTo < timeline.revision,
    reset: !resumed,
    now: thisInstant(),
    team: !resumed?.after && timeline.teamRevision > span.since ? await teamOf(caller) : undefined,
    gone: changes.filter(({ gone }) => gone).map(({ kind, id }) => ({ kind, id })),
    runs: await loadRuns(caller.db, idsOf('run')),
  };
  const fosters = await ownRowsById(caller, 'fosters', idsOf('foster'), ['foster']);
  const dogs = await ownRowsById(caller, 'dogs', idsOf('dog'), ['id', 'file']);
  const files = new Map(dogs.map(({ id, file }) => [id, file]));
  const fostersJson = jsonArray(fosters.map(({ foster }) => foster));
  const filesJson = jsonArray(idsOf('dog').flatMap((id) => files.get(id) ?? []));
  const opening = JSON.stringify(page).slice(0, -1);
  return new Encoded([opening, ',"fosters":', ...fostersJson, ',"files":', ...filesJson, '}']);
}

export async function pull(caller: MemberCaller, cursor?: string): Promise<SyncPage | Encoded> {
  const timeline = await timelineOf(caller);
  if (cursor && readCursor(timeline, cursor)?.since === timeline.revision) {
    const nothing = { files: [], fosters: [], runs: [], gone: [] };
    return { cursor, more: false, reset: false, now: thisInstant(), ...nothing };
  }
  return caller.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => readPage({ ...caller, db }, cursor));
}
