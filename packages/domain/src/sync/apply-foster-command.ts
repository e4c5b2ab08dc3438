import { blankContact, contactFields } from '../common/contact.ts';
import { createdClocks, mergeFields } from '../common/last-write.ts';
import { Refusal } from '../common/refusal.ts';
import { givenFields, momentOf, type WriteContext } from '../common/write.ts';
import type { Foster } from '../fosters/foster.ts';
import type { FosterCommand } from './command.ts';
import { requireItem, type Slot } from './slot.ts';

export interface FosterContext extends WriteContext {
  /** How many dogs are with this foster now. */
  dogCount: number;
}

export function applyFosterCommand(
  slot: Slot<Foster>,
  command: FosterCommand,
  context: FosterContext,
): { foster: Foster | 'deleted'; lostFields?: string[] } {
  if (command.type === 'deleteFoster') {
    if (slot !== 'deleted') requireItem(slot, 'foster');
    if (context.dogCount > 0) {
      throw new Refusal('fosterHasDogs', 'This foster still has dogs. Move or remove them first.');
    }
    return { foster: 'deleted' };
  }
  const { at } = momentOf(command.body, context);
  const fields = givenFields(command.body, contactFields);
  if (command.type === 'updateFoster') {
    const { merged, lostFields } = mergeFields(requireItem(slot, 'foster'), fields, at);
    return { foster: merged, lostFields };
  }
  if (slot) return { foster: requireItem(slot, 'foster') };
  const { rescueId } = context.actor;
  return {
    foster: { id: command.fosterId, rescueId, ...blankContact, ...fields, ...createdClocks(at) },
  };
}
