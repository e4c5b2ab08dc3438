import type { z } from 'zod';
import { writtenSince } from '../common/last-write.ts';
import { invalidFields } from '../common/refusal.ts';
import type { WriteContext } from '../common/write.ts';
import type { DogFile, FileChange } from '../dogs/dog-file.ts';
import { leaveAdopted, markAdopted } from './adoption-rules.ts';
import {
  confirmPlacement,
  logMove,
  lostPlacement,
  PLACEMENT,
  readMove,
  readOpenMove,
} from './move.ts';
import type { closeFileSchema, plainMoveSchema, statusPickFields } from './placement-inputs.ts';

type StatusPick = z.output<z.ZodObject<typeof statusPickFields>>;

/** A client may send these back as it got them. Dropping a real change in silence would lose it. */
function refuseSideDoors({ dog }: DogFile, pick: StatusPick): void {
  const changes = (field: 'fosterId' | 'adopterId' | 'adoptedDate') =>
    pick[field] !== undefined && pick[field] !== dog[field];
  if (changes('fosterId')) {
    throw invalidFields({
      fosterId: 'Change the foster by placing the dog or removing its foster.',
    });
  }
  if (pick.status === 'Adopted') return;
  if (changes('adopterId')) {
    throw invalidFields({
      adopterId: 'Change the adopter by saving one or ending the application.',
    });
  }
  if (changes('adoptedDate')) {
    throw invalidFields({ adoptedDate: 'Give this day when marking the dog adopted.' });
  }
}

/** The status picker. It keeps the foster and the applicant, except that Adopted is "Mark adopted". */
export function pickStatus(file: DogFile, pick: StatusPick, context: WriteContext): FileChange {
  // An older write may send back a foster or an adopter that has changed since.
  if (!writtenSince(file.dog, PLACEMENT, null, pick.updatedAt)) refuseSideDoors(file, pick);
  const { status, statusNote: note } = pick;
  if (!status || (file.dog.closed && status === file.dog.status)) return { file };
  if (status === 'Adopted') return markAdopted(file, { ...pick, note }, context);

  const move = readOpenMove(file, pick, context);
  if (file.dog.status === 'Adopted') {
    return { file: leaveAdopted(file, move, status, pick.leavingAdopted) };
  }
  if (status === file.dog.status) return confirmPlacement(file, move);
  if (move.late) return lostPlacement(file);
  return { file: logMove(file, move, { status }, { reason: 'picked', note }) };
}

export function closeFile(
  file: DogFile,
  body: z.output<typeof closeFileSchema>,
  context: WriteContext,
): FileChange {
  const move = readMove(file, body, context);
  const { kind, note = '' } = body;
  if (file.dog.closed) return file.dog.closed.kind === kind ? { file } : lostPlacement(file);
  if (move.unseen.some(({ reason, at }) => reason === 'reopened' && at > move.at)) {
    return lostPlacement(file);
  }
  const date = body.date ?? move.day;
  return {
    file: logMove(
      file,
      move,
      { closed: { kind, date, note }, fosterId: null },
      { reason: kind, date, note },
    ),
  };
}

export function reopenFile(
  file: DogFile,
  { date, note, ...stamp }: z.output<typeof plainMoveSchema>,
  context: WriteContext,
): FileChange {
  const move = readMove(file, stamp, context);
  if (!file.dog.closed) return { file };
  if (move.late) return lostPlacement(file);
  return { file: logMove(file, move, { closed: null }, { reason: 'reopened', date, note }) };
}
