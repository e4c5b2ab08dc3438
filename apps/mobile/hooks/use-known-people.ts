import { dogsAppliedFor, knownPeople, typedContactKeys } from '@dogear/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAllDogs, useLocalRescue, useRescue } from './use-rescue';

// A stand-in number, such as the rescue's own, can be on hundreds of applications.
const FILES_READ = 12;

/** The people behind a phone or an email. `unread` are further dogs whose files are not at hand. */
export function useKnownPeople(phone: string, email: string) {
  const rescue = useLocalRescue();
  const dogs = useAllDogs();
  const files = useRescue((state) => state.files);
  const fosters = useRescue((state) => state.fosters);
  const keys = useMemo(() => typedContactKeys({ phone, email }), [phone, email]);
  const appliedFor = useMemo(() => dogsAppliedFor(dogs, keys), [dogs, keys]);

  const dogIds = appliedFor.slice(0, FILES_READ).map(({ id }) => id);
  const { isPending } = useQuery({
    queryKey: ['files', dogIds],
    queryFn: () => Promise.allSettled(dogIds.map(rescue.loadFile)),
    enabled: dogIds.length > 0,
  });
  const read = appliedFor.flatMap(({ id }) => files.get(id) ?? []);
  return {
    people: knownPeople(keys, read, fosters),
    unread: isPending ? [] : appliedFor.filter(({ id }) => !files.has(id)),
  };
}
