import { saysNothing, subjectOf, type Command } from '@dogear/domain';
import { isDraftSave } from './drafts.ts';
import { draftStanding } from './shown-draft.ts';
import type { LocalDraft, QueueEntry, RescueState } from './state.ts';

const isPartOfIntake = (command: Command) =>
  command.type === 'finishIntake' || command.type === 'discardDraft' || isDraftSave(command);

/** The server refused this entry or broke on it. */
export const isStuck = ({ refusal, faulted }: QueueEntry) => Boolean(refusal ?? faulted);

/** The queue as its user thinks of it: the saves of a draft are one change with whatever ends it. */
export function changesIn(queue: QueueEntry[]): QueueEntry[] {
  const intakes = queue.filter(({ command }) => isPartOfIntake(command));
  const latest = new Map(intakes.map(({ id, command }) => [subjectOf(command).id, id]));
  const isSuperseded = ({ id, command }: QueueEntry) =>
    isDraftSave(command) && latest.get(command.dogId) !== id;
  return queue.filter((entry) => isStuck(entry) || !isSuperseded(entry));
}

/** Counts what exists only on this phone, and would go with its copy. */
export function unsentWork(state: RescueState) {
  const isOnlyHere = ({ id, answers, unshared }: LocalDraft) =>
    !saysNothing(answers) && (unshared.length > 0 || draftStanding(state, id) !== 'saved');
  const draftIds = state.drafts.filter(isOnlyHere).map(({ id }) => id);
  const changes = changesIn(state.queue).filter(
    ({ command }) => !(isDraftSave(command) && draftIds.includes(command.dogId)),
  );
  return { changes: changes.length, photos: state.uploads.length, drafts: draftIds.length };
}
