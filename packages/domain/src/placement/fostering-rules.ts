import type { z } from 'zod';
import { Refusal } from '../common/refusal.ts';
import type { WriteContext } from '../common/write.ts';
import type { DogFile, FileChange } from '../dogs/dog-file.ts';
import { adoptionStands, leaveAdopted } from './adoption-rules.ts';
import { confirmPlacement, logMove, lostPlacement, readOpenMove } from './move.ts';
import type { placeDogSchema, plainMoveSchema } from './placement-inputs.ts';

export interface DogContext extends WriteContext {
  /** Asked of the foster that a dog goes to or leaves. Undefined if the rescue has no such foster. */
  fosterName: (fosterId: string) => string | undefined;
}

export function placeDog(
  file: DogFile,
  fosterId: string,
  body: z.output<typeof placeDogSchema>,
  context: DogContext,
): FileChange {
  const move = readOpenMove(file, body, context);
  const fosterName = context.fosterName(fosterId);
  if (fosterName === undefined) {
    throw new Refusal('notFound', 'This foster is no longer on your list. Choose another.');
  }
  if (file.dog.status === 'InFoster' && file.dog.fosterId === fosterId) {
    return confirmPlacement(file, move);
  }
  if (move.late && file.dog.status !== 'Adopted') return lostPlacement(file);
  return {
    file: logMove(
      leaveAdopted(file, move, 'InFoster', body.leavingAdopted),
      move,
      { status: 'InFoster', fosterId },
      { reason: 'placedWithFoster', date: body.date, note: body.note, fosterName },
    ),
  };
}

export function removeFoster(
  file: DogFile,
  { date, note, ...stamp }: z.output<typeof plainMoveSchema>,
  context: DogContext,
): FileChange {
  const move = readOpenMove(file, stamp, context);
  const { status, fosterId } = file.dog;
  if (status === 'Adopted') throw adoptionStands(file);
  if (!fosterId && status !== 'InFoster') return { file };
  if (move.late) return lostPlacement(file);
  const fosterName = fosterId ? context.fosterName(fosterId) : undefined;
  return {
    file: logMove(
      file,
      move,
      { status: 'OnHold', fosterId: null },
      { reason: 'leftFoster', date, note, fosterName },
    ),
  };
}
