import { Absent } from '@/components/ui/Absent';
import { Page } from '@/components/ui/Page';
import { t } from '@/lib/i18n';

export const MissingFoster = () => (
  <Page title={t('fosters.foster')}>
    <Absent icon="home-outline" title={t('fosters.gone')} body={t('fosters.goneBody')} />
  </Page>
);
