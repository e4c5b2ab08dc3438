import {
  addDocument,
  countStatuses,
  findPart,
  heartwormAlerts,
  keptRecordId,
  newestFirst,
  parseOrRefuse,
  searchDogs,
  statusChangesIn,
  uploadFieldsSchema,
  utcDayOf,
  type DogCommand,
  type DogDocument,
  type UploadRequest,
} from '@dogear/domain';
import { pageOf, type Caller, type Handlers } from './caller.ts';
import { dogIdOf, filesOf, readFile, saveFile, summariesOf, writeFile } from './dog-store.ts';

const writeDog = (caller: Caller, command: DogCommand) => ({
  ...writeFile(caller, command),
  ...readFile(caller, command.dogId).dog,
});

function readRecord(caller: Caller, recordId: string) {
  const file = readFile(caller, dogIdOf(caller, recordId));
  return findPart(file, file.records, keptRecordId(file, recordId), 'record');
}

function readDocument(caller: Caller, documentId: string) {
  const file = readFile(caller, dogIdOf(caller, documentId));
  return findPart(file, file.documents, documentId, 'picture');
}

/** The fake files a picture without reading it. */
export function storeUpload({ dogId, ...fields }: UploadRequest, caller: Caller): DogDocument {
  const before = readFile(caller, dogId);
  const { id = caller.world.newId(), label } = parseOrRefuse(uploadFieldsSchema, fields);
  const upload = { id, label, mediaKey: `${dogId}/${id}` };
  saveFile(caller, dogId, addDocument(before, upload, caller.context).file);
  return readDocument(caller, id);
}

const reads = {
  listDogs: ({ query }, { world, rescueId }) =>
    pageOf(searchDogs(summariesOf(world, rescueId), query), query).map(({ file }) => file.dog),
  listDrafts: (_, { world, rescueId }) =>
    filesOf(world, rescueId)
      .map(({ dog }) => dog)
      .filter(({ draft }) => draft),
  counts: (_, { world, rescueId }) => countStatuses(summariesOf(world, rescueId)),
  alerts: ({ query }, { world, rescueId }) =>
    heartwormAlerts(summariesOf(world, rescueId), query.today ?? utcDayOf(world.now())),
  getDog: ({ dogId }, caller) => readFile(caller, dogId).dog,
  getFile: ({ dogId }, caller) => readFile(caller, dogId),
  listRecords: ({ dogId }, caller) => [...readFile(caller, dogId).records].sort(newestFirst),
  listDocuments: ({ dogId }, caller) => readFile(caller, dogId).documents,
  listAdopters: ({ dogId }, caller) => readFile(caller, dogId).adopters,
  listStatusChanges: ({ dogId }, caller) => statusChangesIn(readFile(caller, dogId).history),
} satisfies Partial<Handlers>;

const dogWrites = {
  createDog: ({ body }, caller) =>
    writeDog(caller, { type: 'createDog', dogId: body.id ?? caller.idOfCreation(), body }),
  updateDog: (request, caller) => writeDog(caller, { ...request, type: 'updateDog' }),
  deleteDog: (request, caller) => writeFile(caller, { ...request, type: 'deleteDog' }),
  discardDraft: (request, caller) => writeFile(caller, { ...request, type: 'discardDraft' }),
  finishIntake: (request, caller) => writeDog(caller, { ...request, type: 'finishIntake' }),
  addAdopter: (request, caller) => writeDog(caller, { ...request, type: 'addAdopter' }),
  markAdopted: (request, caller) => writeDog(caller, { ...request, type: 'markAdopted' }),
  endApplication: (request, caller) => writeDog(caller, { ...request, type: 'endApplication' }),
  closeFile: (request, caller) => writeDog(caller, { ...request, type: 'closeFile' }),
  reopenFile: (request, caller) => writeDog(caller, { ...request, type: 'reopenFile' }),
  removeFoster: (request, caller) => writeDog(caller, { ...request, type: 'removeFoster' }),
  placeDog: (request, caller) =>
    writeDog(caller, { ...request, type: 'placeDog', dogId: request.body.dogId }),
} satisfies Partial<Handlers>;

const partWrites = {
  addRecord({ dogId, body }, caller) {
    const id = body.id ?? caller.idOfCreation();
    const lost = writeFile(caller, { type: 'addRecord', dogId, body: { ...body, id } });
    return { ...readRecord(caller, id), ...lost };
  },
  updateRecord({ recordId, body }, caller) {
    const dogId = dogIdOf(caller, recordId);
    const lost = writeFile(caller, { type: 'updateRecord', dogId, recordId, body });
    return { ...readRecord(caller, recordId), ...lost };
  },
  deleteRecord: ({ recordId }, caller) =>
    writeFile(caller, { type: 'deleteRecord', dogId: dogIdOf(caller, recordId), recordId }),
  updateDocument({ documentId, body }, caller) {
    const dogId = dogIdOf(caller, documentId);
    const lost = writeFile(caller, { type: 'updateDocument', dogId, documentId, body });
    return { ...readDocument(caller, documentId), ...lost };
  },
  deleteDocument: ({ documentId }, caller) =>
    writeFile(caller, { type: 'deleteDocument', dogId: dogIdOf(caller, documentId), documentId }),
  updateAdopter({ adopterId, body }, caller) {
    const dogId = dogIdOf(caller, adopterId);
    const lost = writeFile(caller, { type: 'updateAdopter', dogId, adopterId, body });
    const file = readFile(caller, dogId);
    return { ...findPart(file, file.adopters, adopterId, 'applicant'), ...lost };
  },
} satisfies Partial<Handlers>;

export const dogHandlers = { ...reads, ...dogWrites, ...partWrites };
