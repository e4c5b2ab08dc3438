import { draftStanding, shownDraft, type LocalRescue } from '@dogear/client';
import {
  fieldsFrom,
  litterDraftId,
  readIntake,
  readProfile,
  stepAsking,
  type RawAnswers,
} from '@dogear/domain';
import { createStore } from 'zustand';
import { reportFailure } from '@/lib/feedback/failure';
import { createAnswerSheet } from './answer-sheet';
import { todayStore } from './today';

export interface IntakeOpening {
  draftId: string;
  /** Answers that it starts with. They are saved only once the user adds to them. */
  offered: RawAnswers;
  /** The refused finish that this one replaces. */
  entryId?: string;
}

/** One visit to the wizard: its answers and step, kept in the phone's draft and shared on each move. */
export function openIntake(
  rescue: LocalRescue,
  { draftId: dogId, offered, entryId }: IntakeOpening,
) {
  const { getState, subscribe } = rescue.store;
  const ownDraft = () => getState().drafts.find(({ id }) => id === dogId);
  const unsaved = () => (ownDraft() ? {} : offered);
  const shownAnswers = () => ({ ...shownDraft(getState(), dogId).answers, ...unsaved() });

  const place = createStore(() => ({
    step: shownDraft(getState(), dogId).step,
    standing: draftStanding(getState(), dogId),
  }));
  const sheet = createAnswerSheet({
    answers: shownAnswers(),
    read: (answers, today) => readIntake(dogId, answers, today),
    onWrite: save,
  });
  if (place.getState().standing === 'new') sheet.focus('name');
  let ending = false;

  function save(changed: RawAnswers): void {
    if (ending) return;
    rescue
      .typeIntoDraft(dogId, place.getState().step, { ...unsaved(), ...changed })
      .catch((error) => reportFailure(error, () => save({})));
  }

  function share(): void {
    if (ending) return;
    const { profile } = readProfile(sheet.answers(), todayStore.getState());
    rescue.shareDraft(dogId, fieldsFrom(profile, ownDraft()?.unshared ?? [])).catch(reportFailure);
  }

  function goTo(step: number): void {
    place.setState({ step });
    sheet.pick({});
    share();
  }

  async function end(work: () => Promise<void>): Promise<void> {
    ending = true;
    await work().catch((error) => {
      ending = false;
      throw error;
    });
  }

  return {
    place,
    sheet,
    share,
    goTo,

    /** Follows what teammates do to the draft, until the returned function is called. */
    follow: () =>
      subscribe((state, before) => {
        if (ending) return;
        const discarded = before.files.get(dogId)?.dog.draft && !state.dogsById.has(dogId);
        if (discarded) return save(sheet.answers());
        sheet.show(shownAnswers());
        const standing = draftStanding(getState(), dogId);
        if (standing !== place.getState().standing) place.setState({ standing });
      }),

    next(): void {
      const { step } = place.getState();
      const canWait = (key: string) => key === 'name' && !sheet.answers().name?.trim();
      if (!sheet.firstFault((key) => stepAsking(key) === step && !canWait(key))) goTo(step + 1);
    },

    /** Makes the dog, or else goes to the first answer that stands in the way. Says which it did. */
    async finish(): Promise<boolean> {
      const fault = sheet.firstFault();
      if (fault) {
        goTo(stepAsking(fault));
        return false;
      }
      const { profile, records } = readIntake(dogId, sheet.answers(), todayStore.getState());
      const body = { ...profile, records };
      await end(() => rescue.submit({ type: 'finishIntake', dogId, body }, entryId));
      // The dog's page offers the next dog for as long as this empty list of littermates is kept.
      rescue.typeIntoDraft(litterDraftId(dogId), 1, {}).catch(reportFailure);
      return true;
    },

    discard: () => end(() => discardIntake(rescue, dogId)),
  };
}

/** A refused finish goes with its draft, since it would hold the discard up. */
export async function discardIntake(rescue: LocalRescue, dogId: string): Promise<void> {
  const refused = refusedFinishOf(rescue, dogId);
  if (refused) await rescue.discardEntry(refused.entryId);
  await rescue.submit({ type: 'discardDraft', dogId });
}

export function refusedFinishOf({ store }: LocalRescue, dogId: string) {
  for (const { id, command, refusal } of store.getState().queue) {
    if (refusal && command.type === 'finishIntake' && command.dogId === dogId) {
      return { entryId: id, body: command.body };
    }
  }
  return null;
}
