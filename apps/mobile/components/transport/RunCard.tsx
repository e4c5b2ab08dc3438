import { isRunOver, partOnRun, type Run } from '@dogear/domain';
import { Pill } from '@/components/ui/Pill';
import { RowCard } from '@/components/ui/RowCard';
import { useGo } from '@/hooks/use-go';
import { useOwnRescueId, useRescueNamer } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { spellRoute } from '@/lib/wording/runs';
import { DayLeaf } from './DayLeaf';

export function RunCard({ run, selected }: { run: Run; selected: boolean }) {
  const go = useGo();
  const nameOf = useRescueNamer();
  const part = partOnRun(run, useOwnRescueId());
  return (
    <RowCard
      title={spellRoute(run)}
      detail={dotted(
        t('dogs.list.total', { count: run.dogRefs.length }),
        part === 'owner'
          ? run.partnerName
          : t('transport.plannedBy', { name: nameOf(run.ownerRescueId) }),
      )}
      leading={<DayLeaf day={run.date} />}
      badges={
        part === 'invited' &&
        !isRunOver(run) && <Pill tone="pending" icon="email" label={t('transport.part.invited')} />
      }
      selected={selected}
      onPress={() => go.toRun(run.id)}
    />
  );
}
