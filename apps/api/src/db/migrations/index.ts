import { createFirstTables } from './001-first-tables.ts';

/** Append only: a database's version is how many of these it has had. */
export const migrations = [createFirstTables];
