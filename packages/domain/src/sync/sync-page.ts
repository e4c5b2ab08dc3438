import { z } from 'zod';
import { memberSchema, rescueSchema } from '../accounts/rescue.ts';
import { dogFileSchema } from '../dogs/dog-file.ts';
import { fosterSchema } from '../fosters/foster.ts';
import { connectionSchema } from '../network/connection.ts';
import { runSchema } from '../transport/run.ts';

export const subjectKinds = ['dog', 'foster', 'run'] as const;
export type SubjectKind = (typeof subjectKinds)[number];

const teamSchema = z.object({
  rescue: rescueSchema,
  members: z.array(memberSchema),
  connections: z.array(connectionSchema),
});
export type Team = z.infer<typeof teamSchema>;

export const syncPageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean().describe('This page starts a full pull: drop the copy held so far.'),
  now: z.string().describe("The server's clock."),
  files: z.array(dogFileSchema),
  fosters: z.array(fosterSchema),
  runs: z.array(runSchema),
  gone: z.array(z.object({ kind: z.enum(subjectKinds), id: z.string() })),
  team: teamSchema.optional().describe('Sent whole, when any of it changed.'),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
