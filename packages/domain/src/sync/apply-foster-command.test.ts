import { expect, it } from 'vitest';
import { ana, commandOf, contextOf } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';
import { applyFosterCommand, type CommandType } from '../index.ts';

function send(slot: any, type: CommandType<'foster'>, body = {}, { at = 1, dogCount = 0 } = {}) {
  const command = commandOf(type, { fosterId: id('Lees') }, body, at);
  return applyFosterCommand(slot, command, { ...contextOf(ana), dogCount });
}

const { foster: lees } = send(undefined, 'createFoster', { name: ' The Lees ' });

it('makes a foster of a name, once', () => {
  expect(lees).toMatchObject({ name: 'The Lees', rescueId: ana.rescueId, phone: '' });
  expect(send(lees, 'createFoster', { name: 'Other' }, { at: 5 }).foster).toEqual(lees);
});

it('lets the last write win, field by field', () => {
  const { foster } = send(lees, 'updateFoster', { phone: '555-0102' }, { at: 20 });
  expect(send(foster, 'updateFoster', { phone: '555-0101', notes: 'Cats' }, { at: 10 })).toEqual({
    foster: expect.objectContaining({ phone: '555-0102', notes: 'Cats' }),
    lostFields: ['phone'],
  });
});

it('deletes a foster only once its dogs are moved, and for good', () => {
  const withDog = () => send(lees, 'deleteFoster', {}, { dogCount: 1 });
  expect(refusalOf(withDog)?.code).toBe('fosterHasDogs');
  const { foster } = send(lees, 'deleteFoster');
  expect(refusalOf(() => send(foster, 'createFoster', { name: 'The Lees' }))?.status).toBe(410);
});
