import { idOfCreation } from '../services/idempotency.ts';
import {
  answerConnection,
  connectionsOf,
  endConnection,
  listPartnerDogs,
  requestConnection,
  searchRescues,
} from '../services/network.ts';
import { changeRun, listRuns, readRun } from '../services/runs.ts';
import type { Handlers } from './handler.ts';

export const networkHandlers = {
  listRuns: (_, caller) => listRuns(caller),
  getRun: ({ runId }, caller) => readRun(caller, runId),
  createRun: ({ body }, caller) =>
    changeRun(caller, { type: 'createRun', runId: body.id ?? idOfCreation(caller), body }),
  updateRun: (request, caller) => changeRun(caller, { ...request, type: 'updateRun' }),
  joinRun: (request, caller) => changeRun(caller, { ...request, type: 'joinRun' }),
  addRunDog: (request, caller) => changeRun(caller, { ...request, type: 'addRunDog' }),
  removeRunDog: (request, caller) => changeRun(caller, { ...request, type: 'removeRunDog' }),
  listConnections: (_, caller) => connectionsOf(caller),
  requestConnection,
  answerConnection,
  endConnection,
  searchRescues,
  listPartnerDogs,
} satisfies Partial<Handlers>;
