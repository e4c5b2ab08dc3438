import { applyRunCommand, compareText, requireRun, type RunCommand } from '@dogear/domain';
import type { Caller, Handlers } from './caller.ts';
import { arePartners } from './links.ts';
import { runsOf, saveRun } from './run-store.ts';
import { ownSlot } from './world.ts';

const readRun = ({ world, rescueId }: Caller, runId: string) =>
  requireRun(world.runs.get(runId), rescueId);

function writeRun(caller: Caller, command: RunCommand) {
  const { world, rescueId } = caller;
  const lost = caller.writeOnce(() => {
    const { run, lostFields } = applyRunCommand(world.runs.get(command.runId), command, {
      ...caller.context,
      isPartner: (otherId) => arePartners(world, rescueId, otherId),
      dogName(dogId) {
        const slot = ownSlot(world.dogs, dogId, rescueId);
        return typeof slot === 'object' && !slot.dog.draft ? slot.dog.name : undefined;
      },
    });
    saveRun(world, run.id, run);
    return lostFields;
  });
  return { ...readRun(caller, command.runId), ...lost };
}

export const runHandlers = {
  listRuns: (_, { world, rescueId }) =>
    runsOf(world, rescueId).sort((a, b) => compareText(a.date, b.date)),
  getRun: ({ runId }, caller) => readRun(caller, runId),
  createRun: ({ body }, caller) =>
    writeRun(caller, { type: 'createRun', runId: body.id ?? caller.idOfCreation(), body }),
  updateRun: (request, caller) => writeRun(caller, { ...request, type: 'updateRun' }),
  joinRun: (request, caller) => writeRun(caller, { ...request, type: 'joinRun' }),
  addRunDog: (request, caller) => writeRun(caller, { ...request, type: 'addRunDog' }),
  removeRunDog: (request, caller) => writeRun(caller, { ...request, type: 'removeRunDog' }),
} satisfies Partial<Handlers>;
