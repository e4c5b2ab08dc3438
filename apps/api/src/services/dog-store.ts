import {
  isInCare,
  runWithoutDeletedDog,
  runWithRenamedDog,
  summarize,
  type DogFile,
  type DogOutcome,
  type DogSlot,
  type DogSummary,
} from '@dogear/domain';
import { difference, uniq } from 'es-toolkit/array';
import { claimPart, saveDogFile, saveDogTombstone } from '../db/dog-files.ts';
import { insertKeptPictures } from '../db/kept-pictures.ts';
import { runsCarrying } from '../db/runs.ts';
import { objectKeysOf } from '../media/renditions.ts';
import { reviseRuns } from './runs.ts';
import { noteChange, type Write } from './write.ts';

export const fileIn = (slot: DogSlot) => (typeof slot === 'object' ? slot : undefined);

function partIdsOf(file: DogFile | undefined): string[] {
  if (!file) return [];
  const parts = [...file.records, ...file.documents, ...file.adopters];
  return uniq([...parts.map(({ id }) => id), ...Object.keys(file.mergedIds)]);
}

/** A new phone gets fosters and runs (0), then what the Dashboard shows, then past dogs. */
const priorityOf = (dog: DogSummary) =>
  dog.draft || isInCare(dog) || dog.heartwormDues.length > 0 || dog.nothingScheduled ? 1 : 2;

/** Runs hold a copy of each dog's name. */
async function updateRunsOf(write: Write, dogId: string, name: string | undefined) {
  await reviseRuns(write, await runsCarrying(write.db, dogId), (run) =>
    name === undefined
      ? runWithoutDeletedDog(run, dogId, write.rescueId)
      : runWithRenamedDog(run, dogId, name),
  );
}

/** Stores what a rule made of a dog's slot, and keeps all that hangs on the dog in step. */
export async function storeDog(write: Write, id: string, before: DogSlot, outcome: DogOutcome) {
  const { file: after, keptPictures } = outcome;
  if (after === before || after === undefined) return;
  const [previous, file] = [fileIn(before), fileIn(after)];
  if (previous && previous.dog.name !== file?.dog.name) {
    await updateRunsOf(write, id, file?.dog.name);
  }

  if (typeof after === 'object') {
    const summary = summarize(after);
    const json = await saveDogFile(write, after, summary);
    const newParts = difference(partIdsOf(after), partIdsOf(previous));
    for (const partId of newParts) await claimPart(write, id, partId);
    await noteChange(write, { kind: 'dog', id, json, priority: priorityOf(summary) });
  } else {
    await saveDogTombstone(write, id, after);
    await noteChange(write, { kind: 'dog', id, json: null });
  }

  if (keptPictures) await insertKeptPictures(write, id, keptPictures);
  const inUse = objectKeysOf((file ?? keptPictures)?.documents);
  const unused = difference(objectKeysOf(previous?.documents), inUse);
  if (unused.length > 0) await write.releaseMedia(unused);
}
