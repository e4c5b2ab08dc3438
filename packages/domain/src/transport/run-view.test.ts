import { expect, test } from 'vitest';
import { dogIdsOnRun, partOnRun } from './run-view.ts';
import type { Run } from './run.ts';

const run = {
  ownerRescueId: 'austin',
  invitedRescueIds: ['denver', 'duluth'],
  participantRescueIds: ['austin', 'denver'],
  dogRefs: [
    { rescueId: 'austin', dogId: 'a', dogName: 'Alder' },
    { rescueId: 'denver', dogId: 'b', dogName: 'Birch' },
  ],
} as Run;

test.each([
  ['austin', 'owner', ['a']],
  ['denver', 'joined', ['b']],
  ['duluth', 'invited', []],
])('%s takes part as %s, with its own dogs alone', (rescueId, part, dogIds) => {
  expect(partOnRun(run, rescueId)).toBe(part);
  expect(dogIdsOnRun(run, rescueId)).toEqual(dogIds);
});
