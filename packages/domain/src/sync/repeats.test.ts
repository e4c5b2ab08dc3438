import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ana, ben, commandOf, Desk, deskWithDog, DOG } from '../../test/desk.ts';
import { commandFor, otherTap, PICTURES, placementTap } from '../../test/random-edits.ts';
import { id, refusalOf, SEED } from '../../test/values.ts';

// A phone shows its queue over a copy that may hold some of it already, and skips what is refused.
function expectHarmless(desk: Desk, queue: any[]) {
  const before = desk.slot;
  for (const command of queue) {
    refusalOf(() => desk.apply(command));
    expect(desk.slot).toEqual(before);
  }
}

describe.each([
  ['placement', placementTap],
  ['profile, record and picture', otherTap],
])('a queue of %s commands that the file already holds', (_, tap) => {
  function check(turn: fc.Arbitrary<{ tap: any; byTeammate?: boolean }>) {
    const property = fc.property(fc.array(turn, { maxLength: 14, size: 'max' }), (turns) => {
      const desk = deskWithDog();
      for (const picture of PICTURES) desk.addPicture(picture);
      const queue: any[] = [];
      let seen = 0;
      turns.forEach(({ tap, byTeammate }, position) => {
        const at = position + 2;
        const by = byTeammate ? ben : ana;
        const command = commandFor(
          tap,
          desk.file,
          at,
          by === ana ? seen : desk.file.history.length,
        );
        const refusal = refusalOf(() => desk.apply(command, by));
        if (by === ben) seen = desk.file.history.length;
        else if (!refusal) queue.push(command);
      });
      expectHarmless(desk, queue);
    });
    fc.assert(property, { seed: SEED, numRuns: 1_000 });
  }

  it('changes nothing', () => check(fc.record({ tap })));

  it('undoes nothing that a teammate did in between', () =>
    check(fc.record({ tap, byTeammate: fc.boolean() })));
});

it('takes a whole intake twice, from first draft to later edits', () => {
  const records = [{ id: id('shot'), type: 'vaccine', name: 'DHPP' }];
  const steps = [
    ['createDog', { draft: true, name: 'P', intake: { step: 2, answers: { name: 'P' } } }],
    ['finishIntake', { name: 'Pip', ageText: '8 weeks', weightLb: 6, records }],
    ['updateDog', { name: 'Pippa', weightLb: null, ageText: null }],
    ['discardDraft', {}],
  ] as const;
  const queue = steps.map(([type, body], at) => commandOf(type, { dogId: DOG }, body, at));
  const desk = new Desk();
  for (const command of queue) desk.apply(command);
  expectHarmless(desk, queue);
});
