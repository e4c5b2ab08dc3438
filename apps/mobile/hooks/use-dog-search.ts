import { byDogName, searchDogs, summarize, type Dog, type DogFilter } from '@dogear/domain';
import { useDeferredValue, useMemo } from 'react';
import { useRescue } from './use-rescue';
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

/** The dogs under a chip that match a search. Typing never waits for the list to be drawn. */
export function useDogSearch(status: DogFilter | undefined, typed: string) {
  const q = useDeferredValue(typed);
  const dogs = useRescue((state) => state.dogs);
  const dogsById = useRescue((state) => state.dogsById);
  const fromServer = useUntilComplete('listDogs', { query: { status, q } });

  return useMemo(() => {
    const notPulled = fromServer?.filter(({ id }) => !dogsById.has(id)).map(summarizeProfile);
    return searchDogs(notPulled ? [...dogs, ...notPulled].sort(byDogName) : dogs, { status, q });
  }, [dogs, dogsById, fromServer, status, q]);
}
