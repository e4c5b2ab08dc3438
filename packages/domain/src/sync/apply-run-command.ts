import { Refusal } from '../common/refusal.ts';
import {
  addRunDog,
  editRun,
  joinRun,
  planRun,
  removeRunDog,
  type RunContext,
} from '../transport/run-rules.ts';
import { rescuesOnRun, type Run } from '../transport/run.ts';
import type { RunCommand } from './command.ts';
import { requireItem, type Slot } from './slot.ts';

/** The run in a slot, if this rescue may read it. */
export function requireRun(slot: Slot<Run>, rescueId: string): Run {
  const run = requireItem(slot, 'run');
  if (!rescuesOnRun(run).includes(rescueId)) {
    throw new Refusal('forbidden', 'Your rescue is not invited to this run.');
  }
  return run;
}

export function applyRunCommand(
  slot: Slot<Run>,
  command: RunCommand,
  context: RunContext,
): { run: Run; lostFields?: string[] } {
  if (command.type === 'createRun' && !slot) {
    return { run: planRun(command.runId, command.body, context) };
  }
  const run = requireRun(slot, context.actor.rescueId);
  switch (command.type) {
    case 'createRun':
      return { run };
    case 'updateRun':
      return editRun(run, command.body, context);
    case 'joinRun':
      return { run: joinRun(run, context) };
    case 'addRunDog':
      return { run: addRunDog(run, command.body, context) };
    case 'removeRunDog':
      return { run: removeRunDog(run, command.dogId, context) };
  }
}
