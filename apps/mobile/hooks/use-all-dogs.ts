import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useRescue } from './use-rescue';

const useDogs = () => useRescue((state) => state.dogs);

/** Every dog, a moment after each edit, so that going through them all never holds up a save. */
export const useSettledDogs = () => useDeferredValue(useDogs());

/** Every dog: at once on the screen in sight, and a moment later on those behind it. */
export function useAllDogs() {
  const dogs = useDogs();
  const settled = useDeferredValue(dogs);
  return useIsFocused() ? dogs : settled;
}
