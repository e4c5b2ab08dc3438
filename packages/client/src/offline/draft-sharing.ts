import type { ProfilePatch } from '@dogear/domain';
import { pick } from 'es-toolkit/object';
import { keepDraft } from './drafts.ts';
import type { Phone } from './phone.ts';
import { queueEdits } from './queueing.ts';

/** Queues a draft's step and new answers, with the `profile` read from them, for teammates' phones. */
export async function shareDraft(phone: Phone, dogId: string, profile: ProfilePatch) {
  const draft = phone.drafts.find(dogId);
  if (!draft) return;
  const intake = { step: draft.step, answers: pick(draft.answers, draft.unshared) };
  await queueEdits(phone, [
    { type: 'createDog', dogId, body: { ...profile, draft: true, intake } },
  ]);

  const latest = phone.drafts.find(dogId);
  if (!latest) return;
  const typedMeanwhile = latest.unshared.filter(
    (key) => latest.answers[key] !== intake.answers[key],
  );
  await keepDraft(phone, { ...latest, unshared: typedMeanwhile });
}
