import {
  checkDeparture,
  compareText,
  foldText,
  keepAnAdmin,
  Refusal,
  runWithPartners,
  type Member,
  type Rescue,
  type Role,
} from '@dogear/domain';
import { memberOf, type Caller, type Handler, type Handlers } from './caller.ts';
import { linksOf, otherEnd, unlink } from './links.ts';
import { runsOf, saveRun } from './run-store.ts';
import type { World } from './world.ts';

const RESET_CODE_LASTS_MS = 24 * 60 * 60 * 1000;

export const membersOf = ({ world, rescueId }: Caller): Member[] =>
  [...world.accounts.values()]
    .flatMap((account) => memberOf(account) ?? [])
    .filter((member) => member.rescueId === rescueId)
    .sort((a, b) => compareText(foldText(a.displayName), foldText(b.displayName)));

export function rescueOf({ world, member }: Caller): Rescue {
  const { inviteCode, ...profile } = world.rescue(member.rescueId).profile;
  return member.role === 'admin' ? { ...profile, inviteCode } : profile;
}

function teammate({ world, rescueId }: Caller, uid: string) {
  const account = world.accounts.get(uid);
  const member = account && memberOf(account);
  if (!member) throw new Refusal('notFound', 'There is no such member.');
  if (member.rescueId !== rescueId) {
    throw new Refusal('forbidden', 'This is a member of another rescue.');
  }
  return { account, member };
}

function refuseIfMember({ account }: Caller): void {
  if (account.membership) throw new Refusal('alreadyMember', 'Leave your rescue first.');
}

function enrol(caller: Caller, rescueId: string, role: Role): Rescue {
  caller.account.membership = { rescueId, role };
  caller.world.noteTeamChange(rescueId);
  return rescueOf(caller);
}

function replaceInviteCode(world: World, rescueId: string): void {
  world.rescue(rescueId).profile.inviteCode = world.newCode();
  world.noteTeamChange(rescueId);
}

function endRescue(world: World, rescueId: string): void {
  for (const run of runsOf(world, rescueId)) {
    const others = run.invitedRescueIds.filter((id) => id !== rescueId);
    saveRun(world, run.id, run.ownerRescueId === rescueId ? null : runWithPartners(run, others));
  }
  for (const link of linksOf(world, rescueId)) unlink(world, link);
  for (const held of [world.dogs, world.fosters]) {
    for (const [id, owned] of held) if (owned.rescueId === rescueId) held.delete(id);
  }
  world.rescues.delete(rescueId);
}

export const leaveRescue: Handler<'leaveRescue'> = ({ body }, caller) => {
  const { world, account, rescueId } = caller;
  const team = { rescueName: rescueOf(caller).name, members: membersOf(caller) };
  const { endsRescue } = checkDeparture(team, account.uid, body.rescueName);
  account.membership = account.reset = undefined;
  world.noteTeamChange(rescueId);
  if (endsRescue) endRescue(world, rescueId);
};

export const teamHandlers = {
  createRescue({ body }, caller) {
    const { world } = caller;
    refuseIfMember(caller);
    const id = world.newId();
    const profile = { id, ...body, createdAt: world.now(), inviteCode: world.newCode() };
    world.rescues.set(id, { profile, teamRevision: 0, changes: new Map() });
    return enrol(caller, id, 'admin');
  },

  joinRescue({ body }, caller) {
    refuseIfMember(caller);
    const rescues = [...caller.world.rescues.values()];
    const rescue = rescues.find(({ profile }) => profile.inviteCode === body.inviteCode);
    if (!rescue) {
      const message = 'No rescue has this invite code. Ask your admin for the current one.';
      throw new Refusal('wrongInviteCode', message, { inviteCode: message });
    }
    return enrol(caller, rescue.profile.id, 'coordinator');
  },

  getRescue: (_, caller) => rescueOf(caller),

  updateRescue({ body }, caller) {
    const { world, rescueId } = caller;
    Object.assign(world.rescue(rescueId).profile, body);
    const linked = linksOf(world, rescueId).map((link) => otherEnd(link, rescueId));
    world.noteTeamChange(rescueId, ...linked);
    return rescueOf(caller);
  },

  replaceInviteCode(_, caller) {
    replaceInviteCode(caller.world, caller.rescueId);
    return rescueOf(caller);
  },

  leaveRescue,

  listMembers: (_, caller) => membersOf(caller),

  updateMember({ uid, body: { role } }, caller) {
    const { account, member } = teammate(caller, uid);
    if (role !== 'admin') keepAnAdmin(membersOf(caller), uid);
    account.membership = { rescueId: member.rescueId, role };
    account.reset = undefined;
    caller.world.noteTeamChange(member.rescueId);
    return { ...member, role };
  },

  removeMember({ uid }, caller) {
    const { account, member } = teammate(caller, uid);
    keepAnAdmin(membersOf(caller), uid);
    account.membership = account.reset = undefined;
    replaceInviteCode(caller.world, member.rescueId);
    return member;
  },

  createResetCode({ uid }, caller) {
    const { world } = caller;
    const { account, member } = teammate(caller, uid);
    if (member.role === 'admin') {
      throw new Refusal('forbidden', "Only the server's operator can make a code for an admin.");
    }
    const expiresAt = new Date(Date.parse(world.now()) + RESET_CODE_LASTS_MS).toISOString();
    account.reset = { code: world.newCode(), expiresAt };
    return account.reset;
  },

  // Memory is never backed up.
  backupStatus: () => ({ lastBackupAt: null, failedAt: null }),
} satisfies Partial<Handlers>;
