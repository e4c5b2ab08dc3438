import { z } from 'zod';
import { idSchema } from '../common/ids.ts';
import { invalidFields, Refusal } from '../common/refusal.ts';
import { choiceOf } from '../common/text.ts';

const connectionStatuses = ['pending', 'accepted', 'declined'] as const;

/** A rescue as the directory shows it. */
export const listedRescueSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  contactEmail: z.string().optional().describe('Shown once connected.'),
});
export type ListedRescue = z.infer<typeof listedRescueSchema>;

export const connectionSchema = z.object({
  id: z.string(),
  fromRescueId: z.string(),
  toRescueId: z.string(),
  status: z.enum(connectionStatuses),
  rescue: listedRescueSchema.describe("The other rescue, from the caller's side."),
});
export type Connection = z.infer<typeof connectionSchema>;
/** A connection as it is stored, the same from both sides. */
export type Link = Omit<Connection, 'rescue'>;

export const connectionRequestSchema = z.object({ toRescueId: idSchema });
export const connectionAnswerSchema = z.object({ status: choiceOf(['accepted', 'declined']) });

export const listRescue = (
  { id, name, state, contactEmail }: Required<ListedRescue>,
  connected: boolean,
): ListedRescue => (connected ? { id, name, state, contactEmail } : { id, name, state });

/** Two rescues have one link between them. If each asks the other, they are connected. */
export function requestLink(existing: Link | undefined, request: Omit<Link, 'status'>): Link {
  if (request.fromRescueId === request.toRescueId) {
    throw invalidFields({ toRescueId: 'Choose a rescue other than your own.' });
  }
  if (!existing || existing.status === 'declined') {
    return { ...request, id: existing?.id ?? request.id, status: 'pending' };
  }
  return existing.toRescueId === request.fromRescueId
    ? { ...existing, status: 'accepted' }
    : existing;
}

export function answerLink(link: Link, rescueId: string, status: 'accepted' | 'declined'): Link {
  if (link.toRescueId !== rescueId) {
    throw new Refusal('forbidden', 'Only the rescue that was asked can answer this request.');
  }
  return { ...link, status };
}
