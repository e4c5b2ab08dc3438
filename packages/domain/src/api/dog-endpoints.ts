import { z } from 'zod';
import { daySchema } from '../common/day.ts';
import { limits } from '../common/limits.ts';
import { choiceOf } from '../common/text.ts';
import { documentPatchSchema, dogDocumentSchema } from '../documents/document.ts';
import { statusCountsSchema } from '../dogs/counts.ts';
import { dogFileSchema } from '../dogs/dog-file.ts';
import { dogPatchSchema, finishIntakeSchema, newDogSchema } from '../dogs/dog-inputs.ts';
import { dogSchema } from '../dogs/dog.ts';
import { dogFilters } from '../dogs/search.ts';
import { heartwormAlertSchema } from '../medical/alerts.ts';
import { newRecordSchema, recordPatchSchema } from '../medical/record-inputs.ts';
import { medicalRecordSchema } from '../medical/record.ts';
import { syncPageSchema } from '../sync/sync-page.ts';
import { queryFilter, searchQuery, written, type Endpoint } from './endpoint.ts';

export const writtenDog = written(dogSchema);
const writtenRecord = written(medicalRecordSchema);

export const dogEndpoints = {
  listDogs: {
    route: 'GET /dogs',
    summary: 'Search dogs, in name order. The total is in X-Total-Count',
    query: z.object({ status: queryFilter(choiceOf(dogFilters)), ...searchQuery }),
    answer: z.array(dogSchema),
  },
  createDog: {
    route: 'POST /dogs',
    summary: 'Create a dog, or create or save a draft',
    body: newDogSchema,
    answer: writtenDog,
    creates: true,
  },
  getDog: { route: 'GET /dogs/:dogId', summary: 'One dog', answer: dogSchema },
  getFile: { route: 'GET /dogs/:dogId/file', summary: "A dog's whole file", answer: dogFileSchema },
  updateDog: {
    route: 'PATCH /dogs/:dogId',
    summary: "Edit a dog's profile or pick its status",
    body: dogPatchSchema,
    answer: writtenDog,
  },
  deleteDog: {
    route: 'DELETE /dogs/:dogId',
    summary: 'Delete a dog with all of its file. Admins only, except for a draft',
  },
  listDrafts: { route: 'GET /drafts', summary: 'Unfinished intakes', answer: z.array(dogSchema) },
  discardDraft: {
    route: 'DELETE /drafts/:dogId',
    summary: 'Discard a draft. A dog that is already finished stays',
  },
  finishIntake: {
    route: 'POST /dogs/:dogId/finish-intake',
    summary: 'Make the dog, On Hold, with its first medical records',
    body: finishIntakeSchema,
    answer: writtenDog,
  },
  listRecords: {
    route: 'GET /dogs/:dogId/medical-records',
    summary: "A dog's medical records, newest first",
    answer: z.array(medicalRecordSchema),
  },
  addRecord: {
    route: 'POST /dogs/:dogId/medical-records',
    summary: 'Add a medical record',
    body: newRecordSchema,
    answer: writtenRecord,
    creates: true,
  },
  updateRecord: {
    route: 'PATCH /medical-records/:recordId',
    summary: 'Edit a medical record',
    body: recordPatchSchema,
    answer: writtenRecord,
  },
  deleteRecord: { route: 'DELETE /medical-records/:recordId', summary: 'Delete a medical record' },
  listDocuments: {
    route: 'GET /dogs/:dogId/documents',
    summary: "A dog's photos and documents",
    answer: z.array(dogDocumentSchema),
  },
  updateDocument: {
    route: 'PATCH /documents/:documentId',
    summary: 'Relabel a document',
    body: documentPatchSchema,
    answer: written(dogDocumentSchema),
  },
  deleteDocument: { route: 'DELETE /documents/:documentId', summary: 'Delete a photo or document' },
  counts: { route: 'GET /dashboard/counts', summary: 'Dogs by status', answer: statusCountsSchema },
  alerts: {
    route: 'GET /alerts',
    summary: 'Heartworm alerts, overdue first',
    query: z.object({ today: queryFilter(daySchema) }),
    answer: z.array(heartwormAlertSchema),
  },
  sync: {
    route: 'GET /sync',
    summary: 'What changed since a cursor, in pages, dogs in care first',
    query: z.object({ since: queryFilter(z.string().max(limits.shortText)) }),
    answer: syncPageSchema,
  },
} as const satisfies Record<string, Endpoint>;
