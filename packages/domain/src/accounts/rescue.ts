import { z } from 'zod';
import { emailSchema } from '../common/contact.ts';
import { limits } from '../common/limits.ts';
import { choiceOf, foldText, requiredText } from '../common/text.ts';
import { stateSchema } from './states.ts';

export const roles = ['admin', 'coordinator'] as const;
export type Role = (typeof roles)[number];

export const memberSchema = z.object({
  uid: z.string(),
  rescueId: z.string(),
  role: z.enum(roles),
  displayName: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const rescueSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  contactEmail: z.string(),
  createdAt: z.string(),
  inviteCode: z.string().optional().describe('Shown to admins only.'),
});
export type Rescue = z.infer<typeof rescueSchema>;

export const newRescueSchema = z.object({
  name: requiredText(limits.shortText, "Enter the rescue's name."),
  state: stateSchema,
  contactEmail: emailSchema,
});

/** A code as it is compared: people add spaces and dashes, and type in either case. */
export const bareCode = (typed: string) => typed.replace(/[\s‐-―-]/g, '').toUpperCase();

export const typedCode = (whenMissing: string) =>
  requiredText(limits.shortText, whenMissing).transform(bareCode);

export const joinRescueSchema = z.object({ inviteCode: typedCode('Enter the invite code.') });

export const roleChangeSchema = z.object({ role: choiceOf(roles) });

/** Whether a name typed to confirm a deletion is the right one. */
export const confirmsName = (typed: string, name: string) => foldText(typed) === foldText(name);
