import { countStatuses } from '@dogear/domain';
import { useMemo } from 'react';
import { useAllDogs, useIsComplete } from './use-rescue';
import { useUntilComplete } from './use-until-complete';

/** Null on a new phone that holds only some dogs and has no answer from the server. */
export function useCounts() {
  const dogs = useAllDogs();
  const complete = useIsComplete();
  const own = useMemo(() => (complete ? countStatuses(dogs) : null), [complete, dogs]);
  return useUntilComplete('counts', {}) ?? own;
}
