import { describe, expect, it } from 'vitest';
import { ben, Desk, deskWithDog } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';
import { countStatuses, isShownToPartners, searchDogs } from '../index.ts';

const deskWithDraft = (fields = {}) => deskWithDog({ draft: true, ...fields });
const progress = (step: number, answers: object) => ({ draft: true, intake: { step, answers } });

const rabies = { id: id('rabies'), type: 'vaccine', name: 'Rabies', date: '2026-06-01' };
const positive = { id: id('test'), type: 'hwTest', result: 'positive', date: '2026-06-10' };

describe('a draft', () => {
  it('keeps its step and raw answers, valid or not, with no name', () => {
    const { dog } = deskWithDraft({ name: undefined, ...progress(3, { microchip: ' 12345' }) });
    expect(dog).toMatchObject({ name: '', ...progress(3, { microchip: ' 12345' }) });
  });

  it("merges two phones' answers one by one", () => {
    const desk = deskWithDraft(progress(1, { breed: 'Lab' }));
    desk.send('createDog', progress(4, { color: 'Red' }), { at: 20, by: ben });
    desk.send('createDog', progress(2, { color: 'Tan', weight: '4o' }), { at: 10 });
    expect(desk.dog).toMatchObject(progress(4, { breed: 'Lab', color: 'Red', weight: '4o' }));
  });

  it('cannot grow without end, a few answers at a time', () => {
    const sixty = (prefix: string) =>
      Object.fromEntries(Array.from({ length: 60 }, (_, n) => [`${prefix}${n}`, '']));
    const desk = deskWithDraft(progress(1, sixty('a')));
    const refusal = refusalOf(() => desk.send('createDog', progress(1, sixty('b'))));
    expect(refusal?.message).toMatch(/at most 100 answers/);
  });

  it('is in no count, list, search, alert or partner page', () => {
    const desk = deskWithDraft({ status: 'Available', sharedToNetwork: true });
    desk.addRecord('test', positive);
    expect(Object.values(countStatuses([desk.dog]))).toEqual([0, 0, 0, 0, 0]);
    expect(searchDogs([desk.summary], {})).toEqual([]);
    expect(searchDogs([desk.summary], { q: 'Biscuit' })).toEqual([]);
    expect(desk.alerts()).toEqual([]);
    expect(desk.summary.nothingScheduled).toBe(false);
    expect(isShownToPartners(desk.dog)).toBe(false);
  });

  it('cannot be placed, applied for or adopted', () => {
    const desk = deskWithDraft();
    expect(refusalOf(() => desk.place('Lees'))?.code).toBe('stillDraft');
    expect(refusalOf(() => desk.addApplicant('Kim'))?.code).toBe('stillDraft');
    expect(refusalOf(() => desk.send('markAdopted'))?.code).toBe('stillDraft');
  });

  it.each(['discardDraft', 'deleteDog'] as const)("goes with any member's %s", (type) => {
    const desk = deskWithDraft();
    desk.send(type, {}, { by: ben });
    expect(refusalOf(() => desk.send('createDog', progress(2, {})))?.status).toBe(410);
  });
});

describe('finishing', () => {
  it('makes the dog, On Hold, with its records, and a positive test alerts at once', () => {
    const desk = deskWithDraft({ breed: 'Lab', ...progress(5, { name: 'Biscuit' }) });
    desk.send('finishIntake', { records: [rabies, positive] }, { by: ben });
    expect(desk.dog).toMatchObject({ breed: 'Lab', status: 'OnHold', draft: false });
    expect(desk.dog).not.toHaveProperty('intake');
    expect(desk.file.records).toMatchObject([rabies, positive]);
    expect(desk.alerts()).toMatchObject([{ level: 'overdue', dueDate: '2026-06-10' }]);
  });

  it('needs a name', () => {
    const desk = deskWithDraft({ name: '' });
    expect(refusalOf(() => desk.send('finishIntake'))?.fields).toHaveProperty('name');
  });

  it('is all or nothing, and says which record is wrong', () => {
    const desk = deskWithDraft();
    const records = [positive, { ...rabies, nextDue: '2026-05-01' }];
    const refusal = refusalOf(() => desk.send('finishIntake', { records }));
    expect(Object.keys(refusal?.fields ?? {})).toEqual(['records.1.nextDue']);
    expect(desk.file).toMatchObject({ dog: { draft: true }, records: [] });
  });

  it('makes the dog when no draft arrived, or when a teammate discarded it', () => {
    const discarded = deskWithDraft();
    discarded.send('discardDraft', {}, { by: ben });
    for (const desk of [new Desk(), discarded]) {
      desk.send('finishIntake', { name: 'Pip' });
      expect(desk.dog).toMatchObject({ name: 'Pip', draft: false });
    }
  });
});

