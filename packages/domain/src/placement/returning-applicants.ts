import { groupBy, orderBy } from 'es-toolkit/array';
import { contactFields, type Contact } from '../common/contact.ts';
import type { Day } from '../common/day.ts';
import { foldText } from '../common/text.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import type { Adopter } from './adopter.ts';
import { phoneDigits, phoneNumbersIn } from './phone-number.ts';

type Reachable = Pick<Contact, 'phone' | 'email'>;

/** What carries over to a new application. Notes do not: they were about another dog. */
export const personalDetails = ['name', 'phone', 'email', 'address'] as const;
type PersonalDetails = Pick<Contact, (typeof personalDetails)[number]>;

/** What a person is recognised by. */
function contactKeys({ phone, email }: Reachable): string[] {
  const numbers = phoneNumbersIn(phone).map(({ dialable }) => phoneDigits(dialable));
  return email ? [...numbers, email] : numbers;
}

/** As `contactKeys`, for a form's fields as they stand. A half-typed email gives nothing. */
export const typedContactKeys = ({ phone, email }: Reachable) =>
  contactKeys({ phone, email: contactFields.email.safeParse(email).data ?? '' });

function hasAnyKey(contact: Reachable, keys: string[]): boolean {
  // Thousands of applicants are tried on a keystroke, so a cheap look at the digits comes first.
  const digits = contact.phone.replace(/\D/g, '');
  return keys.some(
    (key) =>
      key === contact.email ||
      (digits.includes(key.slice(-4)) && contactKeys(contact).includes(key)),
  );
}

/** The dogs that someone has applied for, latest intake first. */
export function dogsAppliedFor<Dog extends { intakeDate: Day; applicants: Reachable[] }>(
  dogs: Dog[],
  keys: string[],
): Dog[] {
  if (keys.length === 0) return [];
  const found = dogs.filter(({ applicants }) => applicants.some((one) => hasAnyKey(one, keys)));
  return orderBy(found, ['intakeDate'], ['desc']);
}

/** The day of the last thing that happened to an application. */
export const outcomeDay = ({ endedDate, adoptedDate, applicationDate }: Adopter): Day =>
  endedDate ?? adoptedDate ?? applicationDate;

export interface KnownPerson {
  /** The newest that the rescue has of each. */
  details: PersonalDetails;
  isFoster: boolean;
  /** Newest first. */
  applications: (Adopter & { dogName: string })[];
}

/** Who is behind these keys. A household shares a phone, so there may be several people. */
export function knownPeople(keys: string[], files: DogFile[], fosters: Contact[]): KnownPerson[] {
  const applications = files.flatMap(({ dog, adopters }) =>
    adopters.map((adopter) => ({ ...adopter, dogName: dog.name })),
  );
  const matches = [
    ...fosters,
    ...orderBy(applications, [outcomeDay, 'createdAt'], ['desc']),
  ].filter((contact) => hasAnyKey(contact, keys));
  // The prefix keeps a name such as "constructor" from meeting an object's own properties.
  return Object.values(groupBy(matches, ({ name }) => `:${foldText(name)}`)).map((entries) => {
    const newest = (field: keyof PersonalDetails) =>
      entries.find((entry) => entry[field])?.[field] ?? '';
    return {
      details: {
        name: newest('name'),
        phone: newest('phone'),
        email: newest('email'),
        address: newest('address'),
      },
      isFoster: entries.some((entry) => fosters.includes(entry)),
      applications: entries.filter(
        (entry): entry is KnownPerson['applications'][number] => 'dogName' in entry,
      ),
    };
  });
}
