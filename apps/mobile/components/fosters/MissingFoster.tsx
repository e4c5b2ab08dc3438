import { GonePage } from '@/components/ui/GonePage';
import { t } from '@/lib/i18n';

export const MissingFoster = () => (
  <GonePage
    tab="Fosters"
    icon="home-outline"
    title={t('fosters.gone')}
    body={t('fosters.goneBody')}
  />
);
