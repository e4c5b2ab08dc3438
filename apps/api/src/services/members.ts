import { keepAnAdmin, Refusal, type Member, type ParsedRequest } from '@dogear/domain';
import {
  endCoordinatorsResetCodes,
  findAccount,
  membersOf,
  noResetCode,
  updateAccount,
} from '../db/accounts.ts';
import { ownRowsById, type Scope } from '../db/scope.ts';
import type { MemberCaller } from './caller.ts';
import { unlessRepeat } from './idempotency.ts';
import { renewInviteCode } from './rescues.ts';
import { noteTeamChange, writeToRescue, type Write } from './write.ts';

export { membersOf };

const noSuchMember = () => new Refusal('notFound', 'There is no such member.');

export async function requireTeammate(scope: Scope, uid: string): Promise<Member> {
  const [account] = await ownRowsById(scope, 'accounts', [uid], ['role', 'displayName']);
  if (!account?.role) throw noSuchMember();
  return { uid, rescueId: scope.rescueId, role: account.role, displayName: account.displayName };
}

/** An admin who steps down may hold codes that would let them back in as someone else. */
async function endAdminPowers(write: Write, uid: string): Promise<void> {
  if ((await requireTeammate(write, uid)).role === 'admin') await endCoordinatorsResetCodes(write);
}

/** A reset code ends with the membership, or an admin could enter the account wherever it goes. */
export async function endMembership(write: Write, uid: string): Promise<void> {
  await endAdminPowers(write, uid);
  await updateAccount(write.db, { id: uid }, { rescueId: null, role: null, ...noResetCode });
  await noteTeamChange(write);
}

export const updateMember = ({ uid, body }: ParsedRequest<'updateMember'>, caller: MemberCaller) =>
  writeToRescue(caller, async (write) => {
    await unlessRepeat(write, async () => {
      await requireTeammate(write, uid);
      if (body.role !== 'admin') {
        keepAnAdmin(await membersOf(write), uid);
        await endAdminPowers(write, uid);
      }
      await updateAccount(write.db, { id: uid }, { role: body.role, ...noResetCode });
      await noteTeamChange(write);
    });
    return requireTeammate(write, uid);
  });

/** What a repeat can still say of someone removed: their role is no longer known. */
async function formerMember({ db, rescueId }: Scope, uid: string): Promise<Member> {
  const account = await findAccount(db, 'id', uid);
  if (!account) throw noSuchMember();
  return { uid, rescueId, role: 'coordinator', displayName: account.displayName };
}

export const removeMember = ({ uid }: ParsedRequest<'removeMember'>, caller: MemberCaller) =>
  writeToRescue(caller, async (write) => {
    let removed: Member | undefined;
    await unlessRepeat(write, async () => {
      removed = await requireTeammate(write, uid);
      keepAnAdmin(await membersOf(write), uid);
      await endMembership(write, uid);
      await renewInviteCode(write);
    });
    return removed ?? formerMember(write, uid);
  });
