import { describe, expect, test } from 'vitest';
import { deskWithDog } from '../../test/desk.ts';
import { blankContact } from '../common/contact.ts';
import { phoneNumbersIn } from './phone-number.ts';
import { dogsAppliedFor, knownPeople, typedContactKeys } from './returning-applicants.ts';

const keysOf = (phone: string, email = '') => typedContactKeys({ phone, email });

describe('a phone number', () => {
  test.each([
    '5125550142',
    '(512) 555-0142',
    '512.555.0142',
    '512/555-0142',
    '1-512-555-0142',
    '15125550142',
    '+1 (512) 555-0142',
    '512-555-0142 x12',
    '5125550142x12',
    '+1 512 555 0142, Ext. 4400',
    '512-555-0142 #7',
    'cell: 512 555 0142 after 5pm',
    '512-555-0142 9-5 only',
    '\u202a+1\u00a0(512)\u00a0555\u20110142\u202c',
  ])('is recognised as %s', (typed) => expect(keysOf(typed)).toEqual(['5125550142']));

  test.each(['512-555-0142 / 512-555-0199', 'home 512-555-0142 x2, work (512) 555-0199'])(
    'is found beside another in %s',
    (typed) => expect(keysOf(typed)).toEqual(['5125550142', '5125550199']),
  );

  test.each(['', 'n/a', 'ask Dana', '512-55', 'x12'])('is not found in "%s"', (typed) =>
    expect(keysOf(typed)).toEqual([]),
  );

  test.each([
    ['(512) 555-0142 ext. 12', '5125550142', '12'],
    ['512-555-0142 (extension 3)', '5125550142', '3'],
    ['+1 512 555 0142', '+15125550142', undefined],
    ['+44 20 7946 0958', '+442079460958', undefined],
    ['+44 (0)20 7946 0958', '+442079460958', undefined],
    ['+52 664 555 0142', '+526645550142', undefined],
    ['555-0142', '5550142', undefined],
  ])('%s is dialed as %s', (typed, dialable, extension) =>
    expect(phoneNumbersIn(typed)).toEqual([{ dialable, extension }]),
  );
});

test('an email is recognised however it is typed, and not before it is whole', () => {
  expect(keysOf('', ' Maria@Example.ORG ')).toEqual(['maria@example.org']);
  expect(keysOf('', 'maria@exa')).toEqual([]);
});

describe('someone who comes back', () => {
  const biscuit = deskWithDog({ intakeDate: '2026-01-05' });
  biscuit.addApplicant('Maria Lopez', { phone: '(512) 555-0142', address: '1 Old Road' });
  biscuit.send('markAdopted', { adoptedDate: '2026-03-14' });
  const max = deskWithDog({ name: 'Max', intakeDate: '2026-04-01' });
  max.addApplicant('Dana Reed');
  max.addApplicant('María López', { phone: '+1 512 555 0142 x3', email: 'maria@example.org' });
  const files = [biscuit.file, max.file];

  test('is found in the summaries, each dog once, and blanks match nobody', () => {
    const names = (keys: string[]) =>
      dogsAppliedFor([biscuit.summary, max.summary], keys).map(({ name }) => name);
    expect(names(keysOf('512.555.0142', 'maria@example.org'))).toEqual(['Max', 'Biscuit']);
    expect(names(keysOf('', 'maria@example.org'))).toEqual(['Max']);
    expect(names(keysOf('737-555-0142'))).toEqual([]);
    expect(names(keysOf(''))).toEqual([]);
  });

  test('is one person, with the newest of each detail', () => {
    expect(knownPeople(keysOf('5125550142'), files, [])).toMatchObject([
      {
        details: { name: 'María López', email: 'maria@example.org', address: '1 Old Road' },
        isFoster: false,
        applications: [
          { dogName: 'Max', outcome: null },
          { dogName: 'Biscuit', outcome: 'adopted' },
        ],
      },
    ]);
  });

  test('is kept apart from a foster who shares the phone', () => {
    const foster = { ...blankContact, name: 'Luis Lopez', phone: '512-555-0142' };
    expect(knownPeople(keysOf('5125550142'), files, [foster])).toMatchObject([
      { details: { name: 'Luis Lopez', email: '' }, isFoster: true, applications: [] },
      { details: { name: 'María López' }, isFoster: false },
    ]);
  });
});
