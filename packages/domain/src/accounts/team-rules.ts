import { invalidFields, Refusal } from '../common/refusal.ts';
import { confirmsName, type Member } from './rescue.ts';

/** Refuses to let `uid` stop being an admin when nobody else is one. */
export function keepAnAdmin(members: Member[], uid: string): void {
  if (!members.some((member) => member.role === 'admin' && member.uid !== uid)) {
    throw new Refusal('lastAdmin', 'A rescue needs an admin. Make another member an admin first.');
  }
}

/** Checks that a member may go, and says whether the rescue ends with them. */
export function checkDeparture(
  team: { rescueName: string; members: Member[] },
  uid: string,
  typedRescueName = '',
): { endsRescue: boolean } {
  if (team.members.some((member) => member.uid !== uid)) {
    keepAnAdmin(team.members, uid);
    return { endsRescue: false };
  }
  if (!confirmsName(typedRescueName, team.rescueName)) {
    throw invalidFields({
      rescueName:
        "You are the last member, so the rescue's records go too. Type its name to confirm.",
    });
  }
  return { endsRescue: true };
}
