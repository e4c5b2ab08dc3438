import { describe, expect, it } from 'vitest';
import { ana, commandOf, contextOf, minute } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';
import { applyRunCommand, type CommandType } from '../index.ts';
import { rescuesOnRun, runAfterParting, runWithoutDeletedDog, type Run } from './run.ts';

const dogsOf = { ours: ['Ace', 'Bo'], partner: ['Cy'], stranger: [] };

function send(by: keyof typeof dogsOf, run: Run | undefined, type: CommandType<'run'>, body = {}) {
  const command = { ...commandOf(type, { runId: id('run') }, body, 1), ...body };
  return applyRunCommand(run, command, {
    ...contextOf({ ...ana, rescueId: id(by) }),
    dogName: (dogId) => dogsOf[by].find((name) => id(name) === dogId),
    isPartner: (rescueId) => rescueId === id('partner'),
  }).run;
}

const plan = (body = {}) =>
  send('ours', undefined, 'createRun', {
    dogIds: [id('Ace')],
    invitedRescueIds: [id('partner')],
    ...body,
  });
const names = (run: Run | null) => run?.dogRefs.map(({ dogName }) => dogName);
const codeOf = (...sending: Parameters<typeof send>) => refusalOf(() => send(...sending))?.code;

const joined = send('partner', plan(), 'joinRun');
const shared = send('partner', joined, 'addRunDog', { dogId: id('Cy') });

describe('planning', () => {
  it('takes a day to come and several dogs, each once', () => {
    const run = plan({ date: '2026-12-01', dogIds: ['Ace', 'Bo', 'Ace'].map(id) });
    expect(run).toMatchObject({ status: 'planned', date: '2026-12-01' });
    expect(names(run)).toEqual(['Ace', 'Bo']);
  });

  it("refuses no dog, another rescue's dog, and a rescue that is not connected", () => {
    expect(refusalOf(() => plan({ dogIds: [] }))?.fields).toHaveProperty('dogIds');
    expect(refusalOf(() => plan({ dogIds: [id('Cy')] }))?.message).toMatch(/not in your rescue/);
    expect(refusalOf(() => plan({ invitedRescueIds: [id('stranger')] }))?.status).toBe(403);
    expect(codeOf('ours', plan(), 'removeRunDog', { dogId: id('Ace') })).toBe('invalid');
  });
});

it.each([
  ['planned', 'inTransit', undefined],
  ['inTransit', 'completed', undefined],
  ['inTransit', 'cancelled', undefined],
  ['completed', 'completed', undefined],
  ['inTransit', 'planned', 'runBackwards'],
  ['completed', 'cancelled', 'runBackwards'],
  ['cancelled', 'planned', 'runBackwards'],
] as const)('answers a move from %s to %s with %s', (from, status, code) =>
  expect(codeOf('ours', { ...shared, status: from }, 'updateRun', { status })).toBe(code),
);

it('changes no dog on a run that is over', () => {
  const over: Run = { ...shared, status: 'completed' };
  expect(codeOf('ours', over, 'addRunDog', { dogId: id('Bo') })).toBe('runFinished');
  expect(codeOf('partner', over, 'removeRunDog', { dogId: id('Cy') })).toBe('runFinished');
  expect(codeOf('ours', over, 'updateRun', { invitedRescueIds: [] })).toBe('runFinished');
});

describe('a partner', () => {
  it('must be invited to join, and must join to add a dog', () => {
    expect(codeOf('stranger', plan(), 'joinRun')).toBe('forbidden');
    expect(codeOf('partner', plan(), 'addRunDog', { dogId: id('Cy') })).toBe('forbidden');
  });

  it('removes its own dogs only, and edits nothing', () => {
    expect(names(send('partner', shared, 'removeRunDog', { dogId: id('Cy') }))).toEqual(['Ace']);
    expect(codeOf('partner', shared, 'removeRunDog', { dogId: id('Ace') })).toBe('forbidden');
    expect(codeOf('partner', shared, 'updateRun', { status: 'inTransit' })).toBe('forbidden');
  });

  it('keeps its dogs when the owner chooses others', () =>
    expect(names(send('ours', shared, 'updateRun', { dogIds: [id('Bo')] }))).toEqual(['Cy', 'Bo']));

  it('leaves a planned run when the connection ends, but not one under way', () => {
    const parted = runAfterParting(shared, id('partner'));
    expect([names(parted), rescuesOnRun(parted)]).toEqual([['Ace'], [id('ours')]]);
    const underWay = runAfterParting({ ...shared, status: 'inTransit' }, id('partner'));
    expect(names(underWay)).toEqual(['Ace', 'Cy']);
  });
});

describe('deleting a dog', () => {
  const withoutAce = runWithoutDeletedDog(shared, id('Ace'), id('ours'))!;

  it('takes only that dog off', () => expect(names(withoutAce)).toEqual(['Cy']));

  it('deletes an emptied run only for its owner', () => {
    expect(runWithoutDeletedDog(plan(), id('Ace'), id('ours'))).toBeNull();
    expect(names(runWithoutDeletedDog(withoutAce, id('Cy'), id('partner')))).toEqual([]);
  });
});

it('keeps a dog that was added after an older edit of the whole list', () => {
  const added = send('ours', plan(), 'addRunDog', { dogId: id('Bo'), updatedAt: minute(9) });
  const late = send('ours', added, 'updateRun', { dogIds: [id('Ace')], updatedAt: minute(5) });
  expect(names(late)).toEqual(['Ace', 'Bo']);
});

it('takes no new details once the run is over', () => {
  const over = send('ours', shared, 'updateRun', { status: 'completed' });
  expect(codeOf('ours', over, 'updateRun', { pickup: '12 Foster Lane' })).toBe('runFinished');
});
