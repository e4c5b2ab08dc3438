import { describe, expect, it } from 'vitest';
import { ben, deskWithDog, TODAY } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';
import { countStatuses, isShownToPartners, searchDogs, statusChangesIn } from '../index.ts';

function fostered() {
  const desk = deskWithDog({ sharedToNetwork: true });
  desk.place('Lees');
  return desk;
}

describe('fostering', () => {
  it('sets In Foster, and logs from, to, day, who and why', () => {
    const { dog, file } = fostered();
    expect(dog).toMatchObject({ status: 'InFoster', fosterId: id('Lees') });
    expect(file.history).toMatchObject([
      {
        from: 'OnHold',
        to: 'InFoster',
        date: TODAY,
        by: { uid: 'ana' },
        reason: 'placedWithFoster',
      },
    ]);
  });

  it('tells of a move between fosters, which is no change of status', () => {
    const desk = fostered();
    desk.place('Parks');
    expect(desk.file.history.map(({ fosterName }) => fosterName)).toEqual([
      'The Lees',
      'The Parks',
    ]);
    expect(statusChangesIn(desk.file.history)).toHaveLength(1);
  });

  it.each(['InFoster', 'Available', 'Pending'])('ends in On Hold, from %s', (status) => {
    const desk = fostered();
    desk.send('updateDog', { status });
    desk.send('removeFoster');
    expect(desk.dog).toMatchObject({ status: 'OnHold', fosterId: null });
  });

  it('needs a foster that the rescue has', () =>
    expect(refusalOf(() => deskWithDog().place('Nobody'))?.code).toBe('notFound'));
});

describe('the status picker', () => {
  it.each(['Available', 'Pending', 'OnHold'])('keeps the foster for %s', (status) => {
    const desk = fostered();
    desk.send('updateDog', { status, statusNote: 'Vet agreed' });
    expect(desk.dog).toMatchObject({ status, fosterId: id('Lees') });
    expect(desk.file.history.at(-1)).toMatchObject({ to: status, note: 'Vet agreed' });
  });

  it('takes Adopted as "Mark adopted"', () => {
    const desk = fostered();
    desk.send('updateDog', { status: 'Adopted' });
    expect(desk.dog).toMatchObject({ status: 'Adopted', fosterId: null, adoptedDate: TODAY });
  });

  it.each(['Pending', 'Adopted', 'InFoster'])('allows %s with nobody named', (status) => {
    const desk = deskWithDog();
    desk.send('updateDog', { status });
    expect(desk.dog).toMatchObject({ status, fosterId: null, adopterId: null });
  });

  it('logs nothing when a dog is sent back as it was read', () => {
    const desk = fostered();
    desk.send('updateDog', desk.dog);
    expect(desk.file.history).toHaveLength(1);
  });

  it.each([{ fosterId: id('Parks') }, { adopterId: id('Kim') }, { adoptedDate: TODAY }])(
    'refuses %j, which would go around the history',
    (edit) => {
      const refusal = refusalOf(() => fostered().send('updateDog', edit));
      expect(Object.keys(refusal?.fields ?? {})).toEqual(Object.keys(edit));
    },
  );
});

describe('status, foster and adopter are stamped together', () => {
  it('so an older move loses whole, and says so', () => {
    const desk = deskWithDog();
    desk.send('updateDog', { status: 'Available' }, { at: 20 });
    expect(desk.place('Lees', {}, { at: 10, by: ben })).toEqual(['placement']);
    expect(desk.dog).toMatchObject({ status: 'Available', fosterId: null });
  });

  it('even by a move that found the dog already there', () => {
    const desk = fostered();
    desk.place('Lees', {}, { at: 20 });
    expect(desk.place('Parks', {}, { at: 10, by: ben })).toEqual(['placement']);
    expect(desk.file.history).toHaveLength(1);
  });
});

describe.each(['died', 'transferred', 'returnedToOwner'])('a file closed as %s', (kind) => {
  function closed() {
    const desk = fostered();
    desk.addRecord('note', { type: 'note' });
    desk.send('updateDog', { status: 'Available' });
    desk.send('closeFile', { kind, date: '2026-06-10', note: 'Why' });
    return desk;
  }

  it('keeps its status and records, and leaves its foster', () =>
    expect(closed().file).toMatchObject({
      dog: {
        status: 'Available',
        fosterId: null,
        closed: { kind, date: '2026-06-10', note: 'Why' },
      },
      records: [{ type: 'note' }],
    }));

  it('is only under Closed, until it is reopened', () => {
    const desk = closed();
    const shown = () => ({
      counted: countStatuses([desk.dog]).Available,
      listed: searchDogs([desk.summary], {}).length,
      underClosed: searchDogs([desk.summary], { status: 'Closed' }).length,
      shared: isShownToPartners(desk.dog),
    });
    expect(shown()).toEqual({ counted: 0, listed: 0, underClosed: 1, shared: false });
    desk.send('reopenFile');
    expect(shown()).toEqual({ counted: 1, listed: 1, underClosed: 0, shared: true });
  });

  it('takes no move', () => {
    const desk = closed();
    expect(refusalOf(() => desk.place('Lees'))?.code).toBe('fileClosed');
    expect(refusalOf(() => desk.addApplicant('Kim'))?.code).toBe('fileClosed');
    expect(refusalOf(() => desk.send('updateDog', { status: 'OnHold' }))?.code).toBe('fileClosed');
  });
});
