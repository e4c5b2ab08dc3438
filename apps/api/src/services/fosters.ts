import { applyFosterCommand, requireItem, type FosterCommand } from '@dogear/domain';
import { countFosterDogs, fostersOf, loadFosters, saveFoster } from '../db/fosters.ts';
import type { Scope } from '../db/scope.ts';
import type { MemberCaller } from './caller.ts';
import { unlessRepeat } from './idempotency.ts';
import { noteChange, writeToRescue } from './write.ts';

async function loadCounted(scope: Scope, id: string) {
  const slot = (await loadFosters(scope, [id])).get(id);
  const dogCountOf = await countFosterDogs(scope, id);
  return { slot, dogCount: dogCountOf(id) };
}

export async function readFoster(scope: Scope, id: string) {
  const { slot, dogCount } = await loadCounted(scope, id);
  return { ...requireItem(slot, 'foster'), dogCount };
}

export async function listFosters(scope: Scope) {
  const dogCountOf = await countFosterDogs(scope);
  return (await fostersOf(scope)).map((foster) => ({ ...foster, dogCount: dogCountOf(foster.id) }));
}

export const changeFoster = (caller: MemberCaller, command: FosterCommand) =>
  writeToRescue(caller, async (write) => {
    const id = command.fosterId;
    const { slot, dogCount } = await loadCounted(write, id);
    let latest = slot;
    const outcome = await unlessRepeat(write, async () => {
      const context = { ...write.context, dogCount };
      const { foster, lostFields } = applyFosterCommand(slot, command, context);
      await noteChange(write, { kind: 'foster', id, json: await saveFoster(write, id, foster) });
      latest = foster;
      return { lostFields };
    });
    return { slot: latest, dogCount, ...outcome };
  });
