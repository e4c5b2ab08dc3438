import { countStatuses } from '@dogear/domain';
import { useMemo } from 'react';
import { useAllDogs } from './use-rescue';
import { useUntilComplete } from './use-until-complete';

export function useCounts() {
  const dogs = useAllDogs();
  const own = useMemo(() => countStatuses(dogs), [dogs]);
  return useUntilComplete('counts', {}) ?? own;
}
