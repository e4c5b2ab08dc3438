import { dayOf, heartwormAlerts, Refusal } from '@dogear/domain';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();
const today = dayOf(new Date());

/** Avery saves a positive test for Biscuit while the server answers every new record with a 500. */
async function positiveTestThatFaults() {
  const bug = { unfixed: true };
  const team = await teamOn((device) => ({
    call: (name, ...request) =>
      bug.unfixed && name === 'addRecord'
        ? Promise.reject(new Refusal('serverFault', 'Something went wrong on the server.'))
        : connect(device).call(name, ...request),
  }));
  const [avery, blake] = team.phones;
  const dogId = await avery.takeIn({ name: 'Biscuit' });
  await avery.edit('addRecord', dogId, { type: 'hwTest', result: 'positive', date: today });
  await avery.edit('updateDog', dogId, { color: 'Sandy' });
  await team.syncAll();
  return { ...team, bug, avery, blake, dogId };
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
