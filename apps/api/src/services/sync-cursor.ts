import { subjectKinds, type SubjectKind } from '@dogear/domain';
import type { ChangeSpan } from '../db/changes.ts';

/** Whose changes a cursor counts, and how far they have come. */
export interface Timeline {
  epoch: string;
  rescueId: string;
  revision: number;
}

const PLACE = new RegExp(
  `^(\\d{1,10})(?:\\.(\\d{1,10})\\.(\\d)\\.(${subjectKinds.join('|')})\\.([\\da-f-]{36}))?$`,
);

const prefixOf = ({ epoch, rescueId }: Timeline) => `${epoch}.${rescueId}.`;

/** With `after`, the span is partly sent. With none, all of it is. */
export function writeCursor(timeline: Timeline, { since, upTo, after }: ChangeSpan): string {
  const place = after ? [since, upTo, after.priority, after.kind, after.id] : [upTo];
  return prefixOf(timeline) + place.join('.');
}

/** What is left to send after a cursor, or null if it is not one of this timeline's. */
export function readCursor(timeline: Timeline, cursor = ''): ChangeSpan | null {
  const prefix = prefixOf(timeline);
  const place = cursor.startsWith(prefix) && PLACE.exec(cursor.slice(prefix.length));
  if (!place) return null;
  const [, since, upTo = timeline.revision, priority, kind, id] = place;
  const span = {
    since: Number(since),
    upTo: Number(upTo),
    after: id ? { priority: Number(priority), kind: kind as SubjectKind, id } : undefined,
  };
  return span.since <= span.upTo && span.upTo <= timeline.revision ? span : null;
}
