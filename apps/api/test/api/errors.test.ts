import { randomUUID } from 'node:crypto';
import { missingDogName } from '@dogear/domain';
import { beforeAll, expect, test } from 'vitest';
import { foundRescue, serverForSuite, stamped, takeIn, type Admin } from '../support/people.ts';

const server = serverForSuite();
let admin: Admin;
beforeAll(async () => void (admin = await foundRescue(server)));

const nested = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;

test.each([
  ['broken JSON', 'POST /dogs', '{"name":', '400 invalid'],
  ['no body', 'POST /dogs', undefined, '400 invalid'],
  ['a body that is no object', 'POST /dogs', '7', '400 invalid'],
  ['a body over 1 MB', 'POST /dogs', { name: 'x'.repeat(1024 * 1024) }, '413 tooLarge'],
  ['a body far over 1 MB', 'POST /dogs', { name: 'x'.repeat(20_000_000) }, '413 tooLarge'],
  ['endless nesting', 'POST /dogs', nested, '413 tooLarge'],
  ['a list of 100,000 faults', 'POST /transport', { dogIds: Array(1e5).fill(0) }, '413 tooLarge'],
  ['a query given twice', 'GET /dogs?q=a&q=b', undefined, '400 invalid'],
  ['an endless address', `GET /dogs?q=${'x'.repeat(20_000)}`, undefined, '413 tooLarge'],
  ['an unknown route', 'GET /cats', undefined, '404 notFound'],
  ['an unknown method', 'PUT /dogs', {}, '404 notFound'],
  ['an id that is no UUID', 'GET /dogs/7', undefined, '404 notFound'],
  ['an id with a NUL', 'GET /dogs/%00', undefined, '404 notFound'],
  ['an id that cannot be decoded', 'GET /dogs/%E0%A4%A', undefined, '404 notFound'],
  ['an overlong id', `GET /dogs/${'a'.repeat(500)}`, undefined, '404 notFound'],
  ['an unknown id', `GET /dogs/${randomUUID()}`, undefined, '404 notFound'],
])('%s is refused in the one shape', async (_, route, body, verdict) => {
  const answer = await admin.send(route, body);
  expect(answer.verdict).toBe(verdict);
  expect(answer.body).toEqual({ error: expect.objectContaining({ message: expect.any(String) }) });
});

test("each bad field is named in the domain's words", async () => {
  const { body } = await admin.send('POST /dogs', stamped({ microchip: '12345' }));
  expect(body.error.fields).toEqual({
    name: missingDogName,
    microchip: expect.stringContaining('9, 10 or 15 digits'),
  });
});

test('an id reads in either case, and an empty JSON body is no body', async () => {
  const { id } = await takeIn(admin);
  expect((await admin.must(`GET /dogs/${id.toUpperCase()}`)).id).toBe(id);
  expect(await admin.verdict(`DELETE /dogs/${id}`, '')).toBe('204');
});

test('text that a database cannot hold as it is does not fail a write', async () => {
  const answers = { notes: 'nul \0 and half a pair \ud83d' };
  const { id } = await takeIn(admin, { name: '\ud83d', draft: true, intake: { step: 1, answers } });
  expect((await admin.must(`GET /dogs/${id}`)).intake.answers).toEqual(answers);
});
