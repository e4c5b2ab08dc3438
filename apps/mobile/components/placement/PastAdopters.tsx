import { isInCare, type Adopter } from '@dogear/domain';
import { useState } from 'react';
import { CardButtons } from '@/components/contact/CardButtons';
import { contactFacts } from '@/components/contact/contact-facts';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FewRows } from '@/components/ui/FewRows';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/lib/i18n';
import { spellOutcome } from '@/lib/wording/placement';
import { EditAdopterButton } from './EditAdopterButton';
import type { PlacementPartProps } from './PlacementDialog';

function PastAdopter({ adopter, file, onAsk }: PlacementPartProps & { adopter: Adopter }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={adopter.name}
        detail={spellOutcome(adopter)}
        aria-expanded={open}
        trailing={<Glyph name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      >
        {adopter.endNote ? <AppText kind="detail">{adopter.endNote}</AppText> : null}
      </ListRow>
      {open && (
        <>
          <ContactButtons contact={adopter} />
          {contactFacts(adopter)}
          <CardButtons>
            <EditAdopterButton adopter={adopter} />
            {isInCare(file.dog) && adopter.outcome !== 'returned' && (
              <ActionButton
                compact
                look="plain"
                label={t('placement.adopt.action')}
                spokenLabel={t('placement.adopt.actionBy', { name: adopter.name })}
                onPress={() => onAsk({ to: 'adopt', adopter })}
              />
            )}
          </CardButtons>
        </>
      )}
    </>
  );
}

interface PastAdoptersProps extends PlacementPartProps {
  label: string;
  adopters: Adopter[];
}

/** Earlier applicants or adopters, each with the outcome, and opening to the rest of their details. */
export function PastAdopters({ label, adopters, ...part }: PastAdoptersProps) {
  return (
    <FewRows label={label} items={adopters}>
      {(adopter) => <PastAdopter key={adopter.id} adopter={adopter} {...part} />}
    </FewRows>
  );
}
