import { describe, expect, it } from 'vitest';
import { ben, Desk, deskWithDog, TODAY } from '../../test/desk.ts';
import { refusalOf } from '../../test/values.ts';

const faultsOf = (profile: object) => refusalOf(() => deskWithDog(profile))?.fields;

it('makes a dog of a name alone: On Hold, taken in today and not shared', () =>
  expect(deskWithDog().dog).toMatchObject({
    name: 'Biscuit',
    status: 'OnHold',
    intakeDate: TODAY,
    sex: 'unknown',
    sharedToNetwork: false,
    draft: false,
  }));

describe('the name', () => {
  it.each([undefined, null, '', ' \t\u00a0'])('is required, and %j is none', (name) =>
    expect(faultsOf({ name })).toEqual({ name: "Enter the dog's name." }),
  );

  it('cannot be cleared', () =>
    expect(refusalOf(() => deskWithDog().send('updateDog', { name: null }))?.code).toBe('invalid'));

  it.each(['x', 'é', 'e\u0301', '犬', '🐕'])('holds 60 of %s and not 61', (character) => {
    expect(faultsOf({ name: ` ${character.repeat(60)} ` })).toBeUndefined();
    expect(faultsOf({ name: character.repeat(61) })?.name).toMatch(/60 characters.*61/);
  });

  it('is trimmed, and otherwise kept as typed', () =>
    expect(deskWithDog({ name: ' Patty "<b>" O’Neil\0\n' }).dog.name).toBe('Patty "<b>" O’Neil'));
});

it('names every bad field at once', () => {
  const faults = faultsOf({ name: '', weightLb: 251, microchip: '12345', sex: 'boy' });
  expect(Object.keys(faults ?? {}).sort()).toEqual(['microchip', 'name', 'sex', 'weightLb']);
});

it.each(['name', 'ageText', 'weightLb', 'microchip', 'birthDate', 'behaviorNotes'])(
  'refuses a megabyte in %s with a short message',
  (field) => expect(faultsOf({ [field]: '1'.repeat(1_000_000) })?.[field]).toMatch(/^.{1,150}$/),
);

describe('deleting a dog', () => {
  it('is for admins only', () =>
    expect(refusalOf(() => deskWithDog().send('deleteDog', {}, { by: ben }))?.status).toBe(403));

  it('needs a dog', () => expect(refusalOf(() => new Desk().send('deleteDog'))?.status).toBe(404));

  it.each([
    ['createDog', { name: 'Biscuit' }],
    ['createDog', { draft: true }],
    ['finishIntake', { name: 'Biscuit' }],
    ['updateDog', { color: 'Tan' }],
    ['addRecord', { type: 'note' }],
  ] as const)('wins over a later %s %j', (type, body) => {
    const desk = deskWithDog();
    desk.send('deleteDog');
    desk.send('discardDraft');
    expect(refusalOf(() => desk.send(type, body))?.status).toBe(410);
  });
});
