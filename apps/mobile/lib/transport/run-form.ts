import type { Edit } from '@dogear/client';
import { dogIdsOnRun, runFields, typedDay, type Day, type Run } from '@dogear/domain';
import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { onlyChanged } from '@/lib/changes/only-changed';

export const runFormSchema = (today: Day) =>
  z.object({
    ...runFields,
    date: typedDay(today, { allowFuture: true }),
    dogIds: z.array(z.string()),
    invitedRescueIds: z.array(z.string()),
  });
export type TypedRun = z.input<ReturnType<typeof runFormSchema>>;
export type RunValues = z.output<ReturnType<typeof runFormSchema>>;

export const blankRun = (date: Day, dogId?: string): RunValues => ({
  partnerName: '',
  pickup: '',
  destination: '',
  date,
  dogIds: dogId ? [dogId] : [],
  invitedRescueIds: [],
});

export const valuesOfRun = (run: Run): RunValues => ({
  ...pick(run, ['partnerName', 'pickup', 'destination', 'date', 'invitedRescueIds']),
  dogIds: dogIdsOnRun(run, run.ownerRescueId),
});

export const boardingEdits = (runId: string, dogIds: string[]) =>
  dogIds.map((dogId): Edit => ({ type: 'addRunDog', runId, body: { dogId } }));

/** Dogs go on and off one at a time, so that one a teammate added meanwhile stays on the run. */
export function runEdits(
  runId: string,
  before: RunValues,
  { dogIds, ...details }: RunValues,
): Edit[] {
  const body = onlyChanged(before, details);
  const dogEdits = [
    ...boardingEdits(runId, difference(dogIds, before.dogIds)),
    ...difference(before.dogIds, dogIds).map((dogId): Edit => ({
      type: 'removeRunDog',
      runId,
      dogId,
    })),
  ];
  const onlyDogs = dogEdits.length > 0 && Object.keys(body).length === 0;
  return onlyDogs ? dogEdits : [{ type: 'updateRun', runId, body }, ...dogEdits];
}
