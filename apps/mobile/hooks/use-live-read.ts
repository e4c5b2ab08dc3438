import { useIsFocused } from '@react-navigation/native';
import { useRescue } from './use-rescue';

/** Query options for what is never kept: it is asked for again on return, and when the signal changes. */
export function useLiveRead(...key: unknown[]) {
  const online = useRescue(({ reach }) => reach === 'online');
  return { queryKey: [...key, online], enabled: useIsFocused() };
}
