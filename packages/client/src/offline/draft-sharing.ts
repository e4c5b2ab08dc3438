import { limits, type ProfilePatch, type RawAnswers } from '@dogear/domain';
import { pickBy } from 'es-toolkit/object';
import { keepDraft } from './drafts.ts';
import type { Phone } from './phone.ts';
import { queueEdits } from './queueing.ts';
import { draftStanding } from './shown-draft.ts';

/** Queues a draft's step and new answers, with the `profile` read from them, for teammates' phones. */
export async function shareDraft(phone: Phone, dogId: string, profile: ProfilePatch) {
  const state = phone.store.getState();
  const draft = phone.drafts.find(dogId);
  if (phone.closed || !draft || draftStanding(state, dogId) !== 'saved') return;

  const shared = state.files.get(dogId)?.dog.intake;
  const answers = pickBy(
    draft.answers,
    (answer, key) =>
      answer.length <= limits.draftAnswerLength &&
      (draft.unshared.includes(key) || shared?.answers[key] === undefined),
  ) as RawAnswers;
  if (Object.keys(answers).length === 0 && shared?.step === draft.step) return;
  const intake = { step: draft.step, answers };
  await queueEdits(phone, [
    { type: 'createDog', dogId, body: { ...profile, draft: true, intake } },
  ]);

  const latest = phone.drafts.find(dogId);
  if (!latest) return;
  const typedMeanwhile = latest.unshared.filter((key) => latest.answers[key] !== answers[key]);
  await keepDraft(phone, { ...latest, unshared: typedMeanwhile });
}
