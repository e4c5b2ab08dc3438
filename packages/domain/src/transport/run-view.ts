import type { Run } from './run.ts';

/** What a rescue is to a run that it can read. */
export function partOnRun(run: Run, rescueId: string): 'owner' | 'joined' | 'invited' {
  if (run.ownerRescueId === rescueId) return 'owner';
  return run.participantRescueIds.includes(rescueId) ? 'joined' : 'invited';
}

export const dogIdsOnRun = (run: Run, rescueId: string) =>
  run.dogRefs.filter((ref) => ref.rescueId === rescueId).map((ref) => ref.dogId);
