import { fosteredSince } from '@dogear/domain';
import { CardButtons } from '@/components/contact/CardButtons';
import { ContactHead } from '@/components/contact/ContactHead';
import { ActionButton } from '@/components/ui/ActionButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFoster } from '@/hooks/use-fosters';
import { useGo } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import type { PlacementPartProps } from './PlacementDialog';

/** The foster that the dog is with. */
export function FosterStay({ file, onAsk }: PlacementPartProps) {
  const go = useGo();
  const foster = useFoster(file.dog.fosterId);
  if (!foster) return null;

  const since = fosteredSince(file);
  return (
    <RowGroup label={t('fosters.foster')}>
      <ContactHead
        contact={foster}
        detail={since && t('fosters.since', { day: spellDay(since) })}
        onPress={() => go.toFoster(foster.id)}
      />
      <CardButtons>
        <ActionButton
          compact
          look="plain"
          label={t('fosters.place.move')}
          spokenLabel={t('fosters.place.moveSpoken')}
          onPress={() => onAsk({ to: 'chooseFoster' })}
        />
        <ActionButton
          compact
          look="plain"
          label={t('common.remove')}
          spokenLabel={t('fosters.remove.spoken', { dog: file.dog.name })}
          onPress={() => onAsk({ to: 'removeFoster', fosterName: foster.name })}
        />
      </CardButtons>
    </RowGroup>
  );
}
