import { Callout } from '@/components/ui/Callout';
import { t } from '@/lib/i18n';

export function UnsentWarning({ work }: { work: string }) {
  if (!work) return null;
  return <Callout tone="warning" icon="alert" text={t('settings.unsent.warning', { work })} />;
}
