import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { RunList } from '@/components/transport/RunList';
import { RunPage } from '@/components/transport/RunPage';
import { Signpost } from '@/components/ui/Signpost';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes/routes';

export function TransportScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Transport'>) {
  const runId = route.params?.runId;
  const hasRuns = useRescue(({ runs }) => runs.length > 0);
  return (
    <SplitPanes
      list={<RunList openRunId={runId} />}
      detail={runId && <RunPage key={runId} runId={runId} />}
      onCloseDetail={() => navigation.setParams({ runId: undefined })}
      unchosen={
        hasRuns && (
          <Signpost
            icon="truck-outline"
            title={t('transport.list.choose')}
            body={t('transport.list.chooseBody')}
          />
        )
      }
    />
  );
}
