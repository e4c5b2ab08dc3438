import { draftStanding, type LocalRescue } from '@dogear/client';
import { answersOfFinish, sameSourceAnswers, startingAnswers, type Dog } from '@dogear/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { openIntake, refusedFinishOf, type IntakeOpening } from '@/stores/open-intake';
import { todayStore } from '@/stores/today';
import { usePerCopy } from './use-per-copy';

function openingOf(rescue: LocalRescue, draftId: string, sameSourceAs?: Dog): IntakeOpening {
  const refused = refusedFinishOf(rescue, draftId);
  if (refused) {
    return { draftId, entryId: refused.entryId, offered: answersOfFinish(draftId, refused.body) };
  }
  if (draftStanding(rescue.store.getState(), draftId) !== 'new') return { draftId, offered: {} };
  const today = todayStore.getState();
  const source = sameSourceAs && sameSourceAnswers(sameSourceAs, today);
  return { draftId, offered: { ...startingAnswers(today), ...source } };
}

/** The intake behind the wizard. Leaving the wizard, or the app, shares it with the team. */
export function useIntake(draftId: string, sameSourceAs?: Dog) {
  const intake = usePerCopy((rescue) =>
    openIntake(rescue, openingOf(rescue, draftId, sameSourceAs)),
  );
  useEffect(() => {
    const stopFollowing = intake.follow();
    const appState = AppState.addEventListener('change', intake.share);
    return () => {
      stopFollowing();
      appState.remove();
      intake.share();
    };
  }, [intake]);
  return intake;
}
