import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { daySchema } from '../common/day.ts';
import { idSchema } from '../common/ids.ts';
import { clockFields } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { choiceOf, plainText } from '../common/text.ts';
import { stampFields } from '../common/write.ts';

export const runStatuses = ['planned', 'inTransit', 'completed', 'cancelled'] as const;
export type RunStatus = (typeof runStatuses)[number];

/** A transport request, which rescues call a run. */
export const runSchema = z.object({
  id: z.string(),
  ownerRescueId: z.string(),
  partnerName: z.string(),
  pickup: z.string(),
  destination: z.string(),
  date: z.string(),
  status: z.enum(runStatuses),
  dogRefs: z.array(z.object({ rescueId: z.string(), dogId: z.string(), dogName: z.string() })),
  invitedRescueIds: z.array(z.string()),
  participantRescueIds: z.array(z.string()).describe('The owner, and the invited who have joined.'),
  ...clockFields,
});
export type Run = z.infer<typeof runSchema>;
export type DogRef = Run['dogRefs'][number];

export const noDogOnRun = 'Choose at least one dog for this run.';

const idList = (max: number, plural: string) =>
  z
    .array(idSchema, { error: `Give the ${plural} as a list of ids.` })
    .max(max, `A run takes at most ${max} ${plural}.`)
    .transform((ids) => uniq(ids));

export const runFields = {
  partnerName: plainText(limits.shortText),
  pickup: plainText(limits.address),
  destination: plainText(limits.address),
  date: daySchema,
};

const runInputSchema = z
  .object({
    ...runFields,
    dogIds: idList(limits.dogsPerRun, 'dogs').describe("The owner's own dogs. Partners' stay."),
    invitedRescueIds: idList(limits.partnersPerRun, 'partner rescues'),
  })
  .partial()
  .extend(stampFields);

export const newRunSchema = runInputSchema.extend({ id: idSchema.optional() });
export const runPatchSchema = runInputSchema.extend({ status: choiceOf(runStatuses).optional() });
export const runDogSchema = z.object({
  dogId: idSchema,
  updatedAt: stampFields.updatedAt.optional(),
});

/** The rescues that can read a run. */
export const rescuesOnRun = (run: Run) => [run.ownerRescueId, ...run.invitedRescueIds];

export const isRunOver = ({ status }: Run) => status === 'completed' || status === 'cancelled';

/** A run only moves forward, and can be cancelled until it is over. */
export const nextRunStatuses = (run: Run): RunStatus[] =>
  isRunOver(run) ? [] : runStatuses.slice(runStatuses.indexOf(run.status) + 1);

/** A run once one of its dogs is deleted: gone only if that empties the deleting rescue's own run. */
export function runWithoutDeletedDog(run: Run, dogId: string, rescueId: string): Run | null {
  const dogRefs = run.dogRefs.filter((ref) => ref.dogId !== dogId);
  if (dogRefs.length === run.dogRefs.length) return run;
  return dogRefs.length === 0 && run.ownerRescueId === rescueId ? null : { ...run, dogRefs };
}

export const runWithRenamedDog = (run: Run, dogId: string, dogName: string): Run => ({
  ...run,
  dogRefs: run.dogRefs.map((ref) => (ref.dogId === dogId ? { ...ref, dogName } : ref)),
});

/** A run with only these partners invited. A partner that is dropped takes its dogs with it. */
export function runWithPartners(run: Run, invitedRescueIds: string[]): Run {
  const staying = [run.ownerRescueId, ...invitedRescueIds];
  return {
    ...run,
    invitedRescueIds,
    participantRescueIds: run.participantRescueIds.filter((id) => staying.includes(id)),
    dogRefs: run.dogRefs.filter(({ rescueId }) => staying.includes(rescueId)),
  };
}

/** A run once its owner and a partner end their connection. One that has set off keeps who joined. */
export function runAfterParting(run: Run, partnerId: string): Run {
  if (run.status !== 'planned' && run.participantRescueIds.includes(partnerId)) return run;
  return runWithPartners(
    run,
    run.invitedRescueIds.filter((id) => id !== partnerId),
  );
}
