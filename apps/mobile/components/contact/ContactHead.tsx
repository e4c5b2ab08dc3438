import type { Contact } from '@dogear/domain';
import type { ComponentProps } from 'react';
import { Initial } from '@/components/ui/Initial';
import { ListRow } from '@/components/ui/ListRow';
import { size } from '@/theme/tokens';
import { ContactButtons } from './ContactButtons';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'detail' | 'trailing' | 'onPress'>;

/** The top of a person's card: who they are, and the buttons that reach them. */
export function ContactHead({ contact, ...row }: RowProps & { contact: Contact }) {
  return (
    <>
      <ListRow
        title={contact.name}
        leading={<Initial name={contact.name} diameter={size.target} />}
        {...row}
      />
      <ContactButtons contact={contact} />
    </>
  );
}
