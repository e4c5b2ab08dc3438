import { GonePage } from '@/components/ui/GonePage';
import { t } from '@/lib/i18n';

export const MissingRun = () => (
  <GonePage
    tab="Transport"
    icon="truck-outline"
    title={t('transport.gone')}
    body={t('transport.goneBody')}
  />
);
