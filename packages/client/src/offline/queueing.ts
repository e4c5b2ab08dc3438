import { subjectOf, type Command, type CommandType } from '@dogear/domain';
import { isDraftSave, unshareAnswers } from './drafts.ts';
import { subjectOfEdit, toEntry, type Edit } from './edit.ts';
import { loadFiles } from './load-files.ts';
import type { Phone } from './phone.ts';
import { Projection } from './projection.ts';
import { dogIdsIn, publish } from './publish.ts';
import type { QueueEntry } from './state.ts';
import { isStuck } from './unsent.ts';

const MAKES_DOG_OR_RECORDS: CommandType[] = [
  'createDog',
  'finishIntake',
  'addRecord',
  'updateRecord',
  'deleteRecord',
];

const bearsOnRecords = ({ command }: QueueEntry) => MAKES_DOG_OR_RECORDS.includes(command.type);

/** Whether a command names the foster or dog that an earlier one makes, as a placement or a run does. */
function needsMade(made: Command, later: Command): boolean {
  if (made.type === 'createFoster')
    return later.type === 'placeDog' && later.fosterId === made.fosterId;
  if (made.type !== 'finishIntake') return false;
  if (later.type === 'addRunDog') return later.body.dogId === made.dogId;
  return later.type === 'createRun' && Boolean(later.body.dogIds?.includes(made.dogId));
}

/** Edits to one thing keep their order, but a medical record waits only for what it may build on. */
export const holdsUp = (stuck: QueueEntry, later: QueueEntry) =>
  subjectOf(stuck.command).id === subjectOf(later.command).id
    ? bearsOnRecords(stuck) || !bearsOnRecords(later)
    : needsMade(stuck.command, later.command);

/** The unsent entries that a refused one is holding up. */
const heldBy = ({ queue, acknowledged }: Phone, refused: QueueEntry) =>
  queue
    .all()
    .filter(({ id, at }) => at > refused.at && !acknowledged.has(id))
    .filter((entry) => holdsUp(refused, entry));

function restamped({ stamp }: Phone, entry: QueueEntry): QueueEntry {
  const { command } = entry;
  if (!('body' in command && command.body && 'updatedAt' in command.body)) return entry;
  return {
    ...entry,
    command: { ...command, body: { ...command.body, updatedAt: stamp() } } as Command,
  };
}

/**
 * Queues edits, all or none, and resolves once they are on disk and on screen.
 * The first takes the place of the refused entry that `replaces` names.
 */
export async function queueEdits(phone: Phone, edits: Edit[], replaces?: string): Promise<void> {
  const dogIds = edits.map(subjectOfEdit).flatMap(({ kind, id }) => (kind === 'dog' ? [id] : []));
  await phone.copy.files.load(dogIds);
  await loadFiles(
    phone,
    dogIds.filter((id) => phone.copy.dogs.get(id)),
  );

  const replaced = phone.queue.all().find(({ id, refusal }) => id === replaces && refusal);
  const held = replaced ? heldBy(phone, replaced) : [];
  const projection = new Projection(phone).replay(
    phone.queue.all().filter((entry) => !held.includes(entry)),
  );
  const entries = edits.map((edit, position) => ({
    ...toEntry(phone, projection, edit),
    // The server keeps no key of a write that it refused, so the key can be used again.
    ...(replaced && position === 0 && { id: replaced.id, at: replaced.at }),
  }));
  await phone.queue.put([...entries, ...held.map((entry) => restamped(phone, entry))]);
  publish(phone, dogIds);
}

/** Gives a refused entry another go, as it was written. */
export async function retryEntry(phone: Phone, entryId: string): Promise<void> {
  const entry = phone.queue.find(entryId);
  if (!entry?.refusal) return;
  await phone.queue.put([{ ...entry, refusal: undefined }]);
  publish(phone, dogIdsIn([entry]));
}

/** Only a stuck entry can be discarded. If a retry did get through, a pull brings its result back. */
export async function discardEntry(phone: Phone, entryId: string): Promise<void> {
  const entry = phone.queue.find(entryId);
  if (!entry || !isStuck(entry)) return;
  if (isDraftSave(entry.command)) await unshareAnswers(phone, entry.command);
  await phone.queue.remove([entryId]);
  publish(phone, dogIdsIn([entry]));
}
