import { xor } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { z } from 'zod';
import { createdClocks, mergeFields, stampField } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { invalidFields, Refusal } from '../common/refusal.ts';
import { givenFields, momentOf, type WriteContext } from '../common/write.ts';
import { dogIdsOnRun } from './run-view.ts';
import {
  isRunOver,
  nextRunStatuses,
  noDogOnRun,
  runFields,
  runWithPartners,
  type DogRef,
  type Run,
  type runDogSchema,
  type runPatchSchema,
} from './run.ts';

type RunPatch = z.output<typeof runPatchSchema>;

export interface RunContext extends WriteContext {
  /** The name of one of the actor's own dogs. Undefined for a draft, or a dog that is not there. */
  dogName: (dogId: string) => string | undefined;
  isPartner: (rescueId: string) => boolean;
}

const ownDogIds = (run: Run, { actor }: RunContext) => dogIdsOnRun(run, actor.rescueId);

/** Sets the actor's own dogs on a run, and leaves every other rescue's. */
function withOwnDogs(run: Run, dogIds: string[], context: RunContext): Run {
  const { rescueId } = context.actor;
  const before = ownDogIds(run, context);
  const added = dogIds
    .filter((dogId) => !before.includes(dogId))
    .map((dogId): DogRef => {
      const dogName = context.dogName(dogId);
      if (dogName !== undefined) return { rescueId, dogId, dogName };
      throw new Refusal(
        'notFound',
        'One of these dogs is not in your rescue. Choose the dogs again.',
      );
    });
  const kept = run.dogRefs.filter((ref) => ref.rescueId !== rescueId || dogIds.includes(ref.dogId));
  if (added.length === 0 && kept.length === run.dogRefs.length) return run;

  refuseIfOver(run);
  const dogRefs = [...kept, ...added];
  if (dogRefs.length > limits.dogsPerRun) {
    throw new Refusal('tooLarge', `A run takes at most ${limits.dogsPerRun} dogs.`);
  }
  if (dogRefs.length === 0 && rescueId === run.ownerRescueId) {
    throw invalidFields({ dogIds: 'A run needs a dog. Add another first, or cancel the run.' });
  }
  return { ...run, dogRefs };
}

function withInvited(run: Run, rescueIds: string[], context: RunContext): Run {
  if (rescueIds.some((id) => !run.invitedRescueIds.includes(id) && !context.isPartner(id))) {
    const message = 'Only a rescue that you are connected with can be invited.';
    throw new Refusal('forbidden', message, { invitedRescueIds: message });
  }
  if (xor(rescueIds, run.invitedRescueIds).length > 0) refuseIfOver(run);
  return runWithPartners(run, rescueIds);
}

function refuseIfOver(run: Run): void {
  if (isRunOver(run)) throw new Refusal('runFinished', 'This run is over. Plan a new one instead.');
}

export function planRun(id: string, body: RunPatch, context: RunContext): Run {
  if (!body.dogIds?.length) throw invalidFields({ dogIds: noDogOnRun });
  const { at, day } = momentOf(body, context);
  const run: Run = {
    id,
    ownerRescueId: context.actor.rescueId,
    partnerName: '',
    pickup: '',
    destination: '',
    date: day,
    ...givenFields(body, runFields),
    status: 'planned',
    dogRefs: [],
    invitedRescueIds: [],
    participantRescueIds: [context.actor.rescueId],
    ...createdClocks(at),
  };
  return withOwnDogs(withInvited(run, body.invitedRescueIds ?? [], context), body.dogIds, context);
}

export function editRun(run: Run, body: RunPatch, context: RunContext) {
  if (run.ownerRescueId !== context.actor.rescueId) {
    throw new Refusal('forbidden', 'Only the rescue that planned this run can change it.');
  }
  const { status = run.status } = body;
  if (status !== run.status && !nextRunStatuses(run).includes(status)) {
    throw new Refusal('runBackwards', 'A run only moves forward. Plan a new one instead.');
  }
  const { merged, lostFields } = mergeFields(
    { ...run, dogIds: ownDogIds(run, context) },
    givenFields(body, { ...runFields, dogIds: true, invitedRescueIds: true }),
    momentOf(body, context).at,
  );
  const { dogIds, invitedRescueIds, ...details } = merged;
  // A rescue that has since parted can still read a past run, so nothing new may be written there.
  if (!isEqual(givenFields(details, runFields), givenFields(run, runFields))) refuseIfOver(run);
  const invited = withInvited({ ...run, ...details }, invitedRescueIds, context);
  return { run: { ...withOwnDogs(invited, dogIds, context), status }, lostFields };
}

export function joinRun(run: Run, { actor }: RunContext): Run {
  if (run.participantRescueIds.includes(actor.rescueId)) return run;
  refuseIfOver(run);
  return { ...run, participantRescueIds: [...run.participantRescueIds, actor.rescueId] };
}

export function addRunDog(
  run: Run,
  { dogId, updatedAt }: z.output<typeof runDogSchema>,
  context: RunContext,
): Run {
  if (!run.participantRescueIds.includes(context.actor.rescueId)) {
    throw new Refusal('forbidden', 'Join this run before adding dogs to it.');
  }
  const grown = withOwnDogs(run, [...ownDogIds(run, context), dogId], context);
  if (run.ownerRescueId !== context.actor.rescueId) return grown;
  // Otherwise an older edit of the owner's whole list would take this dog off again.
  return stampField(grown, 'dogIds', momentOf({ updatedAt: updatedAt ?? context.now }, context).at);
}

export function removeRunDog(run: Run, dogId: string, context: RunContext): Run {
  const own = ownDogIds(run, context);
  if (!own.includes(dogId) && run.dogRefs.some((ref) => ref.dogId === dogId)) {
    throw new Refusal('forbidden', 'Only its own rescue can take a dog off a run.');
  }
  return withOwnDogs(
    run,
    own.filter((id) => id !== dogId),
    context,
  );
}
