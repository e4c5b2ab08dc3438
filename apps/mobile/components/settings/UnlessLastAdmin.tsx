import type { ReactNode } from 'react';
import { Page } from '@/components/ui/Page';
import { Signpost } from '@/components/ui/Signpost';
import { useDeparture } from '@/hooks/use-departure';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';

/** Shows a form for going, unless the rescue first needs another admin. */
export function UnlessLastAdmin({ title, children }: { title: string; children: ReactNode }) {
  const stack = useStack();
  const refusal = useDeparture()?.refusal;
  if (!refusal) return children;
  return (
    <Page title={title}>
      <Signpost
        icon="shield-account-outline"
        title={t('settings.leave.lastAdmin')}
        body={refusal.message}
        action={{
          look: 'filled',
          label: t('settings.members.title'),
          onPress: () => stack.navigate('Members'),
        }}
      />
    </Page>
  );
}
