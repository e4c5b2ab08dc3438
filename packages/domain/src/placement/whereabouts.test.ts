import { expect, test } from 'vitest';
import { deskWithDog, minute } from '../../test/desk.ts';
import { id } from '../../test/values.ts';
import { addSpan, dayOf } from '../common/day.ts';
import {
  dayOfMove,
  fosteredSince,
  markedAdoptedOn,
  missingPerson,
  pastAdopters,
} from './whereabouts.ts';

const returned = { status: 'Available', leavingAdopted: { reason: 'returned' } };

test.each([
  ['Pending', 'adopter'],
  ['Adopted', 'adopter'],
  ['InFoster', 'foster'],
  ['Available', null],
])('a dog picked as %s lacks its %s, until one is saved', (status, missing) => {
  const desk = deskWithDog();
  desk.send('updateDog', { status });
  expect(missingPerson(desk.dog)).toBe(missing);
  if (missing === 'foster') desk.place('Lees');
  else desk.addApplicant('Maria');
  expect(missingPerson(desk.dog)).toBeNull();
});

test('a return is a past adoption, and an ended application a past applicant', () => {
  const desk = deskWithDog();
  desk.addApplicant('Maria');
  desk.send('endApplication', { reason: 'withdrew' });
  desk.addApplicant('Dana');
  desk.send('markAdopted');
  desk.send('updateDog', returned);
  desk.addApplicant('Omar');
  desk.addApplicant('Priya');
  expect(pastAdopters(desk.file)).toMatchObject({
    adoptions: [{ name: 'Dana' }],
    applicants: [{ name: 'Omar' }, { name: 'Maria' }],
  });
});

test('a corrected application date moves the application in the story, and nothing else', () => {
  const desk = deskWithDog();
  desk.addApplicant('Maria');
  desk.send('markAdopted', { adoptedDate: '2026-03-14' });
  desk.send('updateAdopter', { applicationDate: '2026-03-01' }, { adopterId: id('Maria') });
  const days = desk.file.history.map((entry) => dayOfMove(desk.file, entry));
  expect(days).toEqual(['2026-03-01', '2026-03-14']);
});

test('a foster stay counts from the latest move, whatever the status did since', () => {
  const desk = deskWithDog();
  desk.place('Lees', { date: '2026-05-01' });
  desk.place('Parks', { date: '2026-06-01' });
  desk.send('updateDog', { status: 'Available' });
  expect(fosteredSince(desk.file)).toBe('2026-06-01');
});

test('an old adoption is news on the day that it is entered, until it is undone', () => {
  const desk = deskWithDog();
  desk.send('markAdopted', { adoptedDate: '2026-03-14' }, { at: 720 });
  const entered = dayOf(new Date(minute(720)));
  expect(markedAdoptedOn(desk.file, entered)).toBe(true);
  expect(markedAdoptedOn(desk.file, addSpan(entered, { days: 1 }))).toBe(false);
  desk.send('updateDog', returned);
  expect(markedAdoptedOn(desk.file, entered)).toBe(false);
});
