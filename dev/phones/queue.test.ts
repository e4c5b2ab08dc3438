import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();
const HOUR_MS = 3_600_000;
// Longer than a phone's reading of the server's clock can be out by.
const later = () => pause(500);

async function teamWithDog() {
  const team = await teamOn(connect);
  const dogId = await team.phones[0].takeIn({ name: 'Biscuit', weightLb: 30 });
  await team.syncAll();
  return { ...team, dogId, dogOnServer: () => team.server.call('getDog', { dogId }) };
}

test('a weight changed offline and a color changed later both survive', async () => {
  const {
    phones: [avery, blake],
    dogId,
    syncAll,
  } = await teamWithDog();
  avery.conditions.offline = true;
  await avery.edit('updateDog', dogId, { weightLb: '42 lbs' });
  await blake.edit('updateDog', dogId, { color: 'Brindle' });
  await blake.sync();
  await avery.restart();
  avery.conditions.offline = false;
  await syncAll();

  for (const phone of [avery, blake]) {
    expect((await phone.fileOf(dogId)).dog).toMatchObject({ weightLb: 42, color: 'Brindle' });
    expect(phone.state().notices).toEqual([]);
  }
});

test('a create whose reply is lost makes one dog', async () => {
  const {
    server,
    phones: [avery],
  } = await teamOn(connect, 1);
  avery.conditions.loseReplies = true;
  const dogId = await avery.takeIn({ name: 'Biscuit', records: [{ type: 'wormer' }] });
  await avery.sync();
  expect(await server.call('listDogs', {})).toHaveLength(1);
  expect(avery.state().queue).toHaveLength(1);
  expect(avery.events.map(({ type }) => type)).toEqual(['notSent']);

  avery.conditions.loseReplies = false;
  await avery.sync();
  expect(avery.state().queue).toEqual([]);
  expect(await server.call('listDogs', {})).toHaveLength(1);
  expect(await server.call('listRecords', { dogId })).toHaveLength(1);
});

test.each([HOUR_MS, -HOUR_MS])(
  'the later edit wins when a clock is out by %i ms',
  async (error) => {
    const { phones, dogId, syncAll, dogOnServer } = await teamWithDog();
    phones[0].clockErrorMs = error;
    for (const [first, second] of [phones, phones.toReversed()]) {
      await syncAll();
      const [losing, winning] = [randomUUID(), randomUUID()];
      first.conditions.offline = true;
      await first.edit('updateDog', dogId, { color: losing });
      await later();
      await second.edit('updateDog', dogId, { color: winning });
      await second.sync();
      first.conditions.offline = false;
      await first.sync();

      expect((await dogOnServer()).color).toBe(winning);
      expect(first.state().notices).toMatchObject([{ kind: 'lost', lostFields: ['color'] }]);
    }
  },
);

test('edits keep their order when the clock is set back between them', async () => {
  const {
    phones: [avery],
    dogId,
    dogOnServer,
  } = await teamWithDog();
  avery.conditions.offline = true;
  await avery.edit('updateDog', dogId, { weightLb: 31 });
  avery.clockErrorMs = -HOUR_MS;
  await avery.restart();
  await avery.edit('updateDog', dogId, { weightLb: 32 });
  avery.conditions.offline = false;
  await avery.sync();
  expect((await dogOnServer()).weightLb).toBe(32);
});

test('an edit shows at once and never flickers back', async () => {
  const {
    phones: [avery],
    dogId,
  } = await teamWithDog();
  const shown = [];
  await avery.edit('updateDog', dogId, { status: 'Available' });
  await avery.edit('updateDog', dogId, { status: 'Pending' });
  avery.rescue.store.subscribe(({ dogsById }) => shown.push(dogsById.get(dogId).status));
  await avery.sync();
  expect(new Set(shown)).toEqual(new Set(['Pending']));
});

test('several edits are queued all or none', async () => {
  const {
    phones: [avery],
  } = await teamOn(connect, 1);
  const litter = [{ name: 'Ash' }, { name: 'Birch', microchip: '12345' }];
  await expect(
    avery.rescue.submit(
      litter.map((body) => ({ type: 'finishIntake', dogId: randomUUID(), body })),
    ),
  ).rejects.toMatchObject({ fields: { microchip: expect.stringContaining('9, 10 or 15') } });
  expect(avery.state()).toMatchObject({ dogs: [], queue: [] });
});

