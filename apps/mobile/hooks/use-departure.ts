import { checkDeparture, type Refusal } from '@dogear/domain';
import { attempt } from 'es-toolkit/util';
import { useRescue } from './use-rescue';

/** What this member's going would do to the rescue. Null until the team has downloaded. */
export function useDeparture() {
  const team = useRescue((state) => state.team);
  const uid = useRescue(({ member }) => member.uid);
  if (!team) return null;

  const rescueName = team.rescue.name;
  const [refusal, outcome] = attempt<{ endsRescue: boolean }, Refusal>(() =>
    checkDeparture({ rescueName, members: team.members }, uid, rescueName),
  );
  return { rescueName, refusal, endsRescue: outcome?.endsRescue };
}
