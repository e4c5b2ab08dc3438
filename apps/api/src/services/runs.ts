import {
  applyRunCommand,
  compareText,
  requireRun,
  rescuesOnRun,
  type Dog,
  type Run,
  type RunCommand,
  type RunContext,
} from '@dogear/domain';
import { union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { partnerIdsOf } from '../db/connections.ts';
import { loadRunSlot, runsOf, saveRun } from '../db/runs.ts';
import { notYours, ownRowsById, type Scope } from '../db/scope.ts';
import type { MemberCaller } from './caller.ts';
import { unlessRepeat } from './idempotency.ts';
import { involve } from './write-queue.ts';
import { noteChange, writeToRescue, type Write } from './write.ts';

/** Stores a run's next version, null to delete it, and tells every rescue that is or was on it. */
async function replaceRun(write: Write, before: Run, after: Run | null): Promise<void> {
  const readers = after ? rescuesOnRun(after) : [];
  const concerned = union(rescuesOnRun(before), readers);
  involve(write, concerned);
  const stored = await saveRun(write.db, before, after);
  for (const rescueId of concerned) {
    const json = readers.includes(rescueId) ? stored : null;
    await noteChange(write, { kind: 'run', id: before.id, json }, rescueId);
  }
}

/** Carries a change elsewhere, to a dog or a connection, into the runs that it affects. */
export async function reviseRuns(write: Write, runs: Run[], revise: (run: Run) => Run | null) {
  const affected = runs.filter((run) => !isEqual(run, revise(run)));
  involve(write, affected.flatMap(rescuesOnRun));
  for (const run of affected) await replaceRun(write, run, revise(run));
}

export const readRun = async ({ db, rescueId }: Scope, runId: string) =>
  requireRun(await loadRunSlot(db, runId), rescueId);

export const listRuns = async (scope: Scope) =>
  (await runsOf(scope)).sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));

function dogIdsIn(command: RunCommand): string[] {
  switch (command.type) {
    case 'joinRun':
      return [];
    case 'addRunDog':
      return [command.body.dogId];
    case 'removeRunDog':
      return [command.dogId];
    default:
      return command.body.dogIds ?? [];
  }
}

async function contextFor(write: Write, command: RunCommand): Promise<RunContext> {
  const partnerIds = await partnerIdsOf(write);
  const rows = await ownRowsById(write, 'dogs', dogIdsIn(command), ['dog']);
  const dogs = rows.flatMap(({ dog }): Dog[] => (dog ? [JSON.parse(dog)] : []));
  return {
    ...write.context,
    isPartner: (rescueId) => partnerIds.has(rescueId),
    dogName: (dogId) => dogs.find(({ id, draft }) => id === dogId && !draft)?.name,
  };
}

export const changeRun = (caller: MemberCaller, command: RunCommand) =>
  writeToRescue(caller, async (write) => {
    const outcome = await unlessRepeat(write, async () => {
      const slot = await loadRunSlot(write.db, command.runId);
      const { run, lostFields } = applyRunCommand(slot, command, await contextFor(write, command));
      if (command.type === 'createRun' && run.ownerRescueId !== write.rescueId) throw notYours();
      if (run !== slot) await replaceRun(write, typeof slot === 'object' ? slot : run, run);
      return { lostFields };
    });
    return { ...(await readRun(write, command.runId)), ...outcome };
  });
