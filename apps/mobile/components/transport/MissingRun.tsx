import { Absent } from '@/components/ui/Absent';
import { Page } from '@/components/ui/Page';
import { t } from '@/lib/i18n';

export const MissingRun = () => (
  <Page title={t('transport.run')}>
    <Absent icon="truck-outline" title={t('transport.gone')} body={t('transport.goneBody')} />
  </Page>
);
