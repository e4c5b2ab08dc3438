import { fosterHomes, searchFosters } from '@dogear/domain';
import { useMemo } from 'react';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { useAction } from './use-action';
import { useAllDogs, useLocalRescue, useRescue } from './use-rescue';

export const useFoster = (fosterId: string | null | undefined) =>
  useRescue(({ fosters }) => fosters.find(({ id }) => id === fosterId));

function useFosterHomes() {
  const fosters = useRescue((state) => state.fosters);
  const dogs = useAllDogs();
  return useMemo(() => fosterHomes(fosters, dogs), [fosters, dogs]);
}

export const useFosterHome = (fosterId: string) =>
  useFosterHomes().find(({ id }) => id === fosterId);

/** The fosters that match a search, each with its dogs. */
export function useFosterSearch(query: string) {
  const homes = useFosterHomes();
  return useMemo(() => searchFosters(homes, query), [homes, query]);
}

export function usePlaceDog() {
  const rescue = useLocalRescue();
  return useAction(async (dogId: string, { id: fosterId, name }: { id: string; name: string }) => {
    await rescue.submit({ type: 'placeDog', dogId, fosterId, body: {} });
    const dog = rescue.store.getState().dogsById.get(dogId)?.name;
    toastDone(t('fosters.place.done', { dog, name }));
  }).run;
}

export const useHasFosters = () => useRescue(({ fosters }) => fosters.length > 0);
