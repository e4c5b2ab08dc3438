import { randomUUID } from 'node:crypto';
import { dayOf, heartwormAlerts, Refusal } from '@dogear/domain';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();
const today = dayOf(new Date());

/** A team whose server answers one endpoint with a 500, until its bug is fixed. */
async function teamWithBugIn(endpoint) {
  const bug = { unfixed: true };
  const team = await teamOn((device) => ({
    call: (name, ...request) =>
      bug.unfixed && name === endpoint
        ? Promise.reject(new Refusal('serverFault', 'Something went wrong on the server.'))
        : connect(device).call(name, ...request),
  }));
  const [avery, blake] = team.phones;
  return { ...team, bug, avery, blake };
}

async function positiveTestThatFaults() {
  const team = await teamWithBugIn('addRecord');
  const { avery } = team;
  const dogId = await avery.takeIn({ name: 'Biscuit' });
  await avery.edit('addRecord', dogId, { type: 'hwTest', result: 'positive', date: today });
  await avery.edit('updateDog', dogId, { color: 'Sandy' });
  await team.syncAll();
  return { ...team, dogId };
}

const alertsOn = (phone) => heartwormAlerts(phone.state().dogs, today).map(({ task }) => task);

test('an edit that the server breaks on keeps its alert, and goes through once it can', async () => {
  const { bug, avery, blake, syncAll } = await positiveTestThatFaults();
  await avery.restart();
  await avery.sync();
  expect(alertsOn(avery)).toEqual(['positive']);
  expect(alertsOn(blake)).toEqual([]);
  expect(avery.events.map(({ type }) => type)).toEqual(['notSent']);

  bug.unfixed = false;
  await syncAll();
  expect(avery.state().queue).toEqual([]);
  expect(alertsOn(blake)).toEqual(['positive']);
});

test('it holds up later edits to its own dog only', async () => {
  const { avery, server, dogId } = await positiveTestThatFaults();
  const otherId = await avery.takeIn({ name: 'Hank' });
  await avery.sync();
  expect(await server.call('getDog', { dogId: otherId })).toMatchObject({ name: 'Hank' });
  expect(await server.call('getDog', { dogId })).toMatchObject({ color: '' });
});

test('discarding it takes it off the screen, and frees the edits behind it', async () => {
  const { avery, server, dogId } = await positiveTestThatFaults();
  await avery.rescue.discardEntry(avery.state().queue[0].id);
  expect(alertsOn(avery)).toEqual([]);
  await avery.sync();
  expect(await server.call('getDog', { dogId })).toMatchObject({ color: 'Sandy' });
});

test('a draft that the server breaks on reaches the team by itself', async () => {
  const { avery, bug, server } = await teamWithBugIn('createDog');
  const dogId = randomUUID();
  await avery.rescue.typeIntoDraft(dogId, 2, { name: 'Biscuit' });
  await avery.rescue.shareDraft(dogId, { name: 'Biscuit' });
  await avery.sync();
  bug.unfixed = false;
  await avery.sync();
  expect(await server.call('listDrafts', {})).toMatchObject([{ name: 'Biscuit' }]);
});

test('a placement waits for its new foster, and later moves wait for the placement', async () => {
  const { avery, bug, server } = await teamWithBugIn('createFoster');
  const [dogId, fosterId] = [await avery.takeIn({ name: 'Biscuit' }), randomUUID()];
  await avery.rescue.submit([
    { type: 'createFoster', fosterId, body: { name: 'The Lees' } },
    { type: 'placeDog', dogId, fosterId, body: {} },
    { type: 'updateDog', dogId, body: { status: 'Available' } },
  ]);
  await avery.sync();
  bug.unfixed = false;
  await avery.sync();
  expect(await server.call('getDog', { dogId })).toMatchObject({ status: 'Available', fosterId });
});

test('a run waits for the intake of its dog', async () => {
  const { avery, bug, server } = await teamWithBugIn('finishIntake');
  const dogIds = [await avery.takeIn({ name: 'Biscuit' })];
  await avery.rescue.submit({ type: 'createRun', runId: randomUUID(), body: { dogIds } });
  await avery.sync();
  bug.unfixed = false;
  await avery.sync();
  expect(await server.call('listRuns', {})).toMatchObject([{ dogRefs: [{ dogName: 'Biscuit' }] }]);
});
