import { Refusal } from '../common/refusal.ts';
import { deleteDocument, updateDocument } from '../documents/document-rules.ts';
import type { DogFile, FileChange } from '../dogs/dog-file.ts';
import { openFile, updateDog } from '../dogs/profile-rules.ts';
import { finishIntake, saveDraft } from '../intake/draft-rules.ts';
import { addRecord, deleteRecord, updateRecord } from '../medical/record-rules.ts';
import { markAdopted } from '../placement/adoption-rules.ts';
import { addAdopter, endApplication, updateAdopter } from '../placement/application-rules.ts';
import { placeDog, removeFoster, type DogContext } from '../placement/fostering-rules.ts';
import { closeFile, pickStatus, reopenFile } from '../placement/status-rules.ts';
import type { DogCommand } from './command.ts';
import { picturesToKeep, withKeptPictures, type KeptPictures } from './kept-pictures.ts';
import { refuseFutureDays } from './past-days.ts';
import { requireItem, type Slot } from './slot.ts';

/** A discarded draft differs from a deleted dog in one way: finishing it still makes the dog. */
export type DogSlot = Slot<DogFile> | 'discarded';

export interface DogOutcome {
  file: DogSlot;
  lostFields?: string[];
  /** For the store to hold, and to hand back with a later finish of this dog. */
  keptPictures?: KeptPictures;
}

export type CommandContext = DogContext & Pick<DogOutcome, 'keptPictures'>;

type CommandOf<Type> = Extract<DogCommand, { type: Type }>;
type Lifecycle = CommandOf<'createDog' | 'finishIntake' | 'discardDraft' | 'deleteDog'>;

export function requireFile(slot: DogSlot): DogFile {
  if (slot === 'discarded') throw new Refusal('deleted', 'This draft was discarded.');
  return requireItem(slot, 'dog');
}

function openDraft({ dogId, body }: CommandOf<'createDog' | 'finishIntake'>, context: DogContext) {
  const file = openFile(dogId, body, context);
  return { ...file, dog: { ...file.dog, draft: true } };
}

function createDog(slot: DogSlot, command: CommandOf<'createDog'>, context: DogContext) {
  const { dogId, body } = command;
  if (body.draft) {
    return saveDraft(slot ? requireFile(slot) : openDraft(command, context), body, context);
  }
  if (!slot) return pickStatus(openFile(dogId, body, context), body, context);
  const file = requireFile(slot);
  return file.dog.draft ? finishIntake(file, body, context) : { file };
}

function draftToFinish(slot: DogSlot, command: CommandOf<'finishIntake'>, context: CommandContext) {
  if (slot && slot !== 'discarded') return requireFile(slot);
  return withKeptPictures(openDraft(command, context), context.keptPictures, context.now);
}

const draftIn = (slot: DogSlot) => (typeof slot === 'object' && slot.dog.draft ? slot : undefined);

function discardDraft(slot: DogSlot, { now }: DogContext): DogOutcome {
  const draft = draftIn(slot);
  if (!draft) return { file: slot ?? 'discarded' };
  return { file: 'discarded', keptPictures: picturesToKeep(draft, now) };
}

function deleteDog(slot: DogSlot, context: DogContext): DogOutcome {
  if (slot === 'discarded' || draftIn(slot)) return discardDraft(slot, context);
  if (context.actor.role !== 'admin') {
    throw new Refusal('adminOnly', 'Only an admin can delete a dog.');
  }
  if (slot !== 'deleted') requireFile(slot);
  return { file: 'deleted' };
}

function editFile(
  file: DogFile,
  command: Exclude<DogCommand, Lifecycle>,
  context: DogContext,
): FileChange {
  switch (command.type) {
    case 'updateDog': {
      const { body } = command;
      if (file.dog.draft && body.draft === false) return finishIntake(file, body, context);
      return (file.dog.draft || body.draft ? saveDraft : updateDog)(file, body, context);
    }
    case 'addRecord':
      return addRecord(file, command.body, context);
    case 'updateRecord':
      return updateRecord(file, command.recordId, command.body, context);
    case 'deleteRecord':
      return deleteRecord(file, command.recordId);
    case 'addAdopter':
      return addAdopter(file, command.body, context);
    case 'updateAdopter':
      return updateAdopter(file, command.adopterId, command.body, context);
    case 'markAdopted':
      return markAdopted(file, command.body, context);
    case 'endApplication':
      return endApplication(file, command.body, context);
    case 'placeDog':
      return placeDog(file, command.fosterId, command.body, context);
    case 'removeFoster':
      return removeFoster(file, command.body, context);
    case 'closeFile':
      return closeFile(file, command.body, context);
    case 'reopenFile':
      return reopenFile(file, command.body, context);
    case 'updateDocument':
      return updateDocument(file, command.documentId, command.body, context);
    case 'deleteDocument':
      return deleteDocument(file, command.documentId);
  }
}

/**
 * The one function that changes a dog's file, on the phone, the server and the fake.
 * It returns the new file, or throws a `Refusal`.
 */
export function applyDogCommand(
  slot: DogSlot,
  command: DogCommand,
  context: CommandContext,
): DogOutcome {
  if ('body' in command && command.body) refuseFutureDays(command.body, context.latestDay);
  switch (command.type) {
    case 'createDog':
      return createDog(slot, command, context);
    case 'finishIntake':
      return finishIntake(draftToFinish(slot, command, context), command.body, context);
    case 'discardDraft':
      return discardDraft(slot, context);
    case 'deleteDog':
      return deleteDog(slot, context);
    default:
      return editFile(requireFile(slot), command, context);
  }
}
