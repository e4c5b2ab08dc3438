import {
  addDocument,
  applyDogCommand,
  endpoints,
  heartwormAlerts,
  parseOrRefuse,
  requireFile,
  summarize,
  type CommandType,
  type DocumentLabel,
  type DogCommand,
  type DogSlot,
  type Endpoint,
  type Member,
} from '../src/index.ts';
import { id } from './values.ts';

export const TODAY = '2026-06-15';
export const DOG = id('dog');
export const ana: Member = { uid: 'ana', rescueId: id('ours'), role: 'admin', displayName: 'Ana' };
export const ben: Member = { ...ana, uid: 'ben', role: 'coordinator', displayName: 'Ben' };

const fosterNames = { [id('Lees')]: 'The Lees', [id('Parks')]: 'The Parks' };

/** So many minutes into today. */
export const minute = (count: number) => new Date(Date.parse(TODAY) + count * 60_000).toISOString();

let minted = 0;

export const contextOf = (actor: Member) => ({
  actor,
  now: minute(1_439),
  latestDay: TODAY,
  newId: () => id(minted++),
  fosterName: (fosterId: string) => fosterNames[fosterId],
});

/** A command, its body read by its endpoint's schema as on a phone or the server. */
export function commandOf(type: CommandType, ids: object, body: object, at: number): any {
  const schema = (endpoints[type] as Endpoint).body;
  const read = schema && parseOrRefuse(schema, { updatedAt: minute(at), ...ids, ...body });
  return { type, ...ids, ...(schema && { body: read }) };
}

interface Sending {
  by?: Member;
  /** The minute at which it was written. Unless told, each is written after the one before. */
  at?: number;
  [pathId: `${string}Id`]: string;
}

/** One dog's place in a store, with commands arriving one by one. */
export class Desk {
  slot: DogSlot;
  private clock = 0;

  get file() {
    return requireFile(this.slot);
  }

  get dog() {
    return this.file.dog;
  }

  get summary() {
    return summarize(this.file);
  }

  /** Returns what the command lost. */
  apply(command: DogCommand, by = ana) {
    const { file, lostFields = [] } = applyDogCommand(this.slot, command, contextOf(by));
    this.slot = file;
    return lostFields;
  }

  send(type: CommandType<'dog'>, body = {}, { by, at = this.clock + 1, ...ids }: Sending = {}) {
    this.clock = Math.max(this.clock, at);
    return this.apply(commandOf(type, { dogId: DOG, ...ids }, body, at), by);
  }

  addRecord(name: string, fields: object, sending?: Sending) {
    return this.send('addRecord', { id: id(name), ...fields }, sending);
  }

  addApplicant(name: string, fields = {}, sending?: Sending) {
    return this.send('addAdopter', { id: id(name), name, ...fields }, sending);
  }

  addPicture(name: string, label: DocumentLabel = 'photo') {
    const upload = { id: id(name), label, mediaKey: name };
    this.slot = addDocument(this.file, upload, contextOf(ana)).file;
  }

  place(foster: string, fields = {}, sending?: Sending) {
    return this.send('placeDog', fields, { fosterId: id(foster), ...sending });
  }

  record = (name: string) => this.file.records.find((record) => record.id === id(name));

  applicant = (name: string) => this.file.adopters.find((adopter) => adopter.id === id(name));

  alerts = (today = TODAY) => heartwormAlerts([this.summary], today);
}

export function deskWithDog(profile = {}) {
  const desk = new Desk();
  desk.send('createDog', { name: 'Biscuit', ...profile });
  return desk;
}

/** A dog with these records, each under its name. */
export function deskWithRecords(records: Record<string, object>, profile = {}) {
  const desk = deskWithDog(profile);
  for (const [name, fields] of Object.entries(records)) desk.addRecord(name, fields);
  return desk;
}
