import type { z } from 'zod';
import type { Day, Instant } from '../common/day.ts';
import { invalidFields, Refusal } from '../common/refusal.ts';
import type { WriteContext } from '../common/write.ts';
import { findPart, type DogFile, type FileChange } from '../dogs/dog-file.ts';
import type { DogStatus } from '../dogs/dog.ts';
import { currentAdopter } from './adopter.ts';
import {
  amendAdopter,
  logMove,
  lostPlacement,
  missedAdoption,
  readMove,
  readOpenMove,
  type Move,
} from './move.ts';
import type { LeavingAdopted, markAdoptedSchema } from './placement-inputs.ts';

export function adoptionStands({ dog, history }: DogFile): Refusal {
  const by = history.findLast(({ reason }) => reason === 'adopted')?.by.displayName;
  return new Refusal(
    'dogAdopted',
    `${by} marked ${dog.name} adopted, and the adoption stands. To undo it, change the status and say whether the dog was returned or it was a mistake.`,
  );
}

/** Keeps the open applicant, if there is one, as a past applicant. */
export function passOverApplicant(file: DogFile, day: Day): DogFile {
  const applicant = currentAdopter(file);
  return applicant
    ? amendAdopter(file, applicant, { outcome: 'passedOver', endedDate: day })
    : file;
}

/** The applicant whom an author could have meant at that moment, and never one who applied since. */
function applicantIdAt(file: DogFile, at: Instant): string | null {
  if ((currentAdopter(file)?.createdAt ?? at) <= at) return file.dog.adopterId;
  const earlier = file.adopters.findLast(({ createdAt }) => createdAt <= at);
  return earlier?.outcome === 'passedOver' ? earlier.id : null;
}

/** An adoption outranks placement edits made without seeing it, so it is never too late. */
export function markAdopted(
  file: DogFile,
  body: z.output<typeof markAdoptedSchema>,
  context: WriteContext,
): FileChange {
  const seen = readMove(file, body, context);
  const closedUnseen = seen.unseen.some(({ reason }) => reason === file.dog.closed?.kind);
  const move = closedUnseen ? seen : readOpenMove(file, body, context);
  const { adopterId = applicantIdAt(file, move.at), note } = body;
  const adopter = adopterId ? findPart(file, file.adopters, adopterId, 'applicant') : null;
  const date = body.adoptedDate ?? move.day;

  if (file.dog.status === 'Adopted') {
    if (adopter && adopter.id !== file.dog.adopterId) throw adoptionStands(file);
    const sameDay = !body.adoptedDate || date === file.dog.adoptedDate;
    return { file, lostFields: sameDay ? [] : ['adoptedDate'] };
  }
  // A teammate recorded this same adoption and has since undone it, knowing of it.
  const undone = move.unseen.some(
    (entry) =>
      entry.from === 'Adopted' &&
      entry.to !== 'Adopted' &&
      (!body.adopterId || entry.adopterId === body.adopterId),
  );
  if (undone) return lostPlacement(file);
  if (adopter?.outcome === 'returned') {
    throw invalidFields({
      adopterId: 'This person returned the dog. Add them as a new applicant.',
    });
  }

  let next = passOverApplicant(file, date);
  if (adopter) {
    next = amendAdopter(next, adopter, {
      outcome: 'adopted',
      adoptedDate: date,
      endedDate: null,
      endNote: '',
    });
  }
  return {
    file: logMove(
      next,
      move,
      { status: 'Adopted', fosterId: null, adopterId, adoptedDate: date },
      { reason: 'adopted', date, note, adopterId: adopter?.id },
    ),
  };
}

/** Takes a dog out of Adopted, which needs an answer from someone who has seen the adoption. */
export function leaveAdopted(
  file: DogFile,
  move: Move,
  status: DogStatus,
  answer: LeavingAdopted | undefined,
): DogFile {
  if (file.dog.status !== 'Adopted') return file;
  if (!answer || missedAdoption(move)) throw adoptionStands(file);

  const { reason, note = '' } = answer;
  const date = answer.date ?? move.day;
  const returned = reason === 'returned';
  if (returned && answer.date && answer.date < (file.dog.adoptedDate ?? '')) {
    throw invalidFields({ 'leavingAdopted.date': 'A return cannot be before the adoption.' });
  }
  const adopter = currentAdopter(file);
  // After a mistake the application is open again, as it was before.
  const ending = returned
    ? ({ outcome: 'returned', endedDate: date, endNote: note } as const)
    : { outcome: null, adoptedDate: null };
  return logMove(
    adopter ? amendAdopter(file, adopter, ending) : file,
    move,
    { status, adoptedDate: null, adopterId: returned ? null : file.dog.adopterId },
    { reason, date, note, adopterId: adopter?.id },
  );
}
