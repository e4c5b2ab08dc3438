import { isCounted, type Dog } from '@dogear/domain';
import { useShallow } from 'zustand/react/shallow';
import { FewRows } from '@/components/ui/FewRows';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useGo, useStack } from '@/hooks/use-go';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { nearestFirst } from '@/lib/transport/run-rows';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { spellRoute } from '@/lib/wording/runs';

export function TransportSection({ dog }: { dog: Dog }) {
  const stack = useStack();
  const go = useGo();
  const runs = useRescue(
    useShallow((state) =>
      state.runs.filter((run) => run.dogRefs.some(({ dogId }) => dogId === dog.id)),
    ),
  );
  const plan = {
    label: t('transport.plan'),
    onPress: () => stack.navigate('RunForm', { dogId: dog.id }),
  };
  return (
    <Section title={t('common.tabs.Transport')} action={isCounted(dog) ? plan : undefined}>
      <FewRows items={nearestFirst(runs)}>
        {(run) => (
          <ListRow
            key={run.id}
            icon="truck-outline"
            title={spellRoute(run)}
            detail={dotted(t(`transport.status.${run.status}`), spellDay(run.date))}
            onPress={() => go.toRun(run.id)}
          />
        )}
      </FewRows>
      <RowGroup>
        {runs.length === 0 && <ListRow tone="muted" title={t('transport.noneForDog')} />}
      </RowGroup>
    </Section>
  );
}
