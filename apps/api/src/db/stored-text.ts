import type { Slot } from '@dogear/domain';
import { sql, type SqlBool } from 'kysely';

/** The pieces of an array of stored JSON, which is not parsed. */
export const jsonArray = (items: (string | null)[]) => [
  '[',
  ...items.flatMap((item) => [',', item ?? 'null']).slice(1),
  ']',
];

/** Reads a JSON column that is null once its thing is deleted, and undefined with no row. */
export function slotOf<Item>(json: string | null | undefined): Slot<Item> {
  if (json === undefined) return undefined;
  return json === null ? 'deleted' : JSON.parse(json);
}

/** A key that SQL sorts as `compareText` sorts the text: by UTF-16 code unit, not by UTF-8 byte. */
export const orderKey = (text: string) => Buffer.from(text, 'utf16le').swap16().toString('hex');

const literally = (text: string) => text.replace(/[!%_]/g, '!$&');

const like = (column: string, pattern: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;

export const contains = (column: string, text: string) => like(column, `%${literally(text)}%`);
export const startsWith = (column: string, text: string) => like(column, `${literally(text)}%`);

export interface PageWanted {
  limit: number;
  offset: number;
}
