import { z } from 'zod';
import type { Member } from '../accounts/rescue.ts';
import { daySchema, instantSchema, utcDayOf, type Day, type Instant } from './day.ts';

/** What every write to a rescue's records carries. */
export const stampFields = {
  updatedAt: instantSchema,
  today: daySchema.optional().describe("The author's day. Dates left out default to it."),
};

export interface Stamp {
  updatedAt: Instant;
  today?: Day;
}

/** What the rules need to know of the world, which has the only clock. */
export interface WriteContext {
  actor: Member;
  now: Instant;
  /** A later day is refused: today on a phone, the latest day on earth on the server. */
  latestDay: Day;
  newId: () => string;
}

/** When a write counts as made. A time ahead of the clock counts as now. */
export function momentOf(stamp: Stamp, { now, latestDay }: WriteContext) {
  const at = stamp.updatedAt < now ? stamp.updatedAt : now;
  const day = stamp.today ?? utcDayOf(at);
  return { at, day: day < latestDay ? day : latestDay };
}

export const authorSchema = z.object({ uid: z.string(), displayName: z.string() });

export const authorOf = ({ actor }: WriteContext) => ({
  uid: actor.uid,
  displayName: actor.displayName,
});

/** The fields named in `shape` that a body really gives. */
export function givenFields<Body extends object, Key extends keyof Body>(
  body: Body,
  shape: Record<Key, unknown>,
) {
  const given: { [K in Key]?: Exclude<Body[K], undefined> } = {};
  for (const key of Object.keys(shape) as Key[]) {
    if (body[key] !== undefined) given[key] = body[key] as Exclude<Body[Key], undefined>;
  }
  return given;
}
