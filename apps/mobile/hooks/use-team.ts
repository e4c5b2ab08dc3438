import { compareText, foldText, relationOf, type Relation } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { useRescue } from './use-rescue';

export const useOwnRescueId = () => useRescue(({ member }) => member.rescueId);

export const useConnection = (rescueId: string) =>
  useRescue(({ team }) => team?.connections.find(({ rescue }) => rescue.id === rescueId));

/** The rescues that stand to ours in this way, in name order. */
export function useRelatedRescues(relation: Relation) {
  const connections = useRescue(({ team }) => team?.connections) ?? [];
  return connections
    .filter((connection) => relationOf(connection) === relation)
    .map(({ rescue }) => rescue)
    .sort((a, b) => compareText(foldText(a.name), foldText(b.name)));
}

/** A run can hold a partner's partner, whose name this phone is not given. */
export function useRescueNamer() {
  const team = useRescue((state) => state.team);
  const known = team ? [team.rescue, ...team.connections.map(({ rescue }) => rescue)] : [];
  return (rescueId: string) =>
    known.find(({ id }) => id === rescueId)?.name ?? t('transport.anotherRescue');
}
