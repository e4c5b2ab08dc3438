import { z } from 'zod';
import { countedFosterSchema, fosterPatchSchema, newFosterSchema } from '../fosters/foster.ts';
import { adopterSchema } from '../placement/adopter.ts';
import { historyEntrySchema } from '../placement/history.ts';
import {
  adopterPatchSchema,
  closeFileSchema,
  endApplicationSchema,
  markAdoptedSchema,
  newAdopterSchema,
  placeDogSchema,
  plainMoveSchema,
} from '../placement/placement-inputs.ts';
import { writtenDog } from './dog-endpoints.ts';
import { written, type Endpoint } from './endpoint.ts';

const writtenFoster = written(countedFosterSchema);

export const placementEndpoints = {
  addAdopter: {
    route: 'POST /dogs/:dogId/adopter',
    summary: 'Save a new adopter, which sets the dog to Pending',
    body: newAdopterSchema,
    answer: writtenDog,
  },
  listAdopters: {
    route: 'GET /dogs/:dogId/adopters',
    summary: "A dog's applicants and adopters, past ones too",
    answer: z.array(adopterSchema),
  },
  updateAdopter: {
    route: 'PATCH /adopters/:adopterId',
    summary: "Correct an adopter's details",
    body: adopterPatchSchema,
    answer: written(adopterSchema),
  },
  markAdopted: {
    route: 'POST /dogs/:dogId/mark-adopted',
    summary: 'Mark a dog adopted',
    body: markAdoptedSchema,
    answer: writtenDog,
  },
  endApplication: {
    route: 'POST /dogs/:dogId/end-application',
    summary: 'End an application. A Pending dog goes back to the status it had',
    body: endApplicationSchema,
    answer: writtenDog,
  },
  closeFile: {
    route: 'POST /dogs/:dogId/close',
    summary: "Close a dog's file",
    body: closeFileSchema,
    answer: writtenDog,
  },
  reopenFile: {
    route: 'POST /dogs/:dogId/reopen',
    summary: 'Reopen a closed file',
    body: plainMoveSchema,
    answer: writtenDog,
  },
  listStatusChanges: {
    route: 'GET /dogs/:dogId/status-changes',
    summary: "A dog's changes of status, oldest first",
    answer: z.array(historyEntrySchema),
  },
  listFosters: {
    route: 'GET /fosters',
    summary: 'Foster families, in name order',
    answer: z.array(countedFosterSchema),
  },
  createFoster: {
    route: 'POST /fosters',
    summary: 'Add a foster',
    body: newFosterSchema,
    answer: writtenFoster,
    creates: true,
  },
  getFoster: {
    route: 'GET /fosters/:fosterId',
    summary: 'One foster',
    answer: countedFosterSchema,
  },
  updateFoster: {
    route: 'PATCH /fosters/:fosterId',
    summary: 'Edit a foster',
    body: fosterPatchSchema,
    answer: writtenFoster,
  },
  deleteFoster: { route: 'DELETE /fosters/:fosterId', summary: 'Delete a foster that has no dogs' },
  placeDog: {
    route: 'POST /fosters/:fosterId/place',
    summary: 'Place a dog with a foster, which sets it to In Foster',
    body: placeDogSchema,
    answer: writtenDog,
  },
  removeFoster: {
    route: 'POST /dogs/:dogId/remove-foster',
    summary: 'Take a dog from its foster, which sets it to On Hold',
    body: plainMoveSchema,
    answer: writtenDog,
  },
} as const satisfies Record<string, Endpoint>;
