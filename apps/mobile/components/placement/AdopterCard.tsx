import { currentAdopter, isInCare } from '@dogear/domain';
import { CardButtons } from '@/components/contact/CardButtons';
import { contactFacts } from '@/components/contact/contact-facts';
import { ContactHead } from '@/components/contact/ContactHead';
import { ActionButton } from '@/components/ui/ActionButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { t } from '@/lib/i18n';
import { spellOutcome } from '@/lib/wording/placement';
import { AdoptButton } from './AdoptButton';
import { EditAdopterButton } from './EditAdopterButton';
import type { PlacementPartProps } from './PlacementDialog';

/** The open applicant, or the person who has adopted the dog. */
export function AdopterCard({ file, onAsk }: PlacementPartProps) {
  const adopter = currentAdopter(file);
  if (!adopter) return null;

  const isOpen = adopter.outcome === null;
  return (
    <RowGroup label={t(isOpen ? 'placement.applicant' : 'placement.adopter')}>
      <ContactHead
        contact={adopter}
        detail={spellOutcome(adopter)}
        trailing={<EditAdopterButton adopter={adopter} />}
      />
      {contactFacts(adopter)}
      {isOpen && (
        <CardButtons>
          <ActionButton
            compact
            look="plain"
            label={t('placement.end.action')}
            onPress={() => onAsk({ to: 'endApplication', adopter })}
          />
          {isInCare(file.dog) && <AdoptButton adopter={adopter} onAsk={onAsk} />}
        </CardButtons>
      )}
    </RowGroup>
  );
}
