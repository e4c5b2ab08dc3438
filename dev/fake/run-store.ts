import { rescuesOnRun, type Run } from '@dogear/domain';
import type { World } from './world.ts';

export const runsOf = (world: World, rescueId: string): Run[] =>
  [...world.runs.values()]
    .filter((run) => typeof run === 'object')
    .filter((run) => rescuesOnRun(run).includes(rescueId));

/** Stores a run, or deletes it for null, and tells every rescue that is or was on it. */
export function saveRun(world: World, id: string, run: Run | null): void {
  const versions = [world.runs.get(id), run ?? undefined].filter((one) => typeof one === 'object');
  world.runs.set(id, run ?? 'deleted');
  for (const rescueId of versions.flatMap(rescuesOnRun)) {
    world.noteChange(rescueId, { kind: 'run', id });
  }
}
