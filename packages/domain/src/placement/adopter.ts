import { z } from 'zod';
import { storedContact } from '../common/contact.ts';
import { clockFields } from '../common/last-write.ts';

export const endReasons = ['withdrew', 'declined', 'noReply'] as const;
export type EndReason = (typeof endReasons)[number];

/** `passedOver`: another applicant, or an adoption, took this one's place. */
const adopterOutcomes = [...endReasons, 'passedOver', 'adopted', 'returned'] as const;

export const adopterSchema = z.object({
  id: z.string(),
  rescueId: z.string(),
  dogId: z.string(),
  ...storedContact,
  applicationDate: z.string(),
  outcome: z.enum(adopterOutcomes).nullable().describe('Null while the application is open.'),
  adoptedDate: z.string().nullable(),
  endedDate: z.string().nullable().describe('When the application ended or the dog came back.'),
  endNote: z.string(),
  ...clockFields,
});
export type Adopter = z.infer<typeof adopterSchema>;

/** The open applicant, or the person who has adopted the dog. */
export const currentAdopter = (file: { dog: { adopterId: string | null }; adopters: Adopter[] }) =>
  file.adopters.find(({ id }) => id === file.dog.adopterId);
