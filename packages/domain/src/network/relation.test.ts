import { expect, test } from 'vitest';
import { relationOf } from './relation.ts';

test.each([
  ['us', 'pending', 'weAsked'],
  ['them', 'pending', 'theyAsked'],
  ['us', 'accepted', 'partner'],
  ['them', 'accepted', 'partner'],
  ['us', 'declined', 'theyDeclined'],
  ['them', 'declined', 'stranger'],
] as const)('a request from %s that is %s reads as %s', (fromRescueId, status, relation) => {
  const toRescueId = fromRescueId === 'us' ? 'them' : 'us';
  const rescue = { id: 'them', name: 'Ten Lakes', state: 'MN' };
  expect(relationOf({ id: 'link', fromRescueId, toRescueId, status, rescue })).toBe(relation);
});

test('a rescue with no connection is a stranger', () => {
  expect(relationOf(undefined)).toBe('stranger');
});
