import { randomUUID } from 'node:crypto';
import { dogStatuses, Refusal, summarize, Unreachable } from '@dogear/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();

const TEXT_FIELDS = ['breed', 'color', 'sourceNotes'];
const pick = (items, choice) => items[choice % items.length];

const edits = {
  takeIn: (_, { mark }) => ({ type: 'finishIntake', dogId: randomUUID(), body: { name: mark } }),
  describe: (dogId, { choice, mark }) => ({
    type: 'updateDog',
    dogId,
    body: { [pick(TEXT_FIELDS, choice)]: mark },
  }),
  record: (dogId, { mark }) => ({ type: 'addRecord', dogId, body: { type: 'note', notes: mark } }),
  apply: (dogId, { mark }) => ({ type: 'addAdopter', dogId, body: { name: mark } }),
  adopt: (dogId) => ({ type: 'markAdopted', dogId, body: {} }),
  place: (dogId, { fosterId }) => ({ type: 'placeDog', dogId, fosterId, body: {} }),
  pickStatus: (dogId, { choice }) => ({
    type: 'updateDog',
    dogId,
    body: { status: pick(dogStatuses, choice), leavingAdopted: { reason: 'returned' } },
  }),
};

const mishaps = {
  sync: (phone) => phone.sync(),
  restart: (phone) => phone.restart(),
  toggleSignal: (phone) => (phone.conditions.offline = !phone.conditions.offline),
};

const story = fc.record({
  lostReplies: fc.infiniteStream(fc.constantFrom(false, false, false, true)),
  steps: fc.array(
    fc.record({
      who: fc.nat(2),
      what: fc.oneof(
        fc.constantFrom('describe', ...Object.keys(edits)),
        fc.constantFrom(...Object.keys(mishaps)),
      ),
      dog: fc.nat(),
      choice: fc.nat(),
    }),
    { minLength: 40, maxLength: 80 },
  ),
});

/** Submits an edit, and returns its command if the phone took it. */
async function tryEdit(phone, edit) {
  try {
    await phone.rescue.submit(edit);
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
  const [, stored] = phone.storage.written.findLast(([key]) => key.includes('/queue/'));
  return [JSON.parse(stored).command];
}

/** Reconnects a phone, whose user discards what the server refuses. Returns those commands. */
async function drain(phone) {
  phone.conditions.offline = false;
  const refused = [];
  await phone.sync();
  for (
    let entry;
    (entry = phone.state().queue.find(({ refusal }) => refusal));
    await phone.sync()
  ) {
    refused.push(entry);
    await phone.rescue.discardEntry(entry.id);
  }
  return refused;
}

function expectOnServer(file, command, accepted) {
  const { type, body } = command;
  if (type === 'finishIntake') expect(file.dog.name).toBe(body.name);
  if (type === 'addRecord')
    expect(file.records.filter(({ notes }) => notes === body.notes)).toHaveLength(1);
  if (type === 'addAdopter')
    expect(file.adopters.filter(({ name }) => name === body.name)).toHaveLength(1);
  for (const field of TEXT_FIELDS.filter((name) => name in body)) {
    const winner = accepted.find((other) => other.body[field] === file.dog[field]);
    expect(winner.body.updatedAt >= body.updatedAt).toBe(true);
  }
}

test('three phones that edit, go offline, restart and lose replies all end equal to the server', async () => {
  const property = fc.asyncProperty(story, async ({ steps, lostReplies }) => {
    let lossy = false;
    const lossyLine = (device) => ({
      async call(...request) {
        const answer = await connect(device).call(...request);
        if (lossy && lostReplies.next().value) throw new Unreachable();
        return answer;
      },
    });
    const { server, phones, syncAll } = await teamOn(lossyLine, 3);
    const fosterId = randomUUID();
    await phones[0].rescue.submit({ type: 'createFoster', fosterId, body: { name: 'The Parks' } });
    await phones[0].takeIn({ name: 'Biscuit' });
    await syncAll();

    lossy = true;
    const accepted = [];
    for (const [position, { who, what, dog, choice }] of steps.entries()) {
      const phone = phones[who];
      const dogId = pick(phone.state().dogs, dog).id;
      if (what in mishaps) await mishaps[what](phone);
      else
        accepted.push(
          ...(await tryEdit(
            phone,
            edits[what](dogId, { choice, fosterId, mark: `step ${position}` }),
          )),
        );
    }
    lossy = false;
    const refused = (await Promise.all(phones.map(drain))).flat();
    await syncAll();

    // Only a move that would undo an unseen adoption may be refused.
    expect(refused.filter(({ refusal }) => refusal.code !== 'dogAdopted')).toEqual([]);
    const { files } = await server.call('sync', {});
    expect(files).toHaveLength(1 + accepted.filter(({ type }) => type === 'finishIntake').length);
    for (const command of accepted) {
      expectOnServer(
        files.find(({ dog }) => dog.id === command.dogId),
        command,
        accepted,
      );
    }
    for (const phone of [...phones, ...phones]) {
      expect(phone.state().queue).toEqual([]);
      expect(phone.events.filter(({ type }) => type === 'fault')).toEqual([]);
      expect(phone.state().dogs).toHaveLength(files.length);
      phone.conditions.offline = true;
      for (const file of files) {
        expect(phone.state().dogsById.get(file.dog.id)).toMatchObject(summarize(file));
        expect(await phone.fileOf(file.dog.id)).toEqual(file);
      }
      await phone.restart();
    }
  });
  await fc.assert(property, { seed: 20270107, numRuns: 25, endOnFailure: true });
}, 300_000);
