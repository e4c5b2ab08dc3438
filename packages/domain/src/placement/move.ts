import { uniq } from 'es-toolkit/array';
import type { Day, Instant } from '../common/day.ts';
import { stampField, writtenSince } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { Refusal } from '../common/refusal.ts';
import { authorOf, momentOf, type WriteContext } from '../common/write.ts';
import { appendWithin, replaceById, type DogFile, type FileChange } from '../dogs/dog-file.ts';
import type { Dog } from '../dogs/dog.ts';
import type { Adopter } from './adopter.ts';
import type { HistoryEntry } from './history.ts';
import type { PlacementStamp } from './placement-inputs.ts';

/** Status, foster and adopter share this one clock, and are lost under this one name. */
export const PLACEMENT = 'placement';

/** A placement command, set against what happened to the dog while its author was not looking. */
export interface Move {
  at: Instant;
  day: Day;
  by: HistoryEntry['by'];
  unseen: HistoryEntry[];
  /** A teammate's later move has already arrived. */
  late: boolean;
}

export function readMove(file: DogFile, stamp: PlacementStamp, context: WriteContext): Move {
  if (file.dog.draft) throw new Refusal('stillDraft', "Finish this dog's intake first.");
  const { at, day } = momentOf(stamp, context);
  const unseen = file.history.filter((entry, position) =>
    // An author's own earlier moves were on their phone before the server had them.
    stamp.seenHistory === undefined || entry.by.uid === context.actor.uid
      ? entry.at > at
      : position >= stamp.seenHistory,
  );
  return {
    at,
    day,
    by: authorOf(context),
    unseen,
    late: writtenSince(file.dog, PLACEMENT, null, at),
  };
}

/** As `readMove`, for the moves that a closed file does not take. */
export function readOpenMove(file: DogFile, stamp: PlacementStamp, context: WriteContext): Move {
  if (file.dog.closed)
    throw new Refusal('fileClosed', "This dog's file is closed. Reopen it first.");
  return readMove(file, stamp, context);
}

export const missedAdoption = (move: Move) =>
  move.unseen.some(({ reason }) => reason === 'adopted');

export const lostPlacement = (file: DogFile): FileChange => ({ file, lostFields: [PLACEMENT] });

/** A move that finds the dog already there logs nothing, but older moves still lose to it. */
export const confirmPlacement = (file: DogFile, { at }: Move): FileChange => ({
  file: { ...file, dog: stampField(file.dog, PLACEMENT, at) },
});

type Placement = Pick<Dog, 'status' | 'fosterId' | 'adopterId' | 'adoptedDate' | 'closed'>;

interface MoveAccount extends Pick<HistoryEntry, 'reason' | 'adopterId' | 'fosterName'> {
  date?: Day | null;
  note?: string;
}

/** The only way that a dog's placement changes, so that each change is in its history. */
export function logMove(
  file: DogFile,
  move: Move,
  placement: Partial<Placement>,
  { date, note = '', ...account }: MoveAccount,
): DogFile {
  const dog = stampField({ ...file.dog, ...placement }, PLACEMENT, move.at);
  const overrides = uniq(move.unseen.map(({ by }) => by.uid)).filter((uid) => uid !== move.by.uid);
  const entry: HistoryEntry = {
    from: file.dog.status,
    to: dog.status,
    date: date ?? move.day,
    at: move.at,
    by: move.by,
    note,
    ...account,
    ...(overrides.length > 0 && { overrides }),
  };
  const history = appendWithin(file.history, entry, limits.historyPerDog, 'status changes');
  return { ...file, dog, history };
}

export const amendAdopter = (file: DogFile, adopter: Adopter, changes: Partial<Adopter>) => ({
  ...file,
  adopters: replaceById(file.adopters, { ...adopter, ...changes }),
});
