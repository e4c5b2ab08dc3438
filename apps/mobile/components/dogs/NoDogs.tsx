import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useGo } from '@/hooks/use-go';
import { useIsComplete, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';

/** A rescue with no dogs, which must not be confused with one that has not downloaded yet. */
export function NoDogs() {
  const go = useGo();
  const complete = useIsComplete();
  const online = useRescue(({ reach }) => reach === 'online');
  if (!complete && online) return <Spinner />;

  const wording = complete ? 'none' : 'firstPull';
  return (
    <Signpost
      icon={complete ? 'dog' : 'cloud-off-outline'}
      title={t(`dogs.${wording}.title`)}
      body={t(`dogs.${wording}.body`)}
      action={{ look: 'filled', label: t('dogs.startIntake'), onPress: go.toNewIntake }}
    />
  );
}
