import { requireItem, type FosterCommand } from '@dogear/domain';
import type { MemberCaller } from '../services/caller.ts';
import { changeFoster, listFosters, readFoster } from '../services/fosters.ts';
import { idOfCreation } from '../services/idempotency.ts';
import type { Handlers } from './handler.ts';

async function writeFoster(caller: MemberCaller, command: FosterCommand) {
  const { slot, ...figures } = await changeFoster(caller, command);
  return { ...requireItem(slot, 'foster'), ...figures };
}

export const fosterHandlers = {
  listFosters: (_, caller) => listFosters(caller),
  getFoster: ({ fosterId }, caller) => readFoster(caller, fosterId),
  createFoster: ({ body }, caller) =>
    writeFoster(caller, { type: 'createFoster', fosterId: body.id ?? idOfCreation(caller), body }),
  updateFoster: (request, caller) => writeFoster(caller, { ...request, type: 'updateFoster' }),
  deleteFoster: (request, caller) => changeFoster(caller, { ...request, type: 'deleteFoster' }),
} satisfies Partial<Handlers>;
