import { phoneNumbersIn, type Contact } from '@dogear/domain';

export interface ContactLink {
  way: 'call' | 'text' | 'email';
  url: string;
}

/** The ways in which this person can be reached, as links that the device's own apps open. */
export function contactLinks({ phone, email }: Pick<Contact, 'phone' | 'email'>): ContactLink[] {
  const [number] = phoneNumbersIn(phone);
  const links: ContactLink[] = [];
  if (number) {
    const { dialable, extension } = number;
    // A comma makes the dialer pause before it sends the extension.
    links.push({ way: 'call', url: `tel:${dialable}${extension ? `,${extension}` : ''}` });
    links.push({ way: 'text', url: `sms:${dialable}` });
  }
  if (email) {
    links.push({ way: 'email', url: `mailto:${encodeURIComponent(email).replace('%40', '@')}` });
  }
  return links;
}
