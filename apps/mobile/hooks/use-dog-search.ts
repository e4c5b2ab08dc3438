import { byDogName, searchDogs, summarize, type Dog, type DogFilter } from '@dogear/domain';
import { differenceBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useAllDogs } from './use-rescue';
import { useUntilComplete } from './use-until-complete';

const summarizeProfile = (dog: Dog) =>
  summarize({
    dog,
    records: [],
    documents: [],
    adopters: [],
    history: [],
    deletedIds: [],
    mergedIds: {},
  });

/** The dogs under a chip that match a search. */
export function useDogSearch(status: DogFilter | undefined, q: string) {
  const dogs = useAllDogs();
  const fromServer = useUntilComplete('listDogs', { query: { status, q } });

  return useMemo(() => {
    if (!fromServer) return searchDogs(dogs, { status, q });
    const notPulled = differenceBy(fromServer, dogs, ({ id }) => id).map(summarizeProfile);
    return searchDogs([...dogs, ...notPulled].sort(byDogName), { status, q });
  }, [dogs, fromServer, status, q]);
}
