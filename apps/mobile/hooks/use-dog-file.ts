import { useQuery } from '@tanstack/react-query';
import { useLocalRescue, useRescue } from './use-rescue';

/** A dog's whole file, kept current. Without one, `missing` says why. */
export function useDogFile(dogId: string) {
  const rescue = useLocalRescue();
  const file = useRescue(({ files }) => files.get(dogId));
  const reachable = useRescue(({ reach }) => Boolean(file) || reach === 'online');
  const { status, refetch } = useQuery({
    queryKey: ['file', dogId, reachable],
    queryFn: () => rescue.loadFile(dogId).then(() => null),
    enabled: !file,
    notifyOnChangeProps: file ? [] : undefined,
  });
  const missing = ({ pending: 'loading', error: 'offline', success: 'gone' } as const)[status];
  return { file, missing, retry: () => void refetch() };
}
