import { expect, it } from 'vitest';
import { deskWithDog, deskWithRecords, TODAY } from '../../test/desk.ts';
import { medicalGlance } from './glance.ts';

const rabies = { type: 'vaccine', name: 'Rabies', date: '2025-06-01' };
const positive = { type: 'hwTest', result: 'positive', date: '2026-05-01' };
const doxy = (nextDue: string) => ({ type: 'doxy', date: '2026-05-02', nextDue });

it('knows nothing of a dog with no records', () => {
  const states = medicalGlance(deskWithDog().file, TODAY).map(({ state }) => state);
  expect(states).toEqual(Array(6).fill('unknown'));
});

it.each([
  ['rabies', 'overdue', [{ ...rabies, nextDue: '2026-06-14' }]],
  ['rabies', 'due', [{ ...rabies, nextDue: '2026-06-15' }]],
  ['rabies', 'due', [{ ...rabies, nextDue: '2026-06-29' }]],
  ['rabies', 'current', [{ ...rabies, nextDue: '2026-06-30' }]],
  ['rabies', 'current', [{ ...rabies, date: '2026-01-01' }]],
  ['rabies', 'unknown', [rabies]],
  ['rabies', 'unknown', [{ ...rabies, date: TODAY, dateUnknown: true }]],
  ['distemper', 'current', [{ type: 'vaccine', name: 'dhpp', nextDue: '2027-06-15' }]],
  ['spayNeuter', 'current', [{ type: 'spayNeuter', dateUnknown: true }]],
  ['heartworm', 'current', [{ type: 'hwTest', result: 'negative' }]],
  ['heartworm', 'unknown', [{ type: 'hwTest', result: 'negative', name: 'Microfilaria' }]],
  ['heartworm', 'waiting', [{ type: 'hwTest' }]],
  ['heartworm', 'overdue', [positive]],
  ['heartworm', 'due', [positive, doxy('2026-06-18')]],
  ['heartworm', 'inTreatment', [positive, doxy('2026-06-19')]],
  ['heartworm', 'positive', [positive, { type: 'hwTreatment' }]],
  [
    'preventative',
    'overdue',
    [
      { type: 'preventative', name: 'Heartgard', date: '2026-05-01', nextDue: '2026-06-01' },
      { type: 'preventative', name: 'Bravecto', nextDue: '2026-09-07' },
    ],
  ],
])('shows %s as %s with %j', (topic, state, records) => {
  const { file } = deskWithRecords(Object.fromEntries(records.entries()));
  expect(medicalGlance(file, TODAY).find((line) => line.topic === topic)?.state).toBe(state);
});

it('does not call routine care overdue once the dog is adopted', () => {
  const desk = deskWithRecords({ shot: { ...rabies, nextDue: '2026-06-01' } });
  desk.send('markAdopted');
  expect(medicalGlance(desk.file, TODAY).map(({ state }) => state)).not.toContain('overdue');
});
