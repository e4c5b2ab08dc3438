import {
  findPart,
  keptRecordId,
  newestFirst,
  requireFile,
  statusChangesIn,
  type DogCommand,
  type DogFile,
} from '@dogear/domain';
import type { MemberCaller } from '../services/caller.ts';
import {
  alertsOf,
  dogIdOfPart,
  listDogs,
  listDrafts,
  readDogFile,
  statusCountsOf,
} from '../services/dog-reads.ts';
import { changeDog } from '../services/dog-writes.ts';
import { idOfCreation } from '../services/idempotency.ts';
import { pull } from '../services/sync.ts';
import type { Handlers } from './handler.ts';

const fromFile =
  <Part>(pick: (file: DogFile) => Part) =>
  async ({ dogId }: { dogId: string }, caller: MemberCaller) =>
    pick(await readDogFile(caller, dogId));

/** Carries out a command, and answers with the part of the file that it was about. */
async function write<Part>(
  caller: MemberCaller,
  command: DogCommand,
  pick: (file: DogFile) => Part,
) {
  const { slot, outcome } = await changeDog(caller, command);
  return { ...pick(requireFile(slot)), ...outcome };
}

const writeDog = (caller: MemberCaller, command: DogCommand) =>
  write(caller, command, ({ dog }) => dog);

const theRecord = (id: string) => (file: DogFile) =>
  findPart(file, file.records, keptRecordId(file, id), 'record');

const reads = {
  listDogs: ({ query }, caller) => listDogs(caller, query),
  listDrafts: (_, caller) => listDrafts(caller),
  counts: (_, caller) => statusCountsOf(caller),
  alerts: ({ query }, caller) => alertsOf(caller, query.today),
  sync: ({ query }, caller) => pull(caller, query.since),
  getDog: fromFile(({ dog }) => dog),
  getFile: fromFile((file) => file),
  listRecords: fromFile(({ records }) => records.toSorted(newestFirst)),
  listDocuments: fromFile(({ documents }) => documents),
  listAdopters: fromFile(({ adopters }) => adopters),
  listStatusChanges: fromFile(({ history }) => statusChangesIn(history)),
} satisfies Partial<Handlers>;

const dogWrites = {
  createDog: ({ body }, caller) =>
    writeDog(caller, { type: 'createDog', dogId: body.id ?? idOfCreation(caller), body }),
  updateDog: (request, caller) => writeDog(caller, { ...request, type: 'updateDog' }),
  deleteDog: (request, caller) => changeDog(caller, { ...request, type: 'deleteDog' }),
  discardDraft: (request, caller) => changeDog(caller, { ...request, type: 'discardDraft' }),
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
    const id = body.id ?? idOfCreation(caller);
    return write(caller, { type: 'addRecord', dogId, body: { ...body, id } }, theRecord(id));
  },
  async updateRecord({ recordId, body }, caller) {
    const dogId = await dogIdOfPart(caller, recordId, 'record');
    return write(caller, { type: 'updateRecord', dogId, recordId, body }, theRecord(recordId));
  },
  async deleteRecord({ recordId }, caller) {
    const dogId = await dogIdOfPart(caller, recordId, 'record');
    await changeDog(caller, { type: 'deleteRecord', dogId, recordId });
  },
  async updateDocument({ documentId, body }, caller) {
    const dogId = await dogIdOfPart(caller, documentId, 'picture');
    return write(caller, { type: 'updateDocument', dogId, documentId, body }, (file) =>
      findPart(file, file.documents, documentId, 'picture'),
    );
  },
  async deleteDocument({ documentId }, caller) {
    const dogId = await dogIdOfPart(caller, documentId, 'picture');
    await changeDog(caller, { type: 'deleteDocument', dogId, documentId });
  },
  async updateAdopter({ adopterId, body }, caller) {
    const dogId = await dogIdOfPart(caller, adopterId, 'applicant');
    return write(caller, { type: 'updateAdopter', dogId, adopterId, body }, (file) =>
      findPart(file, file.adopters, adopterId, 'applicant'),
    );
  },
} satisfies Partial<Handlers>;

export const dogHandlers = { ...reads, ...dogWrites, ...partWrites };
