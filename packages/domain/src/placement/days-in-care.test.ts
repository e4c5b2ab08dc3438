import { expect, test } from 'vitest';
import { deskWithDog, TODAY } from '../../test/desk.ts';
import { daysInCare } from './days-in-care.ts';

function adoptedThen(reason: string) {
  const desk = deskWithDog({ intakeDate: '2026-06-01' });
  desk.send('markAdopted', { adoptedDate: '2026-06-05' });
  desk.send('updateDog', { status: 'Available', leavingAdopted: { reason, date: '2026-06-12' } });
  return desk;
}

test('the days of an adoption are left out, unless it was a mistake', () => {
  expect(daysInCare(adoptedThen('returned').file, TODAY)).toBe(4 + 3);
  expect(daysInCare(adoptedThen('mistake').file, TODAY)).toBe(14);
});

test('an adoption entered again with its right day counts to that day', () => {
  const desk = adoptedThen('mistake');
  desk.send('markAdopted', { adoptedDate: '2026-06-03' });
  expect(daysInCare(desk.file, TODAY)).toBe(2);
});
