import { QueryClient } from '@tanstack/react-query';

// A case or member never refetches in the background and is dropped when its page closes: each
// read is an audit entry, and a case must not change under the moderator who is deciding it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** The prefix of every list's query key. */
export const pagedQueryKey = ['paged'];

export function dropCachedLists(): void {
  queryClient.removeQueries({ queryKey: pagedQueryKey });
}

export type Session = { status: 'signed_in'; email: string } | { status: 'signed_out' | 'expired' };

export const sessionQueryKey = ['session'];

/** Shows the sign-in page, and drops the cached lists so that the next moderator sees none. */
export function endSession(status: 'signed_out' | 'expired'): void {
  if (queryClient.getQueryData<Session>(sessionQueryKey)?.status !== 'signed_in') return;
  queryClient.setQueryData<Session>(sessionQueryKey, { status });
  dropCachedLists();
}
