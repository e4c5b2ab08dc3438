import type { ReactNode } from 'react';
import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';

/** Holds back a claim that fosters are missing until a new phone's first pull has ended. */
export function OncePulled({ children }: { children: ReactNode }) {
  const complete = useRescue((state) => state.complete);
  const online = useRescue(({ reach }) => reach === 'online');
  if (complete) return children;
  if (online) return <Spinner />;
  return (
    <Signpost
      icon="cloud-off-outline"
      title={t('fosters.notPulled')}
      body={t('fosters.notPulledBody')}
    />
  );
}
