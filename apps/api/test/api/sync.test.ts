import { syncPageSchema } from '@dogear/domain';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { replaceEpoch } from '../../src/db/installation.ts';
import {
  connect,
  foundRescue,
  pullPages,
  recruit,
  serverForSuite,
  stamped,
  takeIn,
  type Person,
} from '../support/people.ts';

const server = serverForSuite({ requestsPerMinute: 1_000_000 });

async function takeInMany(person: Person, count: number, fields?: object) {
  const ids: string[] = [];
  while (ids.length < count) {
    const dogs = await Promise.all(range(10).map(() => takeIn(person, fields)));
    ids.push(...dogs.map(({ id }) => id));
  }
  return ids;
}

/** A phone's copy, kept only through `GET /sync`. */
function copyFor(person: Person) {
  const dogs = new Map<string, any>();
  let cursor = '';
  async function pullPage() {
    const page = await person.must(`GET /sync?since=${cursor}`);
    expect(page.reset).toBe(cursor === '');
    for (const { dog } of page.files) dogs.set(dog.id, dog);
    for (const { id } of page.gone) dogs.delete(id);
    cursor = page.cursor;
    return page.more;
  }
  async function pull() {
    while (await pullPage());
  }
  return { dogs, pullPage, pull };
}

test('a full pull sends the team, fosters and runs, then the dogs that matter, then past dogs', async () => {
  const admin = await foundRescue(server);
  const [treated, deleted] = await takeInMany(admin, 500, { status: 'Adopted' });
  const positive = stamped({ type: 'hwTest', result: 'positive' });
  await admin.must(`POST /dogs/${treated}/medical-records`, positive);
  await admin.must(`DELETE /dogs/${deleted}`);
  const [inCare, draft] = [await takeIn(admin), await takeIn(admin, { draft: true })];
  await admin.must('POST /fosters', stamped({ name: 'Flo' }));
  await admin.must('POST /transport', stamped({ dogIds: [inCare.id] }));

  const pages = await pullPages(admin);
  expect(pages.map((page) => syncPageSchema.parse(page))).toEqual(pages);
  expect(pages.map(({ reset, team }) => [reset, Boolean(team)])).toEqual([
    [true, true],
    [false, false],
    [false, false],
  ]);
  expect(pages[0]).toMatchObject({ fosters: [{ name: 'Flo' }], runs: [{ status: 'planned' }] });
  const ids = pages.flatMap(({ files }) => files.map(({ dog }) => dog.id));
  expect(ids.slice(0, 3).sort()).toEqual([treated, inCare.id, draft.id].sort());
  expect([ids.length, new Set(ids).size]).toEqual([501, 501]);

  const quiet = await admin.send(`GET /sync?since=${pages.at(-1).cursor}`);
  expect(quiet.body).toMatchObject({ more: false, reset: false, files: [] });
  expect(quiet.bytes.length).toBeLessThan(300);
});

test('nothing that changes during a paged pull is missed', async () => {
  const admin = await foundRescue(server);
  const ids = await takeInMany(admin, 300, { status: 'Adopted' });
  const copy = copyFor(admin);
  expect(await copy.pullPage()).toBe(true);

  const returned = { status: 'Available', leavingAdopted: { reason: 'returned' } };
  for (const isSent of [true, false]) {
    const [edited, deleted] = ids.filter((id) => copy.dogs.has(id) === isSent);
    await admin.must(`PATCH /dogs/${edited}`, stamped(returned));
    await admin.must(`DELETE /dogs/${deleted}`);
  }
  await takeIn(admin);
  await copy.pull();
  const held = await admin.must('GET /dogs?limit=1000');
  expect(copy.dogs).toEqual(new Map(held.map((dog) => [dog.id, dog])));
});

test('a pull that starts after a write was answered includes it, while others write too', async () => {
  const admin = await foundRescue(server);
  const { id } = await takeIn(admin);
  await Promise.all(
    ['breed', 'color', 'shelterId', 'sourceNotes', 'behaviorNotes'].map(async (field) => {
      const copy = copyFor(admin);
      for (const value of range(25).map(String)) {
        await admin.must(`PATCH /dogs/${id}`, stamped({ [field]: value }));
        await copy.pull();
        expect(copy.dogs.get(id)[field]).toBe(value);
      }
    }),
  );
});

test('a page of heavy files is bounded in bytes', async () => {
  const admin = await foundRescue(server);
  const notes = '犬'.repeat(10_000);
  await takeInMany(admin, 50, { sourceNotes: notes, behaviorNotes: notes });
  const { body, bytes } = await admin.send('GET /sync');
  expect([body.more, bytes.length < 2_100_000]).toEqual([true, true]);
  expect((await pullPages(admin)).flatMap(({ files }) => files)).toHaveLength(50);
});

test("a cursor that is malformed, another rescue's or from before a restore starts a full pull", async () => {
  const [admin, other] = [await foundRescue(server), await foundRescue(server)];
  const { id } = await takeIn(admin);
  const { cursor } = await admin.must('GET /sync');
  const full = { reset: true, files: [{ dog: { id } }] };
  const foreign = (await other.must('GET /sync')).cursor;
  for (const since of ['nonsense', `${cursor}.x`, `${cursor}9999999`, foreign]) {
    expect(await admin.must(`GET /sync?since=${since}`)).toMatchObject(full);
  }

  await server.restart();
  expect(await admin.must(`GET /sync?since=${cursor}`)).toMatchObject({ reset: false });
  await replaceEpoch(server.db);
  expect(await admin.must(`GET /sync?since=${cursor}`)).toMatchObject(full);
});

test('the invite code comes with the role of admin', async () => {
  const admin = await foundRescue(server);
  const member = await recruit(server, admin);
  const { cursor, team } = await member.must('GET /sync');
  expect(team.rescue).not.toHaveProperty('inviteCode');
  await admin.must(`PATCH /members/${member.uid}`, { role: 'admin' });
  expect((await member.must(`GET /sync?since=${cursor}`)).team.rescue).toEqual(admin.rescue);
});

test("a partner's pull follows a run: a dog renamed, then the run gone with the connection", async () => {
  const [owner, partner] = [await foundRescue(server), await foundRescue(server)];
  const connection = await connect(owner, partner);
  const dog = await takeIn(owner);
  const plan = stamped({ dogIds: [dog.id], invitedRescueIds: [partner.rescue.id] });
  const run = await owner.must('POST /transport', plan);
  const { cursor } = await partner.must('GET /sync');

  await owner.must(`PATCH /dogs/${dog.id}`, stamped({ name: 'Scone' }));
  const renamed = await partner.must(`GET /sync?since=${cursor}`);
  expect(renamed).toMatchObject({ files: [], runs: [{ dogRefs: [{ dogName: 'Scone' }] }] });

  await partner.must(`PATCH /connections/${connection.id}`, { status: 'declined' });
  const parted = await partner.must(`GET /sync?since=${renamed.cursor}`);
  expect(parted).toMatchObject({ runs: [], gone: [{ kind: 'run', id: run.id }] });
  expect(await partner.must('GET /transport')).toEqual([]);
});
