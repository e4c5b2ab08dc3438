import {
  applyDogCommand,
  type CommandContext,
  type DogCommand,
  type DogSlot,
} from '@dogear/domain';
import { compact, uniq } from 'es-toolkit/array';
import { loadDogSlot } from '../db/dog-files.ts';
import { loadFosters } from '../db/fosters.ts';
import { takeKeptPictures } from '../db/kept-pictures.ts';
import { ownRowsById } from '../db/scope.ts';
import type { MemberCaller } from './caller.ts';
import { fileIn, storeDog } from './dog-store.ts';
import { unlessRepeat } from './idempotency.ts';
import { writeToRescue, type Write } from './write.ts';

const PART_FIELDS = ['followsRecordId', 'documentId', 'firstPhotoId', 'adopterId'] as const;

/** The fields of any command's body that name something else. */
type References = Partial<Record<(typeof PART_FIELDS)[number] | 'fosterId', string | null>> & {
  records?: References[];
};

const partIdsIn = (body: References): string[] => [
  ...compact(PART_FIELDS.map((field) => body[field])),
  ...(body.records?.flatMap(partIdsIn) ?? []),
];

/** Looks up what a command names, which refuses it if any of that is another rescue's. */
async function contextFor(
  write: Write,
  slot: DogSlot,
  command: DogCommand,
): Promise<CommandContext> {
  const { body = {}, fosterId } = command as { body?: References; fosterId?: string };
  await ownRowsById(write, 'dogParts', uniq(partIdsIn(body)), ['id']);
  const fosterIds = compact([fosterId, body.fosterId, fileIn(slot)?.dog.fosterId]);
  const fosters = await loadFosters(write, uniq(fosterIds));
  const isLateFinish = slot === 'discarded' && command.type === 'finishIntake';
  return {
    ...write.context,
    keptPictures: isLateFinish
      ? await takeKeptPictures(write, command.dogId, write.context.now)
      : undefined,
    fosterName(id) {
      const foster = fosters.get(id);
      return typeof foster === 'object' ? foster.name : undefined;
    },
  };
}

/** Applies a command to a dog's file, and gives what the dog's slot then holds. */
export const changeDog = (caller: MemberCaller, command: DogCommand) =>
  writeToRescue(caller, async (write) => {
    let slot = await loadDogSlot(write, command.dogId);
    const outcome = await unlessRepeat(write, async () => {
      const context = await contextFor(write, slot, command);
      const applied = applyDogCommand(slot, command, context);
      await storeDog(write, command.dogId, slot, applied);
      slot = applied.file;
      return applied;
    });
    return { slot, outcome };
  });
