import { z } from 'zod';
import { authorSchema } from '../common/write.ts';
import { closureKinds, dogStatuses } from '../dogs/dog.ts';
import { endReasons } from './adopter.ts';

const historyReasons = [
  'picked',
  'placedWithFoster',
  'leftFoster',
  'applied',
  ...endReasons,
  'adopted',
  'returned',
  'mistake',
  ...closureKinds,
  'reopened',
] as const;
export type HistoryReason = (typeof historyReasons)[number];

/** One move in a dog's story. `from` equals `to` where the status stayed, as in a change of foster. */
export const historyEntrySchema = z.object({
  from: z.enum(dogStatuses),
  to: z.enum(dogStatuses),
  date: z.string(),
  at: z.string(),
  by: authorSchema,
  reason: z.enum(historyReasons),
  note: z.string(),
  adopterId: z.string().optional(),
  fosterName: z.string().optional(),
  overrides: z
    .array(z.string())
    .optional()
    .describe('Members whose changes this one replaced without its author having seen them.'),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const statusChangesIn = (history: HistoryEntry[]) =>
  history.filter(({ from, to }) => from !== to);