describe('a finished dog', () => {
  function finished(fields: object) {
    const desk = deskWithDraft();
    desk.send('finishIntake', fields);
    return desk;
  }

  it.each([
    ['createDog', { name: 'Late', ...progress(2, { name: 'Late' }) }],
    ['updateDog', { name: 'Late', draft: true }],
    ['discardDraft', {}],
  ] as const)('is not changed by a late %s %j', (type, body) => {
    const desk = finished({});
    const before = desk.file;
    desk.send(type, body, { by: ben });
    expect(desk.file).toEqual(before);
  });

  const note = (notes: string) => ({ id: id(notes), type: 'note', date: '2026-06-01', notes });

  it.each([
    ['with ids', [rabies, positive]],
    ['without ids', [{ type: 'wormer' }, { type: 'vaccine', name: 'DHPP' }]],
    ['that look alike', [note('Limps'), note('Itchy')]],
  ])('has one set of records %s after a second finish', (_, records) => {
    const desk = finished({ records });
    const before = desk.file;
    expect(desk.send('finishIntake', { records }, { by: ben })).toEqual([]);
    expect(desk.file).toEqual(before);
  });

  it('gains from a second finish only what the first left out', () => {
    const desk = finished({ color: 'Tan', records: [rabies, note('Limps')] });
    desk.send('updateDog', { breed: 'Lab' });
    const records = [{ ...rabies, id: id('again') }, note('Itchy'), positive];
    const second = { color: 'Red', breed: '', weightLb: 42, records };
    expect(desk.send('finishIntake', second, { by: ben })).toEqual(['color']);
    expect(desk.dog).toMatchObject({ color: 'Tan', breed: 'Lab', weightLb: 42 });
    expect(desk.file.records).toMatchObject([rabies, note('Limps'), note('Itchy'), positive]);
  });

  it('keeps a positive test from a second finish, though the first said negative', () => {
    const desk = finished({ records: [{ ...positive, result: 'negative' }] });
    desk.send('finishIntake', { records: [positive] }, { by: ben });
    desk.send('finishIntake', { records: [positive] }, { by: ben });
    expect(desk.file.records.map(({ result }) => result)).toEqual(['negative', 'positive']);
    expect(desk.alerts()).toHaveLength(1);
  });

  it('keeps its status, and its corrected and deleted records, through a second finish', () => {
    const desk = finished({ records: [rabies, positive] });
    desk.place('Lees');
    desk.send('deleteRecord', {}, { recordId: rabies.id });
    desk.send('updateRecord', { result: 'negative' }, { recordId: positive.id });
    const before = desk.file;
    desk.send('finishIntake', { records: [rabies, positive] }, { by: ben });
    expect(desk.file).toEqual(before);
  });
});

it('tells a second finisher whose record has another date', () => {
  const desk = deskWithDraft();
  desk.send('finishIntake', { records: [rabies] });
  expect(desk.send('finishIntake', { records: [rabies] }, { by: ben })).toEqual([]);
  const records = [{ ...rabies, date: '2025-01-01' }];
  expect(desk.send('finishIntake', { records }, { by: ben })).toEqual(['records.0']);
});

it('does not let an older finish bring back a chip that was cleared in the draft', () => {
  const desk = deskWithDraft({ microchip: '123456789' });
  desk.send('createDog', { draft: true, microchip: null }, { at: 20 });
  desk.send('finishIntake', {}, { at: 30 });
  desk.send('finishIntake', { microchip: '123456789' }, { at: 10, by: ben });
  expect(desk.dog.microchip).toBeNull();
});
