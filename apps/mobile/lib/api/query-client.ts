import { QueryClient } from '@tanstack/react-query';

/** For the few reads that need a connection. They fail at once offline, so that screens can say so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
