import { describe, expect, it } from 'vitest';
import { deskWithDog, deskWithRecords, TODAY, type Desk } from '../../test/desk.ts';
import { id } from '../../test/values.ts';
import { careReminders } from './care.ts';
import { suggestNextDue } from './suggested-due.ts';

const remindersOf = (desk: Desk, today = TODAY) => careReminders([desk.summary], today);

const twoDoses = (type: string, firstName: string | null, secondName: string | null) =>
  deskWithRecords({
    second: { type, name: secondName, date: '2026-06-01', nextDue: '2027-06-01' },
    first: { type, name: firstName, date: '2026-05-20', nextDue: '2026-06-10' },
  });

describe('a dose given early', () => {
  it.each([
    ['vaccine', 'DHPP', 'DHPP'],
    ['vaccine', 'DA2PPv', 'DHPP'],
    ['vaccine', 'dhpp', 'Nobivac DAPPv'],
    ['vaccine', 'Rabies', '3-year rabies'],
    ['vaccine', 'Bordetella', 'Kennel cough'],
    ['vaccine', 'Lepto', ' LEPTO'],
    ['preventative', 'Heartgard', 'Simparica Trio'],
    ['wormer', 'Pyrantel', 'Panacur'],
    ['healthCert', null, null],
    ['hwTest', 'Antigen', null],
  ])('ends the reminder of %s %s when it is %s', (type, first, second) =>
    expect(remindersOf(twoDoses(type, first, second))).toEqual([]),
  );

  it.each([
    ['vaccine', 'DHPP', 'Rabies'],
    ['vaccine', 'Lepto', 'Influenza'],
    ['preventative', 'Heartgard', 'NexGard'],
    ['preventative', 'Simparica Trio', 'Bravecto'],
  ])('leaves the reminder of %s %s when it is %s', (type, first, second) =>
    expect(remindersOf(twoDoses(type, first, second))).toMatchObject([{ recordId: id('first') }]),
  );
});

it('does not let a dose of unknown date end a reminder', () => {
  const desk = twoDoses('vaccine', 'Rabies', 'Rabies');
  desk.send('updateRecord', { dateUnknown: true, nextDue: null }, { recordId: id('second') });
  expect(remindersOf(desk)).toMatchObject([{ recordId: id('first') }]);
});

it('lists what is overdue or due in 14 days, most pressing first', () => {
  const due = (name: string, nextDue: string) => ({
    type: 'vaccine',
    date: '2025-06-01',
    name,
    nextDue,
  });
  const desk = deskWithRecords({
    a: due('Rabies', '2026-06-29'),
    b: due('DHPP', '2026-06-30'),
    c: due('Bordetella', '2026-01-01'),
  });
  expect(remindersOf(desk).map(({ name }) => name)).toEqual(['Bordetella', 'Rabies']);
});

it.each([
  ['markAdopted', {}],
  ['closeFile', { kind: 'transferred' }],
] as const)('lists nothing after %s', (type, body) => {
  const desk = twoDoses('vaccine', 'DHPP', 'Rabies');
  desk.send(type, body);
  expect(remindersOf(desk)).toEqual([]);
});

it.each([
  { type: 'preventative', name: 'Heartgard' },
  { type: 'hwTreatment', plan: 'slowKill', step: 'moxidectin' },
] as const)('goes on with a monthly $type until it is ended', (dose) => {
  const desk = deskWithDog();
  const pending = () => [...remindersOf(desk), ...desk.alerts()];
  let last = { dueDate: '2023-01-10', recordId: null as string | null };
  for (let month = 0; month < 36; month++) {
    const given = { ...dose, date: last.dueDate, followsRecordId: last.recordId };
    const nextDue = suggestNextDue(given, { birthDate: null, records: desk.file.records });
    desk.addRecord(`month ${month}`, { ...given, nextDue });
    expect(pending()).toHaveLength(1);
    last = pending()[0]!;
  }
  expect(last.dueDate).toBe('2026-01-10');
  desk.addRecord('ended', { type: 'note', followsRecordId: last.recordId, notes: 'Vet says stop' });
  expect(pending()).toEqual([]);
});
