import type { LocalRescue, RescueState } from '@dogear/client';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RescueContext = createContext<LocalRescue | null>(null);

/** The phone's copy of the rescue, for making edits. */
export function useLocalRescue(): LocalRescue {
  const rescue = useContext(RescueContext);
  if (!rescue) throw new Error('This screen is shown only to a member of a rescue.');
  return rescue;
}

/** Reads the phone's copy. The selector must return something stored, or a plain value. */
export const useRescue = <Selected>(select: (state: RescueState) => Selected) =>
  useStore(useLocalRescue().store, select);

export const useIsAdmin = () => useRescue(({ member }) => member.role === 'admin');

/** The command of the refused change that a form was opened to mend. */
export const useRefusedCommand = (entryId: string | undefined) =>
  useRescue(({ queue }) => queue.find(({ id, refusal }) => id === entryId && refusal)?.command);

export const useHasDogs = () => useRescue(({ dogs }) => dogs.some((dog) => !dog.draft));
