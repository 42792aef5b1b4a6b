import { QueryClient } from '@tanstack/react-query';

export const sessionQueryKey = ['session'];

// Nothing refetches in the background: each read is logged as a look, and a case must not change
// under the moderator who is deciding it. Nothing is cached after its page closes.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
