import {
  answersOfProfile,
  answersToEdit,
  changedFields,
  readProfile,
  type Dog,
  type RawAnswers,
} from '@dogear/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { createAnswerSheet } from '@/stores/answer-sheet';
import { useAction } from './use-action';
import { useLocalRescue, useRefusedCommand } from './use-rescue';
import { useToday } from './use-today';

const differ = (before: RawAnswers, after: RawAnswers) =>
  Object.keys(after).some((key) => after[key] !== (before[key] ?? ''));

/** An edit of a profile. It sends what differs from the dog as first shown, so a teammate's edit survives. */
export function useProfileEdit(dog: Dog, entryId: string | undefined, onSaved: () => void) {
  const rescue = useLocalRescue();
  const today = useToday();
  const refused = useRefusedCommand(entryId);
  const [before] = useState(() => answersToEdit(dog, today));
  const [sheet] = useState(() => {
    const retyped = refused?.type === 'updateDog' && answersOfProfile(refused.body);
    return createAnswerSheet({ answers: { ...before, ...retyped }, read: readProfile });
  });
  const isDirty = useStore(sheet.store, ({ answers }) => differ(before, answers));

  async function sendChanges() {
    const body = changedFields(before, sheet.answers(), today);
    if (Object.keys(body).length === 0 && !refused) return;
    await rescue.submit({ type: 'updateDog', dogId: dog.id, body }, entryId);
  }

  const { run, busy, isRunning } = useAction(async () => {
    if (sheet.firstFault()) return;
    await sendChanges();
    onSaved();
  });
  return { sheet, save: run, saving: busy, mayLeave: isRunning, formState: { isDirty } };
}
