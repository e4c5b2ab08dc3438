import {
  answersOfProfile,
  byDogName,
  limits,
  saysNothing,
  type RawAnswers,
  type SeenDraft,
} from '@dogear/domain';
import { union } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import type { LocalDraft, RescueState } from './state.ts';

/** A draft as this phone shows it: the team's answers, under those that it has not shared yet. */
export function shownDraft({ drafts, files, dogsById }: RescueState, id: string) {
  const own = drafts.find((draft) => draft.id === id);
  const dog = files.get(id)?.dog;
  // A draft made through the API may have a dog's fields and no answers.
  const fields = answersOfProfile(dog?.draft ? dog : { name: dogsById.get(id)?.name });
  const answers = {
    ...pickBy(fields, Boolean),
    ...own?.answers,
    ...dog?.intake?.answers,
    ...(own && pick(own.answers, own.unshared)),
  } as RawAnswers;
  return { answers, step: own?.step ?? dog?.intake?.step ?? 1 };
}

/** Opened, but with no answer and no photo in it. Such a draft is neither listed nor shared. */
export const isEmptyDraft = ({ dogsById, uploads }: RescueState, { id, answers }: LocalDraft) =>
  saysNothing(answers) && !dogsById.get(id)?.draft && !uploads.some(({ dogId }) => dogId === id);

/** `leftOver` is a finished dog of which this phone still holds answers that its file lacks. */
export function draftStanding(state: RescueState, id: string) {
  const own = state.drafts.find((draft) => draft.id === id && !isEmptyDraft(state, draft));
  const dog = state.dogsById.get(id);
  if (dog && !dog.draft) return own ? 'leftOver' : 'finished';
  if (own?.discarded) return 'discarded';
  return dog || own ? 'saved' : 'new';
}

/** Every draft: this phone's, the latest first, and then its teammates'. */
export function listedDraftIds(state: RescueState): string[] {
  const own = state.drafts.filter((draft) => !isEmptyDraft(state, draft)).reverse();
  // Every draft's file is at hand, and those are far fewer than the dogs.
  const atHand = [...state.files.keys()].flatMap((id) => state.dogsById.get(id) ?? []);
  const shared = atHand.filter((dog) => dog.draft).sort(byDogName);
  return union(
    own.map(({ id }) => id),
    shared.map(({ id }) => id),
  );
}

/** Goes with a finish, so that the server can tell which of the draft's answers this phone missed. */
export function seenDraftOf(state: RescueState, id: string): SeenDraft {
  const { answers } = shownDraft(state, id);
  return {
    answers: pickBy(answers, (answer) => answer.length <= limits.draftAnswerLength) as RawAnswers,
    changed: state.drafts.find((draft) => draft.id === id)?.unshared ?? [],
  };
}
