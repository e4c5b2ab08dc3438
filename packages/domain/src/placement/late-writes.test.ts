import { expect, it } from 'vitest';
import { ben, deskWithDog } from '../../test/desk.ts';

it.each([
  ['markAdopted', {}],
  ['updateDog', { status: 'Adopted' }],
] as const)('%s with nobody named never adopts to someone who applied afterwards', (type, body) => {
  const desk = deskWithDog();
  desk.addApplicant('Ann', {}, { at: 10 });
  desk.addApplicant('Bob', {}, { at: 30, by: ben });
  desk.send(type, body, { at: 20 });
  expect(desk.applicant('Ann').outcome).toBe('adopted');
  expect(desk.applicant('Bob').outcome).toBe('passedOver');
});

it('keeps an adoption made without seeing that the file was closed', () => {
  const desk = deskWithDog();
  desk.send('closeFile', { kind: 'died' }, { at: 30, by: ben });
  desk.send('markAdopted', {}, { at: 20 });
  expect(desk.dog).toMatchObject({ status: 'Adopted', closed: { kind: 'died' } });
});

it('takes the weight from an older copy of the whole dog, and leaves its newer foster', () => {
  const desk = deskWithDog();
  const { status, fosterId } = desk.dog;
  desk.place('Parks', {}, { at: 30, by: ben });
  expect(desk.send('updateDog', { status, fosterId, weightLb: 42 }, { at: 20 })).toEqual([
    'placement',
  ]);
  expect(desk.dog).toMatchObject({ status: 'InFoster', weightLb: 42 });
});
