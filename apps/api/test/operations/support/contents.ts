import { sql } from 'kysely';
import { expect } from 'vitest';
import { sha256Of } from '../../../src/backup/packed.ts';
import { withDatabase } from '../../../src/backup/site.ts';

/** Every row and photo, read without the backup's own code. Only the sync epoch is left out. */
export async function contentsOf(site) {
  const tables = {};
  await withDatabase(site.settings(), async (db) => {
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = rows.map(({ epoch, ...row }) => JSON.stringify(row)).sort();
    }
  });
  const media = site.media();
  const photos = {};
  for (const key of await media.list('')) photos[key] = sha256Of(await media.get(key));
  return { tables, photos };
}

export async function expectEveryPhotoToOpen(volunteer, files) {
  const documents = [...files.values()].flatMap((file) => file.documents);
  expect(documents).not.toEqual([]);
  for (const path of documents.flatMap(({ url, thumbUrl }) => [url, thumbUrl])) {
    const reply = await volunteer.get(path);
    expect(reply.status, path).toBe(200);
    const endOfJpeg = Buffer.from(await reply.arrayBuffer()).subarray(-2);
    expect(endOfJpeg.toString('hex')).toBe('ffd9');
  }
}

/** What a later release's migration would leave. */
export const markAsNewer = (site) =>
  withDatabase(site.settings(), async (db) => {
    await sql`create table kennels ("dogId" text references dogs)`.execute(db);
    await sql`insert into kennels select id from dogs`.execute(db);
    await sql`insert into migrations values (9999)`.execute(db);
  });
