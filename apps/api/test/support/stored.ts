import { tableNames } from '../../src/db/tables.ts';
import type { TestServer } from './test-server.ts';

/** Every row of every table, as one text to search. */
export async function everythingStored({ db }: TestServer): Promise<string> {
  const tables = tableNames.map((table) => db.selectFrom(table).selectAll().execute());
  return JSON.stringify(await Promise.all(tables));
}
