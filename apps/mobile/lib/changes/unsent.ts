import { unsentWork, type RescueState } from '@dogear/client';
import { t } from '@/lib/i18n';

/** What exists only on this device, in words: `2 changes, 1 photo`. Empty when nothing does. */
export function spellUnsentWork(state: RescueState): string {
  const counts = unsentWork(state);
  return (['changes', 'photos', 'drafts'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`settings.unsent.${kind}`, { count: counts[kind] }))
    .join(', ');
}
