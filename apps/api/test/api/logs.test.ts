import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isPostgres } from '../../src/db/tables.ts';
import { foundRescue, serverForSuite, stamped, takeIn } from '../support/people.ts';
import { uploadForm } from '../support/pictures.ts';

const lines: string[] = [];
const server = serverForSuite({ logger: { stream: { write: (line) => lines.push(line) } } });
const entries = () => lines.map((line) => JSON.parse(line));
const NAME = 'Quillfeather';

test('each request is one structured line, with no token, password, query or person in it', async () => {
  const admin = await foundRescue(server, NAME);
  const { id } = await takeIn(admin);
  await admin.must(`POST /dogs/${id}/adopter`, stamped({ name: NAME }));
  await admin.send(`POST /dogs/${id}/adopter`, `{"name": ${NAME}`);
  await admin.send(`POST /dogs/${id}/documents`, uploadForm(NAME, {}, `${NAME}.jpg`));
  await admin.send(`GET /${NAME}?token=${admin.token}`);
  await admin.must(`GET /dogs?q=${NAME}`);

  const search = { method: 'GET', route: '/dogs', status: 200, ms: expect.any(Number) };
  await expect.poll(entries).toContainEqual(expect.objectContaining(search));
  for (const secret of [NAME, admin.token, admin.password, admin.email, '?']) {
    expect(lines.join()).not.toContain(secret);
  }
});

test("a database's error is logged without the row that caused it, and nothing is half written", async () => {
  const { db } = server;
  const admin = await foundRescue(server);
  const { cursor } = await admin.must('GET /sync');
  // Either database then fails the insert with an error that quotes the foster.
  const trap = isPostgres(db) ? 'cast(foster as integer)' : "json_extract('{}', foster)";
  await sql.raw(`create index trap on fosters ((${trap}))`).execute(db);

  const { verdict, bytes } = await admin.send('POST /fosters', stamped({ name: NAME }));
  expect(verdict).toBe('500 serverFault');
  expect(entries().find(({ err }) => err?.code)?.err.stack).toContain(' at ');
  expect(lines.join() + bytes).not.toContain(NAME);
  expect((await admin.must(`GET /sync?since=${cursor}`)).cursor).toBe(cursor);
});
