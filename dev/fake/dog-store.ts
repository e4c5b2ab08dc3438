import {
  applyDogCommand,
  byDogName,
  Refusal,
  requireFile,
  runWithoutDeletedDog,
  runWithRenamedDog,
  summarize,
  type DogCommand,
  type DogFile,
  type DogSlot,
} from '@dogear/domain';
import type { Caller } from './caller.ts';
import { runsOf, saveRun } from './run-store.ts';
import { ownItems, ownSlot, type World } from './world.ts';

/** A rescue's dogs and drafts in name order, each summary with its file. */
export const summariesOf = (world: World, rescueId: string) =>
  ownItems(world.dogs, rescueId)
    .map((file) => ({ ...summarize(file), file }))
    .sort(byDogName);

export const filesOf = (world: World, rescueId: string) =>
  summariesOf(world, rescueId).map(({ file }) => file);

export const readFile = ({ world, rescueId }: Caller, dogId: string) =>
  requireFile(ownSlot(world.dogs, dogId, rescueId));

/** The dog that a record, a document or an adopter belongs to. */
export function dogIdOf({ world }: Caller, partId: string): string {
  const dogId = world.dogOfPart.get(partId);
  if (!dogId) throw new Refusal('notFound', "No dog's file holds this.");
  return dogId;
}

function updateRunsOf({ world, rescueId }: Caller, dogId: string, slot: DogSlot): void {
  for (const run of runsOf(world, rescueId)) {
    const ref = run.dogRefs.find((candidate) => candidate.dogId === dogId);
    if (!ref) continue;
    if (typeof slot !== 'object') {
      saveRun(world, run.id, runWithoutDeletedDog(run, dogId, rescueId));
    } else if (slot.dog.name !== ref.dogName) {
      saveRun(world, run.id, runWithRenamedDog(run, dogId, slot.dog.name));
    }
  }
}

function indexParts(caller: Caller, { dog, records, documents, adopters, mergedIds }: DogFile) {
  const { world, rescueId } = caller;
  const partIds = [...records, ...documents, ...adopters].map(({ id }) => id);
  for (const id of [...partIds, ...Object.keys(mergedIds)]) {
    const holderId = world.dogOfPart.get(id) ?? dog.id;
    if (holderId !== dog.id && ownSlot(world.dogs, holderId, rescueId)) {
      throw new Refusal('conflict', "This id is already used in another dog's file.");
    }
    world.dogOfPart.set(id, dog.id);
  }
}

export function saveFile(caller: Caller, dogId: string, slot: DogSlot): void {
  const { world, rescueId } = caller;
  if (typeof slot === 'object') indexParts(caller, slot);
  world.dogs.set(dogId, { rescueId, slot });
  world.noteChange(rescueId, { kind: 'dog', id: dogId });
  updateRunsOf(caller, dogId, slot);
}

export function writeFile(caller: Caller, command: DogCommand) {
  const { world, rescueId } = caller;
  return caller.writeOnce(() => {
    const before = ownSlot(world.dogs, command.dogId, rescueId);
    const { file, lostFields, keptPictures } = applyDogCommand(before, command, {
      ...caller.context,
      keptPictures: world.keptPictures.get(command.dogId),
      fosterName(fosterId) {
        const foster = ownSlot(world.fosters, fosterId, rescueId);
        return typeof foster === 'object' ? foster.name : undefined;
      },
    });
    if (file !== before) saveFile(caller, command.dogId, file);
    if (keptPictures) world.keptPictures.set(command.dogId, keptPictures);
    return lostFields;
  });
}
