import { Page } from '@/components/ui/Page';
import { Signpost } from '@/components/ui/Signpost';
import { t } from '@/lib/i18n';
import { OncePulled } from './OncePulled';

export const MissingFoster = () => (
  <Page title={t('fosters.foster')}>
    <OncePulled>
      <Signpost icon="home-outline" title={t('fosters.gone')} body={t('fosters.goneBody')} />
    </OncePulled>
  </Page>
);
