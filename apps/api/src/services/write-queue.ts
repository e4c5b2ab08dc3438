import { setImmediate as nextTurn } from 'node:timers/promises';
import { difference, union } from 'es-toolkit/array';
import { isOutage } from '../db/outage.ts';
import { raiseRevision } from '../db/rescues.ts';
import type { Database } from '../db/tables.ts';

/** Few enough that the embedded database's readers hardly wait. */
const WRITES_PER_COMMIT = 20;

/** A transaction that holds the locks of some rescues. */
export interface Locked {
  db: Database;
  /** The new revision of each locked rescue. Undefined for one that does not exist. */
  revisions: Map<string, number | undefined>;
}

interface Waiting<Result = unknown> {
  work(locked: Locked): Promise<Result>;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

class MoreLocksNeeded extends Error {
  constructor(readonly rescueIds: string[]) {
    super('The write must start again with more rescues locked.');
  }
}

/**
 * Declares that a write touches these rescues too. Locks are taken in id order, so that writes
 * cannot deadlock: if one is missing, the write is rolled back and starts again with all of them.
 */
export function involve({ revisions }: Locked, rescueIds: string[]): void {
  const missing = difference(rescueIds, [...revisions.keys()]);
  if (missing.length > 0) throw new MoreLocksNeeded(missing);
}

async function commitTogether(database: Database, rescueIds: string[], writes: Waiting[]) {
  const results: unknown[] = [];
  try {
    await database.transaction().execute(async (db) => {
      const revisions: Locked['revisions'] = new Map();
      for (const id of rescueIds.toSorted()) revisions.set(id, await raiseRevision(db, id));
      for (const { work } of writes) results.push(await work({ db, revisions }));
    });
    writes.forEach(({ resolve }, place) => resolve(results[place]));
  } catch (error) {
    // A commit whose answer was lost may have been made, so it is never tried again here.
    const isOneWritesFault = results.length < writes.length && !isOutage(error);
    if (error instanceof MoreLocksNeeded) {
      await commitTogether(database, union(rescueIds, error.rescueIds), writes);
    } else if (isOneWritesFault && writes.length > 1) {
      for (const write of writes) await commitTogether(database, rescueIds, [write]);
    } else {
      for (const { reject } of writes) reject(error);
    }
  }
}

export type QueueWrite = ReturnType<typeof createWriteQueue>;

/**
 * A rescue's writes wait here for its lock, so that they take one connection and not all. Those
 * that wait together share a transaction and its flush, and none is answered before that.
 */
export function createWriteQueue(db: Database) {
  const lines = new Map<string, Waiting[]>();

  async function workThrough(rescueId: string, line: Waiting[]): Promise<void> {
    lines.set(rescueId, line);
    while (line.length > 0) {
      // Lets the requests that have already arrived join the line.
      await nextTurn();
      await commitTogether(db, [rescueId], line.splice(0, WRITES_PER_COMMIT));
    }
    lines.delete(rescueId);
  }

  return <Result>(rescueId: string, work: Waiting<Result>['work']) =>
    new Promise<Result>((resolve, reject) => {
      const write = { work, resolve, reject };
      const line = lines.get(rescueId);
      if (line) line.push(write);
      else void workThrough(rescueId, [write]);
    });
}
