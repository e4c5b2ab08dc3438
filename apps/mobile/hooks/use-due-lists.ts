import { byUrgency, careReminders, heartwormAlerts, unscheduledDogs } from '@dogear/domain';
import { useMemo } from 'react';
import { useAllDogs, useRescue } from './use-rescue';
import { useToday } from './use-today';
import { useUntilComplete } from './use-until-complete';

const keyedByRecord = <Item extends { recordId: string }>(items: Item[]) =>
  items.map((item) => ({ ...item, id: item.recordId }));

export function useHeartwormAlerts() {
  const dogs = useAllDogs();
  const today = useToday();
  const fromServer = useUntilComplete('alerts', { query: { today } });
  const held = useRescue(({ dogsById }) => dogsById);
  return useMemo(() => {
    const notPulled = fromServer?.filter(({ dogId }) => !held.has(dogId)) ?? [];
    return keyedByRecord([...heartwormAlerts(dogs, today), ...notPulled].sort(byUrgency));
  }, [dogs, held, fromServer, today]);
}

export function useUnscheduledDogs() {
  const dogs = useAllDogs();
  return useMemo(() => unscheduledDogs(dogs), [dogs]);
}

export function useCareReminders() {
  const dogs = useAllDogs();
  const today = useToday();
  return useMemo(() => keyedByRecord(careReminders(dogs, today)), [dogs, today]);
}
