import { checkDeparture, rescuesOnRun, runWithPartners, type ParsedRequest } from '@dogear/domain';
import { without } from 'es-toolkit/array';
import { membersOf } from '../db/accounts.ts';
import { connectionsOf } from '../db/connections.ts';
import { deleteRescueRow } from '../db/rescues.ts';
import { runsOf } from '../db/runs.ts';
import type { MemberCaller } from './caller.ts';
import { unlessRepeat } from './idempotency.ts';
import { endMembership } from './members.ts';
import { rescueOf } from './rescues.ts';
import { reviseRuns } from './runs.ts';
import { involve } from './write-queue.ts';
import { noteTeamChange, writeToRescue, type Write } from './write.ts';

async function endRescue(write: Write): Promise<void> {
  const { rescueId } = write;
  const runs = await runsOf(write);
  const linked = (await connectionsOf(write)).map(({ rescue }) => rescue.id);
  involve(write, [...linked, ...runs.flatMap(rescuesOnRun)]);

  await reviseRuns(write, runs, (run) =>
    run.ownerRescueId === rescueId
      ? null
      : runWithPartners(run, without(run.invitedRescueIds, rescueId)),
  );
  await noteTeamChange(write, linked);
  await write.releaseMedia('all');
  await deleteRescueRow(write);
}

/** Takes the caller out of the rescue, which ends with its last member. */
export async function depart(write: Write, typedRescueName?: string): Promise<void> {
  const team = { rescueName: (await rescueOf(write)).name, members: await membersOf(write) };
  const { endsRescue } = checkDeparture(team, write.member.uid, typedRescueName);
  await endMembership(write, write.member.uid);
  if (endsRescue) await endRescue(write);
}

export async function leaveRescue({ body }: ParsedRequest<'leaveRescue'>, caller: MemberCaller) {
  await writeToRescue(caller, (write) => unlessRepeat(write, () => depart(write, body.rescueName)));
}
