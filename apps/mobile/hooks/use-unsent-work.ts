import { saysNothing } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { useRescue } from './use-rescue';

/** What exists only on this device, in words: `2 changes, 1 photo`. Empty when nothing does. */
export const useUnsentWork = () =>
  useRescue(({ queue, uploads, drafts }) => {
    const counts = [
      ['changes', queue.length],
      ['photos', uploads.length],
      [
        'drafts',
        drafts.filter(({ answers, unshared }) => unshared.length > 0 && !saysNothing(answers))
          .length,
      ],
    ] as const;
    return counts
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => t(`settings.unsent.${kind}`, { count }))
      .join(', ');
  });
