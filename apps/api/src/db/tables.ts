import type { DogFilter, Link, Role, SubjectKind } from '@dogear/domain';
import { PostgresIntrospector, type Kysely } from 'kysely';

/** Where a dog is listed, or what became of it. */
export type Listing = DogFilter | 'draft' | 'deleted' | 'discarded';

/** Every value is text, a 32-bit integer or null, so rows move between the databases as they are. */
export interface Tables {
  /** One row. A sync cursor from another `epoch` is worthless. */
  installation: { id: number; epoch: string };
  rescues: {
    id: string;
    name: string;
    nameKey: string;
    state: string;
    contactEmail: string;
    inviteCode: string;
    createdAt: string;
    /** Counts the rescue's writes. Raising it is the rescue's lock. */
    revision: number;
    /** The revision at which its profile, members or connections last changed. */
    teamRevision: number;
  };
  accounts: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string;
    rescueId: string | null;
    role: Role | null;
    resetCodeHash: string | null;
    resetExpiresAt: string | null;
  };
  /** `id` is the hash of the token. */
  signIns: { id: string; accountId: string; lastUsedAt: string };
  /** One for each write that carried an Idempotency-Key, whose hash is the `id`. */
  receipts: { id: string; accountId: string; outcome: string };
  connections: Link;
  /** `foster` is JSON, or null once deleted. */
  fosters: { id: string; rescueId: string; nameKey: string; foster: string | null };
  /** `file` is JSON, or null once deleted. Every other column is derived from it. */
  dogs: {
    id: string;
    rescueId: string;
    listing: Listing;
    nameOrder: string;
    nameKey: string;
    breedKey: string;
    chipKey: string;
    fosterId: string | null;
    alertSource: string | null;
    partnerView: string | null;
    dog: string | null;
    file: string | null;
  };
  /**
   * The dog that each record, document and adopter belongs to. Only ending a rescue looks these up
   * by `rescueId`, which is too rare to earn an index.
   */
  dogParts: { id: string; rescueId: string; dogId: string };
  /** `id` is a key of the media store. An object is in use while `removeAfter` is null. */
  mediaObjects: { id: string; rescueId: string; removeAfter: string | null };
  /** `id` is a discarded draft's. `documents` is JSON, and their objects count as in use. */
  keptPictures: { id: string; rescueId: string; documents: string; keptUntil: string };
  /** `run` is JSON, or null once deleted. */
  runs: { id: string; ownerRescueId: string; run: string | null };
  runDogs: { runId: string; dogId: string };
  /** The last change to each thing that a rescue can read, or once could. */
  changes: {
    rescueId: string;
    kind: SubjectKind;
    id: string;
    revision: number;
    /** Lower is sent sooner. */
    priority: number;
    bytes: number;
    gone: 0 | 1;
  };
}

export type Database = Kysely<Tables>;
export type TableName = keyof Tables;

/** A record, so that a table left out of it, and so out of backups, does not compile. */
const everyTable: Record<TableName, true> = {
  installation: true,
  rescues: true,
  accounts: true,
  signIns: true,
  receipts: true,
  connections: true,
  fosters: true,
  dogs: true,
  dogParts: true,
  mediaObjects: true,
  keptPictures: true,
  runs: true,
  runDogs: true,
  changes: true,
};

/** All tables of data, each after those that it refers to. A new database has them empty. */
export const tableNames = Object.keys(everyTable) as TableName[];

export const isPostgres = (db: Database) => db.introspection instanceof PostgresIntrospector;
