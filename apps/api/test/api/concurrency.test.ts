import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import {
  connect,
  foundRescue,
  recruit,
  serverForSuite,
  signUp,
  stamped,
  takeIn,
} from '../support/people.ts';

const server = serverForSuite();

test('of twenty changes to one dog at once, none is lost', async () => {
  const admin = await foundRescue(server);
  const records = `/dogs/${(await takeIn(admin)).id}/medical-records`;
  const names = range(20).map(String);
  await Promise.all(
    names.map((name) => admin.must(`POST ${records}`, stamped({ type: 'note', name }))),
  );
  const kept = await admin.must(`GET ${records}`);
  expect(kept.map(({ name }) => name).sort()).toEqual(names.sort());
});

test("rescues that work on each other's runs at once neither deadlock nor lose a dog", async () => {
  const rescues = await Promise.all(range(3).map(() => foundRescue(server)));
  await Promise.all(rescues.map((one, place) => connect(one, rescues[(place + 1) % 3])));
  const runs = await Promise.all(
    rescues.map(async (owner) => {
      const invitedRescueIds = rescues.filter((one) => one !== owner).map((one) => one.rescue.id);
      const dogIds = [(await takeIn(owner, { name: 'Scone' })).id];
      return owner.must('POST /transport', stamped({ dogIds, invitedRescueIds }));
    }),
  );
  await Promise.all(
    [...rescues, ...rescues, ...rescues].map(async (one) => {
      const dogId = (await takeIn(one)).id;
      await Promise.all(runs.map(({ id }) => one.must(`POST /transport/${id}/join`)));
      await Promise.all([
        ...runs.map(({ id }) => one.must(`POST /transport/${id}/dogs`, { dogId })),
        one.must(`PATCH /dogs/${dogId}`, stamped({ name: 'Scone' })),
      ]);
    }),
  );
  const seen = await rescues[0].must('GET /transport');
  const names = seen.map(({ dogRefs }) => dogRefs.map(({ dogName }) => dogName));
  expect(names).toEqual(runs.map(() => Array(10).fill('Scone')));
});

test('two rescues that ask each other at once get one accepted connection', async () => {
  const pair = [await foundRescue(server), await foundRescue(server)];
  await Promise.all(
    pair.map((one, side) =>
      one.must('POST /connections', { toRescueId: pair[1 - side].rescue.id }),
    ),
  );
  expect(await pair[0].must('GET /connections')).toMatchObject([{ status: 'accepted' }]);
});

test('of two admins who step down at once, one stays', async () => {
  const first = await foundRescue(server);
  const second = await recruit(server, first);
  await first.must(`PATCH /members/${second.uid}`, { role: 'admin' });
  const verdicts = await Promise.all(
    [first, second].map((one) => one.verdict(`PATCH /members/${one.uid}`, { role: 'coordinator' })),
  );
  expect(verdicts.sort()).toEqual(['200', '409 lastAdmin']);
});

test('a double tap creates one rescue', async () => {
  const [person, onlooker] = [await signUp(server), await foundRescue(server)];
  const profile = { name: 'Twice Told', state: 'OH', contactEmail: 'twice@example.org' };
  const verdicts = await Promise.all([1, 2].map(() => person.verdict('POST /rescues', profile)));
  expect(verdicts.sort()).toEqual(['201', '409 alreadyMember']);
  expect(await onlooker.must('GET /network/rescues?q=twice')).toHaveLength(1);
});

test.each(['/dogs', '/fosters'])(
  'of two rescues that race for an id in %s, one wins',
  async (path) => {
    const pair = [await foundRescue(server), await foundRescue(server)];
    for (const id of range(10).map(() => crypto.randomUUID())) {
      const body = stamped({ id, name: 'Max' });
      const verdicts = await Promise.all(pair.map((one) => one.verdict(`POST ${path}`, body)));
      expect(verdicts.sort()).toEqual(['201', '403 forbidden']);
    }
  },
);
