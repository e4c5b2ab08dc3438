import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportFailure } from '@/lib/feedback/failure';
import { callServer } from '@/stores/call-server';
import { enter } from '@/stores/session-actions';

/** Opens a rescue that this account joined on another device, or by a request whose reply was lost. */
export function useRescueJoinedElsewhere(): void {
  const { data } = useQuery({
    queryKey: ['me'],
    queryFn: () => callServer('me', {}),
    enabled: useIsFocused(),
  });
  const rescueId = data?.rescueId;
  useEffect(() => {
    if (rescueId) enter().catch(reportFailure);
  }, [rescueId]);
}
