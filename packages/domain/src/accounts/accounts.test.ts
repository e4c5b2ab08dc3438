import { describe, expect, it } from 'vitest';
import { ana, ben } from '../../test/desk.ts';
import { complaint, refusalOf } from '../../test/values.ts';
import { contactFields, emailSchema } from '../common/contact.ts';
import { registrationSchema } from './account.ts';
import { confirmsName, joinRescueSchema } from './rescue.ts';
import { stateSchema } from './states.ts';
import { checkDeparture, keepAnAdmin } from './team-rules.ts';

describe('an email', () => {
  it.each([
    [' Kim@Example.ORG ', 'kim@example.org'],
    ["o'neil+dogs@mail.example.org", "o'neil+dogs@mail.example.org"],
    ['o’neil@example.org', "o'neil@example.org"],
    ['\u202akim@example.org\u200b', 'kim@example.org'],
    ['mailto:kim@example.org', 'kim@example.org'],
  ])('%j is read as %s', (typed, email) => {
    expect(emailSchema.parse(typed)).toBe(email);
    expect(contactFields.email.parse(typed)).toBe(email);
  });

  it.each([
    'kim',
    'kim@example',
    'kim@example,org',
    'kim@example..org',
    'kim lee@example.org',
    'a@example.org, b@example.org',
  ])('%j is refused without being repeated', (typed) => {
    const advice = 'Enter an email address, such as name@example.org.';
    expect(complaint(emailSchema, typed)).toBe(advice);
    expect(complaint(contactFields.email, typed)).toBe(advice);
  });

  it('is optional for a contact, and required for an account', () => {
    expect(contactFields.email.parse(' ')).toBe('');
    expect(complaint(emailSchema, ' ')).toMatch(/Enter an email/);
  });
});

it('keeps a phone number as typed', () =>
  expect(contactFields.phone.parse(' (512) 555-0142 x7 ')).toBe('(512) 555-0142 x7'));

describe('a state', () => {
  it.each([
    ['TX', 'TX'],
    [' tx ', 'TX'],
    ['texas', 'TX'],
    ['N.Y.', 'NY'],
    ['N. Y.', 'NY'],
    ['New  Mexico', 'NM'],
    ['Hawaiʻi', 'HI'],
    ['Washington', 'WA'],
    ['Washington, D.C.', 'DC'],
    ['Puerto Rico', 'PR'],
  ])('%j is %s', (typed, state) => expect(stateSchema.parse(typed)).toBe(state));

  it.each(['', 'XX', 'Tex', 'Ontario', null])('%j is refused', (typed) =>
    expect(complaint(stateSchema, typed)).toMatch(/such as TX/),
  );
});

it.each(['ABCD2345', ' abcd2345 ', 'abcd-2345', 'ABCD 2345'])('reads the invite code %j', (typed) =>
  expect(joinRescueSchema.parse({ inviteCode: typed })).toEqual({ inviteCode: 'ABCD2345' }),
);

it('keeps a password exactly as typed, and wants 8 characters', () => {
  const { password } = registrationSchema.shape;
  expect(password.parse(' Two Dogs ')).toBe(' Two Dogs ');
  expect(complaint(password, '1234567')).toMatch(/at least 8/);
});

it('confirms a name in any case and with outer spaces, but not a part of it', () => {
  expect(confirmsName('  mAX ', 'Max')).toBe(true);
  expect(confirmsName('Ma', 'Max')).toBe(false);
  expect(confirmsName('', 'Max')).toBe(false);
});

describe('a rescue', () => {
  const team = { rescueName: 'Happy Tails', members: [ana, ben] };

  it('always keeps one admin', () => {
    expect(refusalOf(() => keepAnAdmin([ana, ben], 'ana'))?.code).toBe('lastAdmin');
    expect(refusalOf(() => checkDeparture(team, 'ana', 'Happy Tails'))?.code).toBe('lastAdmin');
    expect(refusalOf(() => keepAnAdmin([ana, { ...ben, role: 'admin' }], 'ana'))).toBeUndefined();
    expect(checkDeparture(team, 'ben')).toEqual({ endsRescue: false });
  });

  it('ends with its last member, once they type its name', () => {
    const alone = { ...team, members: [ana] };
    expect(refusalOf(() => checkDeparture(alone, 'ana'))?.fields).toHaveProperty('rescueName');
    expect(checkDeparture(alone, 'ana', ' happy tails')).toEqual({ endsRescue: true });
  });
});
