import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import {
  connect,
  foundRescue,
  recruit,
  serverForSuite,
  signUp,
  stamped,
  takeIn,
  visit,
  type Person,
} from '../support/people.ts';
import { photoForm } from '../support/pictures.ts';

const server = serverForSuite();
const newKey = () => ({ 'Idempotency-Key': randomUUID() });
afterEach(() => void vi.useRealTimers());

/** Sends a write twice under one key, and gives the answer that both got. */
async function twice(person: Person, route: string, body?: unknown) {
  const key = newKey();
  const first = await person.must(route, body, key);
  expect(await person.must(route, body, key), route).toEqual(first);
  return first;
}

test('a create with no id, sent many times at once and after a restart, makes one dog', async () => {
  const admin = await foundRescue(server);
  const [body, key] = [stamped({ name: 'Max' }), newKey()];
  const create = () => admin.must('POST /dogs', body, key);
  const answers = await Promise.all(Array.from({ length: 8 }, create));
  await server.restart();
  answers.push(await create());
  const dogs = await admin.must('GET /dogs');
  expect(dogs).toHaveLength(1);
  expect(answers).toEqual(answers.map(() => dogs[0]));
});

test('every other create makes one thing too', async () => {
  const admin = await foundRescue(server);
  const { id } = await takeIn(admin);
  await twice(admin, `POST /dogs/${id}/medical-records`, stamped({ type: 'note' }));
  await twice(admin, `POST /dogs/${id}/adopter`, stamped({ name: 'Ada' }));
  await twice(admin, `POST /dogs/${id}/documents`, await photoForm());
  await twice(admin, 'POST /fosters', stamped({ name: 'Flo' }));
  await twice(admin, 'POST /transport', stamped({ dogIds: [id] }));
  expect(await admin.must('GET /sync')).toMatchObject({
    files: [{ records: [{}], adopters: [{}], documents: [{}], history: [{}] }],
    fosters: [{}],
    runs: [{}],
  });
});

test('months later, from a new sign-in, a repeat changes nothing and hears what it lost', async () => {
  const admin = await foundRescue(server);
  const route = `PATCH /dogs/${(await takeIn(admin, {}, 60)).id}`;
  await admin.must(route, stamped({ color: 'red' }));
  const [late, key] = [stamped({ color: 'tan', breed: 'Pug' }, 30), newKey()];
  expect(await admin.must(route, late, key)).toMatchObject({ breed: 'Pug', lostFields: ['color'] });
  // Written at the same instant, so only the key keeps the repeat from winning.
  const tied = await admin.must(route, { updatedAt: late.updatedAt, breed: 'Boxer' }, newKey());
  expect(tied).not.toHaveProperty('lostFields');

  vi.setSystemTime(Date.now() + 300 * 24 * 60 * 60 * 1000);
  await server.restart();
  const { token } = await visit(server).must('POST /auth/login', admin.credentials);
  const repeat = await visit(server, token).must(route, late, key);
  expect(repeat).toMatchObject({ breed: 'Boxer', lostFields: ['color'] });
});

test("a key is one caller's, for one address, and a refusal does not use it up", async () => {
  const admin = await foundRescue(server);
  const member = await recruit(server, admin);
  const [key, id] = [newKey(), randomUUID()];
  const paint = (person: Person, dogId: string, color: string) =>
    person.send(`PATCH /dogs/${dogId}`, stamped({ color }), key);

  expect((await paint(admin, id, 'red')).verdict).toBe('404 notFound');
  await takeIn(admin, { id });
  expect((await paint(admin, id, 'red')).body.color).toBe('red');
  expect((await paint(member, id, 'tan')).body.color).toBe('tan');
  expect((await paint(admin, (await takeIn(admin)).id, 'blue')).body.color).toBe('blue');
});

test('writes to the team repeat, even those that take away the right to make them', async () => {
  const [founder, member, leaver] = await Promise.all([1, 2, 3].map(() => signUp(server)));
  const profile = { name: 'Elm', state: 'OH', contactEmail: 'elm@example.org' };
  await twice(founder, 'POST /rescues', profile);
  const rescue = await twice(founder, 'POST /rescue/invite-code');
  await twice(member, 'POST /rescues/join', { inviteCode: rescue.inviteCode });
  await twice(leaver, 'POST /rescues/join', { inviteCode: rescue.inviteCode });
  const connection = await connect({ ...founder, rescue }, await foundRescue(server));
  await twice(founder, `DELETE /connections/${connection.id}`);
  await twice(leaver, 'POST /rescue/leave');
  await twice(founder, `PATCH /members/${member.uid}`, { role: 'admin' });
  await twice(founder, `PATCH /members/${founder.uid}`, { role: 'coordinator' });
  await twice(member, `DELETE /members/${founder.uid}`);
  const change = { currentPassword: member.password, newPassword: randomUUID() };
  await twice(member, 'POST /auth/change-password', change);
  expect(await member.must('GET /members')).toMatchObject([{ uid: member.uid, role: 'admin' }]);
});

test('a repeated registration or reset signs in, but only with the password that it set', async () => {
  const nobody = visit(server);
  const admin = await foundRescue(server);
  const { uid, email } = await recruit(server, admin);
  const { code } = await twice(admin, `POST /members/${uid}/reset-code`);
  const requests = [
    ['POST /auth/register', { email: `new${email}`, displayName: 'Sam' }, 'password'],
    ['POST /auth/reset-password', { email, code }, 'newPassword'],
  ] as const;
  for (const [route, fields, secret] of requests) {
    const key = newKey();
    await nobody.must(route, { ...fields, [secret]: 'the first one' }, key);
    const { token } = await nobody.must(route, { ...fields, [secret]: 'the first one' }, key);
    expect((await visit(server, token).must('GET /me')).email).toBe(fields.email);
    const other = { ...fields, [secret]: 'another one' };
    expect(await nobody.verdict(route, other, key)).toBe('401 wrongCredentials');
  }
});
