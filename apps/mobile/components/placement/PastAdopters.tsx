import { isInCare, type Adopter } from '@dogear/domain';
import { useState } from 'react';
import { CardButtons } from '@/components/contact/CardButtons';
import { contactFacts } from '@/components/contact/contact-facts';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { AppText } from '@/components/ui/AppText';
import { FewRows } from '@/components/ui/FewRows';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { spellOutcome } from '@/lib/wording/placement';
import { AdoptButton } from './AdoptButton';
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
              <AdoptButton adopter={adopter} onAsk={onAsk} />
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
