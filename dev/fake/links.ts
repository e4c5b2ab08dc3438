import { runAfterParting, type Link } from '@dogear/domain';
import { runsOf, saveRun } from './run-store.ts';
import type { World } from './world.ts';

export const linksOf = (world: World, rescueId: string) =>
  [...world.links.values()].filter(
    (link) => link.fromRescueId === rescueId || link.toRescueId === rescueId,
  );

export const otherEnd = (link: Link, rescueId: string) =>
  link.fromRescueId === rescueId ? link.toRescueId : link.fromRescueId;

export const linkBetween = (world: World, rescueId: string, otherId: string) =>
  linksOf(world, rescueId).find((link) => otherEnd(link, rescueId) === otherId);

export const arePartners = (world: World, rescueId: string, otherId: string) =>
  linkBetween(world, rescueId, otherId)?.status === 'accepted';

function leaveEachOthersRuns(world: World, link: Link): void {
  for (const ownerId of [link.fromRescueId, link.toRescueId]) {
    const partnerId = otherEnd(link, ownerId);
    for (const run of runsOf(world, partnerId)) {
      if (run.ownerRescueId === ownerId) saveRun(world, run.id, runAfterParting(run, partnerId));
    }
  }
}

export function saveLink(world: World, link: Link): void {
  if (link.status === 'declined') leaveEachOthersRuns(world, link);
  world.links.set(link.id, link);
  world.noteTeamChange(link.fromRescueId, link.toRescueId);
}

export function unlink(world: World, link: Link): void {
  leaveEachOthersRuns(world, link);
  world.links.delete(link.id);
  world.noteTeamChange(link.fromRescueId, link.toRescueId);
}
