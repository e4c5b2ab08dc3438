import {
  applyFosterCommand,
  compareText,
  foldText,
  requireItem,
  type FosterCommand,
} from '@dogear/domain';
import type { Caller, Handlers } from './caller.ts';
import { ownItems, ownSlot } from './world.ts';

const dogCountOf = ({ world, rescueId }: Caller, fosterId: string) =>
  ownItems(world.dogs, rescueId).filter(({ dog }) => dog.fosterId === fosterId).length;

const readFoster = (caller: Caller, fosterId: string) => ({
  ...requireItem(ownSlot(caller.world.fosters, fosterId, caller.rescueId), 'foster'),
  dogCount: dogCountOf(caller, fosterId),
});

function writeFoster(caller: Caller, command: FosterCommand) {
  const { world, rescueId } = caller;
  const id = command.fosterId;
  return caller.writeOnce(() => {
    const context = { ...caller.context, dogCount: dogCountOf(caller, id) };
    const slot = ownSlot(world.fosters, id, rescueId);
    const { foster, lostFields } = applyFosterCommand(slot, command, context);
    world.fosters.set(id, { rescueId, slot: foster });
    world.noteChange(rescueId, { kind: 'foster', id });
    return lostFields;
  });
}

const saveFoster = (caller: Caller, command: FosterCommand) => ({
  ...writeFoster(caller, command),
  ...readFoster(caller, command.fosterId),
});

export const fosterHandlers = {
  listFosters: (_, caller) =>
    ownItems(caller.world.fosters, caller.rescueId)
      .map(({ id }) => readFoster(caller, id))
      .sort((a, b) => compareText(foldText(a.name), foldText(b.name))),
  getFoster: ({ fosterId }, caller) => readFoster(caller, fosterId),
  createFoster: ({ body }, caller) =>
    saveFoster(caller, { type: 'createFoster', fosterId: body.id ?? caller.idOfCreation(), body }),
  updateFoster: (request, caller) => saveFoster(caller, { ...request, type: 'updateFoster' }),
  deleteFoster: (request, caller) => writeFoster(caller, { ...request, type: 'deleteFoster' }),
} satisfies Partial<Handlers>;
