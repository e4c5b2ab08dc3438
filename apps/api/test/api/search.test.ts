import { byDogName, countStatuses, dogFilters, searchDogs, summarize } from '@dogear/domain';
import { beforeAll, expect, test } from 'vitest';
import {
  foundRescue,
  pullPages,
  serverForSuite,
  stamped,
  takeIn,
  type Admin,
} from '../support/people.ts';

const server = serverForSuite();

// prettier-ignore
const NAMES = [
  'TT', 'Otto', 'ttyl', 'Zoé', 'ZOE', 'zoey', 'O’Malley', "O'Malley", 'Lab', 'Labby', 'Max', 'Max',
  'Max 2', 'Max-2', 'Maxa', '100%', 'a_b', 'axb', 'Yo!', 'back\\slash', 'Élan', 'Straße', 'Шарик',
  'ポチ', 'Max🐶', 'Maxｱ', '🐶', 'ｱ', '4c21',
];
const BREEDS = ['Irish Setter', 'Rottweiler', 'Labrador  mix', 'Épagneul'];
const CHIPS = ['4c21 07 19ab', null, '985112003456789', '012345678', null];
// prettier-ignore
const TERMS = [
  '', ' ', 'tt', 'zoe', "o'm", 'O’M', 'lab', 'max', 'x', '%', '_', '!', '\\', 'el', 'ss', 'шар', '🐶',
  'r mix', '4C210719AB', '4c21 07', '985.112', '0', '-', 'FDXB', "' or 1=1 --",
];

let admin: Admin;
let summaries: ReturnType<typeof summarize>[];

beforeAll(async () => {
  admin = await foundRescue(server);
  await takeIn(await foundRescue(server), { name: 'Max' });
  await takeIn(admin, { name: 'Max', draft: true });
  await admin.must(`DELETE /dogs/${(await takeIn(admin, { name: 'Max' })).id}`);
  for (const [place, name] of [...NAMES, ...NAMES].entries()) {
    const filter = dogFilters[place % dogFilters.length];
    const status = filter === 'Closed' ? 'Available' : filter;
    const fields = { name, status, breed: BREEDS[place % 4], microchip: CHIPS[place % 5] };
    const { id } = await takeIn(admin, fields);
    if (filter === 'Closed') await admin.must(`POST /dogs/${id}/close`, stamped({ kind: 'died' }));
  }
  const files = (await pullPages(admin)).flatMap((page) => page.files);
  summaries = files.map(summarize).sort(byDogName);
});

test.each(TERMS)('a search for “%s” gives what the phone gives, in its order', async (q) => {
  for (const status of [undefined, ...dogFilters]) {
    const expected = searchDogs(summaries, { q, status }).map(({ id }) => id);
    for (const [offset, limit] of [
      [0, 100],
      [0, 2],
      [3, 4],
    ]) {
      const query = new URLSearchParams({ q, status: status ?? '' });
      const { body, headers } = await admin.send(
        `GET /dogs?${query}&offset=${offset}&limit=${limit}`,
      );
      expect(body.map(({ id }) => id)).toEqual(expected.slice(offset, offset + limit));
      expect(headers.get('X-Total-Count')).toBe(String(expected.length));
    }
  }
});

test("the counts are the phone's", async () => {
  expect(await admin.must('GET /dashboard/counts')).toEqual(countStatuses(summaries));
});
