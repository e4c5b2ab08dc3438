import { randomUUID } from 'node:crypto';
import { latestDayOnEarth, Refusal, type SubjectKind, type WriteContext } from '@dogear/domain';
import { findMember } from '../db/accounts.ts';
import { saveChange } from '../db/changes.ts';
import { setMediaRemoval } from '../db/media-objects.ts';
import { updateRescueRow } from '../db/rescues.ts';
import { noRescue, type MemberCaller } from './caller.ts';
import { thisInstant } from './clock.ts';
import { involve, type Locked } from './write-queue.ts';

/** A caller inside a transaction that holds its rescue's lock. */
export interface Write extends MemberCaller, Locked {
  context: WriteContext;
  /** Has stored objects removed once the write is committed. */
  releaseMedia: (keys: string[] | 'all') => Promise<void>;
}

/** Commits all of `work` or none. It may run more than once, so it must touch only the database. */
export async function writeToRescue<Result>(
  caller: MemberCaller,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  let mediaReleased = false;
  const result = await caller.queueWrite(caller.rescueId, async ({ db, revisions }) => {
    // The caller was admitted before the lock, and may have been removed or demoted since.
    const scope = { db, rescueId: caller.rescueId };
    const actor = await findMember(scope, caller.member.uid);
    if (!actor) throw noRescue();
    if (caller.member.role === 'admin' && actor.role !== 'admin') {
      throw new Refusal('unavailable', 'Your role has just changed. Try again.');
    }

    const now = thisInstant();
    return work({
      ...caller,
      db,
      revisions,
      context: { actor, now, latestDay: latestDayOnEarth(now), newId: randomUUID },
      releaseMedia(keys) {
        mediaReleased = true;
        return setMediaRemoval(scope, keys, now);
      },
    });
  });
  if (mediaReleased) await caller.sweepMedia();
  return result;
}

interface Change {
  kind: SubjectKind;
  id: string;
  /** The thing as stored, or null if it is gone for this rescue. */
  json: string | null;
  priority?: number;
}

/** Puts a change in the next pull of a rescue's phones. */
export async function noteChange(write: Write, change: Change, rescueId = write.rescueId) {
  involve(write, [rescueId]);
  const { json, priority = 0, ...subject } = change;
  const revision = write.revisions.get(rescueId);
  if (!revision) return;
  const size = { bytes: Buffer.byteLength(json ?? ''), gone: json ? 0 : 1 } as const;
  await saveChange(write.db, { ...subject, ...size, rescueId, revision, priority });
}

/** Has these rescues' phones pull the profile, the members and the connections again. */
export async function noteTeamChange(write: Write, rescueIds = [write.rescueId]): Promise<void> {
  involve(write, rescueIds);
  for (const id of rescueIds) {
    const teamRevision = write.revisions.get(id);
    if (teamRevision) await updateRescueRow(write.db, id, { teamRevision });
  }
}
