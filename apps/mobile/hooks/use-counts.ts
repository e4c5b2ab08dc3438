import { countStatuses } from '@dogear/domain';
import { useMemo } from 'react';
import { useRescue } from './use-rescue';
import { useUntilComplete } from './use-until-complete';

export function useCounts() {
  const dogs = useRescue((state) => state.dogs);
  const own = useMemo(() => countStatuses(dogs), [dogs]);
  return useUntilComplete('counts', {}) ?? own;
}