async function refusedMove() {
  const team = await teamWithDog();
  const [avery, blake] = team.phones;
  blake.conditions.offline = true;
  await blake.edit('updateDog', team.dogId, { status: 'Available' });
  await blake.edit('updateDog', team.dogId, { weightLb: 44 });
  await blake.takeIn({ name: 'Max' });
  await avery.edit('markAdopted', team.dogId);
  await avery.sync();
  blake.conditions.offline = false;
  await blake.sync();
  return { ...team, blake, refused: blake.state().queue[0] };
}

test('a refused edit outlasts a restart, and holds up only later edits to its dog', async () => {
  const { server, blake, refused, dogId, dogOnServer } = await refusedMove();
  await blake.restart();
  await blake.sync();
  expect(blake.state().queue.map(({ refusal }) => refusal?.code)).toEqual([
    'dogAdopted',
    undefined,
  ]);
  expect((await blake.fileOf(dogId)).dog).toMatchObject({ status: 'Adopted', weightLb: 44 });
  expect((await dogOnServer()).weightLb).toBe(30);
  expect(await server.call('listDogs', { query: { q: 'Max' } })).toHaveLength(1);

  await blake.rescue.discardEntry(refused.id);
  await blake.sync();
  expect(await dogOnServer()).toMatchObject({ status: 'Adopted', weightLb: 44 });
});

test('a mended edit takes the place of the refused one, before those that it held up', async () => {
  const { blake, refused, dogId, dogOnServer } = await refusedMove();
  await blake.rescue.submit(
    { type: 'updateDog', dogId, body: { color: 'Tan', weightLb: 35 } },
    refused.id,
  );
  await blake.sync();
  expect(await dogOnServer()).toMatchObject({ color: 'Tan', weightLb: 44 });
  expect(blake.state()).toMatchObject({ queue: [], notices: [] });
});

test('a refused move keeps no positive test from the team', async () => {
  const { server, blake, dogId } = await refusedMove();
  await blake.edit('addRecord', dogId, { type: 'hwTest', result: 'positive' });
  await blake.sync();
  expect(await server.call('listRecords', { dogId })).toMatchObject([{ result: 'positive' }]);
  expect(blake.state().queue).toHaveLength(2);
});

test.each([
  ['finishIntake', { name: 'Biscuit' }],
  ['addRecord', { type: 'wormer' }],
])('a medical record waits for a refused %s', async (type, body) => {
  const { server, phones, dogId } = await teamWithDog();
  const [avery] = phones;
  avery.conditions.forbidden = true;
  await avery.edit(type, dogId, body);
  await avery.sync();
  avery.conditions.forbidden = false;
  await avery.edit('addRecord', dogId, { type: 'hwTest', result: 'positive' });
  await avery.sync();
  expect(await server.call('listRecords', { dogId })).toEqual([]);
});

test('Retry sends a refused edit again', async () => {
  const {
    phones: [avery],
    dogId,
    dogOnServer,
  } = await teamWithDog();
  avery.conditions.forbidden = true;
  await avery.edit('updateDog', dogId, { weightLb: 42 });
  await avery.sync();
  avery.conditions.forbidden = false;
  await avery.sync();
  expect((await dogOnServer()).weightLb).toBe(30);

  await avery.rescue.retryEntry(avery.state().queue[0].id);
  await avery.sync();
  expect((await dogOnServer()).weightLb).toBe(42);
});

test('an offline phone cannot bring a deleted dog back', async () => {
  const {
    server,
    phones: [avery, blake],
    dogId,
    syncAll,
  } = await teamWithDog();
  blake.conditions.offline = true;
  await blake.edit('updateDog', dogId, { weightLb: 42 });
  await blake.edit('addRecord', dogId, { type: 'wormer' });
  await avery.edit('deleteDog', dogId);
  await avery.sync();
  blake.conditions.offline = false;
  await syncAll();

  expect(await server.call('listDogs', {})).toEqual([]);
  expect(blake.state().dogs).toEqual([]);
  expect(blake.state().queue.map(({ refusal }) => refusal.code)).toEqual(['deleted', 'deleted']);
});

test('a queue never reaches the next rescue that its account joins', async () => {
  const {
    server,
    phones: [avery],
  } = await teamOn(connect, 1);
  avery.conditions.offline = true;
  await avery.takeIn({ name: 'Biscuit' });
  await avery.sync();
  await server.call('leaveRescue', { body: { rescueName: 'Second Chance Dogs' } });
  await server.call('createRescue', {
    body: { name: 'Other', state: 'OK', contactEmail: 'other@example.org' },
  });
  avery.conditions.offline = false;
  await avery.sync();

  expect(avery.events.at(-1)).toEqual({ type: 'removed' });
  expect(await server.call('listDogs', {})).toEqual([]);
});
