import { z } from 'zod';
import { limits } from './limits.ts';
import { plainText, requiredText } from './text.ts';

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.org.';
const looksLikeEmail = (value: string) =>
  /^[^\s@,;<>]+@([^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/.test(value);
const lowerCase = (value: string) => value.toLowerCase();

export const emailSchema = requiredText(limits.shortText, NOT_AN_EMAIL)
  .transform(lowerCase)
  .refine(looksLikeEmail, NOT_AN_EMAIL);

/** What a rescue keeps about a foster or an adopter. */
export const contactFields = {
  name: requiredText(limits.shortText, 'Enter a name.'),
  phone: plainText(limits.shortText),
  email: plainText(limits.shortText)
    .transform(lowerCase)
    .refine((value) => value === '' || looksLikeEmail(value), NOT_AN_EMAIL),
  address: plainText(limits.address),
  notes: plainText(limits.notes),
};

export const storedContact = {
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  notes: z.string(),
};

export const blankContact = { name: '', phone: '', email: '', address: '', notes: '' };
export type Contact = typeof blankContact;
