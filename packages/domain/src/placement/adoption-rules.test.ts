import { beforeEach, describe, expect, it } from 'vitest';
import { ana, ben, deskWithDog, type Desk } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';

let desk: Desk;

beforeEach(() => {
  desk = deskWithDog();
  desk.addApplicant('Kim');
});

const leave = (leavingAdopted?: object) =>
  desk.send('updateDog', { status: 'Available', leavingAdopted });

describe('marking adopted', () => {
  it('takes the real day of an old adoption, and clears the foster', () => {
    desk.place('Lees');
    desk.send('markAdopted', { adoptedDate: '2025-03-01' });
    expect(desk.dog).toMatchObject({
      status: 'Adopted',
      fosterId: null,
      adoptedDate: '2025-03-01',
    });
    expect(desk.applicant('Kim')).toMatchObject({ outcome: 'adopted', adoptedDate: '2025-03-01' });
  });

  it("goes to the adopter that its user saw, not to a teammate's newer one", () => {
    desk.addApplicant('Lou', {}, { by: ben });
    desk.send('markAdopted', { adopterId: id('Kim'), seenHistory: 1 });
    expect(desk.summary.adopterName).toBe('Kim');
    expect(desk.file.adopters.map(({ outcome }) => outcome)).toEqual(['adopted', 'passedOver']);
  });

  it('lets the adopter be named afterwards', () => {
    const unnamed = deskWithDog({ status: 'Adopted', adoptedDate: '2026-05-01' });
    unnamed.addApplicant('Lou');
    expect(unnamed.summary).toMatchObject({ status: 'Adopted', adopterName: 'Lou' });
    expect(unnamed.applicant('Lou')?.adoptedDate).toBe('2026-05-01');
  });

  it.each([id('Kim'), undefined])('is not redone after its return by a late phone', (adopterId) => {
    desk.send('markAdopted', {}, { at: 20 });
    leave({ reason: 'returned' });
    const lost = desk.send('markAdopted', { adopterId, seenHistory: 1 }, { at: 10, by: ben });
    expect([lost, desk.dog.status]).toEqual([['placement'], 'Available']);
  });
});

describe('leaving Adopted', () => {
  beforeEach(() => void desk.send('markAdopted', { adoptedDate: '2026-05-01' }));

  it('is refused on every path without "returned" or "mistake"', () => {
    const paths = [
      () => leave(),
      () => desk.place('Lees'),
      () => desk.send('removeFoster'),
      () => desk.addApplicant('Lou'),
      () => desk.send('endApplication', { reason: 'withdrew' }),
    ];
    for (const path of paths) expect(refusalOf(path)?.code).toBe('dogAdopted');
  });

  it('keeps a returned adoption, with the day and the reason', () => {
    leave({ reason: 'returned', date: '2026-06-01', note: 'Moving' });
    expect(desk.dog).toMatchObject({ status: 'Available', adopterId: null, adoptedDate: null });
    expect(desk.applicant('Kim')).toMatchObject({
      outcome: 'returned',
      adoptedDate: '2026-05-01',
      endedDate: '2026-06-01',
      endNote: 'Moving',
    });
    expect(desk.file.history.map(({ reason }) => reason)).toEqual([
      'applied',
      'adopted',
      'returned',
    ]);
  });

  it('holds a mistake against nobody', () => {
    leave({ reason: 'mistake' });
    expect(desk.applicant('Kim')).toMatchObject({ outcome: null, adoptedDate: null });
  });

  it('refuses a return dated before its adoption', () => {
    const refusal = refusalOf(() => leave({ reason: 'returned', date: '2026-04-30' }));
    expect(Object.keys(refusal?.fields ?? {})).toEqual(['leavingAdopted.date']);
  });

  it("does not let an answer about one adoption undo the dog's next", () => {
    leave({ reason: 'returned' });
    desk.addApplicant('Lou');
    desk.send('markAdopted');
    const stale = { status: 'OnHold', leavingAdopted: { reason: 'returned' }, seenHistory: 2 };
    expect(refusalOf(() => desk.send('updateDog', stale, { by: ben }))?.code).toBe('dogAdopted');
  });
});

describe.each([
  ['before', 10],
  ['after', 30],
])('an edit made offline %s an adoption that it had not seen', (_, at) => {
  const adopt = () =>
    desk.send('markAdopted', { adopterId: id('Kim'), seenHistory: 1 }, { at: 20 });
  const place = () => desk.place('Lees', { seenHistory: 1 }, { at, by: ben });
  const adopted = { status: 'Adopted', adopterId: id('Kim'), fosterId: null };

  it('is refused if it arrives second, naming who adopted the dog out', () => {
    adopt();
    expect(refusalOf(place)?.message).toMatch(/Ana marked Biscuit adopted/);
    expect(desk.dog).toMatchObject(adopted);
  });

  it('is replaced if it arrives first, and the history names its author', () => {
    place();
    expect(adopt()).toEqual([]);
    expect(desk.dog).toMatchObject(adopted);
    expect(desk.file.history.at(-1)?.overrides).toEqual(['ben']);
  });

  it.each([ben, ana])("keeps an applicant typed on $displayName's other phone", (by) => {
    adopt();
    expect(desk.addApplicant('Lou', { seenHistory: 1 }, { at, by })).toEqual(['placement']);
    expect(desk.dog).toMatchObject(adopted);
    expect(desk.applicant('Lou')?.outcome).toBe('passedOver');
  });
});
