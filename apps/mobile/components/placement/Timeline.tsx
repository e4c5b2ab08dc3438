import { dayOfMove, type DogFile, type HistoryReason } from '@dogear/domain';
import { FewRows } from '@/components/ui/FewRows';
import type { GlyphName } from '@/components/ui/Glyph';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { spellMove } from '@/lib/wording/placement';
import { TimelineRow } from './TimelineRow';

const icons: Record<HistoryReason, GlyphName> = {
  picked: 'swap-horizontal',
  placedWithFoster: 'home-import-outline',
  leftFoster: 'home-export-outline',
  applied: 'account-plus-outline',
  withdrew: 'account-minus-outline',
  declined: 'account-cancel-outline',
  noReply: 'account-clock-outline',
  adopted: 'heart-outline',
  returned: 'keyboard-return',
  mistake: 'undo',
  died: 'archive-outline',
  transferred: 'archive-outline',
  returnedToOwner: 'archive-outline',
  reopened: 'archive-arrow-up-outline',
};

/** The dog's whole story, from its latest move back to its intake. */
export function Timeline({ file }: { file: DogFile }) {
  const { intakeDate, sourceType } = file.dog;
  const latestFirst = ['intake' as const, ...file.history].reverse();
  return (
    <FewRows label={t('placement.timeline')} items={latestFirst}>
      {(entry, position) =>
        entry === 'intake' ? (
          <TimelineRow
            key={entry}
            icon="paw-outline"
            title={t('placement.takenIn')}
            stamp={dotted(spellDay(intakeDate), sourceType && t(`dogs.source.${sourceType}`))}
          />
        ) : (
          <TimelineRow
            key={latestFirst.length - position}
            icon={icons[entry.reason]}
            title={spellMove(file, entry)}
            note={entry.note}
            stamp={dotted(spellDay(dayOfMove(file, entry)), entry.by.displayName)}
            status={entry.from === entry.to ? undefined : entry.to}
          />
        )
      }
    </FewRows>
  );
}
