import { randomUUID } from 'node:crypto';
import { Refusal, type ParsedRequest, type Rescue, type Role } from '@dogear/domain';
import { findAccount, updateAccount } from '../db/accounts.ts';
import { connectionsOf } from '../db/connections.ts';
import { findRescue, insertRescue, raiseRevision, updateRescueRow } from '../db/rescues.ts';
import type { Database } from '../db/tables.ts';
import { noRescue, type Caller, type MemberCaller } from './caller.ts';
import { thisInstant } from './clock.ts';
import { unlessRepeat } from './idempotency.ts';
import { newCode } from './secrets.ts';
import { noteTeamChange, writeToRescue, type Write } from './write.ts';

async function rescueSeenBy(db: Database, rescueId: string, role: Role | null): Promise<Rescue> {
  const rescue = await findRescue(db, 'id', rescueId);
  if (!rescue) throw noRescue();
  return role === 'admin' ? rescue : { ...rescue, inviteCode: undefined };
}

export const rescueOf = ({ db, member }: MemberCaller) =>
  rescueSeenBy(db, member.rescueId, member.role);

/** Makes the caller a member of the rescue that `enter` makes or finds. */
const enrol = (caller: Caller, role: Role, enter: (db: Database) => Promise<string>) =>
  caller.db.transaction().execute(async (db) => {
    const { uid: id, rescueId: present } = caller.account;
    await unlessRepeat({ ...caller, db }, async () => {
      const entered =
        !present &&
        (await updateAccount(db, { id, rescueId: null }, { rescueId: await enter(db), role }));
      if (!entered) throw new Refusal('alreadyMember', 'Leave your rescue first.');
    });
    const account = await findAccount(db, 'id', id);
    if (!account?.rescueId) throw noRescue();
    return rescueSeenBy(db, account.rescueId, account.role);
  });

export const createRescue = ({ body }: ParsedRequest<'createRescue'>, caller: Caller) =>
  enrol(caller, 'admin', async (db) => {
    const id = randomUUID();
    await insertRescue(db, { ...body, id, createdAt: thisInstant(), inviteCode: newCode() });
    return id;
  });

async function invitingRescueId(db: Database, inviteCode: string): Promise<string> {
  const rescue = await findRescue(db, 'inviteCode', inviteCode);
  if (rescue) return rescue.id;
  const message = 'No rescue has this invite code. Ask your admin for the current one.';
  throw new Refusal('wrongInviteCode', message, { inviteCode: message });
}

export const joinRescue = ({ body }: ParsedRequest<'joinRescue'>, caller: Caller) =>
  enrol(caller, 'coordinator', async (db) => {
    const teamRevision = await raiseRevision(db, await invitingRescueId(db, body.inviteCode));
    // The code may have been replaced while this waited for the lock.
    const id = await invitingRescueId(db, body.inviteCode);
    await updateRescueRow(db, id, { teamRevision });
    return id;
  });

const changeRescue = (caller: MemberCaller, change: (write: Write) => Promise<void>) =>
  writeToRescue(caller, async (write) => {
    await unlessRepeat(write, () => change(write));
    return rescueOf(write);
  });

export const updateRescue = ({ body }: ParsedRequest<'updateRescue'>, caller: MemberCaller) =>
  changeRescue(caller, async (write) => {
    if (Object.keys(body).length === 0) return;
    const linked = (await connectionsOf(write)).map(({ rescue }) => rescue.id);
    await noteTeamChange(write, [write.rescueId, ...linked]);
    await updateRescueRow(write.db, write.rescueId, body);
  });

export async function renewInviteCode(write: Write): Promise<void> {
  await updateRescueRow(write.db, write.rescueId, { inviteCode: newCode() });
  await noteTeamChange(write);
}

export const replaceInviteCode = (caller: MemberCaller) => changeRescue(caller, renewInviteCode);
