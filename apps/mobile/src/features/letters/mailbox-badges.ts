import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { invalidateEndpoints, useApiQuery } from '../../api/queries';
import { prefetchMailbox } from './prefetch-mailbox';

const pollIntervalMs = 60_000;
const noBadges = { requestCount: 0, penPalUnreadCount: 0, pastUnreadCount: 0 };

export function useMailboxBadges() {
  const badges = useApiQuery('getMailboxBadges', {}).data ?? noBadges;
  return {
    ...badges,
    totalCount: badges.requestCount + badges.penPalUnreadCount + badges.pastUnreadCount,
  };
}

/** Polls the badge counts while the app is open, and fetches the mailbox when they change. */
export function useMailboxPolling(): void {
  const queryClient = useQueryClient();
  const badges = useApiQuery('getMailboxBadges', {}, { refetchInterval: pollIntervalMs }).data;
  const previousBadgesRef = useRef(badges);
  useEffect(() => {
    const previousBadges = previousBadgesRef.current;
    previousBadgesRef.current = badges;
    if (previousBadges && previousBadges !== badges)
      invalidateEndpoints(queryClient, ['listMailbox', 'readThread']);
    if (badges) void prefetchMailbox(queryClient);
  }, [badges, queryClient]);
}
