import type { LocalRescue, RescueState } from '@dogear/client';
import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

export const RescueContext = createContext<LocalRescue | null>(null);

/** The phone's copy of the rescue, for making edits. */
export function useLocalRescue(): LocalRescue {
  const rescue = useContext(RescueContext);
  if (!rescue) throw new Error('This screen is shown only to a member of a rescue.');
  return rescue;
}

/**
 * Reads the phone's copy. The selector must return something stored, or a plain value.
 * A covered screen catches up when it is shown again, so an edit draws only the one in sight.
 */
export function useRescue<Selected>(select: (state: RescueState) => Selected): Selected {
  const { store } = useLocalRescue();
  const screen = useNavigation();
  const whileInSight = useCallback(
    (redraw: () => void) => {
      const stopReading = store.subscribe(() => screen.isFocused() && redraw());
      const stopWatching = screen.addListener('focus', redraw);
      return () => {
        stopReading();
        stopWatching();
      };
    },
    [screen, store],
  );
  return useSyncExternalStore(whileInSight, () => select(store.getState()));
}

export const useAllDogs = () => useRescue((state) => state.dogs);

/** Whether this phone's first pull has ended. */
export const useIsComplete = () => useRescue((state) => state.complete);

export const useIsAdmin = () => useRescue(({ member }) => member.role === 'admin');

/** The command of the refused change that a form was opened to mend. */
export const useRefusedCommand = (entryId: string | undefined) =>
  useRescue(({ queue }) => queue.find(({ id, refusal }) => id === entryId && refusal)?.command);

export const useHasDogs = () => useRescue(({ dogs }) => dogs.some((dog) => !dog.draft));
