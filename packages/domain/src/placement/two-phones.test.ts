import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ana, ben, Desk, deskWithDog } from '../../test/desk.ts';
import { commandFor, placementTap } from '../../test/random-edits.ts';
import { refusalOf, SEED } from '../../test/values.ts';
import { countStatuses, dogFileSchema, dogStatuses, searchDogs, type Member } from '../index.ts';

const action = fc.record({ phone: fc.nat(1), tap: placementTap, online: fc.boolean() });
const story = fc.array(action, { maxLength: 25, size: 'max' });
type Story = typeof story extends fc.Arbitrary<infer Actions> ? Actions : never;

function expectSound({ file }: Desk) {
  const { dog, history, adopters } = dogFileSchema.parse(file);
  if (dog.status === 'Adopted' || dog.closed) expect(dog.fosterId).toBeNull();
  expect(dog.adoptedDate !== null).toBe(dog.status === 'Adopted');
  expect([...history.map(({ from }) => from), dog.status]).toEqual([
    'OnHold',
    ...history.map(({ to }) => to),
  ]);
  for (const { from, to, reason } of history) {
    if (from === 'Adopted' && to !== from) expect(['returned', 'mistake']).toContain(reason);
  }
  const current = adopters.filter(({ outcome }) => outcome === null || outcome === 'adopted');
  const outcome = dog.status === 'Adopted' ? 'adopted' : null;
  expect(current).toMatchObject(dog.adopterId ? [{ id: dog.adopterId, outcome }] : []);
}

/** Each phone edits its own copy, and sends its queue whenever it is online. */
function play(actions: Story, users: Member[]) {
  const server = deskWithDog();
  const typedApplicants: string[] = [];
  const phones = users.map((user) => ({ user, copy: deskWithDog(), seen: 0, queue: [] as any[] }));

  function sync(phone: (typeof phones)[number]) {
    for (const command of phone.queue.splice(0)) {
      refusalOf(() => server.apply(command, phone.user));
      expectSound(server);
    }
    phone.copy.slot = server.slot;
    phone.seen = server.file.history.length;
  }

  actions.forEach(({ phone: which, tap, online }, turn) => {
    const phone = phones[which]!;
    const command = commandFor(tap, phone.copy.file, turn + 2, phone.seen);
    if (!refusalOf(() => phone.copy.apply(command, phone.user))) {
      phone.queue.push(command);
      if (command.type === 'addAdopter') typedApplicants.push(command.body.id);
    }
    if (online) sync(phone);
  });
  phones.forEach(sync);
  return { server, typedApplicants };
}

it.each([
  ['two members', [ana, ben]],
  ['one shared account', [ana, ana]],
])('keeps the file sound and loses no adopter, with %s', (_, users) => {
  const property = fc.property(story, (actions) => {
    const { server, typedApplicants } = play(actions, users);
    expect(server.file.adopters.map(({ id }) => id).sort()).toEqual(typedApplicants.sort());
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

it('keeps the counts equal to the lists', () => {
  const property = fc.property(fc.array(story, { minLength: 1, maxLength: 8 }), (stories) => {
    const dogs = stories.map((actions) => play(actions, [ana, ben]).server.summary);
    const counts = countStatuses(dogs);
    for (const status of dogStatuses) {
      const open = dogs.filter((dog) => dog.status === status && !dog.closed);
      expect(searchDogs(dogs, { status })).toEqual(open);
      expect(counts[status]).toBe(open.length);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 40 });
});
