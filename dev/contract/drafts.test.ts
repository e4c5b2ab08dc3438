import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, newCoordinator, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  const intake = { step: 3, answers: { microchip: '12345' } };
  const positive = { type: 'hwTest', result: 'positive', date: '2026-01-05' };
  let ana: User, draft: { dogId: string };

  beforeEach(async () => {
    ana = await newRescue(backend);
    draft = await ana.addDog({ draft: true, intake });
  });

  it('shows a draft under Drafts, with its raw answers, and nowhere else', async () => {
    await ana.write('addRecord', draft, positive);
    expect(await ana.read('listDrafts')).toMatchObject([{ id: draft.dogId, intake }]);
    expect(await ana.dogNames({ q: 'Biscuit' })).toEqual([]);
    expect(await ana.read('counts')).toMatchObject({ OnHold: 0 });
    expect(await ana.read('alerts')).toEqual([]);
    await expectRefusal(ana.write('addAdopter', draft, { name: 'Kim' }), 'stillDraft');
    await expectRefusal(ana.write('createRun', {}, { dogIds: [draft.dogId] }), 'notFound');
  });

  it('makes one dog and one set of records when two phones finish it at once', async () => {
    const ben = await newCoordinator(backend, ana);
    const records = [positive, { type: 'wormer' }].map((record) => ({
      ...record,
      id: randomUUID(),
    }));
    await Promise.all([ana, ben].map((user) => user.write('finishIntake', draft, { records })));
    expect(await ana.read('listDogs')).toMatchObject([{ name: 'Biscuit', status: 'OnHold' }]);
    expect(await ana.read('listDrafts')).toEqual([]);
    expect(await ana.read('listRecords', draft)).toHaveLength(2);
    expect(await ana.read('alerts')).toMatchObject([{ ...draft, level: 'overdue' }]);
  });

  it('finishes all or nothing', async () => {
    const records = [positive, { type: 'doxy', date: '2026-01-05', nextDue: '2026-01-01' }];
    await expectRefusal(
      ana.write('finishIntake', draft, { records }),
      'invalid',
      'records.1.nextDue',
    );
    expect(await ana.read('getFile', draft)).toMatchObject({ dog: { draft: true }, records: [] });
  });

  it('finishes an intake whose draft never arrived', async () => {
    await ana.write('finishIntake', { dogId: randomUUID() }, { name: 'Pip' });
    expect(await ana.dogNames({ status: 'OnHold' })).toEqual(['Pip']);
  });

  it('lets no late save or discard touch a finished dog', async () => {
    const finished = await ana.write('finishIntake', draft, {});
    await ana.write('createDog', {}, { id: draft.dogId, draft: true, name: 'Late', intake });
    await ana.write('discardDraft', draft);
    expect(await ana.read('getDog', draft)).toEqual(finished);
  });

  it('lets any member discard a draft, which a save does not undo and a finish does', async () => {
    await (await newCoordinator(backend, ana)).write('discardDraft', draft);
    await expectRefusal(ana.addDog({ id: draft.dogId, draft: true }), 'deleted');
    expect(await ana.read('listDrafts')).toEqual([]);
    await ana.write('finishIntake', draft, { name: 'Biscuit' });
    expect(await ana.dogNames()).toEqual(['Biscuit']);
  });
});
