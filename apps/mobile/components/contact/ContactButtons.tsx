import type { Contact } from '@dogear/domain';
import { openURL } from 'expo-linking';
import { ActionButton } from '@/components/ui/ActionButton';
import { contactLinks } from '@/lib/contact/contact-links';
import { toastProblem } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { CardButtons } from './CardButtons';

const icons = { call: 'phone-outline', text: 'message-outline', email: 'email-outline' } as const;

/** Call, Text and Email: those that this person's details allow. */
export function ContactButtons({ contact }: { contact: Contact }) {
  const links = contactLinks(contact);
  if (links.length === 0) return null;
  return (
    <CardButtons underRow>
      {links.map(({ way, url }) => {
        const label = t(`placement.contact.${way}`);
        return (
          <ActionButton
            key={way}
            compact
            icon={icons[way]}
            label={label}
            spokenLabel={t('placement.contact.reach', { way: label, name: contact.name })}
            // Many tablets cannot call or text.
            onPress={() => openURL(url).catch(() => toastProblem(t('placement.contact.noApp')))}
          />
        );
      })}
    </CardButtons>
  );
}
