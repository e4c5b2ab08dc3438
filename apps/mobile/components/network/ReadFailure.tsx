import { Unreachable } from '@dogear/domain';
import { Signpost } from '@/components/ui/Signpost';
import { describeFailure } from '@/lib/feedback/failure';
import { t } from '@/lib/i18n';

interface ReadFailureProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

export function ReadFailure({ query: { error, isFetching, refetch } }: ReadFailureProps) {
  const offline = error instanceof Unreachable;
  return (
    <Signpost
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.offline' : 'network.notLoaded')}
      body={offline ? t('network.needsConnection') : describeFailure(error)}
      action={{ label: t('common.retry'), busy: isFetching, onPress: refetch }}
    />
  );
}
