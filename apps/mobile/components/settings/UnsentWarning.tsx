import { Callout } from '@/components/ui/Callout';
import { useUnsentWork } from '@/hooks/use-unsent-work';
import { t } from '@/lib/i18n';

export function UnsentWarning() {
  const work = useUnsentWork();
  if (!work) return null;
  return <Callout tone="warning" icon="alert" text={t('settings.unsent.warning', { work })} />;
}
