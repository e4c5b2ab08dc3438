import type { Contact } from '@dogear/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormText } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import { t } from '@/lib/i18n';

interface ContactFieldsProps {
  isNew: boolean;
  /** Stands under the phone and the email. */
  recognition?: ReactNode;
  /** Further fields, before the notes. */
  children?: ReactNode;
}

/** The fields that an adopter's form and a foster's share, inside either's `FormProvider`. */
export function ContactFields({ isNew, recognition, children }: ContactFieldsProps) {
  const { control, setFocus } = useFormContext<Contact>();
  const bound = (name: keyof Contact) => ({ control, name, label: t(`placement.contact.${name}`) });
  const leadsTo = (next: keyof Contact) =>
    ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmit: () => setFocus(next) }) as const;
  return (
    <>
      <Panel>
        <FormText
          {...bound('name')}
          {...leadsTo('phone')}
          keyboard="name"
          autoFocus={isNew}
          hint={isNew ? t('placement.contact.onlyName') : undefined}
        />
        <FormText {...bound('phone')} {...leadsTo('email')} keyboard="phone" />
        <FormText {...bound('email')} {...leadsTo('address')} keyboard="email" />
        {recognition}
        <FormText {...bound('address')} keyboard="name" />
      </Panel>
      <Panel>
        {children}
        <FormText {...bound('notes')} keyboard="notes" />
      </Panel>
    </>
  );
}
