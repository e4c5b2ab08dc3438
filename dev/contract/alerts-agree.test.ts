import { addSpan, heartwormAlerts, summarize, type DogFile } from '@dogear/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { newRescue, type User } from './support/users.ts';

const dayAt = (days: number) => addSpan('2026-03-01', { days });

const record = fc
  .record({
    kind: fc.constantFrom(
      { type: 'hwTest', result: 'positive' },
      { type: 'hwTest', result: 'negative' },
      { type: 'hwTest', result: 'negative', name: 'Microfilaria' },
      { type: 'doxy' },
      { type: 'hwTreatment' },
      { type: 'preventative' },
    ),
    day: fc.nat(8),
    dueAfter: fc.option(fc.nat(10)),
  })
  .map(({ kind, day, dueAfter }) => ({
    ...kind,
    date: dayAt(day),
    nextDue: dueAfter === null ? null : dayAt(day + dueAfter),
  }));

type Ids = { dogId: string; recordId: string };

const sequels = {
  none: async () => {},
  done: (user: User, ids: Ids) =>
    user.write('addRecord', ids, {
      type: 'hwTreatment',
      date: dayAt(8),
      followsRecordId: ids.recordId,
    }),
  rescheduled: (user: User, ids: Ids) => user.write('updateRecord', ids, { nextDue: dayAt(12) }),
  recordDeleted: (user: User, ids: Ids) => user.write('deleteRecord', ids),
  adopted: (user: User, ids: Ids) => user.write('markAdopted', ids, {}),
  closed: (user: User, ids: Ids) => user.write('closeFile', ids, { kind: 'transferred' }),
  dogDeleted: (user: User, ids: Ids) => user.write('deleteDog', ids),
};

const history = fc.record({
  records: fc.array(record, { minLength: 1, maxLength: 6 }),
  sequel: fc.constantFrom(...(Object.keys(sequels) as (keyof typeof sequels)[])),
  today: fc.nat(16).map(dayAt),
});

onEachBackend((backend) => {
  it('gives the alerts that a phone computes from its synced files', async () => {
    const levelsSeen = new Set<string>();
    const rescues = fc.array(history, { minLength: 1, maxLength: 25, size: 'max' });
    const property = fc.asyncProperty(rescues, async (histories) => {
      const ana = await newRescue(backend);
      const copy = new Map<string, DogFile>();
      let since: string | undefined;
      async function pull() {
        const { files, gone, cursor } = await ana.pull(since);
        for (const file of files) copy.set(file.dog.id, file);
        for (const { id } of gone) copy.delete(id);
        since = cursor;
      }

      for (const { records, sequel, today } of histories) {
        const { dogId } = await ana.addDog({ draft: true });
        await ana.write('finishIntake', { dogId }, { records });
        await pull();
        await sequels[sequel](ana, { dogId, recordId: copy.get(dogId)!.records[0]!.id });
        await pull();
        const onPhone = heartwormAlerts([...copy.values()].map(summarize), today);
        expect(await ana.read('alerts', { query: { today } })).toEqual(onPhone);
        for (const { level } of onPhone) levelsSeen.add(level);
      }
    });
    await fc.assert(property, { seed: 20270107, numRuns: 8, endOnFailure: true });
    expect(levelsSeen).toEqual(new Set(['overdue', 'dueSoon']));
  });
});
