import { randomUUID } from 'node:crypto';
import { recordTypes } from '@dogear/domain';
import { beforeEach, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import {
  expectRefusal,
  minutesAgo,
  newCoordinator,
  newRescue,
  type User,
} from './support/users.ts';

onEachBackend((backend) => {
  const doxy = { type: 'doxy', date: '2026-01-01', nextDue: '2026-01-29', doseMg: 200 };
  let ana: User, dog: { dogId: string };
  const alertsOn = (today: string) => ana.read('alerts', { query: { today } });
  const add = async (record: object) => ({
    recordId: (await ana.write('addRecord', dog, record)).id,
  });

  beforeEach(async () => {
    ana = await newRescue(backend);
    dog = await ana.addDog();
  });

  it('keeps all ten types, newest first, with who entered them', async () => {
    for (const [day, type] of recordTypes.entries()) await add({ type, date: `2026-01-1${day}` });
    expect(await ana.read('listRecords', dog)).toMatchObject(
      recordTypes.toReversed().map((type) => ({ ...dog, type, enteredBy: { displayName: 'Ana' } })),
    );
  });

  it('names each refused value under its field', async () => {
    const faults = {
      type: 'bath',
      doseMg: 0,
      date: '2099-01-01',
      nextDue: '2025-12-31',
      followsRecordId: randomUUID(),
    };
    for (const [field, value] of Object.entries(faults)) {
      await expectRefusal(add({ ...doxy, [field]: value }), 'invalid', field);
    }
    expect(await ana.read('listRecords', dog)).toEqual([]);
  });

  it('edits a record field by field, until a delete wins', async () => {
    const record = await add({ ...doxy, ...minutesAgo(30) });
    await ana.write('updateRecord', record, { doseMg: 150 });
    const late = await ana.write('updateRecord', record, {
      doseMg: 100,
      notes: 'With food',
      ...minutesAgo(10),
    });
    expect(late).toMatchObject({ doseMg: 150, notes: 'With food', lostFields: ['doseMg'] });
    await ana.write('deleteRecord', record);
    await ana.write('deleteRecord', record);
    await expectRefusal(ana.write('updateRecord', record, { notes: 'Back' }), 'deleted');
    await expectRefusal(ana.write('deleteRecord', { recordId: randomUUID() }), 'notFound');
  });

  it("turns an alert amber, then red, by the caller's day", async () => {
    const record = await add(doxy);
    const alert = { ...dog, ...record, dueDate: '2026-01-29' };
    expect(await alertsOn('2026-01-25')).toEqual([]);
    expect(await alertsOn('2026-01-26')).toMatchObject([{ ...alert, level: 'dueSoon' }]);
    expect(await alertsOn('2026-01-29')).toMatchObject([{ ...alert, level: 'dueSoon' }]);
    expect(await alertsOn('2026-01-30')).toMatchObject([{ ...alert, level: 'overdue' }]);
    await ana.write('updateRecord', record, { nextDue: '2026-03-01' });
    expect(await alertsOn('2026-01-30')).toEqual([]);
    await expectRefusal(alertsOn('soon'), 'invalid', 'today');
  });

  it('has one next step when two phones mark a step done, and reopens it on a delete', async () => {
    const ben = await newCoordinator(backend, ana);
    const first = await add(doxy);
    const done = {
      ...doxy,
      date: '2026-01-29',
      nextDue: '2026-03-02',
      followsRecordId: first.recordId,
    };
    const [second, bensId] = [await add(done), randomUUID()];
    expect((await ben.write('addRecord', dog, { ...done, id: bensId })).id).toBe(second.recordId);
    await ben.write('updateRecord', { recordId: bensId }, { nextDue: '2026-03-05' });
    expect(await alertsOn('2026-04-01')).toMatchObject([{ ...second, dueDate: '2026-03-05' }]);
    await ana.write('deleteRecord', second);
    expect(await alertsOn('2026-04-01')).toMatchObject([first]);
  });

  it('alerts on a positive test after adoption and a new name, but not in a closed file', async () => {
    await add({ type: 'hwTest', result: 'positive', date: '2026-01-05' });
    await ana.write('updateDog', dog, { name: 'Waffles', status: 'Adopted' });
    expect(await ana.read('alerts')).toMatchObject([
      { dogName: 'Waffles', level: 'overdue', dueDate: '2026-01-05' },
    ]);
    await ana.write('closeFile', dog, { kind: 'died' });
    expect(await ana.read('alerts')).toEqual([]);
  });

  it("does not let another rescue take over a record's id", async () => {
    const record = await add(doxy);
    const stranger = await newRescue(backend);
    const copy = { ...doxy, id: record.recordId };
    await expectRefusal(stranger.write('addRecord', await stranger.addDog(), copy), 'forbidden');
    await expectRefusal(stranger.write('deleteRecord', record), 'forbidden');
    expect(await ana.write('updateRecord', record, { notes: 'Ours' })).toMatchObject(dog);
  });
});
