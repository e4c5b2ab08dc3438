import { z } from 'zod';
import { emailSchema } from '../common/contact.ts';
import { limits } from '../common/limits.ts';
import { plainText, requiredText } from '../common/text.ts';
import { roles, typedCode } from './rescue.ts';

const TOO_SHORT = `Use at least ${limits.minPassword} characters.`;
const TOO_LONG = `Use at most ${limits.maxPassword} characters.`;
const NO_PASSWORD = 'Enter your password.';

const chosenPassword = z
  .string({ error: TOO_SHORT })
  .min(limits.minPassword, TOO_SHORT)
  .max(limits.maxPassword, TOO_LONG);

const knownPassword = z
  .string({ error: NO_PASSWORD })
  .min(1, NO_PASSWORD)
  .max(limits.maxPassword, TOO_LONG);

export const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  displayName: z.string(),
  rescueId: z.string().nullable(),
  role: z.enum(roles).nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const registrationSchema = z.object({
  displayName: requiredText(limits.shortText, 'Enter your name.'),
  email: emailSchema,
  password: chosenPassword,
});

export const credentialsSchema = z.object({ email: emailSchema, password: knownPassword });

export const passwordChangeSchema = z.object({
  currentPassword: knownPassword,
  newPassword: chosenPassword,
});

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: typedCode('Enter the reset code.'),
  newPassword: chosenPassword,
});

export const leaveRescueSchema = z.object({
  rescueName: plainText(limits.shortText)
    .optional()
    .describe("The last member types the rescue's name, because its data goes with them."),
});

export const accountDeletionSchema = leaveRescueSchema.extend({ password: knownPassword });
