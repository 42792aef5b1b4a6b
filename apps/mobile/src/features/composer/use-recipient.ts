import type { Connection, Pace } from '@penpal/contract';
import { useApiPages, useApiQuery } from '../../api/queries';
import type { QueryState } from '../../ui/query-placeholder';

export interface Recipient extends Pick<
  Connection,
  'member' | 'writingRefusal' | 'waitUntil' | 'awayUntil'
> {
  connectionId?: string;
  pace?: Pace;
  isRequest?: boolean;
  /** Empty unless the letter is a request. */
  firstLetterQuestion: string;
}

/**
 * Who a letter goes to, from the cache of the screen that opened the composer: the thread for a
 * reply, where a profile may be hidden, and otherwise the profile.
 */
export function useRecipient(
  memberId: string,
  connectionId: string | undefined,
): { query: QueryState & { isFetched: boolean }; recipient?: Recipient } {
  const threadQuery = useApiPages(
    'readThread',
    { id: connectionId ?? '' },
    { enabled: connectionId !== undefined },
  );
  const connection = threadQuery.data?.pages[0]?.connection;
  const isReply = connection?.state === 'accepted';
  const needsProfile = connectionId === undefined || (connection !== undefined && !isReply);
  const profileQuery = useApiQuery('getMember', { id: memberId }, { enabled: needsProfile });

  if (isReply) {
    const { member, writingRefusal, waitUntil, awayUntil, pace } = connection;
    return {
      query: threadQuery,
      recipient: {
        member,
        writingRefusal,
        waitUntil,
        awayUntil,
        pace,
        connectionId,
        firstLetterQuestion: '',
      },
    };
  }
  if (!needsProfile) return { query: threadQuery };
  const profile = profileQuery.data;
  if (!profile) return { query: profileQuery };

  const { writingRefusal, waitUntil, awayUntil } = profile;
  const firstLetterQuestion = profile.connection ? '' : profile.firstLetterQuestion.trim();
  return {
    query: profileQuery,
    recipient: {
      member: profile,
      writingRefusal,
      waitUntil,
      awayUntil,
      connectionId: profile.connection?.id,
      isRequest: !profile.connection,
      firstLetterQuestion,
    },
  };
}
