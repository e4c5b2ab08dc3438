import { personalDetails, type Contact, type KnownPerson } from '@dogear/domain';
import { useDeferredValue } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useKnownPeople } from '@/hooks/use-known-people';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellApplication } from '@/lib/wording/placement';

function Acquaintance({ details, isFoster, applications }: KnownPerson) {
  const today = useToday();
  const { setValue } = useFormContext<Contact>();
  const typed = useWatch<Contact>();
  const blanks = personalDetails.filter((field) => details[field] && !typed[field]?.trim());
  const story = [
    t('placement.known.title', { name: details.name }),
    ...(isFoster ? [t('placement.known.foster')] : []),
    ...applications.map((application) => spellApplication(application, today)),
  ];

  function fillBlanks() {
    for (const field of blanks) {
      setValue(field, details[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Callout icon="account-check-outline" text={story.join('\n• ')}>
      {blanks.length > 0 && (
        <ActionButton
          compact
          look="plain"
          icon="auto-fix"
          label={t('placement.known.fill')}
          spokenLabel={t('placement.known.fillFrom', { name: details.name })}
          onPress={fillBlanks}
        />
      )}
    </Callout>
  );
}

/** Says so when the form's phone or email is one that the rescue has seen before. */
export function KnownApplicant() {
  const [phone, email] = useWatch<Contact, ['phone', 'email']>({ name: ['phone', 'email'] });
  const { people, unread } = useKnownPeople(useDeferredValue(phone), useDeferredValue(email));
  const [first, ...others] = unread;
  return (
    <>
      {people.map((person) => (
        <Acquaintance key={person.details.name} {...person} />
      ))}
      {first && (
        <Callout
          text={t(others.length > 0 ? 'placement.known.unreadMany' : 'placement.known.unread', {
            dog: first.name,
            others: others.length,
          })}
        />
      )}
    </>
  );
}
