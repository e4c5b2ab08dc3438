import fc from 'fast-check';
import { closureKinds, dogStatuses, endReasons, type DogFile } from '../src/index.ts';
import { commandOf, DOG } from './desk.ts';
import { id } from './values.ts';

/** What a user taps, which becomes a command once it is known what their phone shows. */
export interface Tap {
  kind: keyof typeof placementEdits | keyof typeof otherEdits;
  choice: number;
}

interface Screen {
  file: DogFile;
  pick: <Item>(items: readonly Item[]) => Item;
  freshId: string;
}

const leaving = ({ file, pick }: Screen) =>
  file.dog.status === 'Adopted' && { leavingAdopted: { reason: pick(['returned', 'mistake']) } };

const anyOf = ({ pick }: Screen, items: { id: string }[]) => pick(items)?.id;

const placementEdits = {
  pick: (screen: Screen) => ({
    type: 'updateDog',
    body: { status: screen.pick(dogStatuses), ...leaving(screen) },
  }),
  place: (screen: Screen) => ({
    type: 'placeDog',
    ids: { fosterId: id(screen.pick(['Lees', 'Parks'])) },
    body: { ...leaving(screen) },
  }),
  unplace: () => ({ type: 'removeFoster' }),
  apply: (screen: Screen) => ({
    type: 'addAdopter',
    body: { id: screen.freshId, name: 'Kim', ...(screen.file.dog.adopterId && leaving(screen)) },
  }),
  endApplication: (screen: Screen) => ({
    type: 'endApplication',
    body: { reason: screen.pick(endReasons), adopterId: anyOf(screen, screen.file.adopters) },
  }),
  adopt: ({ file }: Screen) => ({ type: 'markAdopted', body: { adopterId: file.dog.adopterId } }),
  adoptToAnyone: (screen: Screen) => ({
    type: 'markAdopted',
    body: { adopterId: anyOf(screen, screen.file.adopters) },
  }),
  closeOrReopen: ({ file, pick }: Screen) =>
    file.dog.closed
      ? { type: 'reopenFile' }
      : { type: 'closeFile', body: { kind: pick(closureKinds) } },
};

export const PICTURES = ['front', 'side'];

const recordFields = (screen: Screen) =>
  screen.pick([
    { type: 'doxy', doseMg: screen.pick([100, 200]), nextDue: '2026-07-13' },
    { type: 'hwTest', result: screen.pick(['positive', 'negative']) },
    { type: 'vaccine', name: 'Rabies', documentId: id(screen.pick(PICTURES)) },
    { type: 'hwTreatment', followsRecordId: anyOf(screen, screen.file.records), notes: 'Given' },
  ]);

const someRecord = (screen: Screen) => ({ recordId: anyOf(screen, screen.file.records) ?? DOG });

const otherEdits = {
  editProfile: ({ pick }: Screen) => ({
    type: 'updateDog',
    body: pick([
      { weightLb: pick([40, 42, null]) },
      { ageText: pick(['8 weeks', '2y', 'senior', null]) },
      { birthDate: pick(['2024-03-01', null]) },
      { firstPhotoId: id(pick(PICTURES)) },
    ]),
  }),
  addRecord: (screen: Screen) => ({
    type: 'addRecord',
    body: { id: screen.freshId, ...recordFields(screen) },
  }),
  editRecord: (screen: Screen) => ({
    type: 'updateRecord',
    ids: someRecord(screen),
    body: recordFields(screen),
  }),
  deleteRecord: (screen: Screen) => ({ type: 'deleteRecord', ids: someRecord(screen) }),
  deletePicture: ({ pick }: Screen) => ({
    type: 'deleteDocument',
    ids: { documentId: id(pick(PICTURES)) },
  }),
};

const tapOf = (edits: object) =>
  fc.record({
    kind: fc.constantFrom(...(Object.keys(edits) as Tap['kind'][])),
    choice: fc.nat(9_999),
  });

export const placementTap = tapOf(placementEdits);
export const otherTap = tapOf(otherEdits);

/** The command that a phone makes of a tap. `seenHistory` counts the server's entries that it holds. */
export function commandFor({ kind, choice }: Tap, file: DogFile, at: number, seenHistory: number) {
  let left = choice;
  const pick: Screen['pick'] = (items) => {
    const item = items[left % items.length];
    left = Math.floor(left / Math.max(1, items.length));
    return item;
  };
  const edit: any = { ...placementEdits, ...otherEdits }[kind]({
    file,
    pick,
    freshId: id(`@${at}`),
  });
  return commandOf(edit.type, { dogId: DOG, ...edit.ids }, { seenHistory, ...edit.body }, at);
}
