import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** For the few reads that need a connection. They fail at once offline, so that screens can say so. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
});

// They are made again on return to the app, which the library by itself notices only in a browser.
focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener.remove();
});
