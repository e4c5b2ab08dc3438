import { z } from 'zod';
import { contactFields, storedContact } from '../common/contact.ts';
import { idSchema } from '../common/ids.ts';
import { clockFields } from '../common/last-write.ts';
import { stampFields } from '../common/write.ts';

export const fosterSchema = z.object({
  id: z.string(),
  rescueId: z.string(),
  ...storedContact,
  ...clockFields,
});
export type Foster = z.infer<typeof fosterSchema>;

export const countedFosterSchema = fosterSchema.extend({ dogCount: z.number() });

export const fosterPatchSchema = z.object(contactFields).partial().extend(stampFields);

export const newFosterSchema = fosterPatchSchema.extend({
  id: idSchema.optional(),
  name: contactFields.name,
});
