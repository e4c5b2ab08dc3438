import { z } from 'zod';
import { limits } from './limits.ts';
import { plainText, requiredText } from './text.ts';

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.org.';
const looksLikeEmail = (value: string) =>
  /^[^\s@,;<>]+@([^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/.test(value);

/** Pasting brings `mailto:` and invisible marks along, and iPhones curl an apostrophe. */
const bareEmail = (typed: string) =>
  typed
    .toLowerCase()
    .replace(/^mailto:|[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[‘’]/g, "'");

export const emailSchema = requiredText(limits.shortText, NOT_AN_EMAIL)
  .transform(bareEmail)
  .refine(looksLikeEmail, NOT_AN_EMAIL);

/** What a rescue keeps about a foster or an adopter. */
export const contactFields = {
  name: requiredText(limits.shortText, 'Enter a name.'),
  phone: plainText(limits.shortText),
  email: plainText(limits.shortText)
    .transform(bareEmail)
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
