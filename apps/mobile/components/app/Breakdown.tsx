import { NewerStorage } from '@dogear/client';
import { Page } from '@/components/ui/Page';
import { Signpost } from '@/components/ui/Signpost';
import { t } from '@/lib/i18n';

export function Breakdown({ error, onRestart }: { error: unknown; onRestart: () => void }) {
  const cause = error instanceof NewerStorage ? 'newerData' : 'crash';
  return (
    <Page header="large" title={t('common.appName')}>
      <Signpost
        icon="alert-circle-outline"
        title={t(`common.${cause}.title`)}
        body={t(`common.${cause}.body`)}
        action={{ look: 'filled', label: t('common.crash.restart'), onPress: onRestart }}
      />
    </Page>
  );
}
