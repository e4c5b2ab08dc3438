import { Refusal, type Account, type ApiAnswer, type Member } from '@dogear/domain';
import type { Scope } from '../db/scope.ts';
import type { Database } from '../db/tables.ts';
import type { ObjectStore } from '../storage/object-store.ts';
import type { QueueWrite } from './write-queue.ts';

/** What every request works with. */
export interface Resources {
  db: Database;
  queueWrite: QueueWrite;
  media: ObjectStore;
  /** Removes from the store what committed writes have let go of. */
  sweepMedia: () => Promise<void>;
  backupStatus: () => Promise<ApiAnswer<'backupStatus'>>;
  version: string;
}

export interface Visitor extends Resources {
  /** The request's Idempotency-Key, hashed with its route. */
  receiptId?: string;
}

export interface Caller extends Visitor {
  token: string;
  account: Account;
}

export interface MemberCaller extends Caller, Scope {
  member: Member;
}

export const noRescue = () => new Refusal('noRescue', 'Create a rescue or join one first.');

export function asMember(caller: Caller): MemberCaller {
  const { uid, displayName, rescueId, role } = caller.account;
  if (!rescueId || !role) throw noRescue();
  return { ...caller, rescueId, member: { uid, rescueId, role, displayName } };
}
