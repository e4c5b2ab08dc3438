import { z } from 'zod';
import { stateSchema } from '../accounts/states.ts';
import {
  connectionAnswerSchema,
  connectionRequestSchema,
  connectionSchema,
  listedRescueSchema,
} from '../network/connection.ts';
import { partnerDogSchema } from '../network/partner-view.ts';
import { newRunSchema, runDogSchema, runPatchSchema, runSchema } from '../transport/run.ts';
import { queryFilter, searchQuery, written, type Endpoint } from './endpoint.ts';

const writtenRun = written(runSchema);

export const networkEndpoints = {
  listRuns: {
    route: 'GET /transport',
    summary: 'Transport requests that the rescue owns or is invited to',
    answer: z.array(runSchema),
  },
  createRun: {
    route: 'POST /transport',
    summary: 'Plan a transport request',
    body: newRunSchema,
    answer: writtenRun,
    creates: true,
  },
  getRun: { route: 'GET /transport/:runId', summary: 'One transport request', answer: runSchema },
  updateRun: {
    route: 'PATCH /transport/:runId',
    summary: 'Edit a request or move its status forward. Its owner only',
    body: runPatchSchema,
    answer: writtenRun,
  },
  joinRun: {
    route: 'POST /transport/:runId/join',
    summary: 'Join a request that the rescue is invited to',
    answer: writtenRun,
  },
  addRunDog: {
    route: 'POST /transport/:runId/dogs',
    summary: "Add one of the rescue's own dogs to a request",
    body: runDogSchema,
    answer: writtenRun,
  },
  removeRunDog: {
    route: 'DELETE /transport/:runId/dogs/:dogId',
    summary: "Take one of the rescue's own dogs off a request",
    answer: writtenRun,
  },
  listConnections: {
    route: 'GET /connections',
    summary: "The rescue's connections and requests",
    answer: z.array(connectionSchema),
  },
  requestConnection: {
    route: 'POST /connections',
    summary: 'Ask another rescue to connect',
    access: 'admin',
    body: connectionRequestSchema,
    answer: connectionSchema,
    creates: true,
  },
  answerConnection: {
    route: 'PATCH /connections/:connectionId',
    summary: 'Accept or decline a request',
    access: 'admin',
    body: connectionAnswerSchema,
    answer: connectionSchema,
  },
  endConnection: {
    route: 'DELETE /connections/:connectionId',
    summary: 'End a connection or take back a request',
    access: 'admin',
  },
  searchRescues: {
    route: 'GET /network/rescues',
    summary: 'The directory of other rescues, in name order. The total is in X-Total-Count',
    query: z.object({ state: queryFilter(stateSchema), ...searchQuery }),
    answer: z.array(listedRescueSchema),
  },
  listPartnerDogs: {
    route: 'GET /network/rescues/:rescueId/dogs',
    summary: "A connected rescue's shared, Available dogs",
    answer: z.array(partnerDogSchema),
  },
} as const satisfies Record<string, Endpoint>;
