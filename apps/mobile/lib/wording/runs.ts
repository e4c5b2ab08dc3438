import type { Run } from '@dogear/domain';
import { t } from '@/lib/i18n';

export function spellRoute({ pickup, destination }: Run): string {
  if (pickup && destination) return t('transport.route', { pickup, destination });
  if (destination) return t('transport.to', { destination });
  return pickup ? t('transport.from', { pickup }) : t('transport.run');
}
