import type { z } from 'zod';
import { blankContact } from '../common/contact.ts';
import { createdClocks, mergeFields } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { Refusal } from '../common/refusal.ts';
import { givenFields, momentOf, type WriteContext } from '../common/write.ts';
import { appendWithin, findPart, type DogFile, type FileChange } from '../dogs/dog-file.ts';
import type { DogStatus } from '../dogs/dog.ts';
import { currentAdopter, type Adopter } from './adopter.ts';
import { adoptionStands, leaveAdopted, passOverApplicant } from './adoption-rules.ts';
import {
  amendAdopter,
  logMove,
  lostPlacement,
  missedAdoption,
  readMove,
  readOpenMove,
  type Move,
} from './move.ts';
import {
  adopterFields,
  type adopterPatchSchema,
  type endApplicationSchema,
  type newAdopterSchema,
} from './placement-inputs.ts';

const withAdopter = (file: DogFile, adopter: Adopter): DogFile => ({
  ...file,
  adopters: appendWithin(file.adopters, adopter, limits.adoptersPerDog, 'applicants'),
});

/** Names the adopter of a dog that was marked Adopted with nobody named. */
function nameAdopter(file: DogFile, adopter: Adopter): DogFile {
  const adoption = file.history.findLast(({ reason }) => reason === 'adopted');
  return {
    ...withAdopter(file, { ...adopter, outcome: 'adopted', adoptedDate: file.dog.adoptedDate }),
    dog: { ...file.dog, adopterId: adopter.id },
    history: file.history.map((entry) =>
      entry === adoption ? { ...entry, adopterId: adopter.id } : entry,
    ),
  };
}

/** Whether the dog was adopted, closed or applied for again before this application arrived. */
function isOvertaken(file: DogFile, move: Move, body: z.output<typeof newAdopterSchema>): boolean {
  const { status, adopterId, closed } = file.dog;
  // The history cannot tell an author's own adoption from one made on their other device.
  const sawOtherStatus = (body.seenStatus ?? status) !== status;
  if (status === 'Adopted' && (missedAdoption(move) || sawOtherStatus)) return true;
  if ((currentAdopter(file)?.createdAt ?? '') > move.at) return true;
  // A phone sends `seenHistory`, and takes an application only for a dog that it shows as free.
  const lookedFree = body.seenHistory !== undefined || move.unseen.length > 0;
  const taken = status === 'Adopted' && adopterId !== null && !body.leavingAdopted;
  return lookedFree && (taken || closed !== null);
}

/** An applicant is never dropped: one who lost to a teammate's move is kept as a past applicant. */
export function addAdopter(
  file: DogFile,
  body: z.output<typeof newAdopterSchema>,
  context: WriteContext,
): FileChange {
  const id = body.id ?? context.newId();
  if (file.adopters.some((known) => known.id === id)) return { file };

  const { dog } = file;
  const seen = readMove(file, body, context);
  const adopter: Adopter = {
    id,
    rescueId: dog.rescueId,
    dogId: dog.id,
    ...blankContact,
    applicationDate: seen.day,
    ...givenFields(body, adopterFields),
    outcome: null,
    adoptedDate: null,
    endedDate: null,
    endNote: '',
    ...createdClocks(seen.at),
  };
  if (isOvertaken(file, seen, body)) {
    return lostPlacement(
      withAdopter(file, { ...adopter, outcome: 'passedOver', endedDate: seen.day }),
    );
  }

  const move = readOpenMove(file, body, context);
  if (dog.status === 'Adopted' && !dog.adopterId && !body.leavingAdopted) {
    return { file: nameAdopter(file, adopter) };
  }
  const free = leaveAdopted(file, move, 'Pending', body.leavingAdopted);
  const next = withAdopter(passOverApplicant(free, move.day), adopter);
  const account = { reason: 'applied', date: adopter.applicationDate, adopterId: id } as const;
  if (move.late && next.dog.status !== 'Pending') {
    // The application stands; the status stays as the teammate set it afterwards.
    return lostPlacement(logMove(next, { ...move, unseen: [] }, { adopterId: id }, account));
  }
  return { file: logMove(next, move, { status: 'Pending', adopterId: id }, account) };
}

export function updateAdopter(
  file: DogFile,
  id: string,
  body: z.output<typeof adopterPatchSchema>,
  context: WriteContext,
): FileChange {
  const adopter = findPart(file, file.adopters, id, 'applicant');
  const { at } = momentOf(body, context);
  const { merged, lostFields } = mergeFields(adopter, givenFields(body, adopterFields), at);
  return { file: amendAdopter(file, adopter, merged), lostFields };
}

/** Where a Pending dog goes when its application ends. */
export function statusBeforePending({ history }: DogFile): DogStatus {
  const entry = history.findLast(
    ({ from, reason }) => reason === 'returned' || (from !== 'Pending' && from !== 'Adopted'),
  );
  return !entry || entry.reason === 'returned' ? 'OnHold' : entry.from;
}

export function endApplication(
  file: DogFile,
  body: z.output<typeof endApplicationSchema>,
  context: WriteContext,
): FileChange {
  const move = readMove(file, body, context);
  const { dog } = file;
  const { adopterId = dog.adopterId, reason, note = '' } = body;
  if (dog.status === 'Adopted' && adopterId === dog.adopterId) throw adoptionStands(file);
  if (!adopterId) throw new Refusal('noApplication', 'This dog has no open application.');

  const applicant = findPart(file, file.adopters, adopterId, 'applicant');
  if (applicant.outcome === reason) return { file };
  const settled = applicant.outcome !== null && applicant.outcome !== 'passedOver';
  const appliedSince = !body.adopterId && applicant.createdAt > move.at;
  const adoptedSince = move.unseen.some(
    (entry) => entry.reason === 'adopted' && entry.adopterId === adopterId && entry.at > move.at,
  );
  if (settled || appliedSince || adoptedSince) return lostPlacement(file);

  const date = body.date ?? move.day;
  const ended = amendAdopter(file, applicant, { outcome: reason, endedDate: date, endNote: note });
  if (adopterId !== dog.adopterId) return { file: ended };
  const status = dog.status === 'Pending' ? statusBeforePending(file) : dog.status;
  // Ending one person's application undoes nothing that a teammate did.
  const quietMove = { ...move, unseen: [] };
  return {
    file: logMove(ended, quietMove, { status, adopterId: null }, { reason, date, note, adopterId }),
  };
}
