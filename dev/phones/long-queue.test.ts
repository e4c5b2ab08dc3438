import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '@dogear/domain';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();

test('a phone that replays 2,000 edits is slowed by limits and outages, and loses none', async () => {
  const setbacks = new Map([
    [700, new Refusal('tooFast', 'Slow down.', undefined, 1)],
    [1_400, new Refusal('unavailable', 'The database is down.')],
  ]);
  let calls = 0;
  const {
    server,
    phones: [avery],
  } = await teamOn(
    (device) => ({
      call: (...request) =>
        setbacks.has((calls += 1))
          ? Promise.reject(setbacks.get(calls))
          : connect(device).call(...request),
    }),
    1,
  );

  avery.conditions.offline = true;
  const dogIds = [];
  const notes = Array.from({ length: 39 }, (_, position) => `Note ${position}`);
  for (let dog = 0; dog < 50; dog += 1) {
    const dogId = await avery.takeIn({ name: `Dog ${dog}` });
    await avery.rescue.submit(
      notes.map((note) => ({ type: 'addRecord', dogId, body: { type: 'note', notes: note } })),
    );
    dogIds.push(dogId);
  }
  expect(avery.state().queue).toHaveLength(2_000);

  avery.conditions.offline = false;
  for (await avery.sync(); avery.state().queue.length > 0; await avery.sync()) {
    expect(avery.state().queue.filter(({ refusal }) => refusal)).toEqual([]);
    await pause(500);
  }
  for (const dogId of dogIds) {
    const { records } = await server.call('getFile', { dogId });
    expect(records.map((record) => record.notes)).toEqual(notes);
  }
}, 400_000);
