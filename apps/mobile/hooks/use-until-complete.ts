import type { ApiRequest, EndpointName } from '@dogear/domain';
import { useQuery } from '@tanstack/react-query';
import { callServer } from '@/stores/call-server';
import { useRescue } from './use-rescue';

/** The server's own answer, for as long as a new phone's first pull is still under way. */
export function useUntilComplete<Name extends EndpointName>(name: Name, request: ApiRequest<Name>) {
  const waiting = useRescue(({ complete, reach }) => !complete && reach === 'online');
  const { data } = useQuery({
    queryKey: [name, request],
    queryFn: () => callServer(name, request),
    enabled: waiting,
  });
  return waiting ? data : undefined;
}
