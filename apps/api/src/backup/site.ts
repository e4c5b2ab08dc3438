import { openDatabase } from '../db/open-database.ts';
import type { Database } from '../db/tables.ts';
import type { ObjectStore } from '../storage/object-store.ts';

/** Where one installation keeps everything. */
export interface Site {
  dataDir: string;
  databaseUrl?: string;
  media: ObjectStore;
  backups: ObjectStore;
}

/** Hears of each step of long work. By throwing, it abandons the work. */
export type Progress = (doing: string, done?: number, total?: number) => void;

/** On a connection of its own, so that long work holds up no request. */
export function withDatabase<Result>(site: Site, work: (db: Database) => Promise<Result>) {
  const db = openDatabase(site);
  return work(db).finally(() => db.destroy());
}
