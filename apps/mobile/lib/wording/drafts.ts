import { draftStanding, shownDraft, type RescueState } from '@dogear/client';
import { dayOf, daysBetween, daySchema, filledRows, INTAKE_STEPS, type Day } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { dotted } from './dogs';

/** A draft's row in a list. `litterOf` is the dog whose littermates it holds, if it is no intake. */
export function describeDraft(state: RescueState, id: string, today: Day) {
  const { answers, step } = shownDraft(state, id);
  const { litterOf } = answers;
  if (litterOf) {
    const name = state.dogsById.get(litterOf)?.name ?? t('intake.drafts.deletedDog');
    const detail = t('intake.drafts.litterRows', { rows: filledRows(answers).length });
    return { title: t('intake.drafts.litter', { name }), detail, litterOf };
  }

  const title = answers.name?.trim() || t('intake.drafts.unnamed');
  const standing = draftStanding(state, id);
  if (standing === 'discarded' || standing === 'leftOver') {
    return { title, detail: t(`intake.drafts.${standing}`) };
  }
  const createdAt = state.files.get(id)?.dog.createdAt;
  const startedOn =
    daySchema.safeParse(answers.startedOn).data ?? (createdAt ? dayOf(new Date(createdAt)) : today);
  const age = t('intake.drafts.started', { count: Math.max(0, daysBetween(startedOn, today)) });
  return { title, detail: dotted(t('intake.position', { step, steps: INTAKE_STEPS }), age) };
}

/** What discarding a draft would delete. */
export function discardWarning(state: RescueState, id: string): string {
  const { answers } = shownDraft(state, id);
  if (answers.litterOf) return t('intake.discard.litter');
  const name = answers.name?.trim() || t('intake.discard.thisDog');
  const finished = draftStanding(state, id) === 'leftOver';
  return t(finished ? 'intake.discard.leftOver' : 'intake.discard.shared', { name });
}
