import type { Contact } from '@dogear/domain';
import { FactRow } from '@/components/ui/FactRow';
import { t } from '@/lib/i18n';

const FACTS = ['phone', 'email', 'address', 'notes'] as const;

/** A row for each detail that is known. An array, so that the card draws hairlines between them. */
export const contactFacts = (contact: Contact) =>
  FACTS.filter((fact) => contact[fact]).map((fact) => (
    <FactRow key={fact} label={t(`placement.contact.${fact}`)} value={contact[fact]} />
  ));
