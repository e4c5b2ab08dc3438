import type { ComponentProps } from 'react';
import { useIsComplete, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { Signpost, Spinner } from './Signpost';

/** Stands in for what a new phone has not pulled yet. */
export function Downloading() {
  const online = useRescue(({ reach }) => reach === 'online');
  if (online) return <Spinner />;
  return (
    <Signpost
      icon="cloud-off-outline"
      title={t('dogs.firstPull.title')}
      body={t('settings.notDownloaded')}
    />
  );
}

/** Says that something is not in the phone's copy, once that copy is whole enough to tell. */
export function Absent(signpost: ComponentProps<typeof Signpost>) {
  return useIsComplete() ? <Signpost {...signpost} /> : <Downloading />;
}
